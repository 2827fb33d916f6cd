import * as z from 'zod';

// Before any schema is made: zod would otherwise try `new Function`, which the CSP forbids.
z.config({ jitless: true });

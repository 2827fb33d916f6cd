import { secretSchema } from '@identity-check/common';

import { defineSlot } from '../storage/cell';

/** The secret in the wallet pass's barcode, or null while there is no pass. */
export const passSecretSlot = defineSlot('pass-secret', secretSchema.nullable(), null);

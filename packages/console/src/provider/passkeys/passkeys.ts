export { browserPasskeys as passkeys } from '@identity-check/browser';

import { defineSlot } from '../storage/cell';
import { entitlementSchema, type Entitlement } from './types';

/** The account's last entitlement. It alone gates the paid screens. */
export const entitlementSlot = defineSlot('entitlement', entitlementSchema.nullable(), null);

/** An entitlement as it stands at `now`: inactive from its expiry on. */
export const entitlementAt = (stored: Entitlement | null, now: number): Entitlement | null =>
  stored && { ...stored, active: stored.active && now < Date.parse(stored.expiresAt) };

import * as z from 'zod';

import { instantSchema } from '@identity-check/common';

export interface Plan {
  productId: string;
  period: 'month' | 'year';
  price: number;
  /** ISO 4217. */
  currency: string;
}

export const entitlementSchema = z.object({
  productId: z.string(),
  expiresAt: instantSchema,
  active: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Why a purchase or a restore changed nothing. */
export class PurchaseError extends Error {
  override name = 'PurchaseError';
  constructor(readonly code: 'cancelled' | 'declined' | 'offline' | 'nothing_to_restore') {
    super(code);
  }
}

/** A store. What fails rejects with a `PurchaseError`, and leaves the entitlement as it was. */
export interface SubscriptionService {
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<Entitlement>;
  /** Gives this account the store's running purchase. */
  restore(): Promise<Entitlement>;
  /** Null for an account that never had a plan. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Opens the store's own management, and resolves when the user leaves it. */
  manage(): Promise<void>;
}

import { onlineManager, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { clock } from '../../provider/clock/clock';
import { vault } from '../../provider/storage/device-vault';
import { entitlementSlot } from '../../provider/subscription/entitlement';
import {
  createLocalSubscriptions,
  sandboxPurchaseSlot,
  type SandboxAnswer,
  type SandboxQuestion,
} from '../../provider/subscription/local-subscriptions';
import { PurchaseError, type Plan } from '../../provider/subscription/types';
import { useAccount } from '../account/useAccount';

export interface SandboxPrompt {
  question: SandboxQuestion;
  answer: (answer: SandboxAnswer) => void;
}

interface Subscription {
  plans: Plan[];
  /** Why the last attempt changed nothing. */
  failure: PurchaseError['code'] | null;
  /** What the sandbox store is asking, while it is. */
  prompt: SandboxPrompt | null;
  purchase: (plan: Plan) => Promise<void>;
  restore: () => Promise<void>;
  manage: () => Promise<void>;
}

/** The store, for the paywall. This is the one place that chooses a `SubscriptionService`. */
export function useSubscription(): Subscription {
  const account = useAccount();
  const [prompt, setPrompt] = useState<SandboxPrompt | null>(null);
  const [failure, setFailure] = useState<Subscription['failure']>(null);
  const service = createLocalSubscriptions({
    entitlement: account.cell(entitlementSlot),
    purchase: vault.cell(sandboxPurchaseSlot),
    ask: (question) =>
      new Promise<SandboxAnswer>((answer) => setPrompt({ question, answer })).finally(() =>
        setPrompt(null),
      ),
    isOnline: () => onlineManager.isOnline(),
    now: clock.now,
  });
  const plans = useQuery({
    queryKey: ['plans'],
    queryFn: () => service.getPlans(),
    networkMode: 'always',
  });

  async function attempt(work: Promise<unknown>) {
    setFailure(null);
    await work.catch((error: unknown) => {
      if (!(error instanceof PurchaseError)) throw error;
      setFailure(error.code);
    });
  }

  return {
    plans: plans.data ?? [],
    failure,
    prompt,
    purchase: (plan) => attempt(service.purchase(plan.productId)),
    restore: () => attempt(service.restore()),
    manage: () => attempt(service.manage()),
  };
}

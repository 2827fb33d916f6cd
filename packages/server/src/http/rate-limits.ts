import { ApiError, HOUR_MS, MINUTE_MS } from '@identity-check/common';

const PER_HOUR = {
  tokens: 120,
  passes: 30,
  contact: 10,
  mail: 5,
  invitations: 60,
  enrolments: 200,
};

type Rule = 'calls' | keyof typeof PER_HOUR;

export class RateLimited extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited', `Too many calls. Try again in ${retryAfterSeconds} s.`);
  }
}

export interface RateLimits {
  /** Counts one use by `key`. Throws `rate_limited` past the rule's allowance. */
  spend(rule: Rule, key: string): void;
}

/** Counts in fixed windows, in this instance's memory. */
export function createRateLimits(callsPerMinute: number, now: () => number): RateLimits {
  const windows = new Map<Rule, { endsAt: number; counts: Map<string, number> }>();
  return {
    spend(rule, key) {
      const [length, allowance] =
        rule === 'calls' ? [MINUTE_MS, callsPerMinute] : [HOUR_MS, PER_HOUR[rule]];
      let window = windows.get(rule);
      if (!window || window.endsAt <= now()) {
        window = { endsAt: now() + length, counts: new Map() };
        windows.set(rule, window);
      }
      const count = (window.counts.get(key) ?? 0) + 1;
      if (count > allowance) throw new RateLimited(Math.ceil((window.endsAt - now()) / 1000));
      window.counts.set(key, count);
    },
  };
}

import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { publicApi } from '../../provider/api/api';
import { clock } from '../../provider/clock/clock';
import { problemOf, type Problem } from '../../provider/errors/app-error';
import type { ConsentRequest } from '../../provider/send/consent';
import { checkedRequest, uncheckedRequest } from '../../provider/send/reception-request';

/** How long Consent waits for the directory before it shows as not checked yet. */
const PATIENCE_MS = 4000;

/** What a scanned code asks for, or why it is refused. Null while the directory is being asked. */
export function useReceptionRequest(link: string): ConsentRequest | Problem | null {
  const [outcome, setOutcome] = useState<ConsentRequest | Problem | null>(null);
  useEffect(() => {
    const showUnchecked = () => {
      try {
        setOutcome(uncheckedRequest(link, clock.now()));
      } catch (error) {
        setOutcome(problemOf(error));
      }
    };
    const timer = setTimeout(showUnchecked, onlineManager.isOnline() ? PATIENCE_MS : 0);
    void checkedRequest(publicApi, link, clock.now)
      .catch(problemOf)
      .then((checked) => {
        clearTimeout(timer);
        setOutcome(checked);
      });
    return () => clearTimeout(timer);
  }, [link]);
  return outcome;
}

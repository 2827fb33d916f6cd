import { Linking } from 'react-native';

import type { IncomingLinks } from './types';

const listeners = new Set<(link: string) => void>();

/** Kept until it is consumed: a link can arrive before sign-up, when nothing listens yet. */
let waiting: string | null = null;

function receive(link: string | null) {
  if (!link?.includes('#')) return;
  waiting = link;
  listeners.forEach((listener) => listener(link));
}

void Linking.getInitialURL().then(receive);
Linking.addEventListener('url', ({ url }) => receive(url));

export const incomingLinks: IncomingLinks = {
  subscribe(listener) {
    listeners.add(listener);
    if (waiting) listener(waiting);
    return () => void listeners.delete(listener);
  },
  consume() {
    waiting = null;
  },
};

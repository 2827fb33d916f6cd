import type { IncomingLinks } from './types';

/** The tab keeps the link, so that it outlasts a reload in the middle of setup. */
const KEY = 'identity-check.link';

function takeFromAddress(link: string) {
  if (!link.includes('#')) return;
  sessionStorage.setItem(KEY, link);
  history.replaceState(history.state, '', location.pathname);
}

takeFromAddress(location.href);

export const incomingLinks: IncomingLinks = {
  subscribe(listener) {
    const tell = () => {
      const link = sessionStorage.getItem(KEY);
      if (link) listener(link);
    };
    const onHashChange = (event: HashChangeEvent) => {
      takeFromAddress(event.newURL);
      tell();
    };
    tell();
    addEventListener('hashchange', onHashChange);
    return () => removeEventListener('hashchange', onHashChange);
  },
  consume: () => sessionStorage.removeItem(KEY),
};

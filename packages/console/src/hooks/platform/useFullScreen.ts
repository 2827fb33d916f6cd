import { useEffect } from 'react';

/** Fills the screen and keeps it awake while mounted, as far as the browser allows either. */
export function useFullScreen(): void {
  useEffect(() => {
    const refused = () => undefined;
    if (document.fullscreenEnabled) document.documentElement.requestFullscreen().catch(refused);
    const awake = navigator.wakeLock.request().catch(refused);
    return () => {
      if (document.fullscreenElement) document.exitFullscreen().catch(refused);
      void awake.then((lock) => lock?.release());
    };
  }, []);
}

import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { incomingLinks } from '../../provider/links/incoming-links';
import { useDocuments } from '../documents/useDocuments';
import { useScreens } from '../navigation/routes';
import { isInterruptible, useRootScreen } from '../navigation/useRootScreen';

/** Opens Consent for a reception's link, once there is a document and setup is over. */
export function useIncomingLink(): void {
  const screens = useScreens();
  const screen = useRootScreen();
  const isReady = useDocuments().primary !== undefined && isInterruptible(screen);
  useEffect(() => {
    if (!isReady) return;
    return incomingLinks.subscribe((link) => {
      incomingLinks.consume();
      const open = screen === 'Consent' ? StackActions.replace : StackActions.push;
      screens.dispatch(open('Consent', { link }));
    });
  }, [isReady, screen, screens]);
}

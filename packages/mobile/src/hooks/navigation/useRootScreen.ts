import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import type { RootRoutes } from './routes';

/** The root stack's top screen, for hooks that sit beside the navigator. */
export function useRootScreen(): keyof RootRoutes | undefined {
  const container = use(NavigationContainerRefContext);
  const [name, setName] = useState<keyof RootRoutes>();
  useEffect(() => {
    const read = () => {
      if (container?.isReady())
        setName(container.getRootState()?.routes.at(-1)?.name as keyof RootRoutes);
    };
    const stops = [container?.addListener('state', read), container?.addListener('ready', read)];
    read();
    return () => stops.forEach((stop) => stop?.());
  }, [container]);
  return name;
}

/** Whether Consent may open by itself now, without cutting into setup or a form. */
export const isInterruptible = (screen: keyof RootRoutes | undefined): boolean =>
  screen !== undefined && screen !== 'Setup' && screen !== 'Profile';

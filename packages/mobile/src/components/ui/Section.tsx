import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export const Section = ({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement => (
  <View style={{ gap: 8 }}>
    {title !== undefined && (
      <Text role="heading" aria-level={2} variant="secondary" tone="muted" bold>
        {title}
      </Text>
    )}
    {children}
  </View>
);

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme';
import { Section } from './Section';

/** Rows that belong together, on one rounded ground. */
export function Group({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <View
        style={{
          backgroundColor: colors.group,
          borderRadius: 16,
          paddingHorizontal: 14,
          paddingVertical: 4,
        }}
      >
        {children}
      </View>
    </Section>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '../../hooks/language/useLanguage';
import type { Tone } from '../../hooks/theme/colors';
import { useTheme } from '../../hooks/theme/useTheme';

/** An icon imported from `lucide-react-native/icons/<name>`, which keeps the rest out of the bundle. */
export type IconShape = LucideIcon;

interface Props {
  shape: IconShape;
  size?: number;
  tone?: Tone | 'text' | 'onFill';
  /** For icons that point along the line, such as arrows. */
  mirrors?: boolean;
}

export function Icon({ shape: Shape, size = 22, tone = 'text', mirrors }: Props): ReactElement {
  const { colors } = useTheme();
  const { isRtl } = useLanguage();
  return (
    <View aria-hidden style={mirrors && isRtl && { transform: [{ scaleX: -1 }] }}>
      <Shape size={size} color={colors[tone]} />
    </View>
  );
}

import type { ReactElement } from 'react';

import { useTheme } from '../../hooks/theme/useTheme';
import { textSize } from '../../provider/theme/text-size';
import { cardStyle } from './Card';
import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  icon: IconShape;
  onPress: () => void;
  prominent?: boolean;
}

/** An action in a wrapping row: two to a line, or one where the text is large. */
export function Tile({ label, icon, onPress, prominent }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[
        cardStyle(colors),
        { flexGrow: 1, flexShrink: 1, flexBasis: '40%', minWidth: textSize(128), minHeight: 96 },
        prominent && { backgroundColor: colors.fill, borderColor: colors.fill },
      ]}
    >
      <Icon shape={icon} size={26} tone={prominent ? 'onFill' : 'accent'} />
      <Text bold variant="secondary" tone={prominent ? 'onFill' : 'text'}>
        {label}
      </Text>
    </Tappable>
  );
}

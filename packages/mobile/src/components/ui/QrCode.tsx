import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QrSvg from 'react-native-qrcode-svg';

import { useDirectionProps } from '../../hooks/language/useDirectionProps';

/** Black on white in both themes, with its quiet zone, and never mirrored. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const size = Math.min(useWindowDimensions().width - 72, 320);
  const ltr = useDirectionProps('ltr');
  return (
    <View
      {...ltr}
      accessible
      role="img"
      aria-label={label}
      style={[
        ltr.style,
        { alignSelf: 'center', backgroundColor: '#ffffff', borderRadius: 16, padding: 20 },
      ]}
    >
      <QrSvg value={text} size={size} ecl="L" />
    </View>
  );
}

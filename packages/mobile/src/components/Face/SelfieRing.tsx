import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useDirectionProps } from '../../hooks/language/useDirectionProps';
import { useTheme } from '../../hooks/theme/useTheme';
import type { Pose } from '../../provider/face/liveness';
import { Icon } from '../ui/Icon';

interface Props {
  pose: Pose | null;
  done: number;
  total: number;
  /** The camera's preview. */
  children: ReactNode;
}

const RING = { cx: 50, cy: 50, r: 48.5, fill: 'none', strokeWidth: 2.5 };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** A round preview in a ring that fills as poses are done, with an arrow on the side to turn to. */
export function SelfieRing({ pose, done, total, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The user's left is the screen's left in every language.
  const direction = useDirectionProps('ltr');
  return (
    <View {...direction} style={[direction.style, styles.frame]}>
      <View
        accessible
        role="progressbar"
        aria-label={t('face.progress')}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={StyleSheet.absoluteFill}
      >
        <Svg viewBox="0 0 100 100" width="100%" height="100%">
          <Circle {...RING} stroke={colors.mutedGround} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeDasharray={[(RING_LENGTH * done) / total, RING_LENGTH]}
            transform="rotate(-90 50 50)"
          />
        </Svg>
      </View>
      <View style={[styles.preview, { backgroundColor: colors.mutedGround }]}>{children}</View>
      {(pose === 'left' || pose === 'right') && (
        <View style={[styles.arrow, styles[pose], { backgroundColor: colors.fill }]}>
          <Icon shape={pose === 'left' ? ArrowLeft : ArrowRight} size={32} tone="onFill" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: 300, aspectRatio: 1, padding: 14 },
  preview: { flex: 1, borderRadius: 150, overflow: 'hidden' },
  arrow: { position: 'absolute', top: '50%', marginTop: -26, padding: 10, borderRadius: 26 },
  left: { start: -8 },
  right: { end: -8 },
});

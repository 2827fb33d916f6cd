import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { useLiveness, type LivenessEvents } from '../../hooks/face/useLiveness';
import { askedPose } from '../../provider/face/liveness';
import { Text } from '../ui/Text';
import { SelfieCamera } from './SelfieCamera';
import { SelfieRing } from './SelfieRing';
import type { SelfieCameraProps } from './types';

type Props = LivenessEvents & Pick<SelfieCameraProps, 'onFailed'>;

/** One try at the head turns: the prompt, the camera, and what is in the way. */
export function SelfieChallenge({ onFailed, ...events }: Props): ReactElement {
  const { t } = useTranslation();
  const { liveness, examine } = useLiveness(events);
  const pose = liveness && (askedPose(liveness) ?? 'ahead');
  const prompt = pose ? t(`face.pose.${pose}`) : t('face.starting');
  const hint = liveness?.hint ? t(`face.hint.${liveness.hint}`) : null;

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(hint ?? prompt);
  }, [hint, prompt]);

  return (
    <View style={styles.challenge}>
      <View style={styles.prompt}>
        <Text aria-live="assertive" variant="title" centered>
          {prompt}
        </Text>
      </View>
      <SelfieRing pose={pose} done={liveness?.done ?? 0} total={liveness?.poses.length ?? 1}>
        <SelfieCamera label={t('face.camera')} onFrame={examine} onFailed={onFailed} />
      </SelfieRing>
      <Text aria-live="polite" tone={hint ? 'warning' : 'muted'} centered style={styles.hint}>
        {hint ?? t('face.staysHere')}
      </Text>
    </View>
  );
}

// Two lines are kept free for each text, so that the camera stays put as they change.
const styles = StyleSheet.create({
  challenge: { gap: 12 },
  prompt: { minHeight: 56, justifyContent: 'center' },
  hint: { minHeight: 44 },
});

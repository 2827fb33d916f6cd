import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Picture } from '../../provider/documents/types';
import { CameraGate } from '../Camera/CameraGate';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { SelfieChallenge } from './SelfieChallenge';
import { StandInSelfie } from './StandInSelfie';

interface Props {
  onCaptured: (selfie: Picture) => void;
  /** The user goes on without a selfie, because none could be taken. */
  onUnavailable: () => void;
  /** The text of the button for that, where "Continue without a selfie" would mislead. */
  unavailableLabel?: string;
}

/** Not everyone can turn their head, so after this many time-outs there is another way on. */
const TIMEOUTS_BEFORE_WAY_OUT = 2;

/** The body of a selfie screen. It gives a selfie only of a face that followed the prompts. */
export function LiveSelfie({ onCaptured, onUnavailable, unavailableLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const [stop, setStop] = useState<'timedOut' | 'failed' | null>(null);
  const [timeouts, setTimeouts] = useState(0);
  const wayOut = (
    <Button kind="plain" label={unavailableLabel ?? t('face.skip')} onPress={onUnavailable} />
  );

  return (
    <View style={styles.body}>
      {stop ? (
        <Message icon={ScanFace} tone="danger" text={t(`face.${stop}`)}>
          <Button label={t('common.retry')} onPress={() => setStop(null)} />
          {(stop === 'failed' || timeouts >= TIMEOUTS_BEFORE_WAY_OUT) && wayOut}
        </Message>
      ) : (
        <CameraGate fallback={wayOut}>
          {(onFailed) => (
            <SelfieChallenge
              onLive={onCaptured}
              onTimeout={() => {
                setTimeouts(timeouts + 1);
                setStop('timedOut');
              }}
              onFailed={(reason) => (reason === 'error' ? setStop('failed') : onFailed(reason))}
            />
          )}
        </CameraGate>
      )}
      <StandInSelfie onCaptured={onCaptured} />
    </View>
  );
}

const styles = StyleSheet.create({ body: { gap: 16 } });

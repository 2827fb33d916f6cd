import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MrzKind } from '@identity-check/common/mrz';

import { useMrzErrorText } from '../../hooks/setup/useMrzErrorText';
import { useMrzScan } from '../../hooks/setup/useMrzScan';
import { DARK } from '../../hooks/theme/colors';
import type { CapturedPage } from '../../provider/mrz/types';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/Row';
import { Text } from '../ui/Text';
import { PageCamera } from './PageCamera';
import type { PageCameraProps } from './types';

/** Width over height, and the share of the height that the MRZ takes, by ICAO Doc 9303. */
const SHAPES = {
  passport: { ratio: 125 / 88, zone: '26%' },
  id_card: { ratio: 85.6 / 54, zone: '33%' },
} as const;

interface Props {
  kind: MrzKind;
  onRead: (page: CapturedPage) => void;
  onFailed: PageCameraProps['onFailed'];
}

/** The viewfinder with its guide frame and torch. It reads by itself, with no shutter button. */
export function PageScanner({ kind, onRead, onFailed }: Props): ReactElement {
  const { t } = useTranslation();
  const errorText = useMrzErrorText();
  const { state, addFrame } = useMrzScan(onRead);
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const { ratio, zone } = SHAPES[kind];
  const isSearching = state.status === 'searching';
  const borderColor = isSearching ? DARK.text : DARK.success;
  return (
    <>
      <Text>{t(`setup.aim.${kind}`)}</Text>
      <View style={[styles.viewfinder, { aspectRatio: ratio }]}>
        <PageCamera
          label={t('scan.viewfinder')}
          ratio={ratio}
          torch={torch}
          onReady={(camera) => setHasTorch(camera.hasTorch)}
          onFrame={addFrame}
          onFailed={onFailed}
        />
        <View style={[styles.guide, { borderColor }]}>
          <View style={[styles.zone, { borderColor, height: zone }]} />
        </View>
      </View>
      {state.status === 'refused' ? (
        <Notice tone="danger" text={errorText(state.error)} />
      ) : (
        <Text aria-live="polite" tone="muted" centered>
          {t(isSearching ? 'setup.searching' : 'setup.reading')}
        </Text>
      )}
      {hasTorch && (
        <Group>
          <SwitchRow icon={Flashlight} title={t('setup.torch')} on={torch} onChange={setTorch} />
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { width: '100%', borderRadius: 16, overflow: 'hidden', backgroundColor: DARK.page },
  guide: {
    position: 'absolute',
    top: '4%',
    bottom: '4%',
    start: '4%',
    end: '4%',
    borderWidth: 3,
    borderRadius: 10,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
    boxShadow: '0 0 0 40px rgba(17, 24, 39, 0.55)',
  },
  zone: { borderTopWidth: 2 },
});

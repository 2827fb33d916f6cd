import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraGate } from '../Camera/CameraGate';
import { QrCamera } from '../Camera/QrCamera';
import { Text } from '../ui/Text';

export interface ScannerProps {
  onCode: (text: string) => void;
}

export function Viewfinder({ onCode }: ScannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CameraGate>
      {(onFailed) => (
        <>
          <View
            style={{
              aspectRatio: 1,
              borderRadius: 16,
              overflow: 'hidden',
              backgroundColor: 'black',
            }}
          >
            <QrCamera label={t('scan.viewfinder')} onCode={onCode} onFailed={onFailed} />
          </View>
          <Text tone="muted" centered>
            {t('scan.hint')}
          </Text>
        </>
      )}
    </CameraGate>
  );
}

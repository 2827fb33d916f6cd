import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import {
  MAX_MRZ_TEXT,
  MrzError,
  mrzLines,
  readMrz,
  recountFillers,
} from '@identity-check/common/mrz';

import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { SetupStep } from '../../hooks/setup/routes';
import { useMrzErrorText } from '../../hooks/setup/useMrzErrorText';
import { today } from '../../provider/clock/clock';

export function TypedPage({ navigation }: SetupStep<'SetupTyped'>): ReactElement {
  const { t } = useTranslation();
  const errorText = useMrzErrorText();
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<MrzError>();
  const lengths = mrzLines(typed)
    .map((line) => line.length)
    .join(' + ');

  function review(): void {
    const mrz = recountFillers(typed);
    try {
      readMrz(mrz, today());
    } catch (error) {
      if (error instanceof MrzError) return setRefusal(error);
      throw error;
    }
    setRefusal(undefined);
    navigation.navigate('SetupReview', { mrz, photo: null, level: 'quick' });
  }

  return (
    <Screen
      title={t('setup.title')}
      footer={<Button label={t('common.continue')} onPress={review} />}
    >
      <Text>{t('setup.typeIntro')}</Text>
      <Field
        label={t('setup.lines')}
        value={typed}
        onChangeText={setTyped}
        error={refusal && errorText(refusal)}
        maxLength={MAX_MRZ_TEXT}
        multiline
        ltr
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        style={styles.lines}
      />
      {lengths !== '' && (
        <Text variant="secondary" tone="muted">
          {t('setup.lengths', { lengths })}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lines: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), minHeight: 150 },
});

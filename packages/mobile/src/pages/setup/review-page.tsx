import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readMrz } from '@identity-check/common';

import { ReadDetails } from '../../components/Setup/ReadDetails';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { SetupStep } from '../../hooks/setup/routes';
import { useReviewForm } from '../../hooks/setup/useReviewForm';
import { today } from '../../provider/clock/clock';

const NAME_INPUT = { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false } as const;

export function ReviewPage({ navigation, route }: SetupStep<'SetupReview'>): ReactElement {
  const { t } = useTranslation();
  const { mrz, photo, level } = route.params;
  const reading = readMrz(mrz, today());
  const form = useReviewForm(reading);
  const isOldFrenchCard = reading.expiry === null;
  // The chip's signed names will replace the printed ones, so there is nothing to correct.
  const readsChip = level === 'verified' && !isOldFrenchCard;

  function goOn(): void {
    if (readsChip) return navigation.navigate('SetupChip', { mrz, photo });
    const reviewed = form.submit();
    if (reviewed) navigation.navigate('SetupSelfie', { reviewed, photo });
  }

  return (
    <Screen
      title={t('setup.review')}
      footer={<Button label={t('common.continue')} onPress={goOn} />}
    >
      {level === 'verified' && isOldFrenchCard && <Notice text={t('setup.noChip')} />}
      {form.hasExpired && <Notice tone="warning" text={t('setup.expired')} />}
      {!readsChip && (
        <>
          <Text tone="muted">{t('setup.checkNames')}</Text>
          <Field label={t('fields.surname')} {...NAME_INPUT} {...form.field('surname')} />
          <Field label={t('fields.givenNames')} {...NAME_INPUT} {...form.field('givenNames')} />
        </>
      )}
      {isOldFrenchCard && (
        <Field
          label={t('setup.fields.expiry')}
          hint={t('setup.expiryHint')}
          keyboardType="numbers-and-punctuation"
          ltr
          {...form.field('expiry')}
        />
      )}
      <ReadDetails reading={reading} withNames={readsChip} />
    </Screen>
  );
}

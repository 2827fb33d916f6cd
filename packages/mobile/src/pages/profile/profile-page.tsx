import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CHILDREN } from '@identity-check/common';

import { ChildCard } from '../../components/Profile/ChildCard';
import { CountryField } from '../../components/Profile/CountryField';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Field } from '../../components/ui/Field';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useFormat } from '../../hooks/language/useFormat';
import { useScreens } from '../../hooks/navigation/routes';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { showToast } from '../../provider/feedback/toast';

export function ProfilePage(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const { draft, isDirty, change, addChild, errorOf, save } = useProfileForm();
  const { address, children } = draft;
  const isSaved = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) =>
    isSaved.current ? screens.dispatch(data.action) : setLeaving(data.action),
  );

  const submit = async () => {
    isSaved.current = await save();
    if (!isSaved.current) return showToast(t('profile.fix'), 'error');
    showToast(t('common.saved'));
    screens.goBack();
  };
  const bind = (field: 'addressLine' | 'postcode' | 'city') => ({
    label: t(`profile.${field}`),
    value: address[field],
    error: errorOf(`address.${field}`),
    onChangeText: (text: string) => change({ address: { ...address, [field]: text } }),
  });

  return (
    <Screen
      title={t('profile.title')}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <Text tone="muted">{t('profile.intro')}</Text>
      <Section title={t('fields.address')}>
        <Field {...bind('addressLine')} autoComplete="street-address" />
        <Field {...bind('postcode')} autoComplete="postal-code" autoCapitalize="characters" ltr />
        <Field {...bind('city')} />
        <CountryField
          label={t('profile.country')}
          name={format.country(address.country)}
          error={errorOf('address.country')}
          onChoose={({ alpha2 }) => change({ address: { ...address, country: alpha2 } })}
        />
      </Section>
      <Field
        label={t('profile.email')}
        value={draft.email}
        error={errorOf('email')}
        onChangeText={(email) => change({ email })}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        ltr
      />
      <Section title={t('fields.children')}>
        {children.map((child, index) => (
          <ChildCard
            key={child.id}
            child={child}
            number={index + 1}
            errorOf={(field) => errorOf(`children.${index}.${field}`)}
            onChange={(next) =>
              change({ children: children.map((old) => (old === child ? next : old)) })
            }
            onRemove={() => change({ children: children.filter((old) => old !== child) })}
          />
        ))}
        {children.length < MAX_CHILDREN ? (
          <Button kind="secondary" icon={Plus} label={t('profile.addChild')} onPress={addChild} />
        ) : (
          <Text tone="muted">{t('profile.maxChildren')}</Text>
        )}
      </Section>
      {leaving && (
        <ConfirmSheet
          title={t('forms.discardTitle')}
          text={t('forms.discardText')}
          confirmLabel={t('forms.discard')}
          onConfirm={() => screens.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}

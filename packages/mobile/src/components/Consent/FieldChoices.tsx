import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OptionalField } from '@identity-check/common';

import { useFormat } from '../../hooks/language/useFormat';
import { useScreens } from '../../hooks/navigation/routes';
import type { Consent } from '../../hooks/send/useConsent';
import { fullName } from '../../provider/send/full-name';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { InfoRow, Row, SwitchRow } from '../ui/Row';

/** The very values that will go, each optional one with its toggle. */
export function FieldChoices({
  fields,
  consent,
}: {
  fields: OptionalField[];
  consent: Consent;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const { holder, choice } = consent;
  const { address, birthDate } = holder;
  const values: Record<OptionalField, string | null> = {
    birthDate: birthDate && format.documentDate(birthDate),
    nationality: format.nationality(holder.nationality),
    sex: t(`sexes.${holder.sex}`),
    address:
      address &&
      [
        address.addressLine,
        `${address.postcode} ${address.city}`.trim(),
        format.country(address.country),
      ].join('\n'),
    children: null,
    documentValid: t(holder.documentValid ? 'common.yes' : 'common.no'),
  };
  const withNationality = fields.includes('nationality') && choice.fields.includes('nationality');
  const always = (
    <View accessible role="img" aria-label={t('consent.always')}>
      <Icon shape={Lock} size={18} tone="muted" />
    </View>
  );

  const childRows = holder.children.map((child) => {
    const words = {
      date: format.documentDate(child.birthDate),
      nationality: format.nationality(child.nationality),
    };
    return (
      <SwitchRow
        key={child.id}
        title={fullName(child)}
        detail={t(withNationality ? 'consent.childWithNationality' : 'consent.child', words)}
        on={choice.childIds.includes(child.id)}
        onChange={(on) => consent.setChild(child.id, on)}
      />
    );
  });

  const rowOf = (field: OptionalField) => {
    const label = t(`fields.${field}`);
    const value = values[field];
    if (field === 'children' && childRows.length > 0) return childRows;
    if (value !== null) {
      return (
        <SwitchRow
          key={field}
          label={label}
          title={value}
          on={choice.fields.includes(field)}
          onChange={(on) => consent.setField(field, on)}
        />
      );
    }
    const missing = { label, title: t('consent.missing') };
    if (field === 'birthDate') return <InfoRow key={field} {...missing} />;
    return (
      <Row
        key={field}
        {...missing}
        detail={t('consent.editProfile')}
        onPress={() => screens.navigate('Profile')}
      />
    );
  };

  return (
    <Group title={t('consent.goes')}>
      <InfoRow label={t('fields.name')} title={fullName(holder)} end={always} />
      <InfoRow label={t('fields.level')} title={t(`levels.${holder.level}`)} end={always} />
      {fields.map(rowOf)}
    </Group>
  );
}

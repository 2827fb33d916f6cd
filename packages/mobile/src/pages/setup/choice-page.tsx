import BookUser from 'lucide-react-native/icons/book-user';
import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import Nfc from 'lucide-react-native/icons/nfc';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LEVELS, type Level } from '@identity-check/common';
import type { MrzKind } from '@identity-check/common/mrz';

import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { ChoiceRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useChipAvailable } from '../../hooks/chip/useChipAvailable';
import { useScreens } from '../../hooks/navigation/routes';
import type { SetupRoutes } from '../../hooks/setup/routes';

const KINDS = ['passport', 'id_card'] as const;
const ICONS = { passport: BookUser, id_card: IdCard, quick: ScanLine, verified: Nfc };

export function ChoicePage(): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens<SetupRoutes>();
  const hasChipReader = useChipAvailable();
  const [kind, setKind] = useState<MrzKind>('passport');
  const [level, setLevel] = useState<Level>('quick');
  return (
    <Screen
      title={t('setup.title')}
      action={
        <Button kind="plain" label={t('common.later')} onPress={() => screens.popTo('Tabs')} />
      }
      footer={
        <>
          <Button
            icon={Camera}
            label={t('setup.scan')}
            onPress={() => screens.navigate('SetupCamera', { kind, level })}
          />
          {level === 'quick' && (
            <Button
              kind="plain"
              label={t('setup.type')}
              onPress={() => screens.navigate('SetupTyped')}
            />
          )}
        </>
      }
    >
      <Text tone="muted">{t('setup.intro')}</Text>
      <Group title={t('setup.document')}>
        {KINDS.map((choice) => (
          <ChoiceRow
            key={choice}
            icon={ICONS[choice]}
            title={t(`setup.kinds.${choice}`)}
            chosen={choice === kind}
            onPress={() => setKind(choice)}
          />
        ))}
      </Group>
      {hasChipReader && (
        <Group title={t('fields.level')}>
          {LEVELS.map((choice) => (
            <ChoiceRow
              key={choice}
              icon={ICONS[choice]}
              title={t(`levels.${choice}`)}
              detail={t(`setup.levels.${choice}`)}
              chosen={choice === level}
              onPress={() => setLevel(choice)}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useScreens } from '../../hooks/navigation/routes';
import type { SettingsRoutes } from '../../hooks/settings/routes';

const QUESTIONS = ['receives', 'operator', 'levels', 'revoke', 'phone'] as const;

export function HelpPage(): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens<SettingsRoutes>();
  return (
    <Screen
      title={t('help.title')}
      footer={<Button label={t('help.contact')} onPress={() => screens.navigate('Contact')} />}
    >
      {QUESTIONS.map((question) => (
        <Card key={question}>
          <Text role="heading" aria-level={2} bold>
            {t(`help.faq.${question}.q`)}
          </Text>
          <Text tone="muted">{t(`help.faq.${question}.a`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

import Bell from 'lucide-react-native/icons/bell';
import IdCard from 'lucide-react-native/icons/id-card';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stamp from 'lucide-react-native/icons/stamp';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '../../components/Settings/AccountSettings';
import { AppSettings } from '../../components/Settings/AppSettings';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useScreens } from '../../hooks/navigation/routes';
import type { SettingsRoutes } from '../../hooks/settings/routes';

export function SettingsPage(): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens<SettingsRoutes>();
  return (
    <Screen title={t('tabs.settings')}>
      <Group>
        <Row icon={User} title={t('profile.title')} onPress={() => screens.navigate('Profile')} />
        <Row
          icon={IdCard}
          title={t('documents.title')}
          onPress={() => screens.navigate('Documents')}
        />
      </Group>
      <Group>
        <Row
          icon={Sparkles}
          title={t('plus.title')}
          onPress={() => screens.navigate('Subscription')}
        />
        <Row icon={Stamp} title={t('copy.title')} onPress={() => screens.navigate('Copy')} />
        <Row icon={Bell} title={t('alerts.title')} onPress={() => screens.navigate('Alerts')} />
      </Group>
      <AppSettings />
      <Group>
        <Row icon={LifeBuoy} title={t('help.title')} onPress={() => screens.navigate('Help')} />
        <Row
          icon={MessageCircle}
          title={t('help.contact')}
          onPress={() => screens.navigate('Contact')}
        />
      </Group>
      <AccountSettings />
    </Screen>
  );
}

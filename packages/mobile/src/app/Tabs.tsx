import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconShape } from '../components/ui/Icon';
import type { TabRoutes } from '../hooks/navigation/routes';
import { useTheme } from '../hooks/theme/useTheme';
import { HomeStack } from './HomeStack';
import { SettingsStack } from './SettingsStack';
import { SharesStack } from './SharesStack';

const Tab = createBottomTabNavigator<TabRoutes>();

const tab = (label: string, shape: IconShape) => ({
  tabBarAccessibilityLabel: label,
  tabBarIcon: () => <Icon shape={shape} size={24} />,
});

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarShowLabel: false,
        tabBarHideOnKeyboard: true,
        tabBarIconStyle: { flex: 1 },
        tabBarActiveBackgroundColor: colors.groupActive,
        tabBarStyle: { backgroundColor: colors.group, borderTopWidth: 0 },
      }}
    >
      <Tab.Screen name="HomeTab" component={HomeStack} options={tab(t('tabs.home'), House)} />
      <Tab.Screen name="SharesTab" component={SharesStack} options={tab(t('tabs.shares'), Send)} />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={tab(t('tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}

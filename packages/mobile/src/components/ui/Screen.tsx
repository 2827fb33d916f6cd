import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/theme/useTheme';
import { IconButton } from './IconButton';
import { FormScroll, StickyFooter } from './Keyboard';
import { Text } from './Text';

interface Props {
  title?: string;
  /** At the end of the title's line. */
  action?: ReactNode;
  /** The main actions, which stay in reach above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen that brings its own list or fills itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** A page: its title with the way back, content that scrolls clear of the keyboard, a footer. */
export function Screen({ title, action, footer, scroll = true, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const isTabRoot = inTabs && navigation.getState()?.routes[0]?.key === route.key;
  const canGoBack = !isTabRoot && navigation.canGoBack();
  const bottom = inTabs ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { backgroundColor: colors.page, paddingBottom: bottom }]}>
      {title !== undefined && (
        <View style={[styles.bar, !canGoBack && styles.barWithoutBack]}>
          {canGoBack && (
            <IconButton
              shape={ArrowLeft}
              mirrors
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <Text role="heading" aria-level={1} variant="title" style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {scroll ? (
        <FormScroll style={styles.content}>{children}</FormScroll>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <StickyFooter
          bottomInset={bottom}
          style={[styles.footer, { backgroundColor: colors.page, borderColor: colors.border }]}
        >
          {footer}
        </StickyFooter>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { flexGrow: 1, flexBasis: '55%' },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 4,
    minHeight: 56,
    paddingHorizontal: 6,
  },
  barWithoutBack: { paddingStart: 16 },
  content: { flexGrow: 1, padding: 16, paddingTop: 8, gap: 16 },
  footer: { paddingHorizontal: 16, paddingVertical: 10, gap: 6, borderTopWidth: 1 },
});

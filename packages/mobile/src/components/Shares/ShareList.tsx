import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { localDay } from '@identity-check/common';

import { useFormat } from '../../hooks/language/useFormat';
import { useScreens, type SharesRoutes } from '../../hooks/navigation/routes';
import { useTheme } from '../../hooks/theme/useTheme';
import type { LocalShare } from '../../provider/send/local-share';
import { cardStyle } from '../ui/Card';
import { Section } from '../ui/Section';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { StatusBadge } from './StatusBadge';

interface Props {
  shares: LocalShare[];
  header?: ReactElement;
  empty: ReactElement;
}

const dayOf = (share: LocalShare | undefined) => share && localDay(Date.parse(share.sentAt));

/** Shares grouped by the day that they were sent. */
export function ShareList({ shares, header, empty }: Props): ReactElement {
  const format = useFormat();
  const { colors } = useTheme();
  const screens = useScreens<SharesRoutes>();
  return (
    <FlashList
      data={shares}
      keyExtractor={(share) => share.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          <Section
            title={dayOf(item) === dayOf(shares[index - 1]) ? undefined : format.day(item.sentAt)}
          >
            <Tappable
              style={[cardStyle(colors), styles.row]}
              onPress={() => screens.navigate('ShareDetail', { id: item.id })}
            >
              <View style={styles.names}>
                <Text bold>{item.businessName}</Text>
                <Text variant="secondary" tone="muted">
                  {format.time(item.sentAt)}
                </Text>
              </View>
              <StatusBadge status={item.status} />
            </Tappable>
          </Section>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: 16 },
  item: { paddingBottom: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  names: { flexGrow: 1, flexShrink: 1 },
});

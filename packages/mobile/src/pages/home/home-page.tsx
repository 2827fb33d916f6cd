import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wallet from 'lucide-react-native/icons/wallet';
import { Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HolderCard } from '../../components/Identity/HolderCard';
import { ShareList } from '../../components/Shares/ShareList';
import { TierBanner } from '../../components/Subscription/TierBanner';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Tile } from '../../components/ui/Tile';
import { useScreens, type HomeRoutes } from '../../hooks/navigation/routes';
import { useShares } from '../../hooks/shares/useShares';
import { isActive } from '../../provider/send/local-share';

export function HomePage(): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens<HomeRoutes>();
  // A send that was refused, or a revoke that is not confirmed, must not go unnoticed.
  const shares = useShares().filter(
    (share) => isActive(share) || share.revokeQueued || share.status === 'not_sent',
  );
  const header = (
    <View style={{ gap: 12, paddingBottom: 8 }}>
      <HolderCard />
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 10 }}>
        <Tile
          prominent
          icon={ScanLine}
          label={t('home.scan')}
          onPress={() => screens.navigate('Scan')}
        />
        <Tile icon={QrCode} label={t('home.myQr')} onPress={() => screens.navigate('MyQr')} />
        <Tile
          icon={Fingerprint}
          label={t('home.prove')}
          onPress={() => screens.navigate('Proof')}
        />
        <Tile icon={Wallet} label={t('home.wallet')} onPress={() => screens.navigate('Wallet')} />
      </View>
      <Suspense>
        <TierBanner />
      </Suspense>
      <Text role="heading" aria-level={2} variant="heading">
        {t('home.active')}
      </Text>
    </View>
  );
  return (
    <Screen scroll={false}>
      <ShareList
        shares={shares}
        header={header}
        empty={<Text tone="muted">{t('shares.noneActive')}</Text>}
      />
    </Screen>
  );
}

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../hooks/theme/useTheme';
import type { WalletOutcome } from '../../provider/wallet/types';
import { cardStyle } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** What became of a pass that was handed to a wallet. */
export function OutcomeNotice({ outcome }: { outcome: WalletOutcome }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  switch (outcome.state) {
    case 'added':
      return <Notice tone="success" icon={Check} text={t('wallet.added')} />;
    case 'downloaded':
      return <Notice tone="success" icon={Check} text={t('wallet.downloaded')} />;
    case 'unavailable':
      return <Notice tone="warning" text={t('wallet.unavailable')} />;
    case 'link': {
      // Only a browser has this outcome. There, a pressable with `href` is a real link.
      const link = { href: outcome.url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } };
      return (
        <Tappable role="link" {...link} style={cardStyle(colors)}>
          <Text bold centered tone="accent" style={{ textDecorationLine: 'underline' }}>
            {t('wallet.open')}
          </Text>
        </Tappable>
      );
    }
  }
}

import Share from 'lucide-react-native/icons/share-2';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CLAIMS } from '@identity-check/common/proof';

import { useFormat } from '../../hooks/language/useFormat';
import { useNow } from '../../hooks/platform/useNow';
import { useClaimWords } from '../../hooks/proof/useClaimWords';
import { showToast } from '../../provider/feedback/toast';
import type { SignedProof } from '../../provider/proof/sign-proof';
import { shareSheet } from '../../provider/share-sheet/share-sheet';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Message } from '../ui/Message';
import { QrCode } from '../ui/QrCode';
import { InfoRow } from '../ui/Row';
import { Text } from '../ui/Text';

const TICK_MS = 5000;

/** A proof as a QR code and a link, until it expires. */
export function ShownProof({ proof, link }: SignedProof): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useClaimWords(proof.claims);
  if (useNow(TICK_MS) >= Date.parse(proof.expiresAt)) {
    return <Message icon={TimerOff} tone="warning" title={t('proof.expired')} />;
  }
  async function share() {
    if ((await shareSheet.shareLink(link)) === 'copied') showToast(t('proof.copied'));
  }
  return (
    <>
      <QrCode text={link} label={t('proof.code')} />
      <Text bold centered>
        {t('proof.validUntil', { time: format.time(proof.expiresAt) })}
      </Text>
      <Button icon={Share} label={t('proof.share')} onPress={share} />
      <Group>
        {CLAIMS.map((claim) => {
          const { label, value } = words[claim];
          return value !== undefined && <InfoRow key={claim} label={label} title={value} />;
        })}
      </Group>
      <Text variant="secondary" tone="muted">
        {t('proof.hint')}
      </Text>
    </>
  );
}

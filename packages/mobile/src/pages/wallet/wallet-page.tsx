import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NeedsDocument } from '../../components/Documents/NeedsDocument';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Message } from '../../components/ui/Message';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { OutcomeNotice } from '../../components/Wallet/OutcomeNotice';
import { PassCode } from '../../components/Wallet/PassCode';
import { useDocuments } from '../../hooks/documents/useDocuments';
import { usePass } from '../../hooks/wallet/usePass';

export function WalletPage(): ReactElement {
  const { t } = useTranslation();
  const { primary } = useDocuments();
  const { barcode, isUnfinished, outcome, kinds, add, replace } = usePass();
  const [isReplacing, setReplacing] = useState(false);
  if (!primary && !barcode && !isUnfinished) {
    return (
      <Screen title={t('wallet.title')}>
        <NeedsDocument reason={t('errors.no_document')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('wallet.title')}>
      {barcode ? (
        <>
          <PassCode text={barcode} label={t('wallet.code')} />
          <Text variant="secondary" tone="muted" centered>
            {t('wallet.intro')}
          </Text>
        </>
      ) : (
        <Message icon={WalletCards} text={t('wallet.intro')} />
      )}
      {outcome && <OutcomeNotice outcome={outcome} />}
      {isUnfinished && !isReplacing ? (
        <>
          <Notice tone="warning" text={t('wallet.unfinished')} />
          <Button label={t('common.retry')} onPress={replace} />
        </>
      ) : (
        kinds.map((kind) => (
          <Button
            key={kind}
            label={t(kind === 'apple' ? 'wallet.apple' : 'wallet.google')}
            onPress={() => add(kind)}
          />
        ))
      )}
      {/* With no barcode too: a pass made on a lost phone still works until it is replaced. */}
      {!isUnfinished && (
        <Button kind="plain" label={t('wallet.replace')} onPress={() => setReplacing(true)} />
      )}
      {isReplacing && (
        <ConfirmSheet
          title={t('wallet.replace')}
          text={t('wallet.replaceText')}
          confirmLabel={t('common.continue')}
          onConfirm={replace}
          onClose={() => setReplacing(false)}
        />
      )}
    </Screen>
  );
}

import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildClaims, CLAIMS, type ClaimName } from '@identity-check/common/proof';

import { NeedsDocument } from '../../components/Documents/NeedsDocument';
import { ClaimPicker } from '../../components/Proof/ClaimPicker';
import { ShownProof } from '../../components/Proof/ShownProof';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAccount, useSlot } from '../../hooks/account/useAccount';
import { useDocuments } from '../../hooks/documents/useDocuments';
import { today } from '../../provider/clock/clock';
import { documentProblem } from '../../provider/documents/documents';
import { AppError } from '../../provider/errors/app-error';
import { haptics } from '../../provider/haptics/haptics';
import { profileSlot } from '../../provider/profile/profile';
import { signProof, type SignedProof } from '../../provider/proof/sign-proof';

export function ProofPage(): ReactElement {
  const { t } = useTranslation();
  const { session } = useAccount();
  const { primary } = useDocuments();
  const { address } = useSlot(profileSlot);
  const [chosen, setChosen] = useState<ClaimName[]>([]);
  const [signed, setSigned] = useState<SignedProof | null>(null);
  const title = t('home.prove');

  if (signed) {
    return (
      <Screen
        title={title}
        footer={
          <Button kind="secondary" label={t('proof.again')} onPress={() => setSigned(null)} />
        }
      >
        <ShownProof {...signed} />
      </Screen>
    );
  }

  const problem = documentProblem(primary, today());
  if (!primary || problem) {
    return (
      <Screen title={title}>
        <NeedsDocument reason={t(`errors.${problem ?? 'no_document'}`)} />
      </Screen>
    );
  }

  const claimsOf = (names: readonly ClaimName[]) =>
    buildClaims({ ...primary, address }, names, today());
  const sign = async () => {
    // The screen may have stayed open past midnight.
    const lapsed = documentProblem(primary, today());
    if (lapsed) throw new AppError(lapsed);
    setSigned(await signProof(claimsOf(chosen), session.passkey));
    haptics('success');
  };
  const isEmpty = Object.keys(claimsOf(chosen)).length === 0;
  return (
    <Screen
      title={title}
      footer={
        <Button icon={Fingerprint} label={t('proof.sign')} disabled={isEmpty} onPress={sign} />
      }
    >
      <Text tone="muted">{t('proof.intro')}</Text>
      <ClaimPicker possible={claimsOf(CLAIMS)} chosen={chosen} onChange={setChosen} />
    </Screen>
  );
}

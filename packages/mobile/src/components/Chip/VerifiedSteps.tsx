import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readMrz } from '@identity-check/common/mrz';

import { useChipRead } from '../../hooks/chip/useChipRead';
import { invalidDraft, verifiedDraft } from '../../provider/chip/chip-draft';
import type { DocumentDraft, Picture } from '../../provider/documents/types';
import { FaceCheck } from '../Face/FaceCheck';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Screen } from '../ui/Screen';
import { ChipStep } from './ChipStep';

interface Props {
  /** The printed strip of a document that has a chip. */
  mrz: string;
  photo: Picture | null;
  /** Given a verified document, or one whose chip is invalid. */
  onDone: (draft: DocumentDraft) => void;
  onUseQuick: () => void;
}

/** The Verified level as a whole screen: the chip, the state's signature, then the face. */
export function VerifiedSteps({ mrz, photo, onDone, onUseQuick }: Props): ReactElement {
  const { t } = useTranslation();
  const { state, ...actions } = useChipRead(mrz);
  if (state.stage !== 'checked') {
    return <ChipStep {...actions} state={state} kind={readMrz(mrz).kind} onUseQuick={onUseQuick} />;
  }

  const { verdict } = state;
  if (verdict.result === 'valid') {
    return (
      <Screen title={t('setup.selfie')}>
        <FaceCheck
          chipPhoto={verdict.photo}
          onPassed={(match) => onDone(verifiedDraft(verdict.holder, photo, match))}
          onUseQuick={onUseQuick}
        />
      </Screen>
    );
  }

  const isInvalid = verdict.result === 'invalid';
  const footer = isInvalid ? (
    <Button label={t('common.continue')} onPress={() => onDone(invalidDraft(mrz, photo))} />
  ) : (
    <Button label={t('face.useQuick')} onPress={onUseQuick} />
  );
  return (
    <Screen title={t('chip.title')} footer={footer}>
      <Message
        icon={isInvalid ? ShieldX : ShieldQuestionMark}
        tone={isInvalid ? 'danger' : 'warning'}
        text={t(`chip.verdict.${verdict.result}`)}
      />
    </Screen>
  );
}

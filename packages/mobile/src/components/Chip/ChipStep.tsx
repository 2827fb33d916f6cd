import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MrzKind } from '@identity-check/common/mrz';

import type { ChipRead, UncheckedState } from '../../hooks/chip/useChipRead';
import { problemOf } from '../../provider/errors/app-error';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';
import { DemoChipChoice } from './DemoChipChoice';
import { ReadProgress } from './ReadProgress';

interface Props extends Omit<ChipRead, 'state'> {
  state: UncheckedState;
  kind: MrzKind;
  onUseQuick: () => void;
}

/** The screen from placing the document until its chip has been checked. */
export function ChipStep(props: Props): ReactElement {
  const { state, kind, start, cancel, openSettings, onUseQuick } = props;
  const { t } = useTranslation();
  const title = t('chip.title');
  const placement = t(`chip.place.${kind}`);

  if (state.stage === 'checking') {
    return (
      <Screen title={title}>
        <Spinner label={t('chip.checking')} />
      </Screen>
    );
  }
  if (state.stage === 'waiting' || state.stage === 'reading') {
    const footer = <Button kind="secondary" label={t('common.cancel')} onPress={cancel} />;
    return (
      <Screen title={title} footer={footer}>
        <ReadProgress percent={state.stage === 'reading' ? state.percent : undefined} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button label={state.stage === 'ready' ? title : t('common.retry')} onPress={start} />
      <Button kind="plain" label={t('face.useQuick')} onPress={onUseQuick} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {state.stage === 'ready' && <Message icon={SmartphoneNfc} text={placement} />}
      {state.stage === 'error' && (
        <Message icon={CircleAlert} tone="danger" text={t(`errors.${problemOf(state.error)}`)} />
      )}
      {state.stage === 'failed' && (
        <Message icon={SmartphoneNfc} tone="danger" text={t(`chip.failure.${state.failure}`)}>
          {state.failure === 'radio_off' && (
            <Button kind="secondary" label={t('camera.openSettings')} onPress={openSettings} />
          )}
        </Message>
      )}
      {state.stage !== 'error' && <DemoChipChoice />}
    </Screen>
  );
}

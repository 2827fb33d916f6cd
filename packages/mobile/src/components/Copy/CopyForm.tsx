import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import type Svg from 'react-native-svg';
import { v4 as uuid } from 'uuid';

import { toInstant } from '@identity-check/common';
import { cleanText } from '@identity-check/common/typing';

import { useAccount } from '../../hooks/account/useAccount';
import { useMasks } from '../../hooks/copy/useMasks';
import { useFormat } from '../../hooks/language/useFormat';
import { useTyped } from '../../hooks/settings/useTyped';
import { clock } from '../../provider/clock/clock';
import { copiesSlot, recipientSchema } from '../../provider/copy/copies';
import { copyRenderer } from '../../provider/copy/copy-renderer';
import { layOutCopy } from '../../provider/copy/layout';
import { shareCopy, type CopyFormat, type MadeCopy } from '../../provider/copy/share-copy';
import { pictureUri } from '../../provider/copy/types';
import type { IdentityDocument, Picture } from '../../provider/documents/types';
import { showToast } from '../../provider/feedback/toast';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Screen } from '../ui/Screen';
import { CopyEditor } from './CopyEditor';
import { CopyHistory } from './CopyHistory';

interface Props {
  document: IdentityDocument;
  picture: Picture;
  /** The choice of document. */
  children: ReactNode;
}

/** A whole screen: the editor, then the finished copy until it is shared. */
export function CopyForm({ document, picture, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const recipient = useTyped(recipientSchema);
  const editing = useMasks(document.kind);
  const drawing = useRef<Svg>(null);
  const [made, setMade] = useState<MadeCopy | null>(null);
  const watermark = t('copy.watermark', {
    recipient: cleanText(recipient.field.value) || '…',
    date: format.day(clock.now()),
  });
  const layout = layOutCopy(picture, editing.masks, watermark);

  async function create() {
    const name = recipient.check();
    if (name === null || !drawing.current) return;
    const record = {
      id: uuid(),
      documentId: document.id,
      recipient: name,
      createdAt: toInstant(clock.now()),
      maskRects: editing.masks,
      used: false,
    };
    setMade({
      record,
      watermark,
      picture: await copyRenderer.flatten(picture, layout, drawing.current),
    });
  }

  async function share(copy: MadeCopy, as: CopyFormat) {
    if (!(await shareCopy(copy, as, account.cell(copiesSlot)))) return;
    setMade(null);
    recipient.clear();
    showToast(t('common.done'));
  }

  return made ? (
    <Screen key="made" title={t('copy.title')}>
      <Image
        accessible
        aria-label={made.watermark}
        source={{ uri: pictureUri(made.picture) }}
        style={{ width: '100%', aspectRatio: made.picture.width / made.picture.height }}
      />
      <Button label={t('copy.sharePdf')} onPress={() => share(made, 'pdf')} />
      <Button kind="secondary" label={t('copy.shareImage')} onPress={() => share(made, 'image')} />
      <Button kind="plain" label={t('copy.edit')} onPress={() => setMade(null)} />
    </Screen>
  ) : (
    <Screen title={t('copy.title')} footer={<Button label={t('copy.create')} onPress={create} />}>
      {children}
      <Field label={t('copy.recipient')} autoCapitalize="words" {...recipient.field} />
      <CopyEditor
        kind={document.kind}
        picture={picture}
        layout={layout}
        editing={editing}
        drawing={drawing}
      />
      <CopyHistory />
    </Screen>
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyForm } from '../../components/Copy/CopyForm';
import { NeedsDocument } from '../../components/Documents/NeedsDocument';
import { Group } from '../../components/ui/Group';
import { ChoiceRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { usePicture } from '../../hooks/copy/usePicture';
import { useDocuments } from '../../hooks/documents/useDocuments';
import { today } from '../../provider/clock/clock';
import { documentTitle, expiryText } from '../../provider/documents/document-words';
import type { IdentityDocument } from '../../provider/documents/types';

function DocumentCopy({ document, children }: { document: IdentityDocument; children: ReactNode }) {
  const { t } = useTranslation();
  const picture = usePicture(document.photoRef);
  if (picture) {
    return (
      <CopyForm document={document} picture={picture}>
        {children}
      </CopyForm>
    );
  }
  return (
    <Screen title={t('copy.title')}>
      {children}
      {picture === null ? <NeedsDocument reason={t('copy.noPicture')} adding /> : <Spinner />}
    </Screen>
  );
}

export function CopyPage(): ReactElement {
  const { t } = useTranslation();
  const { documents, primary } = useDocuments();
  const [chosenId, choose] = useState<string | null>(null);
  const chosen = documents.find(({ id }) => id === chosenId) ?? primary;
  if (!chosen) {
    return (
      <Screen title={t('copy.title')}>
        <NeedsDocument reason={t('errors.no_document')} />
      </Screen>
    );
  }
  return (
    <DocumentCopy key={chosen.id} document={chosen}>
      {documents.length > 1 && (
        <Group>
          {documents.map((document) => (
            <ChoiceRow
              key={document.id}
              title={documentTitle(document)}
              detail={expiryText(document, today())}
              chosen={document.id === chosen.id}
              onPress={() => choose(document.id)}
            />
          ))}
        </Group>
      )}
    </DocumentCopy>
  );
}

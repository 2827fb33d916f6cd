import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentCard } from '../../components/Documents/DocumentCard';
import { NeedsDocument } from '../../components/Documents/NeedsDocument';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useDocuments } from '../../hooks/documents/useDocuments';
import { useScreens } from '../../hooks/navigation/routes';
import { useIsPlus } from '../../hooks/subscription/useEntitlement';

export function DocumentsPage(): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens();
  const isPlus = useIsPlus();
  const { documents, remove, makePrimary } = useDocuments();
  const [doomedId, setDoomedId] = useState<string | null>(null);
  const add = () =>
    isPlus ? screens.navigate('Setup', { adding: true }) : screens.navigate('Subscription');
  return (
    <Screen title={t('documents.title')}>
      {documents.length === 0 ? (
        <NeedsDocument reason={t('errors.no_document')} />
      ) : (
        <>
          <Text tone="muted">{t('documents.hint')}</Text>
          {documents.map((document) => (
            <DocumentCard
              key={document.id}
              document={document}
              onMakePrimary={() => makePrimary(document.id)}
              onDelete={() => setDoomedId(document.id)}
            />
          ))}
          <Button icon={Plus} label={t('documents.add')} onPress={add} />
          <Button
            kind="plain"
            label={t('documents.replace')}
            onPress={() => screens.navigate('Setup')}
          />
        </>
      )}
      {doomedId !== null && (
        <ConfirmSheet
          title={t('documents.deleteTitle')}
          text={t('documents.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(doomedId)}
          onClose={() => setDoomedId(null)}
        />
      )}
    </Screen>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isExpired } from '@identity-check/common';

import { today } from '../../provider/clock/clock';
import { documentTitle, expiryText } from '../../provider/documents/document-words';
import { documentProblem } from '../../provider/documents/documents';
import type { IdentityDocument } from '../../provider/documents/types';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface Props {
  document: IdentityDocument;
  onMakePrimary: () => Promise<void>;
  onDelete: () => void;
}

export function DocumentCard({ document, onMakePrimary, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const day = today();
  return (
    <Card role="group" aria-label={documentTitle(document)}>
      <View style={styles.head}>
        <View style={styles.texts}>
          <Text bold>{documentTitle(document)}</Text>
          <Text variant="secondary">{`${document.givenNames} ${document.surname}`}</Text>
          <Text variant="secondary" tone={isExpired(document.expiry, day) ? 'danger' : 'muted'}>
            {expiryText(document, day)}
          </Text>
        </View>
        <IconButton shape={Trash} tone="danger" label={t('common.delete')} onPress={onDelete} />
      </View>
      <View style={styles.badges}>
        {document.isPrimary && <Badge tone="success" label={t('documents.primary')} />}
        {document.chipAuthResult === 'invalid' ? (
          <Badge tone="danger" label={t('documents.invalid')} />
        ) : (
          <Badge label={t(`levels.${document.level}`)} />
        )}
      </View>
      {!document.isPrimary && !documentProblem(document, day) && (
        <Button kind="secondary" label={t('documents.makePrimary')} onPress={onMakePrimary} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

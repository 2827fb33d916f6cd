import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConsentRequest } from '../../provider/send/consent';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Who is asking, and how far that has been checked. */
export function Recipient({ request }: { request: ConsentRequest }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card style={{ alignItems: 'center', gap: 2 }}>
        {request.trust !== 'unlisted' && (
          <Text variant="caption" tone="muted" centered>
            {t(`categories.${request.category}`)}
          </Text>
        )}
        <Text role="heading" aria-level={2} variant="title" centered>
          {request.name}
        </Text>
        {request.trust !== 'unlisted' && (
          <Text
            variant="secondary"
            tone="muted"
            centered
            style={{ writingDirection: 'ltr', marginBottom: 4 }}
          >
            {request.trust === 'verified'
              ? `${request.street}, ${request.postcode} ${request.city}`
              : request.city}
          </Text>
        )}
        {request.trust === 'verified' && (
          <Badge icon={BadgeCheck} tone="success" label={t('consent.verified')} />
        )}
      </Card>
      {request.trust === 'unchecked' && (
        <Notice tone="warning" title={t('consent.uncheckedTitle')} text={t('consent.unchecked')} />
      )}
      {request.trust === 'unlisted' && (
        <Notice tone="warning" title={t('consent.unlistedTitle')} text={t('consent.unlisted')} />
      )}
    </>
  );
}

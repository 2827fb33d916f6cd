import type { UseQueryResult } from '@tanstack/react-query';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { errorText } from '../../provider/language/error-text';
import { Button } from './Button';
import { Loading, StateView } from './StateView';

interface FetchedProps<T> {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

/** A query's data once there is some, and until then the wait or the error. */
export function Fetched<T>({ query, children }: FetchedProps<T>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Loading failure={query.failureReason} />;
  return (
    <StateView icon={CircleAlert} tone="danger" title={errorText(query.error)}>
      <Button onClick={() => query.refetch()}>{t('common.retry')}</Button>
    </StateView>
  );
}

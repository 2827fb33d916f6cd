import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, Suspense, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { problemOf } from '../../provider/errors/app-error';
import { Button } from './Button';
import { Message } from './Message';
import { Spinner } from './Spinner';

interface FailureProps {
  error: unknown;
  onRetry: () => unknown;
  children?: ReactNode;
}

/** Says what went wrong, and offers to try again. */
export function Failure({ error, onRetry, children }: FailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 16 }}>
      <Message icon={CircleAlert} tone="danger" text={t(`errors.${problemOf(error)}`)}>
        <Button label={t('common.retry')} onPress={onRetry} />
        {children}
      </Message>
    </ScrollView>
  );
}

/** Shows a spinner while its screens read storage, and the failure if they throw. */
export class Boundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error) return <Failure error={error} onRetry={() => this.setState({ error: null })} />;
    return <Suspense fallback={<Spinner />}>{this.props.children}</Suspense>;
  }
}

/** For a navigator's `screenLayout`. */
export const withBoundary = ({ children }: { children: ReactNode }): ReactElement => (
  <Boundary>{children}</Boundary>
);

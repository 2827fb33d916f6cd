import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/navigation/routes';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';

/** Says why a screen has no document to work with, and leads to Document Setup. */
export function NeedsDocument({
  reason,
  adding,
}: {
  reason: string;
  adding?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <Message icon={IdCard} text={reason}>
      <Button label={t('home.register')} onPress={() => screens.navigate('Setup', { adding })} />
    </Message>
  );
}

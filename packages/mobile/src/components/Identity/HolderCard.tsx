import BadgeCheck from 'lucide-react-native/icons/badge-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDocuments } from '../../hooks/documents/useDocuments';
import { useScreens } from '../../hooks/navigation/routes';
import { today } from '../../provider/clock/clock';
import { documentProblem } from '../../provider/documents/documents';
import { fullName } from '../../provider/send/full-name';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Notice } from '../ui/Notice';

/** Who the phone says you are, or what stops it from saying so. */
export function HolderCard(): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens();
  const { primary } = useDocuments();
  const problem = documentProblem(primary, today());
  return (
    <Message icon={UserRound} title={primary && fullName(primary)}>
      {primary && !problem && (
        <View style={{ alignItems: 'center' }}>
          <Badge
            icon={BadgeCheck}
            label={t(`levels.${primary.level}`)}
            tone={primary.level === 'verified' ? 'success' : 'accent'}
          />
        </View>
      )}
      {problem && <Notice tone={primary ? 'warning' : 'accent'} text={t(`errors.${problem}`)} />}
      {problem && <Button label={t('home.register')} onPress={() => screens.navigate('Setup')} />}
    </Message>
  );
}

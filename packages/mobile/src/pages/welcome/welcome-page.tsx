import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageSheet } from '../../components/Language/LanguageSheet';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Message } from '../../components/ui/Message';
import { InfoRow, Row } from '../../components/ui/Row';
import { useLanguage } from '../../hooks/language/useLanguage';
import { signIn, signUp } from '../../provider/account/session';
import { LANGUAGES } from '../../provider/language/languages';

export function WelcomePage(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [choosing, setChoosing] = useState(false);
  const paddingBottom = 16 + useSafeAreaInsets().bottom;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, padding: 16, paddingBottom, gap: 10 }}>
      <Row
        icon={Languages}
        label={t('common.language')}
        title={LANGUAGES.find(({ tag }) => tag === language)?.name ?? language}
        onPress={() => setChoosing(true)}
      />
      <View style={{ flexGrow: 1, justifyContent: 'center', gap: 12 }}>
        <Message icon={ShieldCheck} title={t('welcome.title')} text={t('common.appName')} />
        <Group>
          <InfoRow icon={ListChecks} title={t('welcome.minimal')} />
          <InfoRow icon={Lock} title={t('welcome.encrypted')} />
          <InfoRow icon={Timer} title={t('welcome.deleted')} />
        </Group>
      </View>
      <Button label={t('welcome.signUp')} onPress={signUp} />
      <Button kind="plain" label={t('welcome.signIn')} onPress={signIn} />
      {choosing && <LanguageSheet onClose={() => setChoosing(false)} />}
    </ScrollView>
  );
}

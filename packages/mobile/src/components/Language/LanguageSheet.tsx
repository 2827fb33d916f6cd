import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../hooks/language/useLanguage';
import { AppError } from '../../provider/errors/app-error';
import { fontFor } from '../../provider/language/fonts';
import { switchLanguage } from '../../provider/language/i18n';
import { LANGUAGES, type Language } from '../../provider/language/languages';
import { changeSettings } from '../../provider/settings/settings';
import { ChoiceRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const choose = async (tag: Language) => {
    await switchLanguage(tag).catch((error: unknown) => {
      throw new AppError('unreachable', error);
    });
    await changeSettings({ language: tag });
    onClose();
  };
  return (
    <Sheet title={t('common.language')} onClose={onClose}>
      <View role="radiogroup">
        {LANGUAGES.map(({ tag, name }) => (
          <ChoiceRow
            key={tag}
            title={name}
            titleStyle={fontFor(tag, 'regular')}
            chosen={tag === language}
            onPress={() => choose(tag)}
          />
        ))}
      </View>
    </Sheet>
  );
}

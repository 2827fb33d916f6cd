import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { useLanguage } from '../../hooks/language/useLanguage';
import type { Tone } from '../../hooks/theme/colors';
import { useTheme } from '../../hooks/theme/useTheme';
import { TEXT_AT_START } from '../../provider/language/direction-props';
import { textSize } from '../../provider/theme/text-size';

const SIZES = { display: 28, title: 20, heading: 18, body: 16, secondary: 14, caption: 12 };
const HEADINGS = ['display', 'title', 'heading'];

interface Props extends TextProps {
  variant?: keyof typeof SIZES;
  tone?: Tone | 'text' | 'onFill';
  bold?: boolean;
  centered?: boolean;
}

const CENTERED: TextStyle = { textAlign: 'center' };

export function Text(props: Props): ReactElement {
  const { variant = 'body', tone = 'text', bold, centered, style, ...rest } = props;
  const { colors } = useTheme();
  const { font, language } = useLanguage();
  const size = SIZES[variant];
  const base: TextStyle = {
    color: colors[tone],
    fontSize: textSize(size),
    lineHeight: textSize(Math.round(size * (language === 'ar' ? 1.7 : 1.4))),
    flexShrink: 1,
    maxWidth: '100%',
  };
  const weight = (bold ?? HEADINGS.includes(variant)) ? 'bold' : 'regular';
  return (
    <NativeText
      {...rest}
      style={[base, font(weight), centered ? CENTERED : TEXT_AT_START, style]}
    />
  );
}

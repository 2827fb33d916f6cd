import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useDirectionProps } from '../../hooks/language/useDirectionProps';
import { useLanguage } from '../../hooks/language/useLanguage';
import { useTheme } from '../../hooks/theme/useTheme';
import { textSize } from '../../provider/theme/text-size';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** For codes and addresses that read left to right in every language. */
  ltr?: boolean;
}

export function Field({ label, hint, error, ltr, style, ...input }: Props): ReactElement {
  const { colors } = useTheme();
  const { font, isRtl } = useLanguage();
  const direction = useDirectionProps(ltr ? 'ltr' : undefined);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="secondary" tone="muted" aria-hidden>
        {label}
      </Text>
      <View {...direction}>
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          {...input}
          style={[
            styles.input,
            font('regular'),
            {
              color: colors.text,
              backgroundColor: colors.input,
              borderColor: error ? colors.danger : 'transparent',
              textAlign: isRtl && !ltr ? 'right' : 'left',
            },
            input.multiline && styles.multiline,
            style,
          ]}
        />
      </View>
      {note !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: { minHeight: 48, borderRadius: 8, borderWidth: 1, padding: 12, fontSize: textSize(16) },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});

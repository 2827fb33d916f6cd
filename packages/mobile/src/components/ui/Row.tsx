import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { useAction } from '../../hooks/feedback/useAction';
import { useTheme } from '../../hooks/theme/useTheme';
import { haptics } from '../../provider/haptics/haptics';
import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Content {
  title: string;
  /** A line under the title. */
  detail?: string;
  /** A small line above the title, when the title is a value. */
  label?: string;
  icon?: IconShape;
  danger?: boolean;
  titleStyle?: TextStyle;
}

const RowContent = ({ title, detail, label, icon, danger, titleStyle }: Content) => (
  <>
    {icon && <Icon shape={icon} tone={danger ? 'danger' : 'accent'} />}
    <View style={styles.texts}>
      {label !== undefined && (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      )}
      <Text tone={danger ? 'danger' : 'text'} style={titleStyle}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  </>
);

/** A line that only shows something. */
export const InfoRow = ({ end, ...content }: Content & { end?: ReactNode }): ReactElement => (
  <View style={styles.row}>
    <RowContent {...content} />
    {end}
  </View>
);

/** A line that leads somewhere or does something. */
export function Row(props: Content & { onPress: () => unknown; end?: ReactNode }): ReactElement {
  const { run, busy } = useAction(props.onPress);
  return (
    <Tappable onPress={run} aria-busy={busy} style={styles.row}>
      <RowContent {...props} />
      {props.end}
      <Icon shape={ChevronRight} size={18} tone="muted" mirrors />
    </Tappable>
  );
}

/** One of several choices. */
export function ChoiceRow(
  props: Content & { chosen: boolean; onPress: () => unknown },
): ReactElement {
  const { run } = useAction(props.onPress);
  return (
    <Tappable role="radio" aria-checked={props.chosen} onPress={run} style={styles.row}>
      <RowContent {...props} />
      {props.chosen && <Icon shape={Check} tone="accent" />}
    </Tappable>
  );
}

/** The whole line is the switch. It is drawn here so that it mirrors with the app's direction. */
export function SwitchRow(
  props: Content & { on: boolean; onChange: (on: boolean) => unknown },
): ReactElement {
  const { on, onChange } = props;
  const { colors } = useTheme();
  const { run } = useAction(() => {
    haptics('tap');
    return onChange(!on);
  });
  return (
    <Tappable role="switch" aria-checked={on} onPress={run} style={styles.row}>
      <RowContent {...props} />
      <View
        style={[
          styles.track,
          on && styles.on,
          { backgroundColor: on ? colors.fill : colors.switchOff },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onFill }]}>
          {on && <Check size={14} strokeWidth={3} color={colors.fill} />}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 6 },
  texts: { flex: 1 },
  track: { width: 48, borderRadius: 15, padding: 3, flexDirection: 'row' },
  on: { justifyContent: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

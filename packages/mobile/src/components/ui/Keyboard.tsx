import type { ReactElement } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import type { FormScrollProps, StickyFooterProps } from './keyboard-props';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room for a field's error and for the footer, between the caret and the keyboard. */
const CLEARANCE = 130;

export const FormScroll = ({ style, children }: FormScrollProps): ReactElement => (
  <KeyboardAwareScrollView
    bottomOffset={CLEARANCE}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={style}
  >
    {children}
  </KeyboardAwareScrollView>
);

export const StickyFooter = ({ bottomInset, ...view }: StickyFooterProps): ReactElement => (
  <KeyboardStickyView offset={{ opened: bottomInset }} {...view} />
);

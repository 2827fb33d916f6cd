import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { FormScrollProps, StickyFooterProps } from './keyboard-props';

/** A browser keeps the focused field clear of the keyboard by itself. */
export { Fragment as KeyboardProvider } from 'react';

export const FormScroll = ({ style, children }: FormScrollProps): ReactElement => (
  <ScrollView tabIndex={0} contentContainerStyle={style}>
    {children}
  </ScrollView>
);

export const StickyFooter = ({ style, children }: StickyFooterProps): ReactElement => (
  <View style={style}>{children}</View>
);

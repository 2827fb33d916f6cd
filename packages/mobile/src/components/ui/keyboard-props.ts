import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface FormScrollProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface StickyFooterProps extends FormScrollProps {
  /** The space under the footer that the keyboard covers anyway. */
  bottomInset: number;
}

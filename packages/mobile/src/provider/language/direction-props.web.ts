import type { TextStyle } from 'react-native';

import type { DirectionPropsFor } from './types';

// react-native-web resolves start and end from the nearest `dir` prop, and refuses the style.
export const directionPropsFor: DirectionPropsFor = (direction) => ({ dir: direction, style: {} });

/** Aligns a Text to the start of its View. React Native's types lack the browser's 'start'. */
export const TEXT_AT_START = { textAlign: 'start' as string } as TextStyle;

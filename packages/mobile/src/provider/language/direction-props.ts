import type { TextStyle } from 'react-native';

import type { DirectionPropsFor } from './types';

export const directionPropsFor: DirectionPropsFor = (direction) => ({ style: { direction } });

/** Aligns a Text to the start of its View. React Native swaps 'left' in a right-to-left View. */
export const TEXT_AT_START: TextStyle = { textAlign: 'left' };

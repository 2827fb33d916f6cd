import type { ReactNode } from 'react';

import type { SpecimenOfferProps } from './types';

/** Only the demo offers a specimen. */
export const SpecimenOffer: (props: SpecimenOfferProps) => ReactNode = () => null;

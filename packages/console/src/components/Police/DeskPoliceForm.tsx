import type { ComponentProps, ReactNode } from 'react';

import { useDesk } from '../../hooks/session/useDesk';
import { lodgesGuests } from '../../provider/request/terms';
import { PoliceFormButton } from './PoliceFormButton';

/** The police form under this business's name, for the trades that must keep one. */
export function DeskPoliceForm(
  props: Omit<ComponentProps<typeof PoliceFormButton>, 'host'>,
): ReactNode {
  const { name, street, postcode, city, category } = useDesk().business;
  const host = { name, address: `${street}, ${postcode} ${city}` };
  return lodgesGuests(category) && <PoliceFormButton host={host} {...props} />;
}

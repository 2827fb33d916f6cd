import { useQuery } from '@tanstack/react-query';

import { chipRadio } from '../../provider/chip/chip-radio';

/** Whether this device has an NFC reader, even one that is turned off. False until it is known. */
export function useChipAvailable(): boolean {
  const { data } = useQuery({
    queryKey: ['chip', 'supported'],
    queryFn: () => chipRadio.isSupported(),
    networkMode: 'always',
  });
  return data ?? false;
}

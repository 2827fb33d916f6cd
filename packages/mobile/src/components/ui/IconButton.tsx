import type { ComponentProps, ReactElement } from 'react';

import { useAction } from '../../hooks/feedback/useAction';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props extends ComponentProps<typeof Icon> {
  label: string;
  onPress: () => unknown;
}

export function IconButton({ label, onPress, ...icon }: Props): ReactElement {
  const { run } = useAction(onPress);
  return (
    <Tappable
      aria-label={label}
      onPress={run}
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon size={24} {...icon} />
    </Tappable>
  );
}

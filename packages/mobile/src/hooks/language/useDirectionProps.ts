import { directionPropsFor } from '../../provider/language/direction-props';
import type { Direction, DirectionProps } from '../../provider/language/types';
import { useLanguage } from './useLanguage';

/**
 * Props for a View whose contents follow the app's direction, or the one given: 'ltr' keeps an
 * MRZ, a QR code or a camera view from being mirrored. Merge `style` with the View's own.
 */
export function useDirectionProps(direction?: Direction): DirectionProps {
  const app = useLanguage();
  return directionPropsFor(direction ?? app.direction);
}

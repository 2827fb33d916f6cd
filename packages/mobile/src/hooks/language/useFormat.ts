import { formatsFor, type Formats } from '../../provider/language/formats';
import { useLanguage } from './useLanguage';

/** Dates, lists and country names in the language on screen. Stable until that changes. */
export function useFormat(): Formats {
  return formatsFor(useLanguage().language);
}

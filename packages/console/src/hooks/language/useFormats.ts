import { formatsFor, type Formats } from '../../provider/language/formats';
import { language } from '../../provider/language/language';
import { useObserved } from '../platform/useObserved';

/** Dates, countries and lists in the page's language. */
export const useFormats = (): Formats => formatsFor(useObserved(language));

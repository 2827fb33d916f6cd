import { useTranslation } from 'react-i18next';

import type { Plan } from '../../provider/subscription/types';
import { useLanguage } from '../language/useLanguage';

/** Words a plan: "€2.99 for a month". */
export function usePlanLabel(): (plan: Plan) => string {
  const { t } = useTranslation();
  const { language } = useLanguage();
  return ({ period, price, currency }) =>
    t(period === 'month' ? 'plus.month' : 'plus.year', {
      price: new Intl.NumberFormat(language, { style: 'currency', currency }).format(price),
    });
}

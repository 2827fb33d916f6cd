import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isExpired, type MrzReading } from '@identity-check/common';

import { today } from '../../provider/clock/clock';
import {
  applyReview,
  type ReviewedReading,
  type ReviewValues,
} from '../../provider/mrz/review-form';
import { useLanguage } from '../language/useLanguage';

interface ReviewForm {
  field(name: keyof ReviewValues): {
    value: string;
    onChangeText: (text: string) => void;
    error?: string;
  };
  hasExpired: boolean;
  /** The corrected reading, or nothing while a field is at fault, which then says why. */
  submit(): ReviewedReading | undefined;
}

/** The holder's corrections to what was read. */
export function useReviewForm(reading: MrzReading): ReviewForm {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { surname, givenNames, expiry } = reading;
  const [values, setValues] = useState({ surname, givenNames, expiry: expiry ?? '' });
  const [wasSubmitted, setSubmitted] = useState(false);
  const outcome = applyReview(reading, values, language);
  const reviewed = 'reviewed' in outcome ? outcome.reviewed : undefined;
  const errors = wasSubmitted && 'errors' in outcome ? outcome.errors : {};
  return {
    field: (name) => ({
      value: values[name],
      onChangeText: (text) => setValues((others) => ({ ...others, [name]: text })),
      error: errors[name] && t(`forms.${errors[name]}`),
    }),
    hasExpired: reviewed !== undefined && isExpired(reviewed.expiry, today()),
    submit() {
      setSubmitted(true);
      return reviewed;
    },
  };
}

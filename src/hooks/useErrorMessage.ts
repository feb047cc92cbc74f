import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '@/src/api/errors';

// These make sense only beside their field.
const GENERIC_FIELD_CODES = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_large',
];

/** Returns a function that translates any request failure into a sentence. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const { code, fields = {} } = toApiError(error);
      const fieldCode = Object.values(fields).find((value) => !GENERIC_FIELD_CODES.includes(value));
      return code === 'validation_failed' && fieldCode
        ? t(`fieldErrors.${fieldCode}`)
        : t(`errors.${code}`);
    },
    [t],
  );
}

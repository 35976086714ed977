import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that names an ISO 639-1 code in the interface language. */
export function useLanguageName(): (code: string) => string {
  const { t } = useTranslation();
  return useCallback((code) => t(`languages.${code}`, { defaultValue: code.toUpperCase() }), [t]);
}

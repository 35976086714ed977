import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormat, type DateFormat } from './date-format';

export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => {
    // The device's region decides the order of day and month.
    const deviceLocale = getLocales().find((locale) => locale.languageCode === language);
    const locale = deviceLocale?.regionCode ? `${language}-${deviceLocale.regionCode}` : language;
    return createDateFormat(locale, { today: t('dates.today'), yesterday: t('dates.yesterday') });
  }, [t, language]);
}

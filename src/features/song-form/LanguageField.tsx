import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/SelectField';
import { strings } from '@/i18n/locales/en';
import { useLanguageName } from '@/i18n/useLanguageName';

interface LanguageFieldProps {
  value: string | null;
  error?: string;
  onChange: (language: string) => void;
}

/** Offers every language that the app can name, so that a song can be the first of its language. */
export function LanguageField(props: LanguageFieldProps): ReactElement {
  const { t } = useTranslation('submissions');
  const getLanguageName = useLanguageName();
  const codes = new Set(Object.keys(strings.common.languages));
  if (props.value) codes.add(props.value);
  const options = [...codes].map((code) => ({ value: code, label: getLanguageName(code) }));
  return <SelectField {...props} label={t('fields.language')} options={options} />;
}

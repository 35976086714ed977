import type { ValidationError } from 'yup';
import { i18n } from './i18n';

function getLimitMessage(bound: 'min' | 'max', { params = {} }: ValidationError): string {
  const limit = Number(params[bound]);
  if (Number.isNaN(limit)) return i18n.t('validation.invalid');
  if (typeof params.value === 'number') return i18n.t(`validation.${bound}Value`, { limit });
  if (bound === 'min' && limit === 1) return i18n.t('validation.required');
  const unit = Array.isArray(params.value) ? 'Items' : 'Length';
  return i18n.t(`validation.${bound}${unit}`, { limit });
}

/** Translates a yup error, whose own message is technical English for API callers. */
export function getValidationMessage(error: ValidationError): string {
  switch (error.type) {
    case 'required':
    case 'optionality':
    case 'nullable':
      return i18n.t('validation.required');
    case 'min':
    case 'max':
      return getLimitMessage(error.type, error);
    case 'email':
    case 'integer':
      return i18n.t(`validation.${error.type}`);
    case 'typeError':
      return i18n.t(error.params?.type === 'number' ? 'validation.integer' : 'validation.invalid');
    default:
      return i18n.t('validation.invalid');
  }
}

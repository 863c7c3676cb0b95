/** Yup schemas of the fields that several forms share. */

import { setLocale, string, type StringSchema } from 'yup';

import { i18n } from '@/i18n';
import limits from '@/services/api/generated/limits.json';

import { getPhoneError } from './phones';

// A schema reads the locale when it is built, so forms import yup through this module.
setLocale({
  mixed: { required: () => i18n.t('common.validation.required') },
  string: { max: ({ max }) => i18n.t('common.validation.tooLong', { max }) },
});

export { array, object, string } from 'yup';

export const nameSchema = string().trim().required().max(limits.max_name_length);

export const messageBodySchema = string()
  .trim()
  .required(() => i18n.t('messages.composer.required'))
  .max(limits.max_message_length);

export function buildOptionalPhoneSchema(country: string): StringSchema {
  return string()
    .trim()
    .test('phone', (text, context) => {
      const message = text ? getPhoneError(text, country) : undefined;
      return message === undefined || context.createError({ message });
    });
}

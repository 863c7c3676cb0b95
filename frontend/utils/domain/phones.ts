import {
  type CountryCode,
  getCountryCallingCode,
  getExampleNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';

import { i18n } from '@/i18n';

function getCountryCode(country: string): CountryCode {
  if (!isSupportedCountry(country)) throw new Error(`country=${country} has no phone metadata`);
  return country;
}

export function getCallingCode(country: string): string {
  return `+${getCountryCallingCode(getCountryCode(country))}`;
}

/** An E.164 number with the spacing of its country. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** The E.164 form of text, or undefined if it holds no number. */
export function normalizePhone(text: string, country: string): string | undefined {
  return parsePhoneNumberFromString(text, getCountryCode(country))?.number;
}

export function getPhoneError(text: string, country: string): string | undefined {
  const countryCode = getCountryCode(country);
  if (parsePhoneNumberFromString(text, countryCode)?.isValid()) return undefined;

  const example = getExampleNumber(countryCode, examples)?.formatNational() ?? '';
  return validatePhoneNumberLength(text, countryCode) === 'TOO_SHORT'
    ? i18n.t('common.validation.phoneIncomplete', { example })
    : i18n.t('common.validation.phoneInvalid', { example });
}

import { getAlpha2Codes, getName, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import frenchNames from 'i18n-iso-countries/langs/fr.json';
import { isSupportedCountry } from 'libphonenumber-js';

registerLocale(englishNames);
registerLocale(frenchNames);

const AFRICAN_COUNTRIES = new Set(
  `AO BF BI BJ BW CD CF CG CI CM CV DJ DZ EG EH ER ET GA GH GM GN GQ GW KE KM LR LS LY MA MG ML MR
  MU MW MZ NA NE NG RE RW SC SD SL SN SO SS ST SZ TD TG TN TZ UG YT ZA ZM ZW`.split(/\s+/),
);
/** Both have the short name "Congo". */
const AMBIGUOUS_COUNTRIES = new Set(['CD', 'CG']);

/** XK is a user-assigned code, for which the time zone database has no entry. */
export const COUNTRIES: string[] = Object.keys(getAlpha2Codes()).filter(
  (country) => isSupportedCountry(country) && country !== 'XK',
);

function getCountryName(country: string, language: string): string {
  const select = AMBIGUOUS_COUNTRIES.has(country) ? 'official' : 'alias';
  return getName(country, language, { select }) ?? country;
}

/** African countries first, then the others; each group is in alphabetical order. */
export function listCountryOptions(language: string): { value: string; label: string }[] {
  const collator = new Intl.Collator(language);
  return COUNTRIES.map((value) => ({ value, label: getCountryName(value, language) })).sort(
    (first, second) =>
      Number(AFRICAN_COUNTRIES.has(second.value)) - Number(AFRICAN_COUNTRIES.has(first.value)) ||
      collator.compare(first.label, second.label),
  );
}

/** "Africa/Dar_es_Salaam" becomes "Dar es Salaam". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

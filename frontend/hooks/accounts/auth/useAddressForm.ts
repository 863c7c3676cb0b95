import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Form, useForm } from '@/hooks/useForm';
import type { AddressRequest } from '@/services/api/generated';
import type { AddressKind } from '@/utils/domain/addresses';
import { normalizePhone } from '@/utils/domain/phones';
import { buildOptionalPhoneSchema, object, string } from '@/utils/domain/validation';
import { COUNTRIES } from '@/utils/formatting/countries';

const FALLBACK_COUNTRY = 'SN';

interface AddressFormOptions {
  kind: AddressKind;
  /** Defaults to the phone's region, which often follows only its language. */
  defaultCountry: string | null | undefined;
  initialAddress?: AddressRequest;
  onSubmit: (address: AddressRequest) => Promise<void>;
}

export interface AddressForm extends Form<Record<AddressKind, string>> {
  kind: AddressKind;
  country: string;
  setCountry: (country: string) => void;
}

export function useAddressForm(options: AddressFormOptions): AddressForm {
  const { kind, defaultCountry, initialAddress, onSubmit } = options;
  const { t } = useTranslation();
  const [selectedCountry, setCountry] = useState<string>();
  const preferredCountry = selectedCountry ?? defaultCountry ?? getLocales()[0].regionCode;
  const country = COUNTRIES.find((code) => code === preferredCountry) ?? FALLBACK_COUNTRY;
  const schemas = {
    email: string().trim().required().email(t('auth.emailInvalid')),
    phone: buildOptionalPhoneSchema(country).required(),
  };

  const form = useForm({
    initialValues: { email: initialAddress?.email ?? '', phone: initialAddress?.phone ?? '' },
    validationSchema: object({ [kind]: schemas[kind] }),
    onSubmit: ({ email, phone }) =>
      onSubmit(
        kind === 'email' ? { email: email.trim() } : { phone: normalizePhone(phone, country) },
      ),
  });
  return { ...form, kind, country, setCountry };
}

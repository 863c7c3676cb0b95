import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, OptionSheet, Text, TextField, Touchable } from '@/components/ui';
import type { AddressForm } from '@/hooks/accounts/auth/useAddressForm';
import { getCallingCode } from '@/utils/domain/phones';
import { listCountryOptions } from '@/utils/formatting/countries';

function CountryButton({ form }: { form: AddressForm }): ReactElement {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const callingCode = getCallingCode(form.country);
  return (
    <>
      <Touchable
        aria-label={`${t('auth.country')}: ${callingCode}`}
        className="-mr-2 min-h-12 flex-row items-center gap-1 pl-4"
        onPress={() => setIsOpen(true)}
      >
        <Text variant="row">{callingCode}</Text>
        <Icon name="chevron-down" color="muted" size={14} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('auth.country')}
          options={listCountryOptions(i18n.language).map(({ value, label }) => ({
            value,
            label: `${label} (${getCallingCode(value)})`,
          }))}
          value={form.country}
          onChange={form.setCountry}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function AddressField({ form }: { form: AddressForm }): ReactElement {
  const { t } = useTranslation();
  const { kind, values } = form;
  const inputType = kind === 'email' ? 'email' : 'tel';
  return (
    <TextField
      // A new input takes the focus, and opens its own keyboard.
      key={kind}
      label={t(`auth.addressLabels.${kind}`)}
      leading={kind === 'phone' && !values.phone.startsWith('+') && <CountryButton form={form} />}
      autoCapitalize="none"
      autoComplete={inputType}
      autoFocus
      inputMode={inputType}
      onSubmit={form.submit}
      {...form.bindField(kind)}
    />
  );
}

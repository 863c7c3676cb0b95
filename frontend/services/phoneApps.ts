/** Opens the device's dialer and SMS app. `phone` is an E.164 number. */

import { Linking, Platform } from 'react-native';

import { i18n } from '@/i18n';
import { showToast } from '@/stores/toastStore';
import { formatPhone } from '@/utils/domain/phones';

// openURL rejects on a device that has no such app, such as a tablet.
function openPhoneUrl(url: string, phone: string): Promise<void> {
  return Linking.openURL(url).catch(() =>
    showToast(i18n.t('alerts.contact.unavailable', { phone: formatPhone(phone) }), 'error'),
  );
}

export function openDialer(phone: string): Promise<void> {
  return openPhoneUrl(`tel:${phone}`, phone);
}

export function openSmsComposer(phone: string, body: string): Promise<void> {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return openPhoneUrl(`sms:${phone}${separator}body=${encodeURIComponent(body)}`, phone);
}

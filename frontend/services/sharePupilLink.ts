import { i18n } from '@/i18n';
import { buildPupilLink } from '@/utils/domain/links';

import { getDeviceServices } from './device/deviceServices';
import { showErrorToast } from './errorReporting';

/** The message omits the pupil's name: it can be forwarded to someone who has no access. */
export function sharePupilLink(pupilId: string): Promise<void> {
  const message = i18n.t('history.shareMessage', { link: buildPupilLink(pupilId) });
  return getDeviceServices().sharing.shareText(message).catch(showErrorToast);
}

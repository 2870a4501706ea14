import {useTranslation} from 'react-i18next';
import {showToast} from '../components/Toast';
import {useDevice, type LinkService} from '../device';
import {formatPhone} from '../utils/text';

/** Opens other apps, and tells the user when the device has none for the job. */
export function useLinks() {
  const {t} = useTranslation();
  const {links} = useDevice();
  const showOpenFailure = () =>
    showToast(t('common.links.openFailed'), 'warning');

  return {
    dial(phone: string) {
      links
        .dial(phone)
        .catch(() =>
          showToast(
            t('common.links.dialFailed', {phone: formatPhone(phone)}),
            'warning',
          ),
        );
    },
    openDirections(destination: Parameters<LinkService['openDirections']>[0]) {
      links.openDirections(destination).catch(showOpenFailure);
    },
    openUrl(url: string) {
      links.openUrl(url).catch(showOpenFailure);
    },
    openSettings() {
      links.openSettings().catch(showOpenFailure);
    },
  };
}

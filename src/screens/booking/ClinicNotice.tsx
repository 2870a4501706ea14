import {useTranslation} from 'react-i18next';
import type {Provider} from '../../api';
import {Notice} from '../../components';

/** Tells the patient, before they send anything, which clinic shares the professional's calendar. */
export function ClinicNotice({provider: {clinicName}}: {provider: Provider}) {
  const {t} = useTranslation();
  return clinicName ? (
    <Notice
      icon="hospital-building"
      message={t('booking.confirm.clinicNotice', {clinic: clinicName})}
    />
  ) : null;
}

import {useTranslation} from 'react-i18next';
import type {Booking} from '../../api';
import {Notice, Text, type DialogProps} from '../../components';
import {useLinks} from '../../hooks/useLinks';
import {useFormat} from '../../i18n/format';
import {formatPhone} from '../../utils/text';
import {useAppointmentNames} from './useAppointmentNames';

/** Returns the function that builds the "Call the patient" dialog for a booking that staff just moved or cancelled. */
export function useCallStep() {
  const {t} = useTranslation();
  const {dial} = useLinks();
  const {formatInlineDateTime} = useFormat();
  const {getVisitorName} = useAppointmentNames();

  return (booking: Booking, onFinish: () => void): DialogProps => {
    const {contactPhone} = booking;
    const change = t(
      `inbox.callStep.${booking.status === 'confirmed' ? 'moved' : 'cancelled'}`,
      {
        name: getVisitorName(booking),
        time: formatInlineDateTime(booking.start),
      },
    );
    return {
      icon: 'phone-alert-outline',
      title: t('inbox.callStep.title'),
      message: change,
      children: contactPhone ? (
        <Text centered selectable variant="heading">
          {formatPhone(contactPhone)}
        </Text>
      ) : (
        <Notice tone="warning" message={t('inbox.callStep.noPhone')} />
      ),
      cancelLabel: t('inbox.callStep.skip'),
      confirmLabel: t(`common.actions.${contactPhone ? 'call' : 'done'}`),
      onCancel: onFinish,
      onConfirm() {
        if (contactPhone) {
          dial(contactPhone);
        }
        onFinish();
      },
    };
  };
}

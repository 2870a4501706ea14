import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppointmentRequest, Booking} from '../../api';
import {Button, ButtonRow} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {useIsOnline} from '../../store/hooks';
import {spacing} from '../../theme';
import {isRequestOpen} from '../appointments/useRequestTime';
import {CallPatientButton} from './CallPatientButton';
import type {AppointmentActions} from './useAppointmentActions';
import {useAppointmentNames, type Appointment} from './useAppointmentNames';

interface ActionRowProps {
  appointment: Appointment;
  equal?: boolean;
  children: ReactNode;
}

function ActionRow({appointment, equal, children}: ActionRowProps) {
  return (
    <View style={styles.row}>
      <CallPatientButton appointment={appointment} />
      <View style={styles.buttons}>
        <ButtonRow equal={equal}>{children}</ButtonRow>
      </View>
    </View>
  );
}

/** Returns the function that gives a button its label, told apart from other cards by the visitor's name. */
function useButtonProps(appointment: Appointment) {
  const name = useAppointmentNames().getVisitorName(appointment);
  const disabled = !useIsOnline();
  return (label: string) => ({
    label,
    accessibilityLabel: `${label}, ${name}`,
    disabled,
    compact: true,
  });
}

export function RequestActions({
  request,
  actions,
}: {
  request: AppointmentRequest;
  actions: AppointmentActions;
}) {
  const {t} = useTranslation();
  const getButtonProps = useButtonProps(request);
  const closeRequest = () => actions.closeRequest(request);

  if (request.status === 'pending') {
    return (
      <ActionRow equal appointment={request}>
        <Button
          {...getButtonProps(t('inbox.actions.decline'))}
          variant="outlined"
          onPress={closeRequest}
        />
        <Button
          {...getButtonProps(t('inbox.actions.accept'))}
          onPress={() => actions.acceptRequest(request)}
        />
      </ActionRow>
    );
  }
  return isRequestOpen(request) ? (
    <ButtonRow>
      <CallPatientButton labelled appointment={request} />
      <Button
        {...getButtonProps(t('inbox.actions.cancel'))}
        variant="dangerText"
        onPress={closeRequest}
      />
    </ButtonRow>
  ) : null;
}

export function BookingActions({
  booking,
  actions,
}: {
  booking: Booking;
  actions: AppointmentActions;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getButtonProps = useButtonProps(booking);

  return booking.status === 'confirmed' ? (
    <ActionRow appointment={booking}>
      <Button
        {...getButtonProps(t('inbox.actions.move'))}
        variant="tonal"
        onPress={() =>
          navigation.navigate('MoveBooking', {bookingId: booking.id})
        }
      />
      <Button
        {...getButtonProps(t('inbox.actions.cancel'))}
        variant="dangerText"
        onPress={() => actions.cancelBooking(booking)}
      />
    </ActionRow>
  ) : null;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.small},
  buttons: {flex: 1},
});

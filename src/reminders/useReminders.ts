import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../device';
import type {NotificationData} from '../device/types';
import {useOpenAsPatient} from '../navigation/useOpenAsPatient';
import {useUser} from '../store/hooks';
import {reportError} from '../utils/reportError';
import {
  planReminders,
  replaceReminders,
  type UpcomingAppointment,
} from './reminders';
import {useNotificationPermission} from './useNotificationPermission';
import {useUpcomingAppointments} from './useUpcomingAppointments';

const noAppointments: UpcomingAppointment[] = [];

/** Keeps the device's reminders equal to the user's appointments. While those cannot load, the reminders stay. */
export function useReminderSync() {
  const {t} = useTranslation();
  const {notifications} = useDevice();
  const {permission} = useNotificationPermission();
  const isEnabled = useUser()?.remindersEnabled ?? false;
  const upcoming = useUpcomingAppointments({
    skip: !isEnabled || permission !== 'granted',
  });
  const appointments = isEnabled ? upcoming : noAppointments;
  // Updates run in order, so that one in progress cannot undo a sign-out.
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    if (!appointments) {
      return;
    }
    lastUpdate.current = lastUpdate.current
      .then(() =>
        replaceReminders(
          notifications,
          planReminders(appointments, Date.now(), t),
          t('notifications.reminders.channel'),
        ),
      )
      .catch(error => reportError('schedule reminders', error));
  }, [appointments, notifications, t]);
}

/** Opens the appointment of a tapped reminder. */
export function useReminderTaps() {
  const {notifications} = useDevice();
  const openAsPatient = useOpenAsPatient();

  const openAppointment = useEffectEvent(({kind, id}: NotificationData) => {
    if (id) {
      openAsPatient(
        kind === 'request'
          ? {name: 'RequestDetail', params: {requestId: id}}
          : {name: 'BookingDetail', params: {bookingId: id}},
      );
    }
  });

  useEffect(
    () => notifications.addTapListener(data => openAppointment(data)),
    [notifications],
  );
}

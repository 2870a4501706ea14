import {CommonActions} from '@react-navigation/native';
import {api, type Notification} from '../../api';
import {useAppNavigation} from '../../navigation/stack';
import type {Destination} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {membershipSelected} from '../../store/sessionSlice';

function getDestination(notification: Notification): Destination {
  const {type, role, bookingId, requestId, providerId} = notification;
  const isPatient = role === 'patient';
  if (bookingId) {
    const name = isPatient ? 'BookingDetail' : 'StaffBookingDetail';
    return {name, params: {bookingId}};
  }
  if (requestId) {
    const name = isPatient ? 'RequestDetail' : 'StaffRequestDetail';
    return {name, params: {requestId}};
  }
  if (providerId && type !== 'invitationReceived') {
    return {name: 'Listing', params: {providerId}};
  }
  return {name: 'Invitations'};
}

/** Returns the function that marks a notification as read and opens its item under its membership. */
export function useOpenNotification() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [markRead] = api.useMarkNotificationReadMutation();

  return (notification: Notification) => {
    const {name, params} = getDestination(notification);
    // The switch comes first, because it aborts the requests in flight.
    if (name !== 'Invitations') {
      dispatch(membershipSelected(notification.membershipId));
    }
    if (!notification.readAt) {
      void markRead({id: notification.id});
    }
    navigation.dispatch(CommonActions.navigate(name, params));
  };
}

import {useState} from 'react';
import type {AppointmentRequest, Booking} from '../../api';
import {AcceptSheet} from './AcceptSheet';
import {CancelBookingDialog, CloseRequestDialog} from './NoteDialogs';

export interface AppointmentActions {
  acceptRequest(request: AppointmentRequest): void;
  closeRequest(request: AppointmentRequest): void;
  cancelBooking(booking: Booking): void;
}

/** The screen renders `modals`, so that they outlive a card that leaves its list. */
export function useAppointmentActions() {
  const [requestToAccept, setRequestToAccept] = useState<AppointmentRequest>();
  const [isAcceptOpen, setIsAcceptOpen] = useState(false);
  const [requestToClose, setRequestToClose] = useState<AppointmentRequest>();
  const [bookingToCancel, setBookingToCancel] = useState<Booking>();

  const actions: AppointmentActions = {
    acceptRequest(request) {
      setRequestToAccept(request);
      setIsAcceptOpen(true);
    },
    closeRequest: setRequestToClose,
    cancelBooking: setBookingToCancel,
  };

  const modals = (
    <>
      {/* It stays mounted while closed, so that reopening it restores what was typed. */}
      {requestToAccept && (
        <AcceptSheet
          key={requestToAccept.id}
          request={requestToAccept}
          isOpen={isAcceptOpen}
          onClose={() => setIsAcceptOpen(false)}
        />
      )}
      {requestToClose && (
        <CloseRequestDialog
          request={requestToClose}
          onClose={() => setRequestToClose(undefined)}
        />
      )}
      {bookingToCancel && (
        <CancelBookingDialog
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(undefined)}
        />
      )}
    </>
  );

  return {actions, modals};
}

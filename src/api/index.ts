import {tagTypes} from './baseApi';
import {
  generatedApi,
  type AppointmentRequestList,
  type BookingList,
  type InvitationList,
  type ListBookingsApiArg,
  type ListRequestsApiArg,
  type Listing,
  type NotificationList,
  type ProviderCardList,
  type SearchProvidersApiArg,
} from './generated';

export * from './errors';
export type * from './generated';
export {tagTypes};

type TagType = (typeof tagTypes)[number];

const provide = (...providesTags: TagType[]) => ({providesTags});

/** A refused write also invalidates: a conflict means that the cache is stale. */
const invalidate = (...invalidatesTags: TagType[]) => ({invalidatesTags});

const appointmentWrite = invalidate('Appointments', 'Slots', 'Account');
const scheduleWrite = invalidate('Schedule', 'Slots', 'Provider', 'Listing');
const listingWrite = invalidate(
  'Listing',
  'Provider',
  'Account',
  'Team',
  'Schedule',
  'Search',
);
const teamWrite = invalidate(
  ...listingWrite.invalidatesTags,
  'Invitations',
  'Notifications',
);

const taggedApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: provide('Account'),
    updateAccount: invalidate('Account'),
    changePassword: invalidate('Account'),

    searchProviders: provide('Search'),
    getProvider: provide('Provider'),
    getListing: provide('Listing'),
    createProvider: listingWrite,
    updateProvider: listingWrite,
    deletePhoto: listingWrite,

    listSlots: provide('Slots'),
    listStaffSlots: provide('Slots'),
    listRescheduleSlots: provide('Slots'),
    getSchedule: provide('Schedule'),
    listBlockedDates: provide('Schedule', 'Appointments'),
    listCalendars: provide('Schedule'),
    getAgenda: provide('Schedule', 'Appointments'),
    listAgendaDays: provide('Schedule', 'Appointments'),
    updateSchedule: scheduleWrite,
    createBlockedDates: scheduleWrite,
    deleteBlockedDate: scheduleWrite,

    listBookings: provide('Appointments'),
    getBooking: provide('Appointments'),
    listRequests: provide('Appointments'),
    getRequest: provide('Appointments'),
    getRequestOverlap: provide('Appointments'),
    createBooking: appointmentWrite,
    createStaffBooking: appointmentWrite,
    cancelBooking: appointmentWrite,
    rescheduleBooking: appointmentWrite,
    setEarlierSlotAlert: invalidate('Appointments'),
    createRequest: appointmentWrite,
    acceptRequest: appointmentWrite,
    declineRequest: appointmentWrite,
    cancelRequest: appointmentWrite,

    getClinicTeam: provide('Team'),
    listInvitations: provide('Invitations'),
    createClinicProfessional: teamWrite,
    createInvitation: invalidate('Team'),
    revokeInvitation: invalidate('Team'),
    removeClinicManager: teamWrite,
    unlinkProvider: teamWrite,
    acceptInvitation: teamWrite,
    declineInvitation: teamWrite,

    listNotifications: provide('Notifications'),
    markNotificationRead: invalidate('Notifications'),
    markAllNotificationsRead: invalidate('Notifications'),
  },
});

type WithoutPage<Arg> = Omit<Arg, 'page'>;

const infiniteQueryOptions = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: {nextPage: number | null}) => lastPage.nextPage,
};

function definePagedList(url: string, tagType: TagType) {
  return {
    ...provide(tagType),
    infiniteQueryOptions,
    query: ({
      queryArg,
      pageParam,
    }: {
      queryArg: object | void;
      pageParam: number;
    }) => ({
      url,
      params: {...queryArg, page: pageParam},
    }),
  };
}

/** The generated endpoints with their cache tags, plus one infinite query per paged list. */
export const api = taggedApi.injectEndpoints({
  endpoints: build => ({
    // The generated uploadPhoto takes a Blob, which React Native cannot send from a file.
    uploadPhotoForm: build.mutation<Listing, {id: string; form: FormData}>({
      ...listingWrite,
      query: ({id, form}) => ({
        url: `/providers/${id}/photo`,
        method: 'PUT',
        body: form,
      }),
    }),
    providerPages: build.infiniteQuery<
      ProviderCardList,
      WithoutPage<SearchProvidersApiArg>,
      number
    >(definePagedList('/providers', 'Search')),
    bookingPages: build.infiniteQuery<
      BookingList,
      WithoutPage<ListBookingsApiArg>,
      number
    >(definePagedList('/bookings', 'Appointments')),
    requestPages: build.infiniteQuery<
      AppointmentRequestList,
      WithoutPage<ListRequestsApiArg>,
      number
    >(definePagedList('/requests', 'Appointments')),
    notificationPages: build.infiniteQuery<NotificationList, void, number>(
      definePagedList('/notifications', 'Notifications'),
    ),
    invitationPages: build.infiniteQuery<InvitationList, void, number>(
      definePagedList('/invitations', 'Invitations'),
    ),
  }),
});

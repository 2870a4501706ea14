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

const provideTags = (...providesTags: TagType[]) => ({providesTags});

/** A refused write also invalidates: a conflict means that the cache is stale. */
const invalidateTags = (...invalidatesTags: TagType[]) => ({invalidatesTags});

const appointmentWrite = invalidateTags('Appointments', 'Slots', 'Account');
const scheduleWrite = invalidateTags(
  'Schedule',
  'Slots',
  'Provider',
  'Listing',
);
const listingWrite = invalidateTags(
  'Listing',
  'Provider',
  'Account',
  'Team',
  'Schedule',
  'Search',
);
const teamWrite = invalidateTags(
  ...listingWrite.invalidatesTags,
  'Invitations',
  'Notifications',
);

const taggedApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: provideTags('Account'),
    updateAccount: invalidateTags('Account'),
    changePassword: invalidateTags('Account'),

    searchProviders: provideTags('Search'),
    getProvider: provideTags('Provider'),
    getListing: provideTags('Listing'),
    createProvider: listingWrite,
    updateProvider: listingWrite,
    deletePhoto: listingWrite,

    listSlots: provideTags('Slots'),
    listStaffSlots: provideTags('Slots'),
    listRescheduleSlots: provideTags('Slots'),
    getSchedule: provideTags('Schedule'),
    listBlockedDates: provideTags('Schedule', 'Appointments'),
    listCalendars: provideTags('Schedule'),
    getAgenda: provideTags('Schedule', 'Appointments'),
    listAgendaDays: provideTags('Schedule', 'Appointments'),
    updateSchedule: scheduleWrite,
    createBlockedDates: scheduleWrite,
    deleteBlockedDate: scheduleWrite,

    listBookings: provideTags('Appointments'),
    getBooking: provideTags('Appointments'),
    listRequests: provideTags('Appointments'),
    getRequest: provideTags('Appointments'),
    getRequestOverlap: provideTags('Appointments'),
    createBooking: appointmentWrite,
    createStaffBooking: appointmentWrite,
    cancelBooking: appointmentWrite,
    rescheduleBooking: appointmentWrite,
    setEarlierSlotAlert: invalidateTags('Appointments'),
    createRequest: appointmentWrite,
    acceptRequest: appointmentWrite,
    declineRequest: appointmentWrite,
    cancelRequest: appointmentWrite,

    getClinicTeam: provideTags('Team'),
    listInvitations: provideTags('Invitations'),
    createClinicProfessional: teamWrite,
    createInvitation: invalidateTags('Team'),
    revokeInvitation: invalidateTags('Team'),
    removeClinicManager: teamWrite,
    unlinkProvider: teamWrite,
    acceptInvitation: teamWrite,
    declineInvitation: teamWrite,

    listNotifications: provideTags('Notifications'),
    markNotificationRead: invalidateTags('Notifications'),
    markAllNotificationsRead: invalidateTags('Notifications'),
  },
});

type WithoutPage<Arg> = Omit<Arg, 'page'>;

const infiniteQueryOptions = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: {nextPage: number | null}) => lastPage.nextPage,
};

function definePagedList(url: string, tagType: TagType) {
  return {
    ...provideTags(tagType),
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

import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/healthz` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/readyz` }),
    }),
    getPrivacyPage: build.query<
      GetPrivacyPageApiResponse,
      GetPrivacyPageApiArg
    >({
      query: (queryArg) => ({
        url: `/privacy`,
        params: {
          language: queryArg.language,
        },
      }),
    }),
    getAccountDeletionPage: build.query<
      GetAccountDeletionPageApiResponse,
      GetAccountDeletionPageApiArg
    >({
      query: (queryArg) => ({
        url: `/account-deletion`,
        params: {
          language: queryArg.language,
        },
      }),
    }),
    listCities: build.query<ListCitiesApiResponse, ListCitiesApiArg>({
      query: () => ({ url: `/cities` }),
    }),
    listSpecialties: build.query<
      ListSpecialtiesApiResponse,
      ListSpecialtiesApiArg
    >({
      query: () => ({ url: `/specialties` }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code/request`,
        method: "POST",
        body: queryArg.codeRequestInput,
      }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/auth/signup`,
        method: "POST",
        body: queryArg.signUpInput,
      }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: "POST",
        body: queryArg.loginInput,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code/verify`,
        method: "POST",
        body: queryArg.codeVerifyInput,
      }),
    }),
    resetPassword: build.mutation<
      ResetPasswordApiResponse,
      ResetPasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password/reset`,
        method: "POST",
        body: queryArg.passwordResetInput,
      }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: "POST" }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateAccount: build.mutation<
      UpdateAccountApiResponse,
      UpdateAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.accountInput,
      }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/me/password`,
        method: "PUT",
        body: queryArg.passwordChangeInput,
      }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/me/export` }),
    }),
    searchProviders: build.query<
      SearchProvidersApiResponse,
      SearchProvidersApiArg
    >({
      query: (queryArg) => ({
        url: `/providers`,
        params: {
          q: queryArg.q,
          specialtyId: queryArg.specialtyId,
          cityId: queryArg.cityId,
          lat: queryArg.lat,
          lng: queryArg.lng,
          kind: queryArg.kind,
          language: queryArg.language,
          availability: queryArg.availability,
          sort: queryArg.sort,
          page: queryArg.page,
        },
      }),
    }),
    createProvider: build.mutation<
      CreateProviderApiResponse,
      CreateProviderApiArg
    >({
      query: (queryArg) => ({
        url: `/providers`,
        method: "POST",
        body: queryArg.providerInput,
      }),
    }),
    getProvider: build.query<GetProviderApiResponse, GetProviderApiArg>({
      query: (queryArg) => ({ url: `/providers/${queryArg.id}` }),
    }),
    updateProvider: build.mutation<
      UpdateProviderApiResponse,
      UpdateProviderApiArg
    >({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}`,
        method: "PUT",
        body: queryArg.providerInput,
      }),
    }),
    getListing: build.query<GetListingApiResponse, GetListingApiArg>({
      query: (queryArg) => ({ url: `/providers/${queryArg.id}/listing` }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/photo`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/photo`,
        method: "DELETE",
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: (queryArg) => ({ url: `/photos/${queryArg.name}` }),
    }),
    reportProvider: build.mutation<
      ReportProviderApiResponse,
      ReportProviderApiArg
    >({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/reports`,
        method: "POST",
        body: queryArg.reportInput,
      }),
    }),
    geocodeAddress: build.mutation<
      GeocodeAddressApiResponse,
      GeocodeAddressApiArg
    >({
      query: (queryArg) => ({
        url: `/geocode`,
        method: "POST",
        body: queryArg.geocodeInput,
      }),
    }),
    listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/slots`,
        params: {
          from: queryArg["from"],
          serviceId: queryArg.serviceId,
        },
      }),
    }),
    listStaffSlots: build.query<
      ListStaffSlotsApiResponse,
      ListStaffSlotsApiArg
    >({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/staff-slots`,
        params: {
          from: queryArg["from"],
          serviceId: queryArg.serviceId,
        },
      }),
    }),
    getSchedule: build.query<GetScheduleApiResponse, GetScheduleApiArg>({
      query: (queryArg) => ({ url: `/providers/${queryArg.id}/schedule` }),
    }),
    updateSchedule: build.mutation<
      UpdateScheduleApiResponse,
      UpdateScheduleApiArg
    >({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/schedule`,
        method: "PUT",
        body: queryArg.schedule,
      }),
    }),
    listAffectedBookings: build.mutation<
      ListAffectedBookingsApiResponse,
      ListAffectedBookingsApiArg
    >({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/schedule/affected-bookings`,
        method: "POST",
        body: queryArg.scheduleChangeInput,
        params: {
          page: queryArg.page,
        },
      }),
    }),
    listBlockedDates: build.query<
      ListBlockedDatesApiResponse,
      ListBlockedDatesApiArg
    >({
      query: (queryArg) => ({ url: `/providers/${queryArg.id}/blocked-dates` }),
    }),
    createBlockedDates: build.mutation<
      CreateBlockedDatesApiResponse,
      CreateBlockedDatesApiArg
    >({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/blocked-dates`,
        method: "POST",
        body: queryArg.blockedDatesInput,
      }),
    }),
    deleteBlockedDate: build.mutation<
      DeleteBlockedDateApiResponse,
      DeleteBlockedDateApiArg
    >({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/blocked-dates/${queryArg.blockedDateId}`,
        method: "DELETE",
      }),
    }),
    listHolidays: build.query<ListHolidaysApiResponse, ListHolidaysApiArg>({
      query: () => ({ url: `/holidays` }),
    }),
    listCalendars: build.query<ListCalendarsApiResponse, ListCalendarsApiArg>({
      query: () => ({ url: `/calendars` }),
    }),
    getAgenda: build.query<GetAgendaApiResponse, GetAgendaApiArg>({
      query: (queryArg) => ({
        url: `/agenda`,
        params: {
          date: queryArg.date,
          providerId: queryArg.providerId,
        },
      }),
    }),
    listAgendaDays: build.query<
      ListAgendaDaysApiResponse,
      ListAgendaDaysApiArg
    >({
      query: (queryArg) => ({
        url: `/agenda/days`,
        params: {
          from: queryArg["from"],
          providerId: queryArg.providerId,
        },
      }),
    }),
    listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
      query: (queryArg) => ({
        url: `/bookings`,
        params: {
          period: queryArg.period,
          providerId: queryArg.providerId,
          page: queryArg.page,
        },
      }),
    }),
    createBooking: build.mutation<
      CreateBookingApiResponse,
      CreateBookingApiArg
    >({
      query: (queryArg) => ({
        url: `/bookings`,
        method: "POST",
        body: queryArg.bookingInput,
        headers: {
          "Idempotency-Key": queryArg["Idempotency-Key"],
        },
      }),
    }),
    createStaffBooking: build.mutation<
      CreateStaffBookingApiResponse,
      CreateStaffBookingApiArg
    >({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/bookings`,
        method: "POST",
        body: queryArg.staffBookingInput,
        headers: {
          "Idempotency-Key": queryArg["Idempotency-Key"],
        },
      }),
    }),
    getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
      query: (queryArg) => ({ url: `/bookings/${queryArg.id}` }),
    }),
    listRescheduleSlots: build.query<
      ListRescheduleSlotsApiResponse,
      ListRescheduleSlotsApiArg
    >({
      query: (queryArg) => ({
        url: `/bookings/${queryArg.id}/slots`,
        params: {
          from: queryArg["from"],
        },
      }),
    }),
    cancelBooking: build.mutation<
      CancelBookingApiResponse,
      CancelBookingApiArg
    >({
      query: (queryArg) => ({
        url: `/bookings/${queryArg.id}/cancel`,
        method: "PATCH",
        body: queryArg.cancellationInput,
      }),
    }),
    rescheduleBooking: build.mutation<
      RescheduleBookingApiResponse,
      RescheduleBookingApiArg
    >({
      query: (queryArg) => ({
        url: `/bookings/${queryArg.id}/reschedule`,
        method: "PATCH",
        body: queryArg.rescheduleInput,
      }),
    }),
    setEarlierSlotAlert: build.mutation<
      SetEarlierSlotAlertApiResponse,
      SetEarlierSlotAlertApiArg
    >({
      query: (queryArg) => ({
        url: `/bookings/${queryArg.id}/earlier-slot-alert`,
        method: "PATCH",
        body: queryArg.earlierSlotAlertInput,
      }),
    }),
    listRequests: build.query<ListRequestsApiResponse, ListRequestsApiArg>({
      query: (queryArg) => ({
        url: `/requests`,
        params: {
          state: queryArg.state,
          providerId: queryArg.providerId,
          page: queryArg.page,
        },
      }),
    }),
    createRequest: build.mutation<
      CreateRequestApiResponse,
      CreateRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/requests`,
        method: "POST",
        body: queryArg.requestInput,
        headers: {
          "Idempotency-Key": queryArg["Idempotency-Key"],
        },
      }),
    }),
    getRequest: build.query<GetRequestApiResponse, GetRequestApiArg>({
      query: (queryArg) => ({ url: `/requests/${queryArg.id}` }),
    }),
    getRequestOverlap: build.query<
      GetRequestOverlapApiResponse,
      GetRequestOverlapApiArg
    >({
      query: (queryArg) => ({
        url: `/requests/${queryArg.id}/overlap`,
        params: {
          proposedStart: queryArg.proposedStart,
        },
      }),
    }),
    acceptRequest: build.mutation<
      AcceptRequestApiResponse,
      AcceptRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/requests/${queryArg.id}/accept`,
        method: "PATCH",
        body: queryArg.acceptanceInput,
      }),
    }),
    declineRequest: build.mutation<
      DeclineRequestApiResponse,
      DeclineRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/requests/${queryArg.id}/decline`,
        method: "PATCH",
        body: queryArg.providerNoteInput,
      }),
    }),
    cancelRequest: build.mutation<
      CancelRequestApiResponse,
      CancelRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/requests/${queryArg.id}/cancel`,
        method: "PATCH",
        body: queryArg.providerNoteInput,
      }),
    }),
    getClinicTeam: build.query<GetClinicTeamApiResponse, GetClinicTeamApiArg>({
      query: (queryArg) => ({ url: `/clinics/${queryArg.id}/team` }),
    }),
    createClinicProfessional: build.mutation<
      CreateClinicProfessionalApiResponse,
      CreateClinicProfessionalApiArg
    >({
      query: (queryArg) => ({
        url: `/clinics/${queryArg.id}/professionals`,
        method: "POST",
        body: queryArg.providerInput,
      }),
    }),
    createInvitation: build.mutation<
      CreateInvitationApiResponse,
      CreateInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/clinics/${queryArg.id}/invitations`,
        method: "POST",
        body: queryArg.invitationInput,
      }),
    }),
    removeClinicManager: build.mutation<
      RemoveClinicManagerApiResponse,
      RemoveClinicManagerApiArg
    >({
      query: (queryArg) => ({
        url: `/clinics/${queryArg.id}/managers/${queryArg.membershipId}`,
        method: "DELETE",
      }),
    }),
    unlinkProvider: build.mutation<
      UnlinkProviderApiResponse,
      UnlinkProviderApiArg
    >({
      query: (queryArg) => ({
        url: `/providers/${queryArg.id}/clinic`,
        method: "DELETE",
      }),
    }),
    listInvitations: build.query<
      ListInvitationsApiResponse,
      ListInvitationsApiArg
    >({
      query: (queryArg) => ({
        url: `/invitations`,
        params: {
          page: queryArg.page,
        },
      }),
    }),
    acceptInvitation: build.mutation<
      AcceptInvitationApiResponse,
      AcceptInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/invitations/${queryArg.id}/accept`,
        method: "PATCH",
      }),
    }),
    declineInvitation: build.mutation<
      DeclineInvitationApiResponse,
      DeclineInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/invitations/${queryArg.id}/decline`,
        method: "PATCH",
      }),
    }),
    revokeInvitation: build.mutation<
      RevokeInvitationApiResponse,
      RevokeInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/invitations/${queryArg.id}`,
        method: "DELETE",
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          page: queryArg.page,
        },
      }),
    }),
    markAllNotificationsRead: build.mutation<
      MarkAllNotificationsReadApiResponse,
      MarkAllNotificationsReadApiArg
    >({
      query: () => ({ url: `/notifications/read`, method: "PATCH" }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/${queryArg.id}/read`,
        method: "PATCH",
      }),
    }),
    streamEvents: build.query<StreamEventsApiResponse, StreamEventsApiArg>({
      query: () => ({ url: `/events` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 OK */ Health;
export type GetReadinessApiArg = void;
export type GetPrivacyPageApiResponse = /** status 200 OK */ string;
export type GetPrivacyPageApiArg = {
  language?: Language;
};
export type GetAccountDeletionPageApiResponse = /** status 200 OK */ string;
export type GetAccountDeletionPageApiArg = {
  language?: Language;
};
export type ListCitiesApiResponse = /** status 200 OK */ CityList;
export type ListCitiesApiArg = void;
export type ListSpecialtiesApiResponse = /** status 200 OK */ SpecialtyList;
export type ListSpecialtiesApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequestInput: CodeRequestInput;
};
export type SignUpApiResponse = /** status 201 Created */ Session;
export type SignUpApiArg = {
  signUpInput: SignUpInput;
};
export type LogInApiResponse = /** status 200 OK */ Session;
export type LogInApiArg = {
  loginInput: LoginInput;
};
export type VerifyCodeApiResponse = /** status 200 OK */ Session;
export type VerifyCodeApiArg = {
  codeVerifyInput: CodeVerifyInput;
};
export type ResetPasswordApiResponse = /** status 200 OK */ Session;
export type ResetPasswordApiArg = {
  passwordResetInput: PasswordResetInput;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 OK */ Account;
export type UpdateAccountApiArg = {
  accountInput: AccountInput;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChangeInput: PasswordChangeInput;
};
export type ExportAccountApiResponse = /** status 200 OK */ AccountExport;
export type ExportAccountApiArg = void;
export type SearchProvidersApiResponse = /** status 200 OK */ ProviderCardList;
export type SearchProvidersApiArg = {
  /** At most 10 words. */
  q?: string;
  specialtyId?: string;
  cityId?: string;
  lat?: number;
  lng?: number;
  kind?: ProviderKind;
  language?: SpokenLanguage;
  /** Has a free slot today, or today through the day after tomorrow. */
  availability?: "today" | "threeDays";
  sort?: "relevance" | "soonest";
  /** Starts at 1; a page holds 20 items. */
  page?: number;
};
export type CreateProviderApiResponse =
  /** status 201 Created */ CreatedProvider;
export type CreateProviderApiArg = {
  providerInput: ProviderInput;
};
export type GetProviderApiResponse = /** status 200 OK */ Provider;
export type GetProviderApiArg = {
  id: string;
};
export type UpdateProviderApiResponse = /** status 200 OK */ Listing;
export type UpdateProviderApiArg = {
  id: string;
  providerInput: ProviderInput;
};
export type GetListingApiResponse = /** status 200 OK */ Listing;
export type GetListingApiArg = {
  id: string;
};
export type UploadPhotoApiResponse = /** status 200 OK */ Listing;
export type UploadPhotoApiArg = {
  id: string;
  body: {
    photo: Blob;
  };
};
export type DeletePhotoApiResponse = /** status 200 OK */ Listing;
export type DeletePhotoApiArg = {
  id: string;
};
export type GetPhotoApiResponse = /** status 200 OK */ Blob;
export type GetPhotoApiArg = {
  name: string;
};
export type ReportProviderApiResponse = unknown;
export type ReportProviderApiArg = {
  id: string;
  reportInput: ReportInput;
};
export type GeocodeAddressApiResponse = /** status 200 OK */ GeocodeResult;
export type GeocodeAddressApiArg = {
  geocodeInput: GeocodeInput;
};
export type ListSlotsApiResponse = /** status 200 OK */ SlotDays;
export type ListSlotsApiArg = {
  id: string;
  /** First of 14 days; defaults to today. */
  from?: LocalDate;
  /** Sets the duration; defaults to the slot length. */
  serviceId?: string;
};
export type ListStaffSlotsApiResponse = /** status 200 OK */ SlotDays;
export type ListStaffSlotsApiArg = {
  id: string;
  /** First of 14 days; defaults to today. */
  from?: LocalDate;
  /** Sets the duration; defaults to the slot length. */
  serviceId?: string;
};
export type GetScheduleApiResponse = /** status 200 OK */ Schedule;
export type GetScheduleApiArg = {
  id: string;
};
export type UpdateScheduleApiResponse = /** status 200 OK */ Schedule;
export type UpdateScheduleApiArg = {
  id: string;
  schedule: Schedule;
};
export type ListAffectedBookingsApiResponse =
  /** status 200 OK */ AffectedBookingList;
export type ListAffectedBookingsApiArg = {
  id: string;
  /** Starts at 1; a page holds 20 items. */
  page?: number;
  scheduleChangeInput: ScheduleChangeInput;
};
export type ListBlockedDatesApiResponse = /** status 200 OK */ BlockedDateList;
export type ListBlockedDatesApiArg = {
  id: string;
};
export type CreateBlockedDatesApiResponse =
  /** status 201 Created */ BlockedDateList;
export type CreateBlockedDatesApiArg = {
  id: string;
  blockedDatesInput: BlockedDatesInput;
};
export type DeleteBlockedDateApiResponse = unknown;
export type DeleteBlockedDateApiArg = {
  id: string;
  blockedDateId: string;
};
export type ListHolidaysApiResponse = /** status 200 OK */ HolidayList;
export type ListHolidaysApiArg = void;
export type ListCalendarsApiResponse = /** status 200 OK */ CalendarList;
export type ListCalendarsApiArg = void;
export type GetAgendaApiResponse = /** status 200 OK */ Agenda;
export type GetAgendaApiArg = {
  date: LocalDate;
  /** Restricts the result to one calendar. */
  providerId?: string;
};
export type ListAgendaDaysApiResponse = /** status 200 OK */ AgendaDays;
export type ListAgendaDaysApiArg = {
  /** First of 14 days; defaults to today. */
  from?: LocalDate;
  /** Restricts the result to one calendar. */
  providerId?: string;
};
export type ListBookingsApiResponse = /** status 200 OK */ BookingList;
export type ListBookingsApiArg = {
  /** `upcoming` is confirmed and not ended, soonest first; `past` is the rest, latest first. Without it, all bookings, latest first. */
  period?: "upcoming" | "past";
  /** Restricts the result to one calendar. */
  providerId?: string;
  /** Starts at 1; a page holds 20 items. */
  page?: number;
};
export type CreateBookingApiResponse = /** status 201 Created */ Booking;
export type CreateBookingApiArg = {
  /** A retry with the same key returns the first result; the same key with another body gives 422. */
  "Idempotency-Key"?: string;
  bookingInput: BookingInput;
};
export type CreateStaffBookingApiResponse = /** status 201 Created */ Booking;
export type CreateStaffBookingApiArg = {
  id: string;
  /** A retry with the same key returns the first result; the same key with another body gives 422. */
  "Idempotency-Key"?: string;
  staffBookingInput: StaffBookingInput;
};
export type GetBookingApiResponse = /** status 200 OK */ Booking;
export type GetBookingApiArg = {
  id: string;
};
export type ListRescheduleSlotsApiResponse = /** status 200 OK */ SlotDays;
export type ListRescheduleSlotsApiArg = {
  id: string;
  /** First of 14 days; defaults to today. */
  from?: LocalDate;
};
export type CancelBookingApiResponse = /** status 200 OK */ Booking;
export type CancelBookingApiArg = {
  id: string;
  cancellationInput: CancellationInput;
};
export type RescheduleBookingApiResponse = /** status 200 OK */ Booking;
export type RescheduleBookingApiArg = {
  id: string;
  rescheduleInput: RescheduleInput;
};
export type SetEarlierSlotAlertApiResponse = /** status 200 OK */ Booking;
export type SetEarlierSlotAlertApiArg = {
  id: string;
  earlierSlotAlertInput: EarlierSlotAlertInput;
};
export type ListRequestsApiResponse =
  /** status 200 OK */ AppointmentRequestList;
export type ListRequestsApiArg = {
  /** `open` is pending (oldest first), then accepted and not ended (soonest first); `closed` is the rest, latest first. Without it, all requests, latest first. */
  state?: "open" | "closed";
  /** Restricts the result to one calendar. */
  providerId?: string;
  /** Starts at 1; a page holds 20 items. */
  page?: number;
};
export type CreateRequestApiResponse =
  /** status 201 Created */ AppointmentRequest;
export type CreateRequestApiArg = {
  /** A retry with the same key returns the first result; the same key with another body gives 422. */
  "Idempotency-Key"?: string;
  requestInput: RequestInput;
};
export type GetRequestApiResponse = /** status 200 OK */ AppointmentRequest;
export type GetRequestApiArg = {
  id: string;
};
export type GetRequestOverlapApiResponse = /** status 200 OK */ Overlap;
export type GetRequestOverlapApiArg = {
  id: string;
  proposedStart: string;
};
export type AcceptRequestApiResponse = /** status 200 OK */ AppointmentRequest;
export type AcceptRequestApiArg = {
  id: string;
  acceptanceInput: AcceptanceInput;
};
export type DeclineRequestApiResponse = /** status 200 OK */ AppointmentRequest;
export type DeclineRequestApiArg = {
  id: string;
  providerNoteInput: ProviderNoteInput;
};
export type CancelRequestApiResponse = /** status 200 OK */ AppointmentRequest;
export type CancelRequestApiArg = {
  id: string;
  providerNoteInput: ProviderNoteInput;
};
export type GetClinicTeamApiResponse = /** status 200 OK */ ClinicTeam;
export type GetClinicTeamApiArg = {
  id: string;
};
export type CreateClinicProfessionalApiResponse =
  /** status 201 Created */ Listing;
export type CreateClinicProfessionalApiArg = {
  id: string;
  providerInput: ProviderInput;
};
export type CreateInvitationApiResponse = /** status 201 Created */ Invitation;
export type CreateInvitationApiArg = {
  id: string;
  invitationInput: InvitationInput;
};
export type RemoveClinicManagerApiResponse = unknown;
export type RemoveClinicManagerApiArg = {
  id: string;
  membershipId: string;
};
export type UnlinkProviderApiResponse = unknown;
export type UnlinkProviderApiArg = {
  id: string;
};
export type ListInvitationsApiResponse = /** status 200 OK */ InvitationList;
export type ListInvitationsApiArg = {
  /** Starts at 1; a page holds 20 items. */
  page?: number;
};
export type AcceptInvitationApiResponse = unknown;
export type AcceptInvitationApiArg = {
  id: string;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  id: string;
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  id: string;
};
export type ListNotificationsApiResponse =
  /** status 200 OK */ NotificationList;
export type ListNotificationsApiArg = {
  /** Starts at 1; a page holds 20 items. */
  page?: number;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  id: string;
};
export type StreamEventsApiResponse = unknown;
export type StreamEventsApiArg = void;
export type Health = {
  status: string;
};
export type ProblemCode =
  | "malformed_request"
  | "validation_failed"
  | "unauthorized"
  | "forbidden"
  | "not_found"
  | "method_not_allowed"
  | "conflict"
  | "payload_too_large"
  | "rate_limited"
  | "internal_error"
  | "unavailable"
  | "invalid_credentials"
  | "invalid_code"
  | "email_taken"
  | "display_name_required"
  | "idempotency_key_reused"
  | "slot_not_offered"
  | "bookings_disabled"
  | "requests_disabled"
  | "booking_limit_reached"
  | "request_limit_reached"
  | "cancellation_window_closed"
  | "appointment_closed"
  | "request_expired"
  | "profile_limit_reached"
  | "report_limit_reached"
  | "list_limit_reached"
  | "unsupported_image"
  | "image_too_large"
  | "already_linked"
  | "already_member"
  | "already_invited"
  | "invitation_closed"
  | "last_manager";
export type FieldErrorCode =
  | "required"
  | "invalid"
  | "unknown_field"
  | "too_short"
  | "too_long"
  | "too_few"
  | "too_many"
  | "out_of_range"
  | "invalid_email"
  | "invalid_phone"
  | "invalid_price"
  | "incorrect_password"
  | "outside_kosovo"
  | "end_before_start"
  | "overlapping"
  | "in_past"
  | "duplicate";
export type FieldError = {
  /** Dotted path of the field, such as `services.0.priceEur`. */
  field: string;
  code: FieldErrorCode;
};
export type Problem = {
  type: string;
  title: string;
  status: number;
  code: ProblemCode;
  detail?: string;
  errors?: FieldError[];
};
export type Language = "sq" | "en";
export type City = {
  id: string;
  /** The Albanian name. */
  name: string;
  nameEn: string;
  /** Every other known spelling. */
  aliases: string[];
  lat: number;
  lng: number;
};
export type NextPage = number | null;
export type CityList = {
  items: City[];
  nextPage: NextPage;
};
export type Specialty = {
  id: string;
  /** Stable key derived from the English name. */
  slug: string;
  nameSq: string;
  nameEn: string;
  searchTerms: string[];
};
export type SpecialtyList = {
  items: Specialty[];
  nextPage: NextPage;
};
export type CodeRequestInput = {
  email: string;
  language: Language;
};
export type User = {
  id: string;
  email: string;
  displayName: string;
  language: Language;
  remindersEnabled: boolean;
  hasPassword: boolean;
  lastContactPhone?: string;
  createdAt: string;
};
export type Role = "patient" | "professional" | "clinicManager";
export type ReviewState = "inReview" | "published" | "rejected" | "hidden";
export type Membership = {
  id: string;
  userId: string;
  role: Role;
  active: boolean;
  providerId?: string;
  providerName?: string;
  photoUrl?: string;
  reviewState?: ReviewState;
  /** Pending requests in the inbox of this membership; 0 for a patient. */
  pendingRequestCount: number;
};
export type Session = {
  token: string;
  user: User;
  memberships: Membership[];
};
export type SignUpInput = {
  email: string;
  code: string;
  password: string;
  displayName: string;
  language: Language;
};
export type LoginInput = {
  email: string;
  password: string;
};
export type CodeVerifyInput = {
  email: string;
  code: string;
  displayName?: string;
  language?: Language;
};
export type PasswordResetInput = {
  email: string;
  code: string;
  password: string;
};
export type Account = {
  user: User;
  memberships: Membership[];
};
export type AccountInput = {
  displayName?: string;
  language?: Language;
  remindersEnabled?: boolean;
};
export type PasswordChangeInput = {
  /** Required when the account has a password. */
  currentPassword?: string;
  newPassword: string;
};
export type AccountExport = {
  [key: string]: any;
};
export type ProviderKind = "professional" | "clinic";
export type ProviderCard = {
  id: string;
  kind: ProviderKind;
  name: string;
  title?: string;
  specialtyIds: string[];
  cityId: string;
  lat: number;
  lng: number;
  phone: string;
  /** Card-sized image; a path relative to the API address. */
  photoUrl?: string;
  requestsEnabled: boolean;
  bookingsEnabled: boolean;
  distanceKm?: number;
  nextSlotStart?: string;
};
export type ProviderCardList = {
  items: ProviderCard[];
  nextPage: NextPage;
  totalCount: number;
  /** Present when a typo in `q` was corrected. */
  correctedQuery?: string;
};
export type SpokenLanguage =
  | "sq"
  | "en"
  | "sr"
  | "de"
  | "tr"
  | "bs"
  | "fr"
  | "it"
  | "mk"
  | "hr"
  | "es"
  | "ar"
  | "rom";
export type ProviderStatus = "pending" | "published" | "hidden";
export type Service = {
  id: string;
  providerId: string;
  name: string;
  /** Decimal with two places. */
  priceEur?: string;
  durationMin: number;
};
export type LocalTime = string;
export type WeeklyInterval = {
  /** 0 is Sunday. */
  weekday: number;
  start: LocalTime;
  end: LocalTime;
};
export type ProviderSummary = {
  id: string;
  kind: ProviderKind;
  name: string;
  title?: string;
  specialtyIds: string[];
  cityId: string;
  address: string;
  lat: number;
  lng: number;
  pinApproximate: boolean;
  phone: string;
  photoUrl?: string;
  status: ProviderStatus;
  requestsEnabled: boolean;
  bookingsEnabled: boolean;
};
export type Provider = {
  id: string;
  kind: ProviderKind;
  name: string;
  title?: string;
  specialtyIds: string[];
  cityId: string;
  address: string;
  lat: number;
  lng: number;
  pinApproximate: boolean;
  phone: string;
  languages: SpokenLanguage[];
  /** Profile-sized image; a path relative to the API address. */
  photoUrl?: string;
  description: string;
  requestsEnabled: boolean;
  bookingsEnabled: boolean;
  status: ProviderStatus;
  clinicId?: string;
  /** The clinic whose managers see new appointments, also while it is not published. */
  clinicName?: string;
  updatedAt: string;
  slotMinutes: number;
  services: Service[];
  weeklyHours: WeeklyInterval[];
  /** Present while the provider is open. */
  openUntil?: string;
  /** The next opening, while the provider is closed. */
  opensAt?: string;
  nextSlotStart?: string;
  clinic?: ProviderSummary;
  professionals: ProviderSummary[];
};
export type CreatedProvider = {
  provider: Provider;
  membership: Membership;
};
export type PinSource =
  | "imported"
  | "device"
  | "coordinates"
  | "street"
  | "streetMap"
  | "town"
  | "map";
export type ServiceInput = {
  /** Keeps an existing service. */
  id?: string;
  name: string;
  /** Decimal with a point or a comma. */
  priceEur?: string;
  durationMin: number;
};
export type ProviderInput = {
  kind: ProviderKind;
  name: string;
  title?: string;
  specialtyIds: string[];
  cityId: string;
  address: string;
  lat: number;
  lng: number;
  pinSource?: PinSource;
  /** A Kosovo number in any common notation. */
  phone: string;
  description?: string;
  languages?: SpokenLanguage[];
  services?: ServiceInput[];
  licenceNumber?: string;
};
export type PendingChanges = {
  name: string;
  title?: string;
  specialtyIds: string[];
};
export type Listing = {
  provider: Provider;
  reviewState: ReviewState;
  /** Why the profile or its last changes were rejected, or why it is hidden. */
  reviewReason?: string;
  pendingChanges?: PendingChanges;
  pinSource: PinSource;
  licenceNumber?: string;
};
export type ReportReason =
  | "wrongDetails"
  | "closed"
  | "duplicate"
  | "notLicensed"
  | "inappropriate"
  | "other";
export type ReportInput = {
  reason: ReportReason;
  details?: string;
};
export type MatchPrecision = "street" | "neighbourhood" | "village" | "town";
export type GeocodeResult = {
  lat: number;
  lng: number;
  cityId: string;
  matchPrecision: MatchPrecision;
  matchedName: string;
};
export type GeocodeInput = {
  address: string;
  cityId?: string;
};
export type LocalDate = string;
export type Slot = {
  start: string;
  end: string;
};
export type SlotDay = {
  date: LocalDate;
  /** The day has no working hours, or all of them are blocked. */
  closed: boolean;
  slots: Slot[];
};
export type SlotDays = {
  days: SlotDay[];
};
export type Schedule = {
  slotMinutes: 15 | 20 | 30 | 60;
  requestsEnabled: boolean;
  bookingsEnabled: boolean;
  weeklyHours: WeeklyInterval[];
};
export type BookingStatus =
  "confirmed" | "cancelledByPatient" | "cancelledByProvider" | "completed";
export type Booking = {
  id: string;
  providerId: string;
  patientUserId?: string;
  clinicId?: string;
  clinicName?: string;
  serviceId?: string;
  serviceName?: string;
  priceEur?: string;
  start: string;
  end: string;
  note?: string;
  status: BookingStatus;
  source: "online" | "staff";
  /** Absent after the patient deleted their account. */
  patientName?: string;
  /** The child or relative who attends. */
  attendeeName?: string;
  contactPhone?: string;
  cancellationNote?: string;
  /** The last instant at which the patient can cancel or move. */
  cancellableUntil: string;
  /** Staff should phone the patient about a change: a phone booking, or one that is or was within 24 hours. */
  requiresCall: boolean;
  earlierSlotAlert: boolean;
  /** The earlier time of the last alert, while it is still free. */
  earlierSlotStart?: string;
  createdAt: string;
  provider: ProviderSummary;
};
export type PartOfDay = "any" | "morning" | "afternoon";
export type RequestStatus =
  "pending" | "accepted" | "declined" | "cancelled" | "expired";
export type AppointmentRequest = {
  id: string;
  providerId: string;
  patientUserId?: string;
  clinicId?: string;
  clinicName?: string;
  fromDate: LocalDate;
  toDate: LocalDate;
  partOfDay: PartOfDay;
  reason: string;
  /** Empty, like `reason`, after the patient deleted their account. */
  contactPhone: string;
  status: RequestStatus;
  proposedStart?: string;
  proposedEnd?: string;
  providerNote?: string;
  patientName?: string;
  attendeeName?: string;
  expiresAt: string;
  /** Present once accepted. */
  cancellableUntil?: string;
  /** For staff: the accepted time overlaps another appointment. */
  hasOverlap: boolean;
  createdAt: string;
  provider: ProviderSummary;
};
export type AffectedBookingList = {
  items: Booking[];
  nextPage: NextPage;
  /** Affected accepted requests, complete on every page. */
  requests: AppointmentRequest[];
  /** Affected bookings and requests that this membership may not see. */
  hiddenCount: number;
};
export type BlockedDateInput = {
  fromDate: LocalDate;
  toDate: LocalDate;
  start?: LocalTime;
  end?: LocalTime;
  reason?: string;
};
export type ScheduleChangeInput = {
  weeklyHours?: WeeklyInterval[];
  blockedDates?: BlockedDateInput[];
};
export type BlockedDate = {
  id: string;
  providerId: string;
  fromDate: LocalDate;
  toDate: LocalDate;
  start?: LocalTime;
  end?: LocalTime;
  reason?: string;
};
export type BlockedDateList = {
  items: BlockedDate[];
  nextPage: NextPage;
};
export type BlockedDatesInput = {
  items: BlockedDateInput[];
};
export type Holiday = {
  date: LocalDate;
  key:
    | "newYear"
    | "orthodoxChristmas"
    | "independenceDay"
    | "constitutionDay"
    | "labourDay"
    | "europeDay"
    | "catholicChristmas";
};
export type HolidayList = {
  items: Holiday[];
  nextPage: NextPage;
};
export type Calendar = {
  provider: ProviderSummary;
  slotMinutes: number;
  services: Service[];
};
export type CalendarList = {
  items: Calendar[];
  nextPage: NextPage;
};
export type AgendaItem = {
  kind: "booking" | "request" | "gap" | "blocked";
  providerId: string;
  start: string;
  end: string;
  booking?: Booking;
  request?: AppointmentRequest;
  /** Reason of a blocked period. */
  reason?: string;
};
export type Agenda = {
  date: LocalDate;
  items: AgendaItem[];
};
export type AgendaDay = {
  date: LocalDate;
  /** The day has no working hours, or all of them are blocked. */
  closed: boolean;
  appointmentCount: number;
};
export type AgendaDays = {
  days: AgendaDay[];
};
export type BookingList = {
  items: Booking[];
  nextPage: NextPage;
};
export type BookingInput = {
  providerId: string;
  start: string;
  serviceId?: string;
  note?: string;
  /** A Kosovo number in any common notation. */
  contactPhone?: string;
  attendeeName?: string;
};
export type StaffBookingInput = {
  start: string;
  patientName: string;
  /** A Kosovo number in any common notation. */
  contactPhone?: string;
  serviceId?: string;
  note?: string;
};
export type CancellationInput = {
  /** Required of a provider. */
  note?: string;
};
export type RescheduleInput = {
  start: string;
};
export type EarlierSlotAlertInput = {
  enabled: boolean;
};
export type AppointmentRequestList = {
  items: AppointmentRequest[];
  nextPage: NextPage;
  pendingCount: number;
};
export type RequestInput = {
  providerId: string;
  fromDate: LocalDate;
  toDate: LocalDate;
  partOfDay: PartOfDay;
  reason: string;
  /** A Kosovo number in any common notation. */
  contactPhone: string;
  attendeeName?: string;
};
export type Overlap = {
  hasOverlap: boolean;
};
export type AcceptanceInput = {
  proposedStart: string;
  providerNote?: string;
  /** Also blocks the proposed time for online bookings. Defaults to false. */
  blockTime?: boolean;
};
export type ProviderNoteInput = {
  providerNote?: string;
};
export type TeamProfessional = {
  provider: ProviderSummary;
  reviewState: ReviewState;
  hasOwner: boolean;
};
export type TeamManager = {
  membershipId: string;
  displayName: string;
  email: string;
};
export type InvitationKind = "link" | "manager" | "ownership";
export type Invitation = {
  id: string;
  kind: InvitationKind;
  clinic?: ProviderSummary;
  provider?: ProviderSummary;
  email?: string;
  createdAt: string;
};
export type ClinicTeam = {
  professionals: TeamProfessional[];
  managers: TeamManager[];
  invitations: Invitation[];
};
export type InvitationInput = {
  kind: InvitationKind;
  /** The professional; required for `link` and `ownership`. */
  providerId?: string;
  /** Required for `manager` and `ownership`. */
  email?: string;
};
export type InvitationList = {
  items: Invitation[];
  nextPage: NextPage;
};
export type NotificationType =
  | "bookingConfirmed"
  | "bookingReceived"
  | "bookingMoved"
  | "bookingCancelled"
  | "bookingReminder"
  | "earlierSlot"
  | "requestReceived"
  | "requestAccepted"
  | "requestDeclined"
  | "requestCancelled"
  | "requestExpired"
  | "requestReminder"
  | "addressChanged"
  | "invitationReceived"
  | "profilePublished"
  | "profileRejected"
  | "profileHidden";
export type Notification = {
  id: string;
  type: NotificationType;
  /** The membership under which the item opens. */
  membershipId: string;
  role: Role;
  bookingId?: string;
  requestId?: string;
  providerId?: string;
  invitationId?: string;
  providerName?: string;
  patientName?: string;
  start?: string;
  previousStart?: string;
  readAt?: string;
  createdAt: string;
};
export type NotificationList = {
  items: Notification[];
  nextPage: NextPage;
  unreadCount: number;
};
export type LiveCommand = {
  type: "authenticate" | "watchSlots";
  token?: string;
  providerIds?: string[];
};
export type LiveEvent = {
  topic: "ready" | "appointments" | "notifications" | "account" | "slots";
  providerId?: string;
};

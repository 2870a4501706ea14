import type {Translation} from '../../types';
import type {errors as english} from '../en/errors';

export const errors: Translation<typeof english> = {
  api: {
    offline: 'Nevojitet internet',
    malformed_request: 'Nuk mundëm ta lexojmë. Kontrolloni çfarë keni shënuar.',
    validation_failed: 'Kontrolloni të dhënat që keni shënuar.',
    unauthorized: 'Kyçuni sërish për të vazhduar.',
    forbidden: 'Ky profil nuk e ka këtë të drejtë.',
    not_found: 'Kjo nuk është më në dispozicion.',
    method_not_allowed: 'Përditësoni aplikacionin për ta bërë këtë.',
    conflict: 'Ky termin sapo u zu',
    payload_too_large: 'Është shumë e madhe për t’u dërguar.',
    rate_limited: 'Shumë tentime. Prisni pak dhe provoni sërish.',
    internal_error: 'Vizita ka një problem. Provoni sërish pas pak.',
    unavailable:
      'Vizita është përkohësisht jashtë funksionit. Provoni sërish pas pak.',
    invalid_credentials: 'Emaili dhe fjalëkalimi nuk përputhen.',
    invalid_code: 'Kodi është i gabuar ose ka skaduar.',
    email_taken: 'Ky email tashmë ka llogari. Kyçuni me të.',
    display_name_required: 'Shënoni emrin për ta përfunduar.',
    idempotency_key_reused:
      'Tentimi i mëparshëm u pranua. Kontrolloni terminet tuaja.',
    slot_not_offered: 'Ky termin nuk ofrohet më. Zgjidhni një tjetër.',
    bookings_disabled: 'Rezervimi online është i ndalur këtu. Telefononi.',
    requests_disabled: 'Këtu nuk pranohen kërkesa. Telefononi.',
    booking_limit_reached:
      'Tashmë keni 10 termine të ardhshme. Anuloni njërin për të rezervuar tjetër.',
    request_limit_reached:
      'Tashmë keni 3 kërkesa në pritje. Prisni përgjigjen ose anuloni njërën.',
    cancellation_window_closed:
      'Kanë mbetur më pak se 2 orë, prandaj nuk mund të ndryshohet në aplikacion. Ju lutemi telefononi.',
    appointment_closed: 'Ky termin ka ndryshuar ndërkohë.',
    request_expired: 'Kjo kërkesë ka skaduar.',
    profile_limit_reached: 'Nuk mund të shtohen më profile këtu.',
    report_limit_reached:
      'Keni dërguar shumë raportime sot. Provoni sërish nesër.',
    list_limit_reached: 'Lista është e plotë. Hiqni diçka më parë.',
    unsupported_image: 'Zgjidhni një foto JPEG, PNG ose WebP.',
    image_too_large: 'Zgjidhni një foto nën 10 MB dhe 50 megapikselë.',
    already_linked: 'Ky profesionist tashmë është i lidhur me një klinikë.',
    already_member: 'Ky person tashmë ka qasje.',
    already_invited: 'Ftesa tashmë është dërguar.',
    invitation_closed: 'Kjo ftesë nuk vlen më.',
    last_manager:
      'Klinika e publikuar duhet të ketë menaxher. Ftoni një tjetër më parë.',
  },
  field: {
    required: 'Plotësoni këtë fushë.',
    invalid: 'Kontrolloni këtë vlerë.',
    unknown_field: 'Përditësoni aplikacionin për ta ndryshuar.',
    too_short: 'Teksti është shumë i shkurtër.',
    too_long: 'Teksti është shumë i gjatë.',
    too_few: 'Zgjidhni së paku një.',
    too_many: 'Keni zgjedhur më shumë se lejohet.',
    out_of_range: 'Vlera është jashtë kufijve të lejuar.',
    invalid_email: 'Shënoni një email si emri@example.com.',
    invalid_phone: 'Shënoni një numër të Kosovës, si 044 123 456.',
    invalid_price: 'Shënoni një çmim si 15 ose 15,50.',
    incorrect_password: 'Fjalëkalimi është i gabuar.',
    outside_kosovo: 'Lokacioni duhet të jetë në Kosovë.',
    end_before_start: 'Mbarimi duhet të jetë pas fillimit.',
    overlapping: 'Këto orare mbivendosen.',
    in_past: 'Kjo kohë ka kaluar.',
    duplicate: 'Kjo tashmë është në listë.',
  },
};

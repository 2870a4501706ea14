package apperror

// The errors that clients distinguish. Each Code is a ProblemCode of openapi.yaml.
var (
	ErrMalformedRequest         = &Error{Kind: KindMalformed, Code: "malformed_request"}
	ErrValidationFailed         = &Error{Kind: KindRuleViolation, Code: "validation_failed"}
	ErrUnauthorized             = &Error{Kind: KindUnauthorized, Code: "unauthorized"}
	ErrForbidden                = &Error{Kind: KindForbidden, Code: "forbidden"}
	ErrNotFound                 = &Error{Kind: KindNotFound, Code: "not_found"}
	ErrConflict                 = &Error{Kind: KindConflict, Code: "conflict"}
	ErrPayloadTooLarge          = &Error{Kind: KindTooLarge, Code: "payload_too_large"}
	ErrRateLimited              = &Error{Kind: KindRateLimited, Code: "rate_limited"}
	ErrUnavailable              = &Error{Kind: KindUnavailable, Code: "unavailable"}
	ErrInvalidCredentials       = &Error{Kind: KindUnauthorized, Code: "invalid_credentials"}
	ErrInvalidCode              = &Error{Kind: KindUnauthorized, Code: "invalid_code"}
	ErrEmailTaken               = &Error{Kind: KindConflict, Code: "email_taken"}
	ErrDisplayNameRequired      = &Error{Kind: KindRuleViolation, Code: "display_name_required"}
	ErrIdempotencyKeyReused     = &Error{Kind: KindRuleViolation, Code: "idempotency_key_reused"}
	ErrSlotNotOffered           = &Error{Kind: KindRuleViolation, Code: "slot_not_offered"}
	ErrBookingsDisabled         = &Error{Kind: KindRuleViolation, Code: "bookings_disabled"}
	ErrRequestsDisabled         = &Error{Kind: KindRuleViolation, Code: "requests_disabled"}
	ErrBookingLimitReached      = &Error{Kind: KindRuleViolation, Code: "booking_limit_reached"}
	ErrRequestLimitReached      = &Error{Kind: KindRuleViolation, Code: "request_limit_reached"}
	ErrCancellationWindowClosed = &Error{Kind: KindRuleViolation, Code: "cancellation_window_closed"}
	ErrAppointmentClosed        = &Error{Kind: KindRuleViolation, Code: "appointment_closed"}
	ErrRequestExpired           = &Error{Kind: KindRuleViolation, Code: "request_expired"}
	ErrProfileLimitReached      = &Error{Kind: KindRuleViolation, Code: "profile_limit_reached"}
	ErrReportLimitReached       = &Error{Kind: KindRuleViolation, Code: "report_limit_reached"}
	ErrListLimitReached         = &Error{Kind: KindRuleViolation, Code: "list_limit_reached"}
	ErrUnsupportedImage         = &Error{Kind: KindRuleViolation, Code: "unsupported_image"}
	ErrImageTooLarge            = &Error{Kind: KindTooLarge, Code: "image_too_large"}
	ErrAlreadyLinked            = &Error{Kind: KindConflict, Code: "already_linked"}
	ErrAlreadyMember            = &Error{Kind: KindConflict, Code: "already_member"}
	ErrAlreadyInvited           = &Error{Kind: KindConflict, Code: "already_invited"}
	ErrInvitationClosed         = &Error{Kind: KindRuleViolation, Code: "invitation_closed"}
	ErrLastManager              = &Error{Kind: KindRuleViolation, Code: "last_manager"}
)

// FieldCode says why a field was rejected. Each is a FieldErrorCode of openapi.yaml.
type FieldCode string

// The values of FieldCode.
const (
	Required          FieldCode = "required"
	Invalid           FieldCode = "invalid"
	UnknownField      FieldCode = "unknown_field"
	TooShort          FieldCode = "too_short"
	TooLong           FieldCode = "too_long"
	TooFew            FieldCode = "too_few"
	TooMany           FieldCode = "too_many"
	OutOfRange        FieldCode = "out_of_range"
	InvalidEmail      FieldCode = "invalid_email"
	InvalidPhone      FieldCode = "invalid_phone"
	InvalidPrice      FieldCode = "invalid_price"
	IncorrectPassword FieldCode = "incorrect_password"
	OutsideKosovo     FieldCode = "outside_kosovo"
	EndBeforeStart    FieldCode = "end_before_start"
	Overlapping       FieldCode = "overlapping"
	InPast            FieldCode = "in_past"
	Duplicate         FieldCode = "duplicate"
)

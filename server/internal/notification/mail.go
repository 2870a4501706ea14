package notification

import (
	"context"
	"fmt"
	netmail "net/mail"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/nyaruka/phonenumbers"

	"vizita.app/server/internal/config"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/mailer"
)

// mail holds everything that an email may show. Reasons, notes and services are deliberately absent.
type mail struct {
	ID        uuid.UUID
	Type      Type
	CreatedAt time.Time

	Email            string
	Language         string
	HasAccount       bool
	IsForStaff       bool
	RemindersEnabled bool

	ProviderName  string
	Address       string
	ProviderPhone string
	Lat, Lng      float64

	// The fields below are nil or zero for an event without an appointment.
	AppointmentID *uuid.UUID
	ClinicName    *string
	AttendeeName  *string
	PatientName   *string
	StartsAt      *time.Time
	EndsAt        *time.Time
	PreviousStart *time.Time
	Revision      int
	// ScheduledStart is the appointment's start now, and nil once it is cancelled.
	ScheduledStart *time.Time

	// InvitationKind is nil once the invitation is closed.
	InvitationKind *string
}

// loadMail returns ErrNotFound if the notification no longer has a recipient.
func loadMail(ctx context.Context, db database.Querier, notificationID uuid.UUID) (mail, error) {
	return database.QueryOne[mail](ctx, db, `
		SELECT notifications.id, type, notifications.created_at,
			coalesce(recipient.email, invitations.email) AS email,
			coalesce(recipient.language, 'sq') AS language,
			recipient.id IS NOT NULL AS has_account,
			memberships.provider_id IS NOT NULL AS is_for_staff,
			recipient.reminders_enabled IS TRUE AS reminders_enabled,
			providers.name AS provider_name,
			concat_ws(', ', nullif(providers.address, ''), cities.name) AS address,
			providers.phone AS provider_phone, providers.lat, providers.lng,
			appointment.id AS appointment_id, clinic.name AS clinic_name, attendee_name,
			coalesce(attendee_name, patient.display_name) AS patient_name,
			notifications.starts_at, notifications.ends_at, previous_start, notifications.revision,
			CASE WHEN is_scheduled THEN appointment.starts_at END AS scheduled_start,
			invitations.kind AS invitation_kind
		FROM notifications`+subjectJoins+`
		JOIN cities ON cities.id = providers.city_id
		LEFT JOIN providers clinic ON clinic.id = appointment.clinic_id AND clinic.id <> providers.id
		LEFT JOIN memberships ON memberships.id = membership_id AND active
		LEFT JOIN users recipient ON recipient.id = memberships.user_id
		LEFT JOIN invitations ON invitations.id = invitation_id
		WHERE notifications.id = $1 AND coalesce(recipient.email, invitations.email) IS NOT NULL`,
		notificationID)
}

// isObsolete reports whether the mail no longer applies, or its recipient has turned it off.
func (m mail) isObsolete(now time.Time) bool {
	switch m.Type {
	case BookingReminder, RequestReminder:
		return !m.RemindersEnabled || !m.isScheduledAt(*m.StartsAt) || !m.StartsAt.After(now)
	case EarlierSlot:
		return !m.isScheduledAt(*m.PreviousStart) || !m.StartsAt.After(now)
	case InvitationReceived:
		return m.InvitationKind == nil
	default:
		return false
	}
}

func (m mail) isScheduledAt(start time.Time) bool {
	return m.ScheduledStart != nil && m.ScheduledStart.Equal(start)
}

func (m mail) isCancellation() bool { return m.Type == BookingCancelled || m.Type == RequestCancelled }

func (m mail) render(settings config.Server) (mailer.Message, error) {
	serverURL, err := url.Parse(settings.PublicURL)
	if err != nil {
		return mailer.Message{}, fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	texts := locales[m.Language]
	wording := m.selectWording(texts)
	privacyURL := serverURL.JoinPath("privacy")
	privacyURL.RawQuery = "language=" + m.Language
	content := mailer.Content{
		Language:   m.Language,
		Subject:    wording.Subject,
		Heading:    wording.Subject,
		Intro:      wording.Intro,
		Details:    m.listDetails(texts),
		Paragraphs: []string{wording.NextStep},
		Footer:     texts.Footer,
		FooterLink: &mailer.Link{Label: texts.Privacy, URL: privacyURL.String()},
	}
	if !m.HasAccount {
		content.Paragraphs = append(content.Paragraphs, texts.NoAccount)
	}
	message, err := mailer.NewMessage(m.Email, content)
	if err != nil {
		return mailer.Message{}, err
	}
	message.ID = m.ID.String()
	if m.changesCalendar() {
		organizer, err := netmail.ParseAddress(settings.SMTP.From)
		if err != nil {
			return mailer.Message{}, fmt.Errorf("parse SMTP_FROM: %w", err)
		}
		message.Attachments = []mailer.Attachment{m.buildCalendarAttachment(texts, organizer.Address)}
	}
	return message, nil
}

func (m mail) selectWording(texts locale) wording {
	if m.Type == InvitationReceived {
		return texts.Invitations[*m.InvitationKind]
	}
	if m.IsForStaff {
		return texts.Staff[m.Type]
	}
	return texts.Patient[m.Type]
}

func (m mail) listDetails(texts locale) []mailer.Detail {
	switch {
	case m.Type == InvitationReceived:
		return []mailer.Detail{{Label: texts.Clinic, Value: m.ProviderName}}
	case m.AppointmentID == nil:
		return []mailer.Detail{{Label: texts.Profile, Value: m.ProviderName}}
	case m.IsForStaff:
		details := appendDetail(m.listTimes(texts), texts.PatientLabel, m.PatientName)
		return append(details, mailer.Detail{Label: texts.With, Value: m.ProviderName})
	default:
		details := appendDetail(m.listTimes(texts), texts.Attendee, m.AttendeeName)
		details = append(details, mailer.Detail{Label: texts.With, Value: m.ProviderName})
		details = appendDetail(details, texts.Clinic, m.ClinicName)
		details = append(details, mailer.Detail{Label: texts.Address, Value: m.Address})
		return appendDetail(details, texts.Phone, new(m.formatPhone()))
	}
}

func (m mail) listTimes(texts locale) []mailer.Detail {
	switch {
	case m.StartsAt == nil:
		return nil
	case m.PreviousStart == nil:
		return []mailer.Detail{{Label: texts.Time, Value: texts.formatInstant(*m.StartsAt), IsObsolete: m.isCancellation()}}
	case m.Type == EarlierSlot:
		return []mailer.Detail{
			{Label: texts.FreeTime, Value: texts.formatInstant(*m.StartsAt)},
			{Label: texts.CurrentTime, Value: texts.formatInstant(*m.PreviousStart)},
		}
	default:
		return []mailer.Detail{
			{Label: texts.NewTime, Value: texts.formatInstant(*m.StartsAt)},
			{Label: texts.PreviousTime, Value: texts.formatInstant(*m.PreviousStart), IsObsolete: true},
		}
	}
}

// appendDetail returns details unchanged if value is nil or was erased.
func appendDetail(details []mailer.Detail, label string, value *string) []mailer.Detail {
	if value == nil || *value == "" {
		return details
	}
	return append(details, mailer.Detail{Label: label, Value: *value})
}

func (l locale) formatInstant(instant time.Time) string {
	local := instant.In(localtime.Zone)
	return fmt.Sprintf(l.InstantFormat,
		l.Weekdays[local.Weekday()], local.Day(), l.Months[local.Month()-1], local.Year(), local.Format("15:04"))
}

// formatPhone returns the provider's number in national format, or as stored if it does not parse.
func (m mail) formatPhone() string {
	number, err := phonenumbers.Parse(m.ProviderPhone, "")
	if err != nil {
		return m.ProviderPhone
	}
	return phonenumbers.Format(number, phonenumbers.NATIONAL)
}

package account

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/database"
)

// Record is one exported row, keyed by its column names in camel case.
type Record = map[string]any

// These subqueries select by the user $1.
const (
	userEmail        = `(SELECT email FROM users WHERE id = $1)`
	ownedProviderIDs = `(SELECT provider_id FROM memberships WHERE user_id = $1 AND active)`
)

// exportQueries select the rows of the user $1. Appointments at the user's providers are their patients' data.
var exportQueries = map[string]string{
	"users": `
		SELECT id, email, display_name, language, reminders_enabled, last_contact_phone, created_at
		FROM users
		WHERE id = $1`,
	"sessions":    `SELECT created_at, last_used_at FROM sessions WHERE user_id = $1 ORDER BY created_at`,
	"memberships": `SELECT * FROM memberships WHERE user_id = $1 ORDER BY created_at`,
	"bookings": `
		SELECT bookings.*, providers.name AS provider_name
		FROM bookings
		JOIN providers ON providers.id = provider_id
		WHERE patient_user_id = $1
		ORDER BY starts_at`,
	"requests": `
		SELECT requests.*, providers.name AS provider_name
		FROM appointment_requests AS requests
		JOIN providers ON providers.id = provider_id
		WHERE patient_user_id = $1
		ORDER BY requests.created_at`,
	"notifications": `
		SELECT type, provider_id, booking_id, request_id, read_at, created_at
		FROM notifications
		WHERE membership_id IN (SELECT id FROM memberships WHERE user_id = $1)
		ORDER BY position`,
	"reports":        `SELECT provider_id, reason, details, created_at FROM reports WHERE reporter_user_id = $1`,
	"invitations":    `SELECT * FROM invitations WHERE email = ` + userEmail,
	"providers":      `SELECT * FROM providers WHERE id IN ` + ownedProviderIDs,
	"pendingChanges": `SELECT * FROM pending_changes WHERE provider_id IN ` + ownedProviderIDs,
	"services":       `SELECT * FROM services WHERE provider_id IN ` + ownedProviderIDs,
	"weeklyHours":    `SELECT * FROM weekly_hours WHERE provider_id IN ` + ownedProviderIDs,
	"blockedDates":   `SELECT * FROM blocked_dates WHERE provider_id IN ` + ownedProviderIDs,
}

var snakeCaseBoundary = regexp.MustCompile(`_[a-z]`)

// ExportAccount returns what is stored about the user of actor, from one snapshot, keyed by the kind of record.
func (s *Service) ExportAccount(ctx context.Context, actor access.Actor) (map[string]any, error) {
	export := map[string]any{"exportedAt": s.clock.Now()}
	snapshot := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, s.pool, snapshot, func(tx pgx.Tx) error {
		for kind, query := range exportQueries {
			rows, err := database.QueryColumn[Record](ctx, tx, `
				SELECT to_jsonb(exported)
				FROM (`+query+`) AS exported`,
				actor.UserID)
			if err != nil {
				return fmt.Errorf("export %s: %w", kind, err)
			}
			records := make([]Record, len(rows))
			for index, row := range rows {
				records[index] = convertKeysToCamelCase(row)
			}
			export[kind] = records
		}
		return nil
	})
	return export, err
}

func convertKeysToCamelCase(row Record) Record {
	record := make(Record, len(row))
	for column, value := range row {
		key := snakeCaseBoundary.ReplaceAllStringFunc(column, func(match string) string { return strings.ToUpper(match[1:]) })
		record[key] = value
	}
	return record
}

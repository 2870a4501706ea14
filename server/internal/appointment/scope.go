package appointment

import (
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/summary"
)

// Scope selects the bookings and requests that an actor may see: those whose Column equals ID.
type Scope struct {
	Column string
	ID     uuid.UUID
}

// GetScope returns the Scope of actor.
func GetScope(actor access.Actor) Scope {
	switch actor.Role {
	case access.RoleProfessional:
		return Scope{Column: "provider_id", ID: actor.ProviderID}
	case access.RoleClinicManager:
		return Scope{Column: "clinic_id", ID: actor.ProviderID}
	default:
		return Scope{Column: "patient_user_id", ID: actor.UserID}
	}
}

// providerCondition applies the optional argument provider_id.
const providerCondition = `provider_id = coalesce(@provider_id, provider_id)`

// partyColumns are the provider and clinic of the row named appointment.
const partyColumns = `
	(SELECT ROW(` + summary.Columns + `) FROM providers WHERE id = appointment.provider_id) AS provider,
	clinic_id,
	(SELECT name FROM providers WHERE id = appointment.clinic_id) AS clinic_name`

// selectInScope returns the rows of table that actor may see and that clause selects.
// clause is a condition, with optional ORDER BY and LIMIT, over args and the argument now.
// It runs in a subquery, so that columns is evaluated for the returned rows only.
func selectInScope[T any](
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time,
	table, columns, clause string, args pgx.NamedArgs,
) ([]T, error) {
	scope := GetScope(actor)
	allArgs := pgx.NamedArgs{"scope_id": scope.ID, "now": now}
	maps.Copy(allArgs, args)
	rows, err := database.QueryAll[T](ctx, db, `
		SELECT `+columns+`
		FROM (
			SELECT *
			FROM `+table+`
			WHERE `+scope.Column+` = @scope_id AND `+clause+`
		) AS appointment`,
		allArgs)
	if err != nil {
		return nil, fmt.Errorf("select %s: %w", table, err)
	}
	return rows, nil
}

func getOnlyRow[T any](rows []T, err error) (T, error) {
	var zero T
	if err != nil {
		return zero, err
	}
	if len(rows) == 0 {
		return zero, apperror.ErrNotFound
	}
	return rows[0], nil
}

// lockInScope locks the row of table with appointmentID, after the row of its provider.
// It locks nothing if actor may not see that row.
func lockInScope(ctx context.Context, tx pgx.Tx, actor access.Actor, table string, appointmentID uuid.UUID) error {
	scope := GetScope(actor)
	selectRow := `SELECT provider_id FROM ` + table + ` WHERE id = $1 AND ` + scope.Column + ` = $2`
	batch := &pgx.Batch{}
	batch.Queue(`SELECT FROM providers WHERE id = (`+selectRow+`) FOR NO KEY UPDATE`, appointmentID, scope.ID)
	batch.Queue(selectRow+` FOR NO KEY UPDATE`, appointmentID, scope.ID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("lock %s row %s: %w", table, appointmentID, err)
	}
	return nil
}

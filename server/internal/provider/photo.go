package provider

import (
	"context"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
)

// ReplacePhoto stores upload as the photo of providerID and deletes the files of the previous one.
func (s *Service) ReplacePhoto(
	ctx context.Context, actor access.Actor, providerID uuid.UUID, upload io.Reader,
) (Listing, error) {
	// Decoding is expensive and holds no connection, so the permission is checked before it and again after.
	if err := requireEditor(ctx, s.pool, actor, providerID); err != nil {
		return Listing{}, err
	}
	photoID, err := s.photos.Save(ctx, upload)
	if err != nil {
		return Listing{}, err
	}
	listing, err := s.setPhoto(ctx, actor, providerID, &photoID)
	// After any error other than a refusal the transaction may have committed, so the files stay.
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return Listing{}, errors.Join(err, s.photos.Remove(photoID))
	}
	return listing, err
}

// DeletePhoto removes the photo of providerID and its files.
func (s *Service) DeletePhoto(ctx context.Context, actor access.Actor, providerID uuid.UUID) (Listing, error) {
	return s.setPhoto(ctx, actor, providerID, nil)
}

func (s *Service) setPhoto(
	ctx context.Context, actor access.Actor, providerID uuid.UUID, photoID *uuid.UUID,
) (Listing, error) {
	var previousID *uuid.UUID
	listing, err := s.editListing(ctx, actor, providerID, func(tx pgx.Tx, current Listing, now time.Time) error {
		previousID = current.PhotoID
		_, err := tx.Exec(ctx, `
			UPDATE providers
			SET photo_id = $2, updated_at = $3,
				review_reason = CASE WHEN status <> 'pending' THEN review_reason END
			WHERE id = $1`,
			providerID, photoID, now)
		return err
	})
	if err != nil || previousID == nil {
		return listing, err
	}
	return listing, s.photos.Remove(*previousID)
}

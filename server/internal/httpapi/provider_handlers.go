package httpapi

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/provider"
)

// A new photo gets a new name, so a cached file never goes stale.
const photoCacheControl = "public, max-age=31536000, immutable"

const photoFieldName = "photo"

// CreateProvider implements POST /providers.
func (h *Handlers) CreateProvider(
	ctx context.Context, request CreateProviderRequestObject,
) (CreateProviderResponseObject, error) {
	created, err := h.Providers.Create(ctx, getActor(ctx), decodeProviderInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return CreateProvider201JSONResponse(encodeCreatedProvider(created)), nil
}

// GetProvider implements GET /providers/{id}.
func (h *Handlers) GetProvider(
	ctx context.Context, request GetProviderRequestObject,
) (GetProviderResponseObject, error) {
	profile, err := h.Providers.GetProfile(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetProvider200JSONResponse(encodeProfile(profile)), nil
}

// UpdateProvider implements PUT /providers/{id}.
func (h *Handlers) UpdateProvider(
	ctx context.Context, request UpdateProviderRequestObject,
) (UpdateProviderResponseObject, error) {
	listing, err := h.Providers.Update(ctx, getActor(ctx), request.ID, decodeProviderInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return UpdateProvider200JSONResponse(encodeListing(listing)), nil
}

// GetListing implements GET /providers/{id}/listing.
func (h *Handlers) GetListing(ctx context.Context, request GetListingRequestObject) (GetListingResponseObject, error) {
	listing, err := h.Providers.GetListing(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetListing200JSONResponse(encodeListing(listing)), nil
}

// UploadPhoto implements PUT /providers/{id}/photo.
func (h *Handlers) UploadPhoto(
	ctx context.Context, request UploadPhotoRequestObject,
) (UploadPhotoResponseObject, error) {
	upload, err := readPhotoPart(request.Body)
	if err != nil {
		return nil, err
	}
	listing, err := h.Providers.ReplacePhoto(ctx, getActor(ctx), request.ID, upload)
	if err != nil {
		return nil, err
	}
	return UploadPhoto200JSONResponse(encodeListing(listing)), nil
}

// readPhotoPart returns the first part of form, which must be the photo.
func readPhotoPart(form *multipart.Reader) (io.Reader, error) {
	part, err := form.NextPart()
	switch {
	case errors.Is(err, io.EOF):
		return nil, apperror.NewFieldError(photoFieldName, apperror.Required)
	case err != nil:
		return nil, fmt.Errorf("%w: %w", apperror.ErrMalformedRequest, err)
	case part.FormName() != photoFieldName:
		return nil, apperror.NewFieldError(photoFieldName, apperror.Required)
	}
	return part, nil
}

// DeletePhoto implements DELETE /providers/{id}/photo.
func (h *Handlers) DeletePhoto(
	ctx context.Context, request DeletePhotoRequestObject,
) (DeletePhotoResponseObject, error) {
	listing, err := h.Providers.DeletePhoto(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return DeletePhoto200JSONResponse(encodeListing(listing)), nil
}

// GetPhoto implements GET /photos/{name}.
func (h *Handlers) GetPhoto(_ context.Context, request GetPhotoRequestObject) (GetPhotoResponseObject, error) {
	data, err := h.Photos.Read(request.Name)
	if err != nil {
		return nil, err
	}
	return GetPhoto200ImageJpegResponse{
		Body:          bytes.NewReader(data),
		ContentLength: int64(len(data)),
		Headers:       GetPhoto200ResponseHeaders{CacheControl: photoCacheControl},
	}, nil
}

// ReportProvider implements POST /providers/{id}/reports.
func (h *Handlers) ReportProvider(
	ctx context.Context, request ReportProviderRequestObject,
) (ReportProviderResponseObject, error) {
	input := provider.ReportInput{Reason: string(request.Body.Reason), Details: request.Body.Details}
	if err := h.Providers.CreateReport(ctx, getActor(ctx), request.ID, input); err != nil {
		return nil, err
	}
	return ReportProvider204Response{}, nil
}

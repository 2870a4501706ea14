package httpapi

import (
	"context"

	"vizita.app/server/internal/account"
)

// GetAccount implements GET /me.
func (h *Handlers) GetAccount(ctx context.Context, _ GetAccountRequestObject) (GetAccountResponseObject, error) {
	current, err := h.Accounts.GetAccount(ctx, getActor(ctx))
	return GetAccount200JSONResponse(encodeAccount(current)), err
}

// UpdateAccount implements PATCH /me.
func (h *Handlers) UpdateAccount(
	ctx context.Context, request UpdateAccountRequestObject,
) (UpdateAccountResponseObject, error) {
	updated, err := h.Accounts.UpdateAccount(ctx, getActor(ctx), account.Changes{
		DisplayName:      request.Body.DisplayName,
		Language:         (*string)(request.Body.Language),
		RemindersEnabled: request.Body.RemindersEnabled,
	})
	return UpdateAccount200JSONResponse(encodeAccount(updated)), err
}

// ChangePassword implements PUT /me/password.
func (h *Handlers) ChangePassword(
	ctx context.Context, request ChangePasswordRequestObject,
) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getActor(ctx), account.PasswordChange{
		CurrentPassword: getOrZero(request.Body.CurrentPassword),
		NewPassword:     request.Body.NewPassword,
		ClientAddress:   getClientAddress(ctx),
	})
}

// ExportAccount implements GET /me/export.
func (h *Handlers) ExportAccount(
	ctx context.Context, _ ExportAccountRequestObject,
) (ExportAccountResponseObject, error) {
	export, err := h.Accounts.ExportAccount(ctx, getActor(ctx))
	return ExportAccount200JSONResponse(export), err
}

// DeleteAccount implements DELETE /me.
func (h *Handlers) DeleteAccount(
	ctx context.Context, _ DeleteAccountRequestObject,
) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getActor(ctx))
}

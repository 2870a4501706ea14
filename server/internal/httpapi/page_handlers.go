package httpapi

import (
	"bytes"
	"cmp"
	"context"

	"vizita.app/server/internal/legal"
)

// GetPrivacyPage implements GET /privacy.
func (h *Handlers) GetPrivacyPage(
	_ context.Context, request GetPrivacyPageRequestObject,
) (GetPrivacyPageResponseObject, error) {
	html, err := h.renderPage(legal.PagePrivacy, request.Params.Language)
	return GetPrivacyPage200TextHTMLResponse{Body: html}, err
}

// GetAccountDeletionPage implements GET /account-deletion.
func (h *Handlers) GetAccountDeletionPage(
	_ context.Context, request GetAccountDeletionPageRequestObject,
) (GetAccountDeletionPageResponseObject, error) {
	html, err := h.renderPage(legal.PageDeletion, request.Params.Language)
	return GetAccountDeletionPage200TextHTMLResponse{Body: html}, err
}

func (h *Handlers) renderPage(page legal.Page, language *Language) (*bytes.Buffer, error) {
	return legal.RenderPage(page, string(cmp.Or(getOrZero(language), LanguageSq)), h.PrivacyContact)
}

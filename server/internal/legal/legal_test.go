package legal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/legal"
)

func TestPagesAreServedInBothLanguages(t *testing.T) {
	guest := apitest.NewServer(t).NewGuest()
	for path, expectedHeading := range map[string]string{
		"/privacy":                      "Njoftimi për privatësinë",
		"/privacy?language=en":          "Privacy notice",
		"/account-deletion?language=sq": "Fshirja e llogarisë",
		"/account-deletion?language=en": "Delete your account",
	} {
		response := guest.Get(path).RequireStatus(http.StatusOK)

		assert.Contains(t, string(response.Body), "<h1>"+expectedHeading+"</h1>")
	}
}

func TestContactIsEscaped(t *testing.T) {
	html, err := legal.RenderPage(legal.PagePrivacy, "en", "Vizita <privacy@example.com>")

	require.NoError(t, err)
	assert.Contains(t, html.String(), "Vizita &lt;privacy@example.com&gt;")
}

// Package legal renders the privacy notice and the account deletion instructions.
package legal

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
)

// Page names a document. Its text is in pages/<Page>.<language>.html.
type Page string

// The values of Page.
const (
	PagePrivacy  Page = "privacy"
	PageDeletion Page = "deletion"
)

var (
	//go:embed pages/*.html
	files     embed.FS
	templates = template.Must(template.ParseFS(files, "pages/*.html"))
)

// RenderPage returns page as HTML in language ("sq" or "en"), naming contact as the operator.
func RenderPage(page Page, language, contact string) (*bytes.Buffer, error) {
	var html bytes.Buffer
	name := fmt.Sprintf("%s.%s.html", page, language)
	if err := templates.ExecuteTemplate(&html, name, contact); err != nil {
		return nil, fmt.Errorf("render %s: %w", name, err)
	}
	return &html, nil
}

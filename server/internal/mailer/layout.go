package mailer

import (
	_ "embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

var (
	//go:embed layout.html.tmpl
	htmlSource string
	htmlLayout = htmltemplate.Must(htmltemplate.New("html").Parse(htmlSource))

	//go:embed layout.txt.tmpl
	textSource string
	textLayout = texttemplate.Must(texttemplate.New("text").Parse(textSource))
)

// Content is the plain text of an email, in the order shown. The layout escapes it and omits empty parts.
type Content struct {
	// Language is "sq" or "en".
	Language string
	Subject  string
	Heading  string
	// Intro opens the body, so mail apps preview it on the lock screen.
	Intro string
	// Code is a one-time code, shown large.
	Code       string
	Details    []Detail
	Paragraphs []string
	Footer     string
	FooterLink *Link
}

// Detail is a labelled value in the summary card.
type Detail struct {
	Label string
	Value string
	// IsObsolete strikes the value through.
	IsObsolete bool
}

// Link is a labelled URL.
type Link struct {
	Label string
	URL   string
}

// NewMessage renders content for the address to, as HTML and as text.
func NewMessage(to string, content Content) (Message, error) {
	var html, text strings.Builder
	if err := htmlLayout.Execute(&html, content); err != nil {
		return Message{}, fmt.Errorf("render HTML body: %w", err)
	}
	if err := textLayout.Execute(&text, content); err != nil {
		return Message{}, fmt.Errorf("render text body: %w", err)
	}
	return Message{To: to, Subject: content.Subject, Text: text.String(), HTML: html.String()}, nil
}

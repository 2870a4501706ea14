// Package mailer builds and sends email.
package mailer

import "context"

// Message is an email to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers a Message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

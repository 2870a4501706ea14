// Package mailer builds and sends email.
package mailer

import (
	"context"
	"errors"
)

// ErrRejected marks a permanent refusal of one recipient or message, which a retry cannot change.
var ErrRejected = errors.New("mail permanently rejected")

// Message is an email to one recipient.
type Message struct {
	// ID is optional. It stays the same across retries, so that a mailbox can drop a duplicate.
	ID          string
	To          string
	Subject     string
	Text        string
	HTML        string
	Attachments []Attachment
}

// Attachment is a file in a Message.
type Attachment struct {
	Filename    string
	ContentType string
	Content     []byte
}

// Sender delivers a Message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

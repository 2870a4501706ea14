package mailertest

import (
	"context"
	"sync"

	"vizita.app/server/internal/mailer"
)

// Recorder is a mailer.Sender that keeps its messages. It is safe for concurrent use.
type Recorder struct {
	mutex    sync.Mutex
	messages []mailer.Message
	err      error
}

// Send implements mailer.Sender.
func (r *Recorder) Send(_ context.Context, message mailer.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.err == nil {
		r.messages = append(r.messages, message)
	}
	return r.err
}

// SetError makes Send fail with err, or succeed again if err is nil.
func (r *Recorder) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.err = err
}

// ListMessages returns the messages sent to recipient, oldest first.
func (r *Recorder) ListMessages(recipient string) []mailer.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var messages []mailer.Message
	for _, message := range r.messages {
		if message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}

package live

import "github.com/google/uuid"

// The close codes of the private range, which mirror HTTP statuses.
const (
	// CloseUnauthorized means that the token is invalid or its session was revoked.
	CloseUnauthorized = 4401
	// CloseTooManySockets means that the user has MaxSocketsPerUser sockets on this instance.
	CloseTooManySockets = 4429
)

// command is a LiveCommand of openapi.yaml.
type command struct {
	Type        string      `json:"type"`
	Token       string      `json:"token"`
	ProviderIDs []uuid.UUID `json:"providerIds"`
}

// event is a LiveEvent of openapi.yaml.
type event struct {
	Topic      string `json:"topic"`
	ProviderID string `json:"providerId,omitempty"`
}

const (
	topicReady         = "ready"
	topicAppointments  = "appointments"
	topicNotifications = "notifications"
	topicAccount       = "account"
	topicSlots         = "slots"
	// topicSession never reaches a client: it closes the sockets of a revoked session.
	topicSession = "session"
)

// subscriptionKey is the payload that the triggers of 0009_live_events publish.
type subscriptionKey struct {
	topic string
	id    string
}

func newKey(topic string, id uuid.UUID) subscriptionKey {
	return subscriptionKey{topic: topic, id: id.String()}
}

package live

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
)

func TestClientWithAFullQueueIsDropped(t *testing.T) {
	stalled := newSocket(nil)
	for range queueCapacity {
		stalled.send(event{Topic: topicAppointments})
	}
	assert.Zero(t, stalled.closeCode)

	stalled.send(event{Topic: topicAppointments})

	assert.Equal(t, websocket.CloseTryAgainLater, stalled.closeCode)
}

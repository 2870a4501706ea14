package live

import (
	"errors"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"vizita.app/server/internal/access"
)

var errTooManySockets = errors.New("user has reached MaxSocketsPerUser")

// registry holds the open sockets and their subscriptions. It is safe for concurrent use.
type registry struct {
	mutex        sync.Mutex
	isOpen       bool
	keysBySocket map[*socket][]subscriptionKey
	socketsByKey map[subscriptionKey]map[*socket]struct{}
}

func newRegistry() *registry {
	return &registry{
		keysBySocket: map[*socket][]subscriptionKey{},
		socketsByKey: map[subscriptionKey]map[*socket]struct{}{},
	}
}

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = true
}

// close closes every socket and refuses new ones until open.
func (r *registry) close() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = false
	for socket := range r.keysBySocket {
		socket.close(websocket.CloseServiceRestart)
	}
}

func (r *registry) hasCapacity() bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.isOpen && len(r.keysBySocket) < MaxSockets
}

// add reports false if the registry closed during the socket's handshake.
func (r *registry) add(socket *socket) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.keysBySocket[socket] = nil
	return r.isOpen
}

func (r *registry) remove(socket *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.setKeys(socket, nil)
	delete(r.keysBySocket, socket)
}

func (r *registry) subscribeUser(socket *socket, actor access.Actor) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	accountKey := newKey(topicAccount, actor.UserID)
	if len(r.socketsByKey[accountKey]) >= MaxSocketsPerUser {
		return errTooManySockets
	}
	r.setKeys(socket, slices.Concat(r.keysBySocket[socket], []subscriptionKey{
		accountKey,
		newKey(topicAppointments, actor.UserID),
		newKey(topicNotifications, actor.UserID),
		newKey(topicSession, actor.SessionID),
	}))
	return nil
}

func (r *registry) replaceSlotSubscriptions(socket *socket, providerIDs []uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	keys := slices.DeleteFunc(slices.Clone(r.keysBySocket[socket]), func(key subscriptionKey) bool {
		return key.topic == topicSlots
	})
	for _, providerID := range providerIDs {
		keys = append(keys, newKey(topicSlots, providerID))
	}
	r.setKeys(socket, keys)
}

func (r *registry) listSubscribers(key subscriptionKey) []*socket {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Collect(maps.Keys(r.socketsByKey[key]))
}

// setKeys replaces the subscriptions of subscriber. The caller holds the mutex.
func (r *registry) setKeys(subscriber *socket, keys []subscriptionKey) {
	for _, key := range r.keysBySocket[subscriber] {
		delete(r.socketsByKey[key], subscriber)
		if len(r.socketsByKey[key]) == 0 {
			delete(r.socketsByKey, key)
		}
	}
	for _, key := range keys {
		if r.socketsByKey[key] == nil {
			r.socketsByKey[key] = map[*socket]struct{}{}
		}
		r.socketsByKey[key][subscriber] = struct{}{}
	}
	r.keysBySocket[subscriber] = keys
}

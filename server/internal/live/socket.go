package live

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	maxCommandBytes = 2048
	queueCapacity   = 64
	writeTimeout    = 10 * time.Second
	// pingInterval stays below the 60 seconds after which common proxies close an idle connection.
	pingInterval = 25 * time.Second
	pongTimeout  = 2*pingInterval + writeTimeout
)

// socket is one client's connection, with one goroutine that reads and one that writes.
type socket struct {
	conn  *websocket.Conn
	queue chan event
	// isAuthenticated belongs to the reading goroutine.
	isAuthenticated bool

	closeOnce sync.Once
	closeCode int
	closed    chan struct{}
}

func newSocket(conn *websocket.Conn) *socket {
	return &socket{conn: conn, queue: make(chan event, queueCapacity), closed: make(chan struct{})}
}

// send never blocks: it drops a client whose queue is full.
func (s *socket) send(message event) {
	select {
	case s.queue <- message:
	default:
		s.close(websocket.CloseTryAgainLater)
	}
}

// close makes writeEvents end the connection with code. Only the first call counts.
func (s *socket) close(code int) {
	s.closeOnce.Do(func() {
		s.closeCode = code
		close(s.closed)
	})
}

// readCommands passes each command to run until the connection ends or a command is malformed.
func (s *socket) readCommands(run func(command)) {
	defer s.close(websocket.ClosePolicyViolation)
	extendDeadline := func(string) error { return s.conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.conn.SetReadLimit(maxCommandBytes)
	s.conn.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		var received command
		if err := s.conn.ReadJSON(&received); err != nil {
			return
		}
		run(received)
	}
}

// writeEvents writes events and pings until close or a failed write, and then closes the connection.
func (s *socket) writeEvents() {
	defer s.conn.Close()
	pings := time.Tick(pingInterval)
	for {
		var err error
		select {
		case message := <-s.queue:
			err = s.writeEvent(message)
		case <-pings:
			err = s.writeControl(websocket.PingMessage, nil)
		case <-s.closed:
			// The connection closes whether or not the client receives the code.
			_ = s.writeControl(websocket.CloseMessage, websocket.FormatCloseMessage(s.closeCode, ""))
			return
		}
		if err != nil {
			return
		}
	}
}

func (s *socket) writeEvent(message event) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.conn.WriteJSON(message)
}

func (s *socket) writeControl(messageType int, data []byte) error {
	return s.conn.WriteControl(messageType, data, time.Now().Add(writeTimeout))
}

package realtime

import (
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
)

const (
	tokenTimeout    = 5 * time.Second
	writeTimeout    = 10 * time.Second
	pingInterval    = 30 * time.Second
	pongTimeout     = 2*pingInterval + writeTimeout
	maxMessageBytes = 4096
)

// Authenticator returns the current access of a token's user.
type Authenticator func(token string) (authz.Actor, error)

// connection is written to by one goroutine only, as gorilla/websocket requires.
type connection struct {
	socket       *websocket.Conn
	authenticate Authenticator
	token        string
	actor        authz.Actor
}

// Serve reads the client's token and sends it events until either side ends the connection.
func (b *Broker) Serve(socket *websocket.Conn, authenticate Authenticator) {
	client := connection{socket: socket, authenticate: authenticate}
	closeCode := websocket.CloseGoingAway
	if _, isRefusal := errors.AsType[*apperror.Error](client.serve(&b.hub)); isRefusal {
		closeCode = websocket.ClosePolicyViolation
	}
	// Both fail when the client has already gone.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
	_ = socket.Close()
}

func (c *connection) serve(hub *hub) error {
	if err := c.readToken(); err != nil {
		return err
	}
	messages, unsubscribe := hub.subscribe(c.actor.BusinessID)
	defer unsubscribe()
	// Access is read again, since it can have changed before the subscription began.
	err := c.handleMessage(message{isResync: true})

	go func() {
		c.readUntilClosed()
		unsubscribe()
	}()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for err == nil {
		select {
		case received, isOpen := <-messages:
			if !isOpen {
				return nil
			}
			err = c.handleMessage(received)
		case <-pings.C:
			// The periodic check covers an expired token, and a change made while Redis is down.
			err = errors.Join(c.refreshActor(), c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)))
		}
	}
	return err
}

func (c *connection) readToken() error {
	var firstMessage struct {
		Token string `json:"token"`
	}
	c.socket.SetReadLimit(maxMessageBytes)
	if err := c.socket.SetReadDeadline(time.Now().Add(tokenTimeout)); err != nil {
		return err
	}
	if err := c.socket.ReadJSON(&firstMessage); err != nil {
		return apperror.Forbidden("the first message must hold a token")
	}
	c.token = firstMessage.Token
	return c.refreshActor()
}

// refreshActor fails unless the token still belongs to the membership that it had at first.
func (c *connection) refreshActor() error {
	actor, err := c.authenticate(c.token)
	if err != nil {
		return err
	}
	if !actor.IsMember() || c.actor.IsMember() && c.actor.MemberID != actor.MemberID {
		return apperror.Forbidden("live events require an active membership")
	}
	c.actor = actor
	return nil
}

func (c *connection) handleMessage(received message) error {
	if mayChangeAccess(received.Event) {
		if err := c.refreshActor(); err != nil {
			return err
		}
	}
	switch {
	case received.isResync:
		return c.writeJSON(map[string]bool{"ready": true})
	case received.Event != nil && isEventVisible(c.actor, *received.Event):
		return c.writeJSON(received.Event)
	default:
		return nil
	}
}

func (c *connection) writeJSON(value any) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteJSON(value)
}

// readUntilClosed discards the client's messages. Pongs are processed only while reading.
func (c *connection) readUntilClosed() {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = c.socket.NextReader()
	}
}

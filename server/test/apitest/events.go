package apitest

import (
	"encoding/json"
	"errors"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
)

// EventStream is a client's WebSocket to /events.
type EventStream struct {
	socket *websocket.Conn
	t      *testing.T
}

// StreamMessage is an event, or the notice that the stream is ready.
type StreamMessage struct {
	api.Event
	Ready bool `json:"ready"`
}

// Listen serves the server on a loopback port until the test ends, and returns the URL of /events.
func (s *Server) Listen() string {
	httpServer := httptest.NewServer(s.Handler)
	s.t.Cleanup(httpServer.Close)
	return strings.Replace(httpServer.URL, "http", "ws", 1) + "/events"
}

// DialEvents connects and sends the client's token.
func (c *Client) DialEvents() *EventStream {
	c.T.Helper()
	socket, response, err := websocket.DefaultDialer.Dial(c.Server.Listen(), nil)
	require.NoError(c.T, err)
	require.NoError(c.T, response.Body.Close())
	c.T.Cleanup(func() { _ = socket.Close() })
	require.NoError(c.T, socket.WriteJSON(JSON{"token": c.Token}))
	return &EventStream{socket: socket, t: c.T}
}

// OpenEvents returns a stream that the server has reported ready.
func (c *Client) OpenEvents() *EventStream {
	c.T.Helper()
	stream := c.DialEvents()
	require.True(c.T, stream.ReadMessage().Ready)
	return stream
}

// ReadMessage waits for the next message.
func (s *EventStream) ReadMessage() StreamMessage {
	s.t.Helper()
	message, err := s.readMessage()
	require.NoError(s.t, err)
	return message
}

// ReadEvent waits for the next event, skipping the `ready` that follows a subscription to Redis.
func (s *EventStream) ReadEvent() api.Event {
	s.t.Helper()
	for {
		if message := s.ReadMessage(); !message.Ready {
			return message.Event
		}
	}
}

// ReadCloseCode waits for the server to close the stream, and fails if an event comes first.
func (s *EventStream) ReadCloseCode() int {
	s.t.Helper()
	for {
		message, err := s.readMessage()
		if closeError, isClosed := errors.AsType[*websocket.CloseError](err); isClosed {
			return closeError.Code
		}
		require.NoError(s.t, err)
		require.True(s.t, message.Ready, "unexpected event %v", message.Event)
	}
}

func (s *EventStream) readMessage() (StreamMessage, error) {
	var message StreamMessage
	if err := s.socket.SetReadDeadline(time.Now().Add(Timeout)); err != nil {
		return message, err
	}
	_, reader, err := s.socket.NextReader()
	if err != nil {
		return message, err
	}
	// A field that the contract does not declare could leak data.
	decoder := json.NewDecoder(reader)
	decoder.DisallowUnknownFields()
	err = decoder.Decode(&message)
	return message, err
}

package apitest

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"net/textproto"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Timeout bounds a wait for background work. Only a failing test waits that long.
const Timeout = time.Minute

// ReceivedMail is a message that an SMTPServer has accepted.
type ReceivedMail struct {
	Header  mail.Header
	Subject string
	Body    string
}

// SMTPServer accepts mail on a loopback port.
type SMTPServer struct {
	URL string
	// RecipientReplyCode is the reply to RCPT TO: 250 accepts, 451 defers and 550 refuses.
	RecipientReplyCode atomic.Int32
	// RecipientCount is the number of RCPT TO commands so far.
	RecipientCount atomic.Int32

	t        *testing.T
	messages chan []byte
}

// NewSMTPServer returns a server that runs until the test ends.
func NewSMTPServer(t *testing.T) *SMTPServer {
	t.Helper()
	server := &SMTPServer{t: t, messages: make(chan []byte, 100)}
	server.RecipientReplyCode.Store(250)
	server.URL = "smtp://" + listen(t, server.serve)
	return server
}

func (s *SMTPServer) serve(connection net.Conn) {
	conversation := textproto.NewConn(connection)
	for replyCode := int32(220); conversation.PrintfLine("%d test", replyCode) == nil; {
		line, err := conversation.ReadLine()
		if err != nil {
			return
		}
		switch command, _, _ := strings.Cut(line, " "); command {
		case "RCPT":
			replyCode = s.RecipientReplyCode.Load()
			s.RecipientCount.Add(1)
		case "DATA":
			replyCode = s.receiveData(conversation)
		case "QUIT":
			replyCode = 221
		default:
			replyCode = 250
		}
	}
}

func (s *SMTPServer) receiveData(conversation *textproto.Conn) (replyCode int32) {
	if err := conversation.PrintfLine("354 test"); err != nil {
		return 451
	}
	content, err := conversation.ReadDotBytes()
	if err != nil {
		return 451
	}
	s.messages <- content
	return 250
}

// ReadMail waits for the next message.
func (s *SMTPServer) ReadMail() ReceivedMail {
	s.t.Helper()
	var content []byte
	select {
	case content = <-s.messages:
	case <-time.After(Timeout):
		s.t.Fatal("no mail arrived")
	}
	message, err := mail.ReadMessage(bytes.NewReader(content))
	require.NoError(s.t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(s.t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(s.t, err)
	return ReceivedMail{Header: message.Header, Subject: subject, Body: string(body)}
}

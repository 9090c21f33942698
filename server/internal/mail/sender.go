package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"strings"

	gomail "github.com/wneessen/go-mail"

	"sizerun.app/server/internal/config"
)

var defaultPorts = map[string]int{"smtp": 587, "smtps": 465}

// Sender sends messages through the server at SMTP_URL.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender checks SMTP_URL. `smtps` uses TLS from the start, and `smtp` requires STARTTLS unless
// the host is this machine.
func NewSender(settings config.Config) (Sender, error) {
	address, err := url.Parse(settings.SMTPURL)
	if err != nil || defaultPorts[address.Scheme] == 0 || address.Hostname() == "" {
		// The parser's error quotes the URL, which can hold a password.
		return Sender{}, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	port, err := strconv.Atoi(address.Port())
	if err != nil {
		port = defaultPorts[address.Scheme]
	}
	options := []gomail.Option{gomail.WithPort(port)}
	if address.Scheme == "smtps" {
		options = append(options, gomail.WithSSL())
	} else if isLoopback(address.Hostname()) {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(address.Hostname(), options...)
	if err != nil {
		return Sender{}, fmt.Errorf("SMTP_URL: %w", err)
	}
	return Sender{client: client, from: settings.MailFrom}, nil
}

func isLoopback(host string) bool { return host == "localhost" || net.ParseIP(host).IsLoopback() }

// Send returns ErrUndeliverable if the recipient is malformed or permanently refused.
func (s Sender) Send(ctx context.Context, message Message) error {
	mail := gomail.NewMsg()
	err := errors.Join(mail.From(s.from), mail.To(message.To))
	if message.ReplyTo != "" {
		err = errors.Join(err, mail.ReplyTo(message.ReplyTo))
	}
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUndeliverable, err)
	}
	// A subject can hold a name that a user typed, and a header must stay on one line.
	mail.Subject(strings.Join(strings.Fields(message.Subject), " "))
	mail.SetBodyString(gomail.TypeTextPlain, message.Body)

	err = s.client.DialAndSendWithContext(ctx, mail)
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError &&
		sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 550 {
		return fmt.Errorf("%w: %w", ErrUndeliverable, err)
	}
	return err
}

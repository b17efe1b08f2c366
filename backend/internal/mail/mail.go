// Package mail sends messages through the operator's SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"

	"quibble/backend/internal/config"
)

// sendTimeout is shorter than the 10 seconds for which the app waits for a response.
const sendTimeout = 8 * time.Second

var optionBySecurity = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Message is a mail to one recipient, with a plain and an HTML version of its body.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender opens one connection per message. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates settings, and does not contact the server.
func NewSender(settings config.SMTP) (*Sender, error) {
	if _, err := netmail.ParseAddress(settings.From); err != nil {
		return nil, errors.New("SMTP_FROM must be an address, such as Quibble <quibble@example.com>")
	}
	securityOption, ok := optionBySecurity[settings.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, not %q", settings.Security)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("invalid SMTP_HOST or SMTP_PORT: %w", err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

// Send returns once the SMTP server has accepted message.
func (s *Sender) Send(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg()
	if err := errors.Join(encoded.From(s.from), encoded.To(message.To)); err != nil {
		return fmt.Errorf("set mail addresses: %w", err)
	}
	encoded.Subject(message.Subject)
	encoded.SetBodyString(gomail.TypeTextPlain, message.Text)
	encoded.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	if err := s.client.DialAndSendWithContext(ctx, encoded); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

// Package mailbox is an SMTP server on a loopback port that keeps the latest message of each recipient.
package mailbox

import (
	"context"
	"io"
	"mime"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"

	"quibble/backend/internal/config"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// Message is a received mail.
type Message struct {
	To      string
	Subject string
	// Code is the sign-in code in Subject.
	Code string
	// Body is still in its transfer encoding.
	Body string
}

// Mailbox is a running SMTP server.
type Mailbox struct {
	// Settings address this server.
	Settings config.SMTP

	onMessage         func(Message)
	mutex             sync.Mutex
	latestByRecipient map[string]Message
}

// Start runs a Mailbox until ctx is done. It calls onMessage with each message.
func Start(ctx context.Context, onMessage func(Message)) (*Mailbox, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	port := listener.Addr().(*net.TCPAddr).Port
	mailbox := &Mailbox{
		Settings:          config.SMTP{Host: "127.0.0.1", Port: port, Security: "none", From: "Quibble <quibble@example.com>"},
		onMessage:         onMessage,
		latestByRecipient: map[string]Message{},
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	server.EnableSMTPUTF8 = true
	go func() { _ = server.Serve(listener) }() // returns when listener closes
	context.AfterFunc(ctx, func() { _ = listener.Close() })
	return mailbox, nil
}

// GetLatestMessage returns the latest message to recipient, and whether there is one.
func (m *Mailbox) GetLatestMessage(recipient string) (Message, bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	message, ok := m.latestByRecipient[strings.ToLower(strings.TrimSpace(recipient))]
	return message, ok
}

func (m *Mailbox) storeMessage(message Message) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.latestByRecipient[message.To] = message
	m.onMessage(message)
}

// session implements smtp.Session.
type session struct {
	mailbox   *Mailbox
	recipient string
}

func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
func (*session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	parsed, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(parsed.Body)
	if err != nil {
		return err
	}
	s.mailbox.storeMessage(Message{To: s.recipient, Subject: subject, Code: codePattern.FindString(subject), Body: string(body)})
	return nil
}

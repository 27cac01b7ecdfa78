package apitest

import (
	"bytes"
	"io"
	"net"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/jordan-wright/email"
	"github.com/stretchr/testify/require"
)

// Mail is a message that the SMTP sink accepted.
type Mail struct {
	*email.Email
	// Recipient is the envelope's address.
	Recipient string
}

// DeliverMails delivers the mail that is due and returns everything that the sink has accepted, in order.
func (s *Server) DeliverMails() []Mail {
	s.T.Helper()
	ids, err := s.App.Mailer.ListDueIDs(s.T.Context())
	require.NoError(s.T, err)
	for _, id := range ids {
		require.NoError(s.T, s.App.Mailer.Deliver(s.T.Context(), id))
	}
	return s.ListReceivedMails()
}

// ListReceivedMails returns what the sink has accepted, without delivering anything.
func (s *Server) ListReceivedMails() []Mail {
	s.mailSink.mutex.Lock()
	defer s.mailSink.mutex.Unlock()
	return slices.Clone(s.mailSink.mails)
}

// RefuseMail makes the sink answer every recipient with an SMTP code: 550 is permanent, 451 is
// temporary, and 0 accepts mail again.
func (s *Server) RefuseMail(smtpCode int) {
	s.mailSink.mutex.Lock()
	defer s.mailSink.mutex.Unlock()
	s.mailSink.refusalCode = smtpCode
}

type mailSink struct {
	address string

	mutex       sync.Mutex
	mails       []Mail
	refusalCode int
}

func startMailSink(t testing.TB) *mailSink {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	sink := &mailSink{address: listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &sinkSession{sink: sink}, nil }))
	go func() { _ = server.Serve(listener) }() // Serve returns once the listener is closed.
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return sink
}

// sinkSession implements smtp.Session.
type sinkSession struct {
	sink      *mailSink
	recipient string
}

func (s *sinkSession) Reset()                               {}
func (s *sinkSession) Logout() error                        { return nil }
func (s *sinkSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *sinkSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	if s.sink.refusalCode != 0 {
		return &smtp.SMTPError{Code: s.sink.refusalCode, Message: "recipient refused"}
	}
	s.recipient = recipient
	return nil
}

func (s *sinkSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := email.NewEmailFromReader(bytes.NewReader(content))
	if err != nil {
		return err
	}
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	s.sink.mails = append(s.sink.mails, Mail{Email: message, Recipient: s.recipient})
	return nil
}

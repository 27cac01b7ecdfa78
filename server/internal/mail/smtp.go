package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/smtp"
	"net/textproto"
	"net/url"
	"time"
)

const smtpTimeout = 30 * time.Second

// errRefused marks a permanent refusal of the recipient or the message, which no retry can change.
var errRefused = errors.New("SMTP server refused the message")

type smtpSender struct {
	serverURL  *url.URL
	requireTLS bool
}

func newSMTPSender(rawURL string, requireTLS bool) (smtpSender, error) {
	serverURL, err := url.Parse(rawURL)
	if err != nil || (serverURL.Scheme != "smtp" && serverURL.Scheme != "smtps") || serverURL.Port() == "" {
		return smtpSender{}, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host:port")
	}
	return smtpSender{serverURL: serverURL, requireTLS: requireTLS}, nil
}

func (s smtpSender) sendMessage(ctx context.Context, from, to string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, smtpTimeout)
	defer cancel()
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.serverURL.Host)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// net/smtp takes no context. Closing the connection interrupts it, and also cleans up on return.
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := s.startSession(connection)
	if err != nil {
		return fmt.Errorf("start SMTP session: %w", err)
	}
	if err := client.Mail(from); err != nil {
		return fmt.Errorf("send SMTP MAIL: %w", err)
	}
	if err := transferMessage(client, to, content); err != nil {
		return classifyReply(err)
	}
	_ = client.Quit() // The server has already accepted the message.
	return nil
}

func (s smtpSender) startSession(connection net.Conn) (*smtp.Client, error) {
	host := s.serverURL.Hostname()
	tlsConfig := &tls.Config{ServerName: host, MinVersion: tls.VersionTLS12}
	usesImplicitTLS := s.serverURL.Scheme == "smtps"
	if usesImplicitTLS {
		connection = tls.Client(connection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return nil, err
	}
	if s.requireTLS && !usesImplicitTLS {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, err
		}
	}
	if user := s.serverURL.User; user != nil {
		password, _ := user.Password()
		if err := client.Auth(smtp.PlainAuth("", user.Username(), password, host)); err != nil {
			return nil, err
		}
	}
	return client, nil
}

func transferMessage(client *smtp.Client, to string, content []byte) error {
	if err := client.Rcpt(to); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	return writer.Close()
}

// classifyReply drops the text of a reply, which often repeats the recipient's address, before it is logged.
func classifyReply(err error) error {
	reply, isReply := errors.AsType[*textproto.Error](err)
	switch {
	case !isReply:
		return fmt.Errorf("transfer message: %w", err)
	case reply.Code >= 500:
		return fmt.Errorf("%w with code %d", errRefused, reply.Code)
	default:
		return fmt.Errorf("SMTP server deferred the message with code %d", reply.Code)
	}
}

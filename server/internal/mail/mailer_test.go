package mail_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/apitest"
	"wellies/server/internal/changelog"
	"wellies/server/internal/config"
	"wellies/server/internal/entity"
	"wellies/server/internal/mail"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

func newMessage() mail.Message {
	return mail.Message{
		To: "priya@example.test", ToName: "Priya", SenderName: "Little Acorns", Subject: "Your invoice", Heading: "£31.50 is due",
		Topic: "test", ReferenceID: uuid.New(),
	}
}

func queueMessage(server *apitest.Server, message mail.Message) {
	server.CreateChildminder().Write(func(tx *entity.Tx) error { return server.App.Mailer.Queue(tx, message) })
}

func skipBackoff(server *apitest.Server) {
	require.NoError(server.T, server.App.DB.Exec("UPDATE mails SET next_attempt_at = now()").Error)
}

func waitForMail(server *apitest.Server) {
	require.Eventually(server.T, func() bool { return len(server.ListReceivedMails()) == 1 }, 30*time.Second, 20*time.Millisecond)
}

func TestQueue_DeliversThroughWorker(t *testing.T) {
	server := apitest.NewServer(t)
	queueMessage(server, newMessage())

	server.StartWorkers()

	waitForMail(server)
}

func TestSweep_DeliversMailThatRedisNeverReceived(t *testing.T) {
	server := apitest.NewServer(t)
	withoutRedis := server.StartPeer(func(cfg *config.Config) { cfg.RedisURL = "unix://" + t.TempDir() + "/missing.sock" })
	queueMessage(withoutRedis, newMessage())
	server.StartWorkers()

	server.RunPeriodicJobs()

	waitForMail(server)
}

func TestQueue_SendsNothingAfterRollback(t *testing.T) {
	server := apitest.NewServer(t)
	actor := changelog.NewSystemActor(server.CreateChildminder().GetSettingID())

	err := server.App.Store.Write(t.Context(), actor, func(tx *entity.Tx) error {
		return errors.Join(server.App.Mailer.Queue(tx, newMessage()), assert.AnError)
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.Empty(t, server.DeliverMails())
}

func TestDeliver_SendsOnceForConcurrentTasks(t *testing.T) {
	server := apitest.NewServer(t)
	queueMessage(server, newMessage())
	ids, err := server.App.Mailer.ListDueIDs(t.Context())
	require.NoError(t, err)

	var tasks sync.WaitGroup
	for range 4 {
		tasks.Go(func() { assert.NoError(t, server.App.Mailer.Deliver(t.Context(), ids[0])) })
	}
	tasks.Wait()

	assert.Len(t, server.DeliverMails(), 1)
}

func TestDeliver_RetriesTemporaryRefusal(t *testing.T) {
	server := apitest.NewServer(t)
	queueMessage(server, newMessage())
	server.RefuseMail(451)
	require.Empty(t, server.DeliverMails())

	server.RefuseMail(0)
	skipBackoff(server)

	assert.Len(t, server.DeliverMails(), 1)
}

func TestDeliver_ReportsPermanentRefusalOnce(t *testing.T) {
	server := apitest.NewServer(t)
	var failures []mail.Failure
	server.App.Mailer.HandleFailure("test", func(_ *entity.Tx, failure mail.Failure) error {
		failures = append(failures, failure)
		return nil
	})
	message := newMessage()
	queueMessage(server, message)
	server.RefuseMail(550)

	server.DeliverMails()
	skipBackoff(server)
	server.DeliverMails()

	assert.Equal(t, []mail.Failure{{ReferenceID: message.ReferenceID, RecipientName: "Priya"}}, failures)
}

func TestDeliver_NeverFallsBackToPlaintext(t *testing.T) {
	server := apitest.NewServer(t, func(cfg *config.Config) { cfg.SMTPRequireTLS = true })
	queueMessage(server, newMessage())

	assert.Empty(t, server.DeliverMails())
}

func TestQueue_EscapesOnlyHTMLPart(t *testing.T) {
	server := apitest.NewServer(t)
	message := newMessage()
	message.Paragraphs = []string{"<b>Siân</b> & co"}
	queueMessage(server, message)

	received := server.DeliverMails()[0]

	assert.Contains(t, string(received.HTML), "&lt;b&gt;Siân&lt;/b&gt; &amp; co")
	assert.Contains(t, string(received.Text), "<b>Siân</b> & co")
}

func TestQueue_KeepsUserTextInsideItsHeader(t *testing.T) {
	server := apitest.NewServer(t)
	message := newMessage()
	message.SenderName, message.Subject = "Tŷ Bach, Llan\r\nBcc: x@example.test", "£5\r\nBcc: x@example.test"
	queueMessage(server, message)

	received := server.DeliverMails()[0]

	assert.Equal(t, "£5 Bcc: x@example.test", received.Subject)
	assert.Contains(t, received.From, "Tŷ Bach, Llan Bcc: x@example.test via Wellies")
	assert.Empty(t, received.Bcc)
}

func TestQueue_DeliversAttachment(t *testing.T) {
	server := apitest.NewServer(t)
	message := newMessage()
	message.Attachments = []mail.Attachment{{Filename: "INV-0001.pdf", ContentType: "application/pdf", Content: []byte("%PDF\x00\xff")}}
	queueMessage(server, message)

	attachments := server.DeliverMails()[0].Attachments

	require.Len(t, attachments, 1)
	assert.Equal(t, message.Attachments[0].Content, attachments[0].Content)
}

package invitation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/datetime"
)

const smtpMailboxUnavailable = 550

func (f fixture) getInviteFailedAt() *datetime.Timestamp {
	return apitest.GetRecord[oapi.Guardian](f.childminder, "guardian", f.guardian.ID).InviteFailedAt
}

func (f fixture) refuseQueuedMails() {
	f.server.RefuseMail(smtpMailboxUnavailable)
	f.server.DeliverMails()
}

func TestInvite_RecordsFailedDelivery(t *testing.T) {
	f := newFixture(t)
	f.postInvitation(f.childminder).RequireStatus(http.StatusOK)

	f.refuseQueuedMails()

	assert.NotNil(t, f.getInviteFailedAt())
}

func TestInvite_ClearsEarlierFailedDelivery(t *testing.T) {
	f := newFixture(t)
	f.postInvitation(f.childminder).RequireStatus(http.StatusOK)
	f.refuseQueuedMails()

	f.postInvitation(f.childminder).RequireStatus(http.StatusOK)

	assert.Nil(t, f.getInviteFailedAt())
}

func TestInvite_IgnoresFailedDeliveryOfCancelledCode(t *testing.T) {
	f := newFixture(t)
	f.postInvitation(f.childminder).RequireStatus(http.StatusOK)
	f.postRevocation(f.childminder).RequireStatus(http.StatusOK)

	f.refuseQueuedMails()

	assert.Nil(t, f.getInviteFailedAt())
}

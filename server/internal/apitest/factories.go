package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
)

// Password is the password of every user that SignUp creates.
const Password = "correct horse"

// GenerateEmail returns an unused email address.
func GenerateEmail() string {
	return uuid.NewString() + "@example.test"
}

// SignUp creates a user without a membership.
func (s *Server) SignUp() *Client {
	s.T.Helper()
	client := s.NewClient()
	return client.WithSession(client.Post("/auth/signup", oapi.Credentials{Email: GenerateEmail(), Password: Password}))
}

// NewSettingRequest returns a valid request with a rate of 600 pence, a late fee of 500 and terms of 14 days.
func NewSettingRequest() oapi.CreateSettingRequest {
	return oapi.CreateSettingRequest{
		ID: uuid.New(), Name: "Little Acorns", OwnerName: "Sarah Hughes", RegNumber: "EY123456", Nation: oapi.NationEngland,
		DefaultRatePence: 600, LateFeePence: 500, PaymentTermsDays: 14, Capacity: 6,
	}
}

// CreateChildminder creates a user who owns a new setting.
func (s *Server) CreateChildminder() *Client {
	s.T.Helper()
	user := s.SignUp()
	return user.WithSession(user.Post("/settings", NewSettingRequest()))
}

// GetSettingID returns the setting that the client's token is scoped to.
func (c *Client) GetSettingID() uuid.UUID {
	return c.Session.Membership.SettingID
}

// Write runs server code in the client's setting, to arrange a state that no mutation can produce.
func (c *Client) Write(write func(tx *entity.Tx) error) {
	c.T.Helper()
	require.NoError(c.T, c.Server.App.Store.Write(c.T.Context(), changelog.NewSystemActor(c.GetSettingID()), write))
}

// NewChild returns a valid child with photo consent and a Monday booking from 08:00 to 13:00.
func NewChild() oapi.Child {
	return oapi.Child{
		ID: uuid.New(), FirstName: "Amelia", LastName: "Clarke", Dob: "2024-03-14", Allergies: "Peanuts",
		MedicalNotes: "Inhaler in bag", PhotoConsent: true, Bookings: []oapi.Booking{{Weekday: 1, Start: "08:00", End: "13:00"}},
	}
}

// CreateChild stores NewChild.
func (c *Client) CreateChild() oapi.Child {
	c.T.Helper()
	record := NewChild()
	return DecodeResult[oapi.Child](c.Create("child", record.ID, record))
}

// NewGuardian returns a valid guardian with an unused email address.
func NewGuardian() oapi.Guardian {
	return oapi.Guardian{ID: uuid.New(), Name: "Priya Clarke", Email: GenerateEmail(), Phone: "07700 900123", Relationship: "Mother"}
}

// CreateGuardian stores NewGuardian and links it to each child.
func (c *Client) CreateGuardian(childIDs ...uuid.UUID) oapi.Guardian {
	c.T.Helper()
	record := NewGuardian()
	record = DecodeResult[oapi.Guardian](c.Create("guardian", record.ID, record))
	for _, childID := range childIDs {
		c.CreateLink(record.ID, childID)
	}
	return record
}

// CreateLink links a guardian to a child, with receivesInvoices.
func (c *Client) CreateLink(guardianID, childID uuid.UUID) oapi.GuardianLink {
	c.T.Helper()
	link := oapi.GuardianLink{ID: uuid.New(), ChildID: childID, GuardianID: guardianID, ReceivesInvoices: true}
	return DecodeResult[oapi.GuardianLink](c.Create("guardianLink", link.ID, link))
}

// CreateParent returns a new user who has joined as a new guardian of each child.
func (c *Client) CreateParent(childIDs ...uuid.UUID) *Client {
	c.T.Helper()
	return c.JoinGuardian(c.CreateGuardian(childIDs...), c.Server.SignUp())
}

// JoinGuardian attaches user to a guardian without an invitation, and returns that user as a parent.
func (c *Client) JoinGuardian(record oapi.Guardian, user *Client) *Client {
	c.T.Helper()
	record.UserID, record.InviteStatus = &user.Session.User.ID, new(oapi.InviteStatusJoined)
	c.Write(func(tx *entity.Tx) error { return guardian.Table.Update(tx, record) })

	session := DecodeResponse[oapi.Session](user.Post("/auth/renew", oapi.RenewSessionRequest{}))
	var request oapi.RenewSessionRequest
	for _, membership := range session.Memberships {
		if membership.SettingID == c.GetSettingID() {
			request.MembershipID = &membership.ID
		}
	}
	return user.WithSession(user.Post("/auth/renew", request))
}

// NewAttendance returns a record with RFC 3339 times. An empty checkOut leaves it open.
func NewAttendance(childID uuid.UUID, checkIn, checkOut string) oapi.Attendance {
	record := oapi.Attendance{
		ID: uuid.New(), ChildID: childID, CheckIn: ParseTimestamp(checkIn), RatePence: 600, LateFeePence: 500,
		Bookings: []oapi.TimeRange{{Start: "08:00", End: "13:00"}},
	}
	record.Date = datetime.GetDate(record.CheckIn.Time)
	if checkOut != "" {
		record.CheckOut = new(ParseTimestamp(checkOut))
	}
	return record
}

// CreateAttendance stores NewAttendance.
func (c *Client) CreateAttendance(childID uuid.UUID, checkIn, checkOut string) oapi.Attendance {
	c.T.Helper()
	record := NewAttendance(childID, checkIn, checkOut)
	return DecodeResult[oapi.Attendance](c.Create("attendance", record.ID, record))
}

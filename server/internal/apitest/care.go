package apitest

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/datetime"
)

// NewAccident returns a valid accident at 10:15 on 11 January 2027.
func NewAccident(childID uuid.UUID) oapi.Accident {
	return oapi.Accident{
		ID: uuid.New(), ChildID: childID, Date: "2027-01-11", OccurredAt: ParseTimestamp("2027-01-11T10:15:00Z"),
		Kind: oapi.AccidentKindAccident, Location: "Garden", Description: "Tripped on the path.", Injury: "Graze",
		BodyAreas: []oapi.BodyArea{oapi.BodyAreaLeftKnee}, FirstAid: "Plaster", SavedAt: ParseTimestamp("2027-01-11T10:20:00Z"),
	}
}

// CreateAccident stores NewAccident.
func (c *Client) CreateAccident(childID uuid.UUID) oapi.Accident {
	c.T.Helper()
	record := NewAccident(childID)
	return DecodeResult[oapi.Accident](c.Create("accident", record.ID, record))
}

// NewPermission returns a valid permission from 4 to 15 January 2027.
func NewPermission(childID uuid.UUID) oapi.MedicinePermission {
	return oapi.MedicinePermission{
		ID: uuid.New(), ChildID: childID, MedicineName: "Amoxicillin", Dose: "5 ml", MinIntervalHours: 4,
		StartDate: "2027-01-04", EndDate: new(datetime.Date("2027-01-15")), SavedAt: ParseTimestamp("2027-01-04T08:00:00Z"),
	}
}

// CreatePermission stores NewPermission, without a signature.
func (c *Client) CreatePermission(childID uuid.UUID) oapi.MedicinePermission {
	c.T.Helper()
	record := NewPermission(childID)
	return DecodeResult[oapi.MedicinePermission](c.Create("medicinePermission", record.ID, record))
}

// CreateDose stores a dose under permission at the RFC 3339 time givenAt.
func (c *Client) CreateDose(permission oapi.MedicinePermission, givenAt string) oapi.MedicineDose {
	c.T.Helper()
	timestamp := ParseTimestamp(givenAt)
	record := oapi.MedicineDose{
		ID: uuid.New(), ChildID: permission.ChildID, PermissionID: permission.ID, Date: datetime.GetDate(timestamp.Time),
		GivenAt: timestamp, MedicineName: permission.MedicineName, Dose: permission.Dose, SavedAt: timestamp,
	}
	return DecodeResult[oapi.MedicineDose](c.Create("medicineDose", record.ID, record))
}

func newSignature(subjectEntity oapi.SignableEntity, subjectID, childID uuid.UUID, savedAt datetime.Timestamp) oapi.Signature {
	return oapi.Signature{
		ID: uuid.New(), ChildID: childID, Date: datetime.GetDate(savedAt.Time), SubjectEntity: subjectEntity, SubjectID: subjectID,
		SubjectSavedAt: savedAt, SignerName: "Jean Clarke", Drawing: "M10 10L20 40L30 10L40 40", SignedAt: savedAt,
	}
}

// NewAccidentSignature returns a drawn signature of this version of subject.
func NewAccidentSignature(subject oapi.Accident) oapi.Signature {
	return newSignature(oapi.SignableEntityAccident, subject.ID, subject.ChildID, subject.SavedAt)
}

// SignAccident pushes NewAccidentSignature.
func (c *Client) SignAccident(subject oapi.Accident) Result {
	c.T.Helper()
	record := NewAccidentSignature(subject)
	return c.Create("signature", record.ID, record)
}

// SignPermission pushes a signature of subject.
func (c *Client) SignPermission(subject oapi.MedicinePermission) Result {
	c.T.Helper()
	record := newSignature(oapi.SignableEntityMedicinePermission, subject.ID, subject.ChildID, subject.SavedAt)
	return c.Create("signature", record.ID, record)
}

// CreateCorrection stores a correction of subject.
func (c *Client) CreateCorrection(subject oapi.Accident) oapi.Correction {
	c.T.Helper()
	record := oapi.Correction{
		ID: uuid.New(), ChildID: subject.ChildID, Date: subject.Date, SubjectEntity: oapi.SignableEntityAccident,
		SubjectID: subject.ID, Text: "It was the right knee.", CreatedAt: subject.SavedAt,
	}
	return DecodeResult[oapi.Correction](c.Create("correction", record.ID, record))
}

// CreateProfile stores a profile with an address.
func (c *Client) CreateProfile(childID uuid.UUID) oapi.ChildProfile {
	c.T.Helper()
	record := oapi.ChildProfile{ID: uuid.New(), ChildID: childID, Address: "3 Mill Lane"}
	return DecodeResult[oapi.ChildProfile](c.Create("childProfile", record.ID, record))
}

// CreateContact stores an emergency contact.
func (c *Client) CreateContact(childID uuid.UUID) oapi.Contact {
	c.T.Helper()
	record := oapi.Contact{
		ID: uuid.New(), ChildID: childID, Name: "Jean Clarke", Phone: "07700 900771", IsEmergencyContact: true,
		CreatedAt: ParseTimestamp(StartTime),
	}
	return DecodeResult[oapi.Contact](c.Create("contact", record.ID, record))
}

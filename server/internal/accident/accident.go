// Package accident holds accidents and the injuries that children arrive with.
package accident

import (
	"reflect"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/mail"
	"wellies/server/internal/signoff"
)

// Table stores accidents.
var Table = entity.Table[oapi.Accident]{Entity: "accident", Name: "accidents"}

// NewDefinition returns the rules of an accident. Its foreign key refuses the deletion of its child.
func NewDefinition(mailer *mail.Mailer) entity.Definition[oapi.Accident] {
	return entity.Definition[oapi.Accident]{
		Table:                 Table,
		ChildminderOperations: entity.AllOperations,
		Publish:               publishAccident,
		BeforeSave: func(tx *entity.Tx, stored, record *oapi.Accident) error {
			return prepareAccident(tx, mailer, stored, *record)
		},
		BeforeDelete: requireUnsigned,
		Listeners:    []entity.Listener{entity.CascadeDelete(Table, signoff.CorrectionTable, "subject_id")},
	}
}

// LoadSubject is the signoff.SubjectLoader of accidents.
func LoadSubject(tx *entity.Tx, id uuid.UUID) (signoff.Subject, error) {
	record, err := Table.GetReference(tx, id)
	return signoff.Subject{
		ChildID: record.ChildID, SavedAt: record.SavedAt, Title: "injury record of " + record.Date.Format("2 January"),
	}, err
}

func publishAccident(_ *entity.Tx, record oapi.Accident) (entity.Publication, error) {
	return entity.Publication{
		HistoryDate: &record.Date, Audience: changelog.ForFamily(record.ChildID), ParentRecord: getSignedContent(record),
	}, nil
}

// getSignedContent returns what the family sees, which is what a signature covers.
func getSignedContent(record oapi.Accident) oapi.ParentAccident {
	return oapi.ParentAccident{
		ID: record.ID, ChildID: record.ChildID, Date: record.Date, Kind: record.Kind, Location: record.Location,
		Description: record.Description, Injury: record.Injury, BodyAreas: record.BodyAreas, FirstAid: record.FirstAid,
		OccurredAt: datetime.NewTimestamp(record.OccurredAt.Time), SavedAt: datetime.NewTimestamp(record.SavedAt.Time),
	}
}

// prepareAccident mails the family each version of the content that they see.
func prepareAccident(tx *entity.Tx, mailer *mail.Mailer, stored *oapi.Accident, record oapi.Accident) error {
	buildMail := newMail
	if stored != nil {
		if reflect.DeepEqual(getSignedContent(*stored), getSignedContent(record)) {
			return nil
		}
		if err := validateEdit(tx, *stored, record); err != nil {
			return err
		}
		buildMail = newEditMail
	}
	return signoff.MailFamily(tx, mailer, record.ChildID, func(childName string) mail.Message {
		return buildMail(childName, record)
	})
}

func validateEdit(tx *entity.Tx, stored, record oapi.Accident) error {
	if err := requireUnsigned(tx, stored); err != nil {
		return err
	}
	// A signature names its version by savedAt, so two versions must not share one.
	if stored.SavedAt.Equal(record.SavedAt.Time) {
		return apperror.NewInvalidField("savedAt", "must change with the content")
	}
	return nil
}

func requireUnsigned(tx *entity.Tx, stored oapi.Accident) error {
	isSigned, err := signoff.IsSigned(tx, oapi.SignableEntityAccident, stored.ID)
	if err == nil && isSigned {
		return apperror.New(oapi.ErrorCodeRecordSigned, "accident %s has a signature", stored.ID)
	}
	return err
}

package signoff

import (
	"fmt"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/entity"
	"wellies/server/internal/mail"
)

// CorrectionTable stores corrections.
var CorrectionTable = entity.Table[oapi.Correction]{Entity: "correction", Name: "corrections"}

// NewCorrectionDefinition returns the rules of a correction, which nobody may change.
func NewCorrectionDefinition(loaders SubjectLoaders, mailer *mail.Mailer) entity.Definition[oapi.Correction] {
	return entity.Definition[oapi.Correction]{
		Table:                 CorrectionTable,
		ChildminderOperations: entity.Create,
		Publish: func(_ *entity.Tx, record oapi.Correction) (entity.Publication, error) {
			return newPublication(record.SubjectEntity, record.ChildID, record.Date, record), nil
		},
		BeforeSave: func(tx *entity.Tx, _, record *oapi.Correction) error {
			subject, err := loaders.loadSubject(tx, record.SubjectEntity, record.SubjectID, record.ChildID)
			if err != nil {
				return err
			}
			return MailFamily(tx, mailer, record.ChildID, func(childName string) mail.Message {
				heading := fmt.Sprintf("A correction to %s’s %s", childName, subject.Title)
				return mail.Message{
					Subject: heading, Heading: heading, Paragraphs: []string{record.Text},
					ClosingParagraphs: []string{"The original record is unchanged, and this note is kept with it."},
				}
			})
		},
	}
}

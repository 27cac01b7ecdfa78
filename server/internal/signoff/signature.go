package signoff

import (
	"slices"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
)

// collectorLabel replaces the name of a signer who is not a guardian in the family's copy.
const collectorLabel = "The adult who collected"

// SignatureTable stores signatures.
var SignatureTable = entity.Table[oapi.Signature]{Entity: "signature", Name: "signatures"}

// NewSignatureDefinition returns the rules of a signature, which nobody may change or delete.
func NewSignatureDefinition(loaders SubjectLoaders) entity.Definition[oapi.Signature] {
	return entity.Definition[oapi.Signature]{
		Table:                 SignatureTable,
		ChildminderOperations: entity.Create,
		ParentOperations:      entity.Create,
		Publish:               publishSignature,
		BeforeSave:            loaders.prepareSignature,
	}
}

// publishSignature withholds drawings and the names of collectors from the family, whose members may live apart.
func publishSignature(tx *entity.Tx, record oapi.Signature) (entity.Publication, error) {
	if record.Drawing != "" {
		family, err := guardian.ListFamily(tx.DB, tx.SettingID, record.ChildID)
		if err != nil {
			return entity.Publication{}, err
		}
		if !slices.ContainsFunc(family, func(member oapi.Guardian) bool { return member.Name == record.SignerName }) {
			record.SignerName = collectorLabel
		}
		record.Drawing, record.IsDrawingWithheld = "", new(true)
	}
	return newPublication(record.SubjectEntity, record.ChildID, record.Date, record), nil
}

// IsSigned reports whether the subject with subjectID has a signature.
func IsSigned(tx *entity.Tx, subjectEntity oapi.SignableEntity, subjectID uuid.UUID) (bool, error) {
	signatures, err := SignatureTable.List(tx.DB, tx.SettingID, "subject_entity = ? AND subject_id = ?", subjectEntity, subjectID)
	return len(signatures) > 0, err
}

func (l SubjectLoaders) prepareSignature(tx *entity.Tx, _, record *oapi.Signature) error {
	subject, err := l.loadSubject(tx, record.SubjectEntity, record.SubjectID, record.ChildID)
	if err != nil {
		return err
	}
	if !subject.SavedAt.Equal(record.SubjectSavedAt.Time) {
		return apperror.New(oapi.ErrorCodeSignatureOutdated,
			"subjectSavedAt differs from savedAt of %s %s", record.SubjectEntity, record.SubjectID)
	}
	if tx.Actor.IsParent() {
		record.SignerName, record.Drawing = tx.Actor.DisplayName, ""
		return nil
	}
	// An empty drawing would present the childminder's record as a parent's own confirmation.
	if record.Drawing == "" {
		return apperror.NewInvalidField("drawing", "must not be empty when the role is childminder")
	}
	return nil
}

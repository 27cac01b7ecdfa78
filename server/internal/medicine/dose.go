package medicine

import (
	"reflect"
	"time"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
	"wellies/server/internal/mail"
	"wellies/server/internal/signoff"
)

// DoseTable stores doses.
var DoseTable = entity.Table[oapi.MedicineDose]{Entity: "medicineDose", Name: "medicine_doses"}

// NewDoseDefinition returns the rules of a dose. The child has already had it when it arrives, so a dose
// that its permission does not cover is stored with a flag instead of being refused.
func NewDoseDefinition(mailer *mail.Mailer) entity.Definition[oapi.MedicineDose] {
	return entity.Definition[oapi.MedicineDose]{
		Table:                 DoseTable,
		ChildminderOperations: entity.Create,
		Publish: func(_ *entity.Tx, record oapi.MedicineDose) (entity.Publication, error) {
			return entity.Publication{HistoryDate: &record.Date, Audience: changelog.ForFamily(record.ChildID), ParentRecord: record}, nil
		},
		BeforeSave: func(tx *entity.Tx, _, record *oapi.MedicineDose) error {
			return prepareDose(tx, mailer, record)
		},
		Listeners: []entity.Listener{
			entity.OnChange(PermissionTable, func(tx *entity.Tx, before, after *oapi.MedicinePermission) error {
				if before == nil || after == nil {
					return nil
				}
				return updateFlags(tx, after.ID)
			}),
			entity.OnChange(signoff.SignatureTable, func(tx *entity.Tx, _, after *oapi.Signature) error {
				if after == nil || after.SubjectEntity != oapi.SignableEntityMedicinePermission {
					return nil
				}
				return updateFlags(tx, after.SubjectID)
			}),
		},
	}
}

// LoadDoseSubject is the signoff.SubjectLoader of doses.
func LoadDoseSubject(tx *entity.Tx, id uuid.UUID) (signoff.Subject, error) {
	record, err := DoseTable.GetReference(tx, id)
	return signoff.Subject{
		ChildID: record.ChildID, SavedAt: record.SavedAt, Title: "medicine record of " + record.Date.Format("2 January"),
	}, err
}

// consent is a permission and whether it has a signature.
type consent struct {
	permission oapi.MedicinePermission
	isSigned   bool
}

func loadConsent(tx *entity.Tx, permissionID uuid.UUID) (consent, error) {
	permission, err := PermissionTable.GetReference(tx, permissionID)
	if err != nil {
		return consent{}, err
	}
	isSigned, err := signoff.IsSigned(tx, oapi.SignableEntityMedicinePermission, permissionID)
	return consent{permission: permission, isSigned: isSigned}, err
}

// getFlag returns nil if the permission covered dose.
func (c consent) getFlag(dose oapi.MedicineDose) *oapi.DoseFlag {
	hasEnded := c.permission.EndDate != nil && dose.Date > *c.permission.EndDate
	switch {
	case c.permission.WithdrawnAt != nil && dose.GivenAt.After(c.permission.WithdrawnAt.Time):
		return new(oapi.DoseFlagPermissionWithdrawn)
	case !c.isSigned || dose.Date < c.permission.StartDate || hasEnded:
		return new(oapi.DoseFlagPermissionMissing)
	default:
		return nil
	}
}

func prepareDose(tx *entity.Tx, mailer *mail.Mailer, record *oapi.MedicineDose) error {
	current, err := loadConsent(tx, record.PermissionID)
	if err != nil {
		return err
	}
	if current.permission.ChildID != record.ChildID {
		return apperror.NewInvalidField("childId", "must be the childId of the permission")
	}
	record.MedicineName, record.Flag = current.permission.MedicineName, current.getFlag(*record)
	hasConflict, err := hasConflictingDose(tx, current.permission, *record)
	if err != nil {
		return err
	}
	record.IsEarly = record.IsEarly || hasConflict
	return signoff.MailFamily(tx, mailer, record.ChildID, func(childName string) mail.Message {
		return newDoseMail(childName, *record)
	})
}

// hasConflictingDose reports whether a stored dose of the same medicine is less than the minimum interval from dose.
// The device that recorded dose may not have received that one.
func hasConflictingDose(tx *entity.Tx, permission oapi.MedicinePermission, dose oapi.MedicineDose) (bool, error) {
	interval := time.Duration(permission.MinIntervalHours) * time.Hour
	doses, err := DoseTable.List(tx.DB, tx.SettingID, "child_id = ? AND given_at > ? AND given_at < ? AND lower(medicine_name) = lower(?)",
		dose.ChildID, dose.GivenAt.Add(-interval), dose.GivenAt.Add(interval), permission.MedicineName)
	return len(doses) > 0, err
}

// updateFlags handles a withdrawal or signature that arrives after the doses that it affects.
func updateFlags(tx *entity.Tx, permissionID uuid.UUID) error {
	current, err := loadConsent(tx, permissionID)
	if err != nil {
		return err
	}
	doses, err := DoseTable.List(tx.DB, tx.SettingID, "permission_id = ?", permissionID)
	if err != nil {
		return err
	}
	for _, dose := range doses {
		flag := current.getFlag(dose)
		if reflect.DeepEqual(flag, dose.Flag) {
			continue
		}
		dose.Flag = flag
		if err := DoseTable.Update(tx, dose); err != nil {
			return err
		}
	}
	return nil
}

// Package medicine holds permissions to give a medicine, and the doses given.
package medicine

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/mail"
	"wellies/server/internal/signoff"
)

// PermissionTable stores permissions.
var PermissionTable = entity.Table[oapi.MedicinePermission]{Entity: "medicinePermission", Name: "medicine_permissions"}

// NewPermissionDefinition returns the rules of a permission, which either role may write down or withdraw.
func NewPermissionDefinition(mailer *mail.Mailer) entity.Definition[oapi.MedicinePermission] {
	return entity.Definition[oapi.MedicinePermission]{
		Table:                 PermissionTable,
		ChildminderOperations: entity.Create | entity.Update,
		ParentOperations:      entity.Create | entity.Update,
		ParentUpdateFields:    []string{"withdrawnAt"},
		ImmutableFields: []string{
			"medicineName", "reason", "dose", "minIntervalHours", "startDate", "endDate", "instructions", "isRequestedInApp", "savedAt",
		},
		Publish: func(_ *entity.Tx, record oapi.MedicinePermission) (entity.Publication, error) {
			return entity.Publication{Audience: changelog.ForFamily(record.ChildID), ParentRecord: record}, nil
		},
		BeforeSave: func(tx *entity.Tx, stored, record *oapi.MedicinePermission) error {
			if stored == nil {
				return prepareCreation(tx, mailer, record)
			}
			return prepareWithdrawal(tx, mailer, *stored, record)
		},
	}
}

// LoadPermissionSubject is the signoff.SubjectLoader of permissions.
func LoadPermissionSubject(tx *entity.Tx, id uuid.UUID) (signoff.Subject, error) {
	record, err := PermissionTable.GetReference(tx, id)
	return signoff.Subject{ChildID: record.ChildID, SavedAt: record.SavedAt, Title: "permission for " + record.MedicineName}, err
}

func prepareCreation(tx *entity.Tx, mailer *mail.Mailer, record *oapi.MedicinePermission) error {
	if record.EndDate != nil && *record.EndDate < record.StartDate {
		return apperror.NewInvalidField("endDate", "must not be before startDate")
	}
	if record.WithdrawnAt != nil {
		stampWithdrawal(tx, record)
		return nil
	}
	if !record.IsRequestedInApp || tx.Actor.IsParent() {
		return nil
	}
	return signoff.MailFamily(tx, mailer, record.ChildID, func(childName string) mail.Message {
		return newRequestMail(childName, *record)
	})
}

func prepareWithdrawal(tx *entity.Tx, mailer *mail.Mailer, stored oapi.MedicinePermission, record *oapi.MedicinePermission) error {
	switch {
	case record.WithdrawnAt == nil:
		return apperror.NewInvalidField("withdrawnAt", "must not be null in an update")
	case stored.WithdrawnAt != nil:
		// Two people may withdraw while offline. The first to arrive stands.
		*record = stored
		return nil
	}
	stampWithdrawal(tx, record)
	if !tx.Actor.IsParent() {
		return nil
	}
	return mailWithdrawal(tx, mailer, *record)
}

// stampWithdrawal stops a device whose clock is fast from postponing the withdrawal.
func stampWithdrawal(tx *entity.Tx, record *oapi.MedicinePermission) {
	if record.WithdrawnAt.After(tx.Now) {
		record.WithdrawnAt = new(datetime.NewTimestamp(tx.Now))
	}
	record.WithdrawnByName = new(tx.Actor.DisplayName)
}

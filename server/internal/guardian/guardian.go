// Package guardian holds parents and carers, and their links to children.
package guardian

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/emailaddress"
	"wellies/server/internal/entity"
)

// Table stores guardians. Setting UserID creates that user's parent membership, and clearing it revokes it.
var Table = entity.Table[oapi.Guardian]{Entity: "guardian", Name: "guardians"}

// Definition holds the rules of a guardian.
var Definition = entity.Definition[oapi.Guardian]{
	Table:                 Table,
	ChildminderOperations: entity.AllOperations,
	Publish:               publishGuardian,
	BeforeSave:            prepareGuardian,
	Listeners:             []entity.Listener{entity.OnChange(Table, updateMembership)},
}

// DetachUser returns record without its account and invitation. Storing the result revokes the membership.
func DetachUser(record oapi.Guardian) oapi.Guardian {
	record.UserID = nil
	record.InviteStatus = new(oapi.InviteStatusNone)
	record.InviteExpiresAt, record.InviteFailedAt = nil, nil
	return record
}

func publishGuardian(tx *entity.Tx, record oapi.Guardian) (entity.Publication, error) {
	if record.UserID == nil {
		return entity.Publication{}, nil
	}
	links, err := LinkTable.List(tx.DB, tx.SettingID, "guardian_id = ? AND payment_reference <> ''", record.ID)
	if err != nil {
		return entity.Publication{}, err
	}
	references := make([]oapi.PaymentReference, len(links))
	for index, link := range links {
		references[index] = oapi.PaymentReference{ChildID: link.ChildID, Reference: link.PaymentReference}
	}
	return entity.Publication{
		Audience: changelog.ForUser(*record.UserID),
		ParentRecord: oapi.ParentGuardian{
			ID: record.ID, Name: record.Name, Email: record.Email, Phone: record.Phone, PaymentReferences: references,
		},
	}, nil
}

func prepareGuardian(_ *entity.Tx, stored, record *oapi.Guardian) (err error) {
	if stored == nil {
		record.InviteStatus = new(oapi.InviteStatusNone)
	}
	record.Email, err = emailaddress.Normalize(record.Email)
	return err
}

// updateMembership keeps the membership in step with the guardian. A foreign key handles deletion.
func updateMembership(tx *entity.Tx, before, after *oapi.Guardian) error {
	if after == nil {
		return nil
	}
	wasJoined, isJoined := before != nil && before.UserID != nil, after.UserID != nil
	if wasJoined && isJoined && *before.UserID == *after.UserID {
		return auth.RenameMember(tx.DB, tx.SettingID, *after.UserID, after.Name)
	}
	if wasJoined {
		if err := auth.RevokeMembership(tx.DB, tx.SettingID, *before.UserID); err != nil {
			return err
		}
	}
	if !isJoined {
		return nil
	}
	return auth.CreateMembership(tx.DB, changelog.Actor{
		SettingID: tx.SettingID, UserID: *after.UserID, Role: oapi.RoleParent, GuardianID: after.ID, DisplayName: after.Name,
	})
}

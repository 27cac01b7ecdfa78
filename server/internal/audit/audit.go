// Package audit holds the append-only log of overrides and corrections.
package audit

import (
	"slices"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/child"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// deviceActions lists the actions that a mutation may create. The server creates the others.
var deviceActions = []oapi.AuditAction{oapi.AuditActionCapacityOverride, oapi.AuditActionRatioOverride}

// Table stores audit entries.
var Table = entity.Table[oapi.AuditEntry]{Entity: "auditEntry", Name: "audit_entries"}

// Definition holds the rules of an audit entry.
var Definition = entity.Definition[oapi.AuditEntry]{
	Table:                 Table,
	ChildminderOperations: entity.Create,
	Publish:               publishEntry,
	BeforeSave:            prepareEntry,
}

// Append logs an action of the transaction's actor concerning a child, and adds the child's name to details.
func Append(tx *entity.Tx, action oapi.AuditAction, childID uuid.UUID, details oapi.AuditDetails) error {
	subject, err := child.Table.Get(tx.DB, tx.SettingID, childID)
	if err != nil {
		return err
	}
	details.ChildName = new(child.GetFullName(subject))
	return Table.Insert(tx, oapi.AuditEntry{
		ID:         uuid.New(),
		Action:     action,
		ChildID:    &childID,
		Date:       datetime.GetDate(tx.Now),
		OccurredAt: datetime.NewTimestamp(tx.Now),
		ActorName:  tx.Actor.DisplayName,
		Details:    details,
	})
}

func publishEntry(_ *entity.Tx, record oapi.AuditEntry) (entity.Publication, error) {
	return entity.Publication{HistoryDate: &record.Date}, nil
}

func prepareEntry(tx *entity.Tx, _, record *oapi.AuditEntry) error {
	if !slices.Contains(deviceActions, record.Action) {
		return apperror.NewFieldError(oapi.ErrorCodeFieldForbidden, "action", "is recorded by the server")
	}
	record.ActorName = tx.Actor.DisplayName
	return nil
}

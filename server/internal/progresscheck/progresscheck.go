// Package progresscheck holds England's progress check at age two. A child has at most one.
package progresscheck

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
)

// Table stores progress checks.
var Table = entity.Table[oapi.ProgressCheck]{Entity: "progressCheck", Name: "progress_checks"}

// Definition holds the rules of a progress check. A second device's create is rejected, not merged, because its
// empty sections would overwrite written ones.
var Definition = entity.Definition[oapi.ProgressCheck]{
	Table:                 Table,
	ChildminderOperations: entity.Create | entity.Update,
	Publish:               publishCheck,
	BeforeSave:            validateCheck,
}

// publishCheck sets no HistoryDate, so that a first sync never shows a reminder for a check that is done.
func publishCheck(_ *entity.Tx, record oapi.ProgressCheck) (entity.Publication, error) {
	if record.Status != oapi.ProgressCheckStatusShared {
		return entity.Publication{}, nil
	}
	return entity.Publication{Audience: changelog.ForFamily(record.ChildID), ParentRecord: record}, nil
}

func validateCheck(_ *entity.Tx, _, record *oapi.ProgressCheck) error {
	const reason = "must not be empty when status is shared"
	switch {
	case record.Status != oapi.ProgressCheckStatusShared:
		return nil
	case record.Communication == "":
		return apperror.NewInvalidField("communication", reason)
	case record.Physical == "":
		return apperror.NewInvalidField("physical", reason)
	case record.Personal == "":
		return apperror.NewInvalidField("personal", reason)
	default:
		return nil
	}
}

package setting

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/database"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// Create stores a setting and its owner's membership. Repeating it with the same id and owner changes nothing.
func Create(ctx context.Context, store *entity.Store, ownerUserID uuid.UUID, request oapi.CreateSettingRequest) error {
	if request.ID == uuid.Nil {
		return apperror.NewInvalidField("id", "must not be the nil UUID")
	}
	record := oapi.Setting{
		ID:               request.ID,
		OwnerUserID:      &ownerUserID,
		Name:             strings.TrimSpace(request.Name),
		OwnerName:        strings.TrimSpace(request.OwnerName),
		RegNumber:        strings.TrimSpace(request.RegNumber),
		Nation:           request.Nation,
		DefaultRatePence: request.DefaultRatePence,
		LateFeePence:     request.LateFeePence,
		PaymentTermsDays: request.PaymentTermsDays,
		Capacity:         request.Capacity,
		RemindersEnabled: true,
	}
	if err := Table.Validate(record); err != nil {
		return err
	}

	owner := changelog.Actor{SettingID: record.ID, UserID: ownerUserID, Role: oapi.RoleChildminder, DisplayName: record.OwnerName}
	return store.WriteNewSetting(ctx, owner, func(tx *entity.Tx) error {
		stored, err := Table.Find(tx.DB, tx.SettingID, record.ID)
		switch {
		case err != nil:
			return err
		case stored == nil:
			return insertWithOwner(tx, record)
		case *stored.OwnerUserID != ownerUserID:
			return apperror.New(oapi.ErrorCodeRecordExists, "setting id %s is already in use", record.ID)
		default:
			return nil
		}
	})
}

func insertWithOwner(tx *entity.Tx, record oapi.Setting) error {
	record.CreatedAt = new(datetime.NewTimestamp(tx.Now))
	err := Table.Insert(tx, record)
	if database.ViolatesConstraint(err, "setting_details_owner_key") {
		return apperror.New(oapi.ErrorCodeAlreadyMember, "user %s already owns a setting", tx.Actor.UserID)
	}
	if err != nil {
		return err
	}
	return auth.CreateMembership(tx.DB, tx.Actor)
}

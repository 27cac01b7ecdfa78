package setting

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
	"wellies/server/internal/job"
)

const selectOutdatedSettingsSQL = `
	SELECT details.setting_id FROM setting_details AS details
	JOIN changes ON (changes.setting_id, entity, record_id) = (details.setting_id, 'setting', details.id)
	WHERE merchant_id <> '' AND (parent_fields::jsonb ->> 'acceptsCards')::boolean <> ?`

// RepublishCardAcceptance is a periodic job that corrects the stored acceptsCards of each setting after
// the card provider was added to or removed from the configuration.
func RepublishCardAcceptance(ctx context.Context, store *entity.Store, hasCardProvider bool) error {
	var settingIDs []uuid.UUID
	if err := store.GetDB(ctx).Raw(selectOutdatedSettingsSQL, hasCardProvider).Scan(&settingIDs).Error; err != nil {
		return fmt.Errorf("list settings with outdated acceptsCards: %w", err)
	}
	return job.RunForEach(settingIDs, func(settingID uuid.UUID) error {
		return store.Write(ctx, changelog.NewSystemActor(settingID), func(tx *entity.Tx) error {
			return Table.Republish(tx, "id = ?", settingID)
		})
	})
}

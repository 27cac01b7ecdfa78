// Package setting holds the childminder's business details.
package setting

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
)

// Table stores one record for each setting, whose id is the setting's id.
var Table = entity.Table[oapi.Setting]{Entity: "setting", Name: "setting_details"}

// NewDefinition returns the rules of a setting. hasCardProvider says whether card payment is configured.
func NewDefinition(hasCardProvider bool) entity.Definition[oapi.Setting] {
	return entity.Definition[oapi.Setting]{
		Table:                 Table,
		ChildminderOperations: entity.Update,
		Publish: func(_ *entity.Tx, record oapi.Setting) (entity.Publication, error) {
			return entity.Publication{
				Audience: changelog.ForAllParents(), ParentRecord: newParentSetting(record, hasCardProvider),
			}, nil
		},
		BeforeSave: prepareUpdate,
	}
}

// Get returns the details of a setting.
func Get(db *gorm.DB, settingID uuid.UUID) (oapi.Setting, error) {
	return Table.Get(db, settingID, settingID)
}

func prepareUpdate(tx *entity.Tx, stored, record *oapi.Setting) error {
	// An offline device may send a counter that later invoices have already passed.
	record.InvoiceCounter = max(record.InvoiceCounter, stored.InvoiceCounter)
	if record.OwnerName == stored.OwnerName {
		return nil
	}
	return auth.RenameMember(tx.DB, tx.SettingID, *record.OwnerUserID, record.OwnerName)
}

func newParentSetting(record oapi.Setting, hasCardProvider bool) oapi.ParentSetting {
	return oapi.ParentSetting{
		ID:                record.ID,
		Name:              record.Name,
		OwnerName:         record.OwnerName,
		OwnerUserID:       *record.OwnerUserID,
		RegNumber:         record.RegNumber,
		Nation:            record.Nation,
		Address:           record.Address,
		Phone:             record.Phone,
		BankAccountName:   record.BankAccountName,
		BankSortCode:      record.BankSortCode,
		BankAccountNumber: record.BankAccountNumber,
		AcceptsCards:      hasCardProvider && record.MerchantID != "",
	}
}

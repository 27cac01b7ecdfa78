package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/entity"
)

// Upload stores body as a photo that its owner already lists, and returns the actor's view of its record.
// Repeating an upload returns the stored record and leaves its files unchanged.
func (s *Service) Upload(ctx context.Context, actor changelog.Actor, params oapi.UploadPhotoParams, body io.Reader) (oapi.SyncRecord, error) {
	// Reading first lets a client that is still sending receive a refusal instead of a reset connection.
	upload, err := io.ReadAll(body)
	if err != nil {
		return oapi.SyncRecord{}, fmt.Errorf("read photo %s: %w", params.ID, err)
	}
	db := s.store.GetDB(ctx)
	record := oapi.Photo{ID: params.ID, OwnerEntity: params.OwnerEntity, OwnerID: params.OwnerID}
	isStored, err := s.checkUpload(db, actor, &record)
	if err == nil && !isStored {
		err = s.storePhoto(ctx, actor, record, upload)
	}
	if err != nil {
		return oapi.SyncRecord{}, err
	}
	stored, _, err := changelog.FindRecord(db, actor, Table.Entity, record.ID)
	return stored, err
}

// storePhoto writes the files outside the transaction, so that a slow bucket never holds the setting's lock.
func (s *Service) storePhoto(ctx context.Context, actor changelog.Actor, record oapi.Photo, upload []byte) error {
	rendered, err := s.renderInSlot(ctx, upload)
	if err != nil {
		return err
	}
	record.Width, record.Height = rendered.width, rendered.height

	err = s.writeFiles(ctx, actor.SettingID, record.ID, rendered)
	if err == nil {
		err = s.store.Write(ctx, actor, func(tx *entity.Tx) error {
			// The owner or the consent may have changed while the image was rendered.
			if isStored, err := s.checkUpload(tx.DB, actor, &record); err != nil || isStored {
				return err
			}
			return Table.Insert(tx, record)
		})
	}
	if err != nil {
		return errors.Join(err, s.deleteOrphanedFiles(context.WithoutCancel(ctx), actor.SettingID, record.ID))
	}
	return nil
}

func (s *Service) renderInSlot(ctx context.Context, upload []byte) (renditions, error) {
	select {
	case s.renderSlots <- struct{}{}:
		defer func() { <-s.renderSlots }()
		return renderImage(upload)
	case <-ctx.Done():
		return renditions{}, ctx.Err()
	}
}

// checkUpload refuses an upload that actor may not make, and sets the ChildID of record.
func (s *Service) checkUpload(db *gorm.DB, actor changelog.Actor, record *oapi.Photo) (isStored bool, err error) {
	owner, err := s.getOwner(db, actor, *record)
	if err != nil {
		return false, err
	}
	if err := checkOwner(actor, owner, *record); err != nil {
		return false, err
	}
	if err := checkConsent(db, actor.SettingID, owner.ChildID); err != nil {
		return false, err
	}
	record.ChildID = owner.ChildID
	return checkStoredPhoto(db, actor.SettingID, *record)
}

func checkOwner(actor changelog.Actor, owner Owner, record oapi.Photo) error {
	isUploader := !actor.IsParent()
	if owner.UploaderUserID != nil {
		isUploader = *owner.UploaderUserID == actor.UserID
	}
	switch {
	case !isUploader:
		return apperror.New(oapi.ErrorCodeForbidden, "only the author of %s %s may upload its photos", record.OwnerEntity, record.OwnerID)
	case slices.Contains(owner.PhotoIDs, record.ID):
		return nil
	case len(owner.PhotoIDs) >= owner.MaxPhotoCount:
		return apperror.New(oapi.ErrorCodePhotoLimitReached,
			"%s %s already lists the maximum of %d photos", record.OwnerEntity, record.OwnerID, owner.MaxPhotoCount)
	default:
		return apperror.NewInvalidField("id", "is not listed by the owner")
	}
}

func checkConsent(db *gorm.DB, settingID uuid.UUID, childID *uuid.UUID) error {
	if childID == nil {
		return nil
	}
	subject, err := child.Table.Get(db, settingID, *childID)
	if err == nil && !subject.PhotoConsent {
		return apperror.New(oapi.ErrorCodePhotoConsentRequired, "photoConsent of child %s is false", subject.ID)
	}
	return err
}

// checkStoredPhoto refuses an id that another owner's photo has, or that a deleted photo had.
func checkStoredPhoto(db *gorm.DB, settingID uuid.UUID, record oapi.Photo) (isStored bool, err error) {
	stored, err := Table.Find(db, settingID, record.ID)
	if err != nil {
		return false, err
	}
	if stored != nil {
		if stored.OwnerEntity != record.OwnerEntity || stored.OwnerID != record.OwnerID {
			return false, apperror.New(oapi.ErrorCodeRecordExists, "photo %s belongs to another record", record.ID)
		}
		return true, nil
	}
	isDeleted, err := changelog.IsAnyDeleted(db, settingID, []uuid.UUID{record.ID})
	if err == nil && isDeleted {
		return false, apperror.New(oapi.ErrorCodeRecordDeleted, "photo %s was deleted", record.ID)
	}
	return false, err
}

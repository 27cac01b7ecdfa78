package datasync

import (
	"context"

	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/setting"
)

const (
	// PageSize is the maximum number of records in one PullResponse.
	PageSize       = 1000
	recentDayCount = 60
)

// Pull returns the page after the cursor since. An empty or stale cursor starts a full pull.
//
// A full pull reads the records at or below the revision of its first page, and then continues
// incrementally from that revision. A record that changes meanwhile moves above it, so none is missed.
func Pull(ctx context.Context, store *entity.Store, member auth.Member, since string) (oapi.PullResponse, error) {
	db := store.GetDB(ctx)
	response := oapi.PullResponse{Records: []oapi.SyncRecord{}}

	var current cursor
	var err error
	if since != "" {
		if current, err = parseCursor(since); err != nil {
			return response, err
		}
		response.Reset = getResetReason(current, member)
		if current.predatesRestore(member) {
			backupRevision, err := changelog.GetBackupRevision(db, member.SettingID, current.Epoch)
			if err != nil {
				return response, err
			}
			response.BackupRevision = &backupRevision
		}
	}
	if since == "" || response.Reset != nil {
		current = cursor{
			Epoch:            member.DatabaseEpoch,
			AccessVersion:    member.AccessVersion,
			SnapshotRevision: member.SettingRevision,
			CutoffDate:       datetime.GetDate(store.GetTime(ctx)).AddDays(-recentDayCount),
		}
		if err := startFullPull(db, member, &response); err != nil {
			return response, err
		}
	}

	// Authentication has already read the setting's revision, so an idle pull needs no query.
	isUpToDate := current.Phase == incrementalPhase && current.After == changelog.Position{Revision: member.SettingRevision}
	if !isUpToDate {
		if err := fillPage(db, member, &current, &response); err != nil {
			return response, err
		}
	}
	response.HasRecentRecords = current.Phase != recentPhase
	response.Cursor, err = current.encode()
	return response, err
}

// startFullPull adds the total count and the setting's own record, without which a device can show no screen.
func startFullPull(db *gorm.DB, member auth.Member, response *oapi.PullResponse) error {
	totalCount, err := changelog.CountRecords(db, member.Actor)
	if err != nil {
		return err
	}
	response.TotalCount = &totalCount
	record, isFound, err := changelog.FindRecord(db, member.Actor, setting.Table.Entity, member.SettingID)
	if isFound {
		response.Records = append(response.Records, record)
	}
	return err
}

func getResetReason(current cursor, member auth.Member) *oapi.ResetReason {
	switch {
	case current.predatesRestore(member):
		return new(oapi.ResetReasonDatabaseRestored)
	case current.AccessVersion != member.AccessVersion:
		return new(oapi.ResetReasonAccessChanged)
	default:
		return nil
	}
}

// fillPage appends records to response and advances current, until the page is full or no change is left.
func fillPage(db *gorm.DB, member auth.Member, current *cursor, response *oapi.PullResponse) error {
	for {
		records, err := listPhaseRecords(db, member.Actor, *current, PageSize-len(response.Records))
		if err != nil {
			return err
		}
		response.Records = append(response.Records, records...)
		if len(records) > 0 {
			last := records[len(records)-1]
			current.After = changelog.Position{Revision: last.Revision, Entity: last.Entity, RecordID: last.ID}
		}

		switch {
		case len(response.Records) == PageSize:
			response.HasMore = true
			return nil
		case current.Phase == incrementalPhase:
			current.After = changelog.Position{Revision: max(current.After.Revision, member.SettingRevision)}
			return nil
		default:
			current.startNextPhase()
		}
	}
}

func listPhaseRecords(db *gorm.DB, actor changelog.Actor, current cursor, limit int) ([]oapi.SyncRecord, error) {
	if current.Phase == incrementalPhase {
		return changelog.ListChanges(db, actor, current.After, limit)
	}
	snapshot := changelog.Snapshot{
		Revision: current.SnapshotRevision, CutoffDate: current.CutoffDate, IsRecent: current.Phase == recentPhase,
		ExcludedEntity: setting.Table.Entity,
	}
	return changelog.ListSnapshot(db, actor, snapshot, current.After, limit)
}

package invoice

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/attendance"
	"wellies/server/internal/entity"
)

// stampAttendance sets invoiceId on each record that the lines bill. It returns invoice_outdated if one
// of them is missing, already stamped, or has other times than were priced.
func stampAttendance(tx *entity.Tx, record oapi.Invoice) error {
	isStamped := map[oapi.BilledAttendance]bool{}
	for _, line := range record.Lines {
		if line.Attendance == nil || isStamped[*line.Attendance] {
			continue
		}
		// One query for all the ids can get a cached plan that reads the child's whole history.
		visit, err := attendance.Table.Find(tx.DB, tx.SettingID, line.Attendance.ID)
		if err != nil {
			return err
		}
		if visit == nil || !isBillable(*visit, record.ChildID, *line.Attendance) {
			return apperror.New(oapi.ErrorCodeInvoiceOutdated, "attendance %s was changed, removed or billed", line.Attendance.ID).
				WithConflictingRecord(line.Attendance.ID)
		}
		if err := setInvoiceID(tx, *visit, &record.ID); err != nil {
			return err
		}
		isStamped[*line.Attendance] = true
	}
	return nil
}

func isBillable(visit oapi.Attendance, childID uuid.UUID, priced oapi.BilledAttendance) bool {
	return visit.ChildID == childID && visit.InvoiceID == nil && visit.CheckOut != nil &&
		priced == oapi.BilledAttendance{ID: visit.ID, Date: visit.Date, CheckIn: visit.CheckIn, CheckOut: *visit.CheckOut}
}

func releaseAttendance(tx *entity.Tx, invoiceID uuid.UUID) error {
	visits, err := attendance.Table.List(tx.DB, tx.SettingID, "invoice_id = ?", invoiceID)
	if err != nil {
		return err
	}
	for _, visit := range visits {
		if err := setInvoiceID(tx, visit, nil); err != nil {
			return err
		}
	}
	return nil
}

func setInvoiceID(tx *entity.Tx, visit oapi.Attendance, invoiceID *uuid.UUID) error {
	visit.InvoiceID = invoiceID
	return attendance.Table.Update(tx, visit)
}

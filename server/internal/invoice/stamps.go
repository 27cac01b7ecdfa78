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
	var ids []uuid.UUID
	for _, line := range record.Lines {
		if line.Attendance != nil {
			ids = append(ids, line.Attendance.ID)
		}
	}
	visits, err := attendance.Table.List(tx.DB, tx.SettingID,
		"id IN ? AND child_id = ? AND check_out IS NOT NULL AND invoice_id IS NULL", ids, record.ChildID)
	if err != nil {
		return err
	}

	isBillable := map[oapi.BilledAttendance]bool{}
	for _, visit := range visits {
		isBillable[oapi.BilledAttendance{ID: visit.ID, Date: visit.Date, CheckIn: visit.CheckIn, CheckOut: *visit.CheckOut}] = true
	}
	for _, line := range record.Lines {
		if line.Attendance != nil && !isBillable[*line.Attendance] {
			return apperror.New(oapi.ErrorCodeInvoiceOutdated, "attendance %s was changed, removed or billed", line.Attendance.ID).
				WithConflictingRecord(line.Attendance.ID)
		}
	}
	return setInvoiceID(tx, visits, &record.ID)
}

func releaseAttendance(tx *entity.Tx, invoiceID uuid.UUID) error {
	visits, err := attendance.Table.List(tx.DB, tx.SettingID, "invoice_id = ?", invoiceID)
	if err != nil {
		return err
	}
	return setInvoiceID(tx, visits, nil)
}

func setInvoiceID(tx *entity.Tx, visits []oapi.Attendance, invoiceID *uuid.UUID) error {
	for _, visit := range visits {
		visit.InvoiceID = invoiceID
		if err := attendance.Table.Update(tx, visit); err != nil {
			return err
		}
	}
	return nil
}

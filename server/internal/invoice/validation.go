package invoice

import (
	"fmt"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/money"
)

func validateDraft(record oapi.Invoice) error {
	if record.Status != oapi.InvoiceStatusDraft {
		return apperror.NewFieldError(oapi.ErrorCodeFieldForbidden, "status", "must be draft")
	}
	if record.PeriodEnd < record.PeriodStart {
		return apperror.NewInvalidField("periodEnd", "must not be before periodStart")
	}
	totalPence := 0
	for index, line := range record.Lines {
		if err := validateLine(fmt.Sprintf("lines.%d", index), line); err != nil {
			return err
		}
		totalPence += line.AmountPence
	}
	if record.TotalPence != totalPence {
		return apperror.NewInvalidField("totalPence", fmt.Sprintf("must be %d, the sum of the lines", totalPence))
	}
	if totalPence < 0 {
		return apperror.NewFieldError(oapi.ErrorCodeInvoiceNegative, "totalPence", "must not be negative")
	}
	if err := validateEntries(record); err != nil {
		return err
	}
	return validateBilledAttendance(record)
}

func validateLine(path string, line oapi.InvoiceLine) error {
	expectedPence := money.MultiplyPence(line.QuantityHundredths, line.UnitPence)
	switch {
	case line.AmountPence != expectedPence:
		return apperror.NewInvalidField(path+".amountPence", fmt.Sprintf("must be %d, the quantity times unitPence", expectedPence))
	case line.Category == oapi.InvoiceLineCategoryDeduction && line.AmountPence > 0:
		return apperror.NewInvalidField(path+".amountPence", "must not be positive for the category deduction")
	case (line.Source == oapi.InvoiceLineSourceAttendance) != (line.Attendance != nil):
		return apperror.NewInvalidField(path+".attendance", "must be set if and only if source is attendance")
	default:
		return nil
	}
}

// validateBilledAttendance requires each record to be in the period, and charged at most once in each category.
func validateBilledAttendance(record oapi.Invoice) error {
	type charge struct {
		attendanceID uuid.UUID
		category     oapi.InvoiceLineCategory
	}
	isCharged := map[charge]bool{}
	for index, line := range record.Lines {
		if line.Attendance == nil {
			continue
		}
		path := fmt.Sprintf("lines.%d.attendance", index)
		if line.Attendance.Date < record.PeriodStart || line.Attendance.Date > record.PeriodEnd {
			return apperror.NewInvalidField(path+".date", "must be from periodStart to periodEnd")
		}
		key := charge{line.Attendance.ID, line.Category}
		if isCharged[key] {
			return apperror.NewInvalidField(path+".id", "is on an earlier line of the same category")
		}
		isCharged[key] = true
	}
	return nil
}

package invoice

import (
	"fmt"
	"slices"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/contract"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/money"
)

// balanceCategories move money between invoices, and so may be dated outside a contract.
var balanceCategories = []oapi.InvoiceLineCategory{
	oapi.InvoiceLineCategoryEqualPayments, oapi.InvoiceLineCategoryCredit, oapi.InvoiceLineCategoryRefund,
}

type entryKey struct {
	date     datetime.Date
	category oapi.InvoiceLineCategory
}

type billedTotal struct {
	quantityHundredths int
	pence              int
}

func listEntries(record oapi.Invoice) []oapi.InvoiceEntry {
	if record.Entries == nil {
		return nil
	}
	return *record.Entries
}

// validateEntries requires the entries of each category to add up, before rounding, to its contract and adjustment lines.
func validateEntries(record oapi.Invoice) error {
	differences := map[oapi.InvoiceLineCategory]int{}
	for index, entry := range listEntries(record) {
		if entry.Date > record.PeriodEnd {
			return apperror.NewInvalidField(fmt.Sprintf("entries.%d.date", index), "must not be after periodEnd")
		}
		differences[entry.Category] += entry.QuantityHundredths * entry.UnitPence
	}
	for _, line := range record.Lines {
		if line.Source == oapi.InvoiceLineSourceContract || line.Source == oapi.InvoiceLineSourceAdjustment {
			differences[line.Category] -= line.QuantityHundredths * line.UnitPence
		}
	}
	for category, difference := range differences {
		if difference != 0 {
			return apperror.NewInvalidField("entries", fmt.Sprintf("must add up to the lines of category %s", category))
		}
	}
	return nil
}

// listIssuedInvoices returns the child's other sent and paid invoices that could have an entry on a date of record's entries.
func listIssuedInvoices(tx *entity.Tx, record oapi.Invoice) ([]oapi.Invoice, error) {
	entries := listEntries(record)
	if len(entries) == 0 {
		return nil, nil
	}
	firstDate := entries[0].Date
	for _, entry := range entries {
		firstDate = min(firstDate, entry.Date)
	}
	return Table.List(tx.DB, tx.SettingID,
		"child_id = ? AND id <> ? AND status IN ('sent', 'paid') AND period_end >= ?", record.ChildID, record.ID, firstDate)
}

// requireCurrentEntries returns invoice_outdated unless each entry states what the issued invoices have billed for its
// date and category. It compares the amount too, because a change of price alone leaves the quantity as it was.
func requireCurrentEntries(tx *entity.Tx, record oapi.Invoice) error {
	issuedInvoices, err := listIssuedInvoices(tx, record)
	if err != nil {
		return err
	}
	totals := map[entryKey]billedTotal{}
	for _, issued := range issuedInvoices {
		for _, entry := range listEntries(issued) {
			key := entryKey{entry.Date, entry.Category}
			totals[key] = billedTotal{
				totals[key].quantityHundredths + entry.QuantityHundredths,
				totals[key].pence + money.MultiplyPence(entry.QuantityHundredths, entry.UnitPence),
			}
		}
	}
	for _, entry := range listEntries(record) {
		total := totals[entryKey{entry.Date, entry.Category}]
		if total != (billedTotal{entry.BilledQuantityHundredths, entry.BilledPence}) {
			return apperror.New(oapi.ErrorCodeInvoiceOutdated, "%s on %s has billedQuantityHundredths %d and billedPence %d",
				entry.Category, entry.Date, total.quantityHundredths, total.pence)
		}
	}
	return nil
}

// requireCurrentContracts returns invoice_outdated if record bills attendance under a contract, or bookings outside one.
// Either would let one date be billed in both ways.
func requireCurrentContracts(tx *entity.Tx, record oapi.Invoice) error {
	contracts, err := contract.Table.List(tx.DB, tx.SettingID, "child_id = ?", record.ChildID)
	if err != nil {
		return err
	}
	isCovered := func(date datetime.Date) bool {
		return slices.ContainsFunc(contracts, func(candidate oapi.Contract) bool { return contract.Covers(candidate, date) })
	}
	for _, line := range record.Lines {
		if line.Attendance != nil && isCovered(line.Attendance.Date) {
			return apperror.New(oapi.ErrorCodeInvoiceOutdated, "a contract covers attendance %s", line.Attendance.ID)
		}
	}
	for _, entry := range listEntries(record) {
		if entry.QuantityHundredths > 0 && !slices.Contains(balanceCategories, entry.Category) && !isCovered(entry.Date) {
			return apperror.New(oapi.ErrorCodeInvoiceOutdated, "no contract covers %s on %s", entry.Category, entry.Date)
		}
	}
	return nil
}

// refuseAdjusted returns invoice_adjusted if an invoice that was sent after record has an entry on one of its dates.
func refuseAdjusted(tx *entity.Tx, record oapi.Invoice) error {
	if record.SentRevision == nil {
		return nil
	}
	issuedInvoices, err := listIssuedInvoices(tx, record)
	if err != nil {
		return err
	}
	isBilled := map[datetime.Date]bool{}
	for _, entry := range listEntries(record) {
		isBilled[entry.Date] = true
	}
	for _, issued := range issuedInvoices {
		sharesDate := slices.ContainsFunc(listEntries(issued), func(entry oapi.InvoiceEntry) bool { return isBilled[entry.Date] })
		if sharesDate && issued.SentRevision != nil && *issued.SentRevision > *record.SentRevision {
			return apperror.New(oapi.ErrorCodeInvoiceAdjusted, "invoice %s adjusts dates of invoice %s", issued.ID, record.ID).
				WithConflictingRecord(issued.ID)
		}
	}
	return nil
}

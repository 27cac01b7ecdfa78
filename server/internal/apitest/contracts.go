package apitest

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/datetime"
)

// NewContract returns a contract for Mondays that starts on 1 January 2027 and has no end.
func NewContract(childID uuid.UUID) oapi.Contract {
	return oapi.Contract{
		ID: uuid.New(), ChildID: childID, StartsOn: "2027-01-01", RatePence: 650,
		Bookings:      []oapi.ContractBooking{{Weekday: 1, Start: "08:00", End: "17:30", Weeks: oapi.BookingWeeksAll}},
		Funding:       &oapi.Funding{WeeklyHoursHundredths: 1500, Weeks: oapi.FundingWeeksTerm, Code: "50012345678"},
		ChargePercent: oapi.ChargePercent{ChildSick: 100, FamilyHoliday: 100},
	}
}

// CreateContract stores NewContract.
func (c *Client) CreateContract(childID uuid.UUID) oapi.Contract {
	c.T.Helper()
	record := NewContract(childID)
	return DecodeResult[oapi.Contract](c.Create("contract", record.ID, record))
}

// NewAbsence returns a sickness from start to end.
func NewAbsence(childID uuid.UUID, start, end datetime.Date) oapi.Absence {
	return oapi.Absence{ID: uuid.New(), ChildID: childID, Kind: oapi.AbsenceKindChildSick, Start: start, End: end}
}

// CreateAbsence stores NewAbsence.
func (c *Client) CreateAbsence(childID uuid.UUID, start, end datetime.Date) oapi.Absence {
	c.T.Helper()
	record := NewAbsence(childID, start, end)
	return DecodeResult[oapi.Absence](c.Create("absence", record.ID, record))
}

// NewEntryDraft returns a draft for January 2027 with entries, and one contract line for each of them.
func NewEntryDraft(childID uuid.UUID, entries ...oapi.InvoiceEntry) oapi.Invoice {
	var lines []oapi.InvoiceLine
	for _, entry := range entries {
		lines = append(lines, oapi.InvoiceLine{
			Category: entry.Category, Source: oapi.InvoiceLineSourceContract, Label: string(entry.Category), Unit: oapi.QuantityUnitItems,
			QuantityHundredths: entry.QuantityHundredths, UnitPence: entry.UnitPence, AmountPence: entry.QuantityHundredths * entry.UnitPence / 100,
		})
	}
	record := NewDraft(childID, lines...)
	record.Entries = &entries
	return record
}

// CreateEntryDraft stores NewEntryDraft.
func (c *Client) CreateEntryDraft(childID uuid.UUID, entries ...oapi.InvoiceEntry) oapi.Invoice {
	c.T.Helper()
	record := NewEntryDraft(childID, entries...)
	return DecodeResult[oapi.Invoice](c.Create("invoice", record.ID, record))
}

// CreateRefundInvoice sends an invoice that credits 400 pence as a refund due, and returns the refund that would pay it.
func (c *Client) CreateRefundInvoice(childID uuid.UUID) oapi.Refund {
	c.T.Helper()
	draft := c.CreateEntryDraft(childID,
		oapi.InvoiceEntry{Date: "2027-01-04", Category: oapi.InvoiceLineCategoryFood, QuantityHundredths: -100, UnitPence: 400},
		oapi.InvoiceEntry{Date: "2027-01-31", Category: oapi.InvoiceLineCategoryRefund, QuantityHundredths: 100, UnitPence: 400})
	return oapi.Refund{ID: uuid.New(), InvoiceID: c.SendInvoice(draft.ID).ID, ChildID: childID, Date: "2027-01-11", AmountPence: 400}
}

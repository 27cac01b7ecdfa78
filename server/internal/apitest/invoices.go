package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/money"
)

// NewManualLine returns a line for one item. A negative amountPence makes it a deduction.
func NewManualLine(amountPence int) oapi.InvoiceLine {
	line := oapi.InvoiceLine{
		Category: oapi.InvoiceLineCategoryFood, Source: oapi.InvoiceLineSourceManual, Label: "Lunches",
		QuantityHundredths: 100, Unit: oapi.QuantityUnitItems, UnitPence: amountPence, AmountPence: amountPence,
	}
	if amountPence < 0 {
		line.Category, line.Label = oapi.InvoiceLineCategoryDeduction, "Funded hours"
	}
	return line
}

// NewAttendanceLine returns a line that bills five hours of a closed record.
func NewAttendanceLine(record oapi.Attendance) oapi.InvoiceLine {
	const quantityHundredths = 500
	return oapi.InvoiceLine{
		Category: oapi.InvoiceLineCategoryPaidHours, Source: oapi.InvoiceLineSourceAttendance,
		Label: "Childcare, " + record.Date.Format("Mon 2 Jan"), QuantityHundredths: quantityHundredths, Unit: oapi.QuantityUnitHours,
		UnitPence: record.RatePence, AmountPence: money.MultiplyPence(quantityHundredths, record.RatePence),
		Attendance: &oapi.BilledAttendance{ID: record.ID, Date: record.Date, CheckIn: record.CheckIn, CheckOut: *record.CheckOut},
	}
}

// NewDraft returns a draft for January 2027 whose total is the sum of lines.
func NewDraft(childID uuid.UUID, lines ...oapi.InvoiceLine) oapi.Invoice {
	record := oapi.Invoice{
		ID: uuid.New(), ChildID: childID, Status: oapi.InvoiceStatusDraft, PeriodStart: "2027-01-01", PeriodEnd: "2027-01-31",
		Lines: append([]oapi.InvoiceLine{}, lines...),
	}
	for _, line := range lines {
		record.TotalPence += line.AmountPence
	}
	return record
}

// CreateDraft stores NewDraft.
func (c *Client) CreateDraft(childID uuid.UUID, lines ...oapi.InvoiceLine) oapi.Invoice {
	c.T.Helper()
	record := NewDraft(childID, lines...)
	return DecodeResult[oapi.Invoice](c.Create("invoice", record.ID, record))
}

// PostInvoiceAction calls a route without a body, such as "send" or "void", on an invoice.
func (c *Client) PostInvoiceAction(id uuid.UUID, action string) *Response {
	c.T.Helper()
	return c.Post("/invoices/"+id.String()+"/"+action, nil)
}

// SendInvoice sends a draft and returns the stored invoice.
func (c *Client) SendInvoice(id uuid.UUID) oapi.Invoice {
	c.T.Helper()
	c.PostInvoiceAction(id, "send").RequireStatus(http.StatusOK)
	return GetRecord[oapi.Invoice](c, "invoice", id)
}

// CreateSentInvoice sends an invoice with one manual line of totalPence.
func (c *Client) CreateSentInvoice(childID uuid.UUID, totalPence int) oapi.Invoice {
	c.T.Helper()
	return c.SendInvoice(c.CreateDraft(childID, NewManualLine(totalPence)).ID)
}

package apitest

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
)

// NewPayment returns a bank transfer for billed, received on the date of StartTime.
func NewPayment(billed oapi.Invoice, amountPence int) oapi.Payment {
	return oapi.Payment{
		ID: uuid.New(), InvoiceID: billed.ID, ChildID: billed.ChildID, Date: "2027-01-11",
		AmountPence: amountPence, Method: oapi.PaymentMethodTransfer,
	}
}

// CreatePayment stores NewPayment.
func (c *Client) CreatePayment(billed oapi.Invoice, amountPence int) oapi.Payment {
	c.T.Helper()
	record := NewPayment(billed, amountPence)
	return DecodeResult[oapi.Payment](c.Create("payment", record.ID, record))
}

package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
)

// NewExpense returns a valid expense without a receipt.
func NewExpense() oapi.Expense {
	return oapi.Expense{
		ID: uuid.New(), Date: "2027-01-11", Category: oapi.ExpenseCategoryFood, Description: "Fruit and milk",
		AmountPence: 1240, BusinessPercent: 100,
	}
}

// CreateExpenseWithReceipt stores NewExpense and uploads its photo.
func (c *Client) CreateExpenseWithReceipt() oapi.Expense {
	c.T.Helper()
	record := NewExpense()
	record.PhotoID = new(uuid.New())
	c.Create("expense", record.ID, record).RequireApplied()
	c.UploadPhoto(oapi.PhotoOwnerEntityExpense, record.ID, *record.PhotoID).RequireStatus(http.StatusOK)
	return record
}

// NewTaxYearOptions returns the default options of 2026/27.
func NewTaxYearOptions() oapi.TaxYearOptions {
	return oapi.TaxYearOptions{ID: uuid.New(), TaxYear: 2026, PreferredMethod: oapi.ExpenseMethodAgreement}
}

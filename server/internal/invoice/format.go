package invoice

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/money"
)

// The layouts of the dates in every document and mail about an invoice.
const (
	DateLayout    = "2 January 2006"
	DueDateLayout = "Monday 2 January 2006"
)

// field is a label and a value that both the PDF and the mail show. It converts to pdf.Field and mail.Row.
type field struct {
	Label string
	Value string
}

// categories is in display order.
var categories = []struct {
	category oapi.InvoiceLineCategory
	label    string
	isHourly bool
}{
	{oapi.InvoiceLineCategoryFundedHours, "Funded hours", true},
	{oapi.InvoiceLineCategoryPaidHours, "Childcare", true},
	{oapi.InvoiceLineCategoryExtraHours, "Extra hours", true},
	{oapi.InvoiceLineCategoryLateFee, "Late pick-up", false},
	{oapi.InvoiceLineCategoryFood, "Food", false},
	{oapi.InvoiceLineCategoryConsumables, "Consumables", false},
	{oapi.InvoiceLineCategoryActivities, "Activities", false},
	{oapi.InvoiceLineCategoryOther, "Other charges", false},
	{oapi.InvoiceLineCategoryDeduction, "Deductions", false},
	{oapi.InvoiceLineCategoryEqualPayments, "Equal payments", false},
	{oapi.InvoiceLineCategoryCredit, "Credit", false},
	{oapi.InvoiceLineCategoryRefund, "Refund due", false},
}

// FormatPeriod returns "4 January 2027", "4 to 10 January 2027" or "28 December 2026 to 3 January 2027".
func FormatPeriod(record oapi.Invoice) string {
	start, end := record.PeriodStart, record.PeriodEnd
	startLayout := DateLayout
	switch {
	case start == end:
		return end.Format(DateLayout)
	case start.Format("2006-01") == end.Format("2006-01"):
		startLayout = "2"
	case start.Format("2006") == end.Format("2006"):
		startLayout = "2 January"
	}
	return start.Format(startLayout) + " to " + end.Format(DateLayout)
}

func formatQuantity(quantityHundredths int, isHourly bool) string {
	if isHourly {
		return money.FormatHundredths(quantityHundredths) + " h"
	}
	return money.FormatHundredths(quantityHundredths)
}

// getHeadline returns the main figure of an invoice, with the line under it.
func getHeadline(record oapi.Invoice) (figure field, caption string) {
	total := money.FormatPence(record.TotalPence)
	switch {
	case record.Status == oapi.InvoiceStatusVoid:
		return field{"Void", "Nothing to pay"}, "This invoice has been cancelled."
	case record.Status == oapi.InvoiceStatusDraft:
		return field{"Draft total", total}, "This invoice has not been sent yet, and may change."
	case record.Status == oapi.InvoiceStatusPaid:
		return field{"Paid in full", total}, "Thank you."
	case getRefundDue(record) > 0:
		return field{"Refund due to you", money.FormatPence(getRefundDue(record))}, "Anything still owed on other invoices comes off this."
	case record.TotalPence == 0:
		return field{"Nothing to pay", total}, "This invoice is for your records."
	default:
		return field{"Amount to pay", money.FormatPence(GetBalance(record))}, "Due by " + record.DueDate.Format(DueDateLayout)
	}
}

func isAdjustment(line oapi.InvoiceLine) bool {
	return line.Source == oapi.InvoiceLineSourceAdjustment
}

func sumAdjustments(lines []oapi.InvoiceLine) int {
	amountPence := 0
	for _, line := range lines {
		if isAdjustment(line) {
			amountPence += line.AmountPence
		}
	}
	return amountPence
}

// listTotals returns the total of each category and of the adjustments, then the total and, after a payment, the balance.
func listTotals(record oapi.Invoice) []field {
	var totals []field
	for _, entry := range categories {
		lineCount, quantityHundredths, amountPence := 0, 0, 0
		for _, line := range record.Lines {
			if line.Category == entry.category && !isAdjustment(line) {
				lineCount++
				quantityHundredths += line.QuantityHundredths
				amountPence += line.AmountPence
			}
		}
		label := entry.label
		if entry.isHourly {
			label += ", " + formatQuantity(quantityHundredths, true)
		}
		if lineCount > 0 {
			totals = append(totals, field{label, money.FormatPence(amountPence)})
		}
	}
	if slices.ContainsFunc(record.Lines, isAdjustment) {
		totals = append(totals, field{"Adjustments", money.FormatPence(sumAdjustments(record.Lines))})
	}
	totals = append(totals, field{"Total", money.FormatPence(record.TotalPence)})
	if *record.PaidPence > 0 {
		totals = append(totals,
			field{"Paid", money.FormatPence(-*record.PaidPence)}, field{"Left to pay", money.FormatPence(GetBalance(record))})
	}
	return totals
}

// listBankDetails returns nil unless the provider has both a sort code and an account number.
func listBankDetails(record oapi.Invoice) []field {
	provider := record.Provider
	if provider.BankSortCode == "" || provider.BankAccountNumber == "" {
		return nil
	}
	sortCode := provider.BankSortCode
	return []field{
		{"Account name", cmp.Or(provider.BankAccountName, provider.OwnerName)},
		{"Sort code", strings.Join([]string{sortCode[:2], sortCode[2:4], sortCode[4:]}, "-")},
		{"Account number", provider.BankAccountNumber},
		{"Reference", *record.Number},
	}
}

// formatPaymentAdvice is shown in place of the bank details if there are none.
func formatPaymentAdvice(record oapi.Invoice) string {
	return fmt.Sprintf("Please pay %s in the way you have agreed, quoting %s.", record.Provider.OwnerName, *record.Number)
}

// Package money holds the integer arithmetic and formatting of pence.
package money

import (
	"fmt"
	"strconv"
)

// MultiplyPence returns quantityHundredths / 100 × unitPence, rounded half away from zero.
func MultiplyPence(quantityHundredths, unitPence int) int {
	product := quantityHundredths * unitPence
	if product < 0 {
		return (product - 50) / 100
	}
	return (product + 50) / 100
}

// FormatPence returns "£1,234.50" or "−£60.00".
func FormatPence(pence int) string {
	if pence < 0 {
		return "−" + FormatPence(-pence)
	}
	pounds := strconv.Itoa(pence / 100)
	for index := len(pounds) - 3; index > 0; index -= 3 {
		pounds = pounds[:index] + "," + pounds[index:]
	}
	return fmt.Sprintf("£%s.%02d", pounds, pence%100)
}

// FormatHundredths returns "5.25", "5.5" or "5".
func FormatHundredths(hundredths int) string {
	if hundredths < 0 {
		return "−" + FormatHundredths(-hundredths)
	}
	return strconv.FormatFloat(float64(hundredths)/100, 'f', -1, 64)
}

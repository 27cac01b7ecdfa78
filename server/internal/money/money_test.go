package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/money"
)

func TestMultiplyPence_RoundsPositiveHalfUp(t *testing.T) {
	assert.Equal(t, 748, money.MultiplyPence(115, 650))
}

func TestMultiplyPence_RoundsNegativeHalfDown(t *testing.T) {
	assert.Equal(t, -688, money.MultiplyPence(125, -550))
}

func TestFormatPence(t *testing.T) {
	for pence, expected := range map[int]string{0: "£0.00", 5: "£0.05", -6000: "−£60.00", 123450: "£1,234.50", 100000000: "£1,000,000.00"} {
		assert.Equal(t, expected, money.FormatPence(pence))
	}
}

func TestFormatHundredths(t *testing.T) {
	for hundredths, expected := range map[int]string{500: "5", 550: "5.5", 115: "1.15", -25: "−0.25"} {
		assert.Equal(t, expected, money.FormatHundredths(hundredths))
	}
}

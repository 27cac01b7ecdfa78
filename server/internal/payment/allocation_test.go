package payment

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"wellies/server/internal/api/oapi"
)

func TestAllocatePayments_AppliesAllMoneyUpToPayableAmount(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		payablePence := rapid.IntRange(0, 100000).Draw(t, "payablePence")
		var payments []oapi.Payment
		receivedPence := 0
		for _, amountPence := range rapid.SliceOfN(rapid.IntRange(1, 60000), 0, 6).Draw(t, "amounts") {
			payments = append(payments, oapi.Payment{AmountPence: amountPence})
			receivedPence += amountPence
		}

		appliedPence := 0
		for _, record := range allocatePayments(payablePence, payments) {
			appliedPence += getAppliedPence(record)
		}

		assert.Equal(t, min(payablePence, receivedPence), appliedPence)
	})
}

package job_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/job"
)

func TestRunForEach_ReportsErrorsAfterTheFirst(t *testing.T) {
	err := job.RunForEach([]string{"first", "second"}, errors.New)

	assert.EqualError(t, err, "first\nsecond")
}

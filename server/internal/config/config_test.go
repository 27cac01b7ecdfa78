package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/config"
	"wellies/server/internal/localenv"
)

func TestParse_NamesMissingSecret(t *testing.T) {
	variables := localenv.GetVariables()
	delete(variables, "TOKEN_SECRET")

	_, err := config.Parse(variables)

	assert.ErrorContains(t, err, "TOKEN_SECRET")
}

func TestParse_RejectsShortSecret(t *testing.T) {
	variables := localenv.GetVariables()
	variables["TOKEN_SECRET"] = strings.Repeat("a", 31)

	_, err := config.Parse(variables)

	assert.ErrorContains(t, err, "at least 32 bytes")
}

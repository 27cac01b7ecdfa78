package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"strings"
	"unicode"
)

const (
	// codeAlphabet has 32 characters and omits I, O, 0 and 1, which readers confuse.
	codeAlphabet    = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	codeLength      = 12
	codeGroupLength = 4
)

// GenerateCode returns a single-use code with 60 random bits, such as "K7PM-3XWD-9RTA".
func GenerateCode() string {
	randomBytes := make([]byte, codeLength)
	_, _ = rand.Read(randomBytes) // crypto/rand never returns an error.

	var code strings.Builder
	for index, randomByte := range randomBytes {
		if index > 0 && index%codeGroupLength == 0 {
			code.WriteByte('-')
		}
		code.WriteByte(codeAlphabet[int(randomByte)%len(codeAlphabet)])
	}
	return code.String()
}

// HashCode returns the hexadecimal hash to store for code, ignoring letter case, spaces and hyphens.
func HashCode(code string) string {
	normalized := strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Pd, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, code)
	hash := sha256.Sum256([]byte(normalized))
	return hex.EncodeToString(hash[:])
}

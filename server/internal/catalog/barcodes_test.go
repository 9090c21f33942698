package catalog

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAppendCheckDigitCompletesKnownBarcodes(t *testing.T) {
	for _, expected := range []string{"0036000291452", "4006381333931", "2000000000060"} {
		assert.Equal(t, expected, appendCheckDigit(expected[:12]))
	}
}

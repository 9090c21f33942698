package text_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/internal/text"
)

func TestBuildSearchTextMatchesSharedCases(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/search.json")
	require.NoError(t, err)
	var testCases []struct{ Input, Expected string }
	require.NoError(t, json.Unmarshal(content, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		assert.Equal(t, testCase.Expected, text.BuildSearchText(testCase.Input))
	}
}

func TestBuildSearchPatternEscapesWildcards(t *testing.T) {
	assert.Equal(t, `%100\% a\_b%`, text.BuildSearchPattern("100% A_b"))
}

package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestReadinessReportsThatPostgreSQLAnswers(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")

	health := apitest.Decode[api.Health](client.Get("/readyz"))

	assert.Equal(t, "ok", health.Status)
}

func TestInvalidRequestNamesEveryFailingField(t *testing.T) {
	t.Parallel()
	client, _ := apitest.NewServer(t).SignUp()

	response := client.Post("/businesses", apitest.JSON{"name": " ", "store_name": "A\x00", "currency": "USD", "timezone": "UTC"})

	refusal := response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.ElementsMatch(t, []api.ErrorDetail{{Field: new("name")}, {Field: new("store_name")}}, refusal.Details)
}

func TestOversizedBodyNamesTheLimit(t *testing.T) {
	t.Parallel()
	client, _ := apitest.NewServer(t).SignUp()

	response := client.Post("/businesses", apitest.JSON{"name": strings.Repeat("x", 2<<20)})

	refusal := response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	assert.Contains(t, refusal.Message, "2 MB")
}

package apitest

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/samber/lo"

	"sizerun.app/server/api"
)

// Contract is the parsed openapi.yaml.
var Contract = lo.Must(openapi3.NewLoader().LoadFromData(api.Spec))

var contractRouter = lo.Must(gorillamux.NewRouter(Contract))

func validateResponse(request *http.Request, response *Response) error {
	route, pathParams, err := contractRouter.FindRoute(request)
	if err != nil {
		return err
	}
	// Every operation has a default response, which would otherwise accept any success status.
	if response.Status < http.StatusMultipleChoices && route.Operation.Responses.Status(response.Status) == nil {
		return fmt.Errorf("status %d is not declared", response.Status)
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}

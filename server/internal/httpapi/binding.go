package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/go-playground/validator/v10"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
)

// The bind functions render the refusal themselves and return false when the handler must stop.

// bindJSON decodes and validates the body. An empty body is read as {}.
func bindJSON(c *gin.Context, request any) bool {
	err := c.ShouldBindJSON(request)
	if errors.Is(err, io.EOF) {
		err = binding.Validator.ValidateStruct(request)
	}
	if actor := getActor(c); err == nil && actor.IsMember() {
		err = validateMinorUnits(actor.Currency, request)
	}
	return checkBinding(c, err)
}

// bindParams validates the query parameters that the generated wrapper has parsed.
func bindParams(c *gin.Context, params any) bool {
	return checkBinding(c, binding.Validator.ValidateStruct(params))
}

// bindFile returns the multipart field `file`, which may hold up to maxBytes. The operation's
// x-max-body-bytes must leave room for the multipart framing beyond that.
func bindFile(c *gin.Context, maxBytes int64) (*multipart.FileHeader, bool) {
	file, err := c.FormFile("file")
	if isBodyTooLarge(err) || err == nil && file.Size > maxBytes {
		err = &http.MaxBytesError{Limit: maxBytes}
	}
	return file, checkBinding(c, err)
}

func isBodyTooLarge(err error) bool {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	return isTooLarge
}

func checkBinding(c *gin.Context, err error) bool {
	if err != nil {
		renderError(c, toBindingRefusal(err))
	}
	return err == nil
}

func toBindingRefusal(err error) *apperror.Error {
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.New(api.ErrorCodePayloadTooLarge, "the request exceeds the limit of %d MB", sizeError.Limit>>20)
	}
	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError {
		return apperror.InvalidField(typeError.Field, "%s must be of type %s; got %s", typeError.Field, typeError.Type, typeError.Value)
	}
	fieldErrors, isValidationError := errors.AsType[validator.ValidationErrors](err)
	if !isValidationError {
		return apperror.New(api.ErrorCodeInvalidRequest, "the request is malformed: %v", err)
	}
	refusal := apperror.New(api.ErrorCodeInvalidRequest, "%s", describeFieldError(fieldErrors[0]))
	for _, fieldError := range fieldErrors {
		refusal = refusal.WithField(getFieldPath(fieldError))
	}
	return refusal
}

// getFieldPath returns a path such as "lines[0].qty".
func getFieldPath(fieldError validator.FieldError) string {
	_, path, _ := strings.Cut(fieldError.Namespace(), ".")
	return path
}

func describeFieldError(fieldError validator.FieldError) string {
	if description, isDescribed := ruleDescriptions[fieldError.Tag()]; isDescribed {
		return getFieldPath(fieldError) + " " + description
	}
	return fmt.Sprintf("%s violates the rule %s", getFieldPath(fieldError),
		strings.TrimSuffix(fieldError.Tag()+"="+fieldError.Param(), "="))
}

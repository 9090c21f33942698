package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/database"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:     http.StatusBadRequest,
	api.ErrorCodeInvalidCredentials: http.StatusUnauthorized,
	api.ErrorCodeUnauthenticated:    http.StatusUnauthorized,
	api.ErrorCodeForbidden:          http.StatusForbidden,
	api.ErrorCodeNotFound:           http.StatusNotFound,
	api.ErrorCodeInsufficientStock:  http.StatusConflict,
	api.ErrorCodeOverpayment:        http.StatusConflict,
	api.ErrorCodeWalkInUnpaid:       http.StatusConflict,
	api.ErrorCodeReturnQtyExceeded:  http.StatusConflict,
	api.ErrorCodeReceiptQtyExceeded: http.StatusConflict,
	api.ErrorCodeDuplicateKey:       http.StatusConflict,
	api.ErrorCodeInvalidState:       http.StatusConflict,
	api.ErrorCodeSoldAtOutOfRange:   http.StatusConflict,
	api.ErrorCodePayloadTooLarge:    http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	api.ErrorCodeInternalError:      http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable: http.StatusServiceUnavailable,
	api.ErrorCodeStorageFull:        http.StatusInsufficientStorage,
}

// renderResult writes err if it is not nil, and otherwise body with status.
func renderResult(c *gin.Context, status int, body any, err error) {
	if err != nil {
		renderError(c, err)
		return
	}
	c.JSON(status, body)
}

// checkResult renders err, and returns false when the handler must stop.
func checkResult(c *gin.Context, err error) bool {
	if err != nil {
		renderError(c, err)
	}
	return err == nil
}

// getCreateStatus returns 201 for the first request with a client_uuid, and 200 for a repeat.
func getCreateStatus(isCreated bool) int {
	if isCreated {
		return http.StatusCreated
	}
	return http.StatusOK
}

// renderError writes the error body. The text of an unexpected error goes only to the log.
func renderError(c *gin.Context, err error) {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		_ = c.Error(err)
		refusal = toRefusal(err)
	}
	c.AbortWithStatusJSON(statusByErrorCode[refusal.Code], api.ErrorResponse{
		Error: api.Error{Code: refusal.Code, Message: refusal.Message, Details: refusal.Details},
	})
}

func toRefusal(err error) *apperror.Error {
	if errors.Is(err, context.Canceled) {
		return apperror.New(api.ErrorCodeServiceUnavailable, "the request was cancelled")
	}
	if refusal := database.ToRefusal(err); refusal != nil {
		return refusal
	}
	return apperror.New(api.ErrorCodeInternalError, "the server failed to handle the request")
}

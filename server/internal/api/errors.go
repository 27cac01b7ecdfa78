package api

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/database"
	"wellies/server/internal/schema"
)

// abortWithError answers with an ErrorBody. The text of an unexpected error goes only to the log.
func abortWithError(c *gin.Context, err error) {
	refusal := convertError(err)
	if refusal.GetStatus() >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		// An expired deadline breaks the connection, so that the client cannot take a partial body for a whole one.
		_ = http.NewResponseController(c.Writer).SetWriteDeadline(time.Unix(1, 0))
		c.Abort()
		return
	}
	c.Header("Content-Type", "application/json")
	c.AbortWithStatusJSON(refusal.GetStatus(), refusal.Body)
}

// abortWithRequestError answers a request that could not be read, parsed or validated.
func abortWithRequestError(c *gin.Context, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); !isTooLarge {
		err = schema.ConvertValidationError(err)
	}
	abortWithError(c, err)
}

func recoverPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func convertError(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(oapi.ErrorCodeRequestTooLarge, "request body exceeds %d bytes", tooLarge.Limit)
	}
	switch {
	case database.HasCode(err, database.DataExceptionClass):
		return apperror.New(oapi.ErrorCodeInvalidRequest, "request contains a value that cannot be stored")
	case database.IsUnavailable(err):
		return apperror.New(oapi.ErrorCodeServiceUnavailable, "a required service is unavailable")
	default:
		return apperror.New(oapi.ErrorCodeInternalError, "internal server error")
	}
}

package api

import (
	"context"
	"errors"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
)

func (h *Handlers) GetLiveness(context.Context, oapi.GetLivenessRequestObject) (oapi.GetLivenessResponseObject, error) {
	return oapi.GetLiveness204Response{}, nil
}

func (h *Handlers) GetReadiness(ctx context.Context, _ oapi.GetReadinessRequestObject) (oapi.GetReadinessResponseObject, error) {
	if err := h.Store.GetDB(ctx).Exec("SELECT FROM database_state").Error; err != nil {
		return nil, errors.Join(apperror.New(oapi.ErrorCodeServiceUnavailable, "PostgreSQL is unreachable or not migrated"), err)
	}
	return oapi.GetReadiness204Response{}, nil
}

package api

import (
	"context"

	"wellies/server/internal/api/oapi"
)

func (h *Handlers) RequestPasswordReset(
	ctx context.Context, request oapi.RequestPasswordResetRequestObject,
) (oapi.RequestPasswordResetResponseObject, error) {
	return oapi.RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, *request.Body, getClientIP(ctx))
}

func (h *Handlers) ResetPassword(ctx context.Context, request oapi.ResetPasswordRequestObject) (oapi.ResetPasswordResponseObject, error) {
	session, err := h.Accounts.ResetPassword(ctx, *request.Body, getClientIP(ctx))
	return oapi.ResetPassword200JSONResponse{SessionJSONResponse: oapi.SessionJSONResponse(session)}, err
}

func (h *Handlers) ChangePassword(ctx context.Context, request oapi.ChangePasswordRequestObject) (oapi.ChangePasswordResponseObject, error) {
	return oapi.ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getCaller(ctx), *request.Body, getClientIP(ctx))
}

func (h *Handlers) DeleteAccount(ctx context.Context, request oapi.DeleteAccountRequestObject) (oapi.DeleteAccountResponseObject, error) {
	err := h.Accounts.DeleteAccount(ctx, getCaller(ctx).UserID, request.Body.Password, getClientIP(ctx))
	return oapi.DeleteAccount204Response{}, err
}

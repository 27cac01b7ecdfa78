package api

import (
	"context"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/setting"
)

func (h *Handlers) SignUp(ctx context.Context, request oapi.SignUpRequestObject) (oapi.SignUpResponseObject, error) {
	session, err := h.Auth.SignUp(ctx, *request.Body)
	return oapi.SignUp200JSONResponse{SessionJSONResponse: oapi.SessionJSONResponse(session)}, err
}

func (h *Handlers) LogIn(ctx context.Context, request oapi.LogInRequestObject) (oapi.LogInResponseObject, error) {
	session, err := h.Auth.LogIn(ctx, *request.Body, getClientIP(ctx))
	return oapi.LogIn200JSONResponse{SessionJSONResponse: oapi.SessionJSONResponse(session)}, err
}

func (h *Handlers) RenewSession(ctx context.Context, request oapi.RenewSessionRequestObject) (oapi.RenewSessionResponseObject, error) {
	session, err := h.Auth.Renew(ctx, getCaller(ctx), request.Body.MembershipID)
	return oapi.RenewSession200JSONResponse{SessionJSONResponse: oapi.SessionJSONResponse(session)}, err
}

func (h *Handlers) LogOut(ctx context.Context, _ oapi.LogOutRequestObject) (oapi.LogOutResponseObject, error) {
	return oapi.LogOut204Response{}, h.Auth.LogOut(ctx, getCaller(ctx))
}

func (h *Handlers) CreateSetting(ctx context.Context, request oapi.CreateSettingRequestObject) (oapi.CreateSettingResponseObject, error) {
	caller := getCaller(ctx)
	if err := setting.Create(ctx, h.Store, caller.UserID, *request.Body); err != nil {
		return nil, err
	}
	session, err := h.Auth.SwitchSetting(ctx, caller, request.Body.ID)
	return oapi.CreateSetting200JSONResponse{SessionJSONResponse: oapi.SessionJSONResponse(session)}, err
}

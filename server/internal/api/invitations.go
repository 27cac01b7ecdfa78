package api

import (
	"context"

	"wellies/server/internal/api/oapi"
)

func (h *Handlers) InviteGuardian(ctx context.Context, request oapi.InviteGuardianRequestObject) (oapi.InviteGuardianResponseObject, error) {
	member, err := getChildminder(ctx)
	if err != nil {
		return nil, err
	}
	changes, err := h.Invitations.Invite(ctx, member.Actor, request.Body.GuardianID)
	return oapi.InviteGuardian200JSONResponse{ChangedRecordsJSONResponse: oapi.ChangedRecordsJSONResponse(changes)}, err
}

func (h *Handlers) RevokeGuardian(ctx context.Context, request oapi.RevokeGuardianRequestObject) (oapi.RevokeGuardianResponseObject, error) {
	member, err := getChildminder(ctx)
	if err != nil {
		return nil, err
	}
	changes, err := h.Invitations.Revoke(ctx, member.Actor, request.Body.GuardianID)
	return oapi.RevokeGuardian200JSONResponse{ChangedRecordsJSONResponse: oapi.ChangedRecordsJSONResponse(changes)}, err
}

func (h *Handlers) AcceptInvitation(ctx context.Context, request oapi.AcceptInvitationRequestObject) (oapi.AcceptInvitationResponseObject, error) {
	session, err := h.Invitations.Accept(ctx, getCaller(ctx), request.Body.Code, getClientIP(ctx))
	return oapi.AcceptInvitation200JSONResponse{SessionJSONResponse: oapi.SessionJSONResponse(session)}, err
}

package api

import (
	"context"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/datasync"
)

func (h *Handlers) PullChanges(ctx context.Context, request oapi.PullChangesRequestObject) (oapi.PullChangesResponseObject, error) {
	member, err := getMember(ctx)
	if err != nil {
		return nil, err
	}
	var since string
	if request.Params.Since != nil {
		since = *request.Params.Since
	}
	page, err := datasync.Pull(ctx, h.Store, member, since)
	return pullResponse(page), err
}

func (h *Handlers) PushMutations(ctx context.Context, request oapi.PushMutationsRequestObject) (oapi.PushMutationsResponseObject, error) {
	member, err := getMember(ctx)
	if err != nil {
		return nil, err
	}
	if request.Body.Cursor != nil {
		if err := datasync.RefuseRestoredCursor(member, *request.Body.Cursor); err != nil {
			return nil, err
		}
	}
	results, err := datasync.Push(ctx, h.Store, member.Actor, request.Body.Mutations)
	return oapi.PushMutations200JSONResponse{Results: results}, err
}

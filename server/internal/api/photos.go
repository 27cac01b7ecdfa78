package api

import (
	"context"

	"wellies/server/internal/api/oapi"
)

func (h *Handlers) UploadPhoto(ctx context.Context, request oapi.UploadPhotoRequestObject) (oapi.UploadPhotoResponseObject, error) {
	member, err := getMember(ctx)
	if err != nil {
		return nil, err
	}
	record, err := h.Photos.Upload(ctx, member.Actor, request.Params, request.Body)
	return oapi.UploadPhoto200JSONResponse{ChangedRecordsJSONResponse: oapi.ChangedRecordsJSONResponse{Records: []oapi.SyncRecord{record}}}, err
}

func (h *Handlers) DownloadPhoto(ctx context.Context, request oapi.DownloadPhotoRequestObject) (oapi.DownloadPhotoResponseObject, error) {
	member, err := getMember(ctx)
	if err != nil {
		return nil, err
	}
	size := oapi.PhotoSizeFull
	if request.Params.Size != nil {
		size = *request.Params.Size
	}
	file, err := h.Photos.Open(ctx, member.Actor, request.ID, size)
	if err != nil {
		return nil, err
	}
	// A copy in an HTTP cache would outlive an unshare or a withdrawal of consent.
	headers := oapi.DownloadPhoto200ResponseHeaders{CacheControl: "no-store"}
	return oapi.DownloadPhoto200ImageJpegResponse{Body: file, ContentLength: file.Size(), Headers: headers}, nil
}

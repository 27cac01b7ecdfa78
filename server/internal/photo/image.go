package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"net/http"

	"github.com/kovidgoyal/imaging"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
)

const (
	maxPixelCount          = 40_000_000
	maxFullSideLength      = 2048
	maxThumbnailSideLength = 800
	jpegQuality            = 82
)

// renditions holds the JPEG files of one photo, and the dimensions of its full size.
type renditions struct {
	dataBySize    map[oapi.PhotoSize][]byte
	width, height int
}

// renderImage returns upright JPEG files that carry only the pixels of upload, so no metadata survives.
func renderImage(upload []byte) (renditions, error) {
	decoded, err := decodeImage(upload)
	if err != nil {
		return renditions{}, err
	}
	full := removeTransparency(imaging.Fit(decoded, maxFullSideLength, maxFullSideLength, imaging.CatmullRom))
	thumbnail := imaging.Fit(full, maxThumbnailSideLength, maxThumbnailSideLength, imaging.CatmullRom)

	result := renditions{dataBySize: map[oapi.PhotoSize][]byte{}, width: full.Bounds().Dx(), height: full.Bounds().Dy()}
	for size, pixels := range map[oapi.PhotoSize]image.Image{oapi.PhotoSizeFull: full, oapi.PhotoSizeThumbnail: thumbnail} {
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, pixels, &jpeg.Options{Quality: jpegQuality}); err != nil {
			return renditions{}, fmt.Errorf("encode size %s: %w", size, err)
		}
		result.dataBySize[size] = encoded.Bytes()
	}
	return result, nil
}

// decodeImage reads the dimensions from the header first, because a small file can declare a huge image.
func decodeImage(upload []byte) (image.Image, error) {
	isJPEG := http.DetectContentType(upload) == "image/jpeg"
	decodeConfig := png.DecodeConfig
	if isJPEG {
		decodeConfig = jpeg.DecodeConfig
	}
	config, err := decodeConfig(bytes.NewReader(upload))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return nil, apperror.New(oapi.ErrorCodePhotoUnsupported, "request body is not a JPEG or PNG image")
	}
	if config.Width*config.Height > maxPixelCount {
		return nil, apperror.New(oapi.ErrorCodePhotoTooLarge,
			"image of %d x %d pixels exceeds the limit of %d pixels", config.Width, config.Height, maxPixelCount)
	}

	var decoded image.Image
	if isJPEG {
		// Without Backends, a failed decode would be passed on to ImageMagick.
		decoded, err = imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true), imaging.Backends(imaging.GO_IMAGE))
	} else {
		// imaging would decode every frame of an animated PNG, which maxPixelCount does not bound.
		decoded, err = png.Decode(bytes.NewReader(upload))
	}
	if err != nil {
		return nil, apperror.New(oapi.ErrorCodePhotoUnsupported, "image data is truncated or corrupt")
	}
	return decoded, nil
}

// removeTransparency draws source over white. JPEG encoding would turn transparent pixels black.
func removeTransparency(source image.Image) image.Image {
	opaque := image.NewRGBA(source.Bounds())
	draw.Draw(opaque, opaque.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Bounds(), source, source.Bounds().Min, draw.Over)
	return opaque
}

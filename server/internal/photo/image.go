package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"io"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
)

const (
	// MaxFileBytes is the largest upload.
	MaxFileBytes  = 20 << 20
	maxPixelCount = 25_000_000

	photoEdgePixels     = 1600
	thumbnailEdgePixels = 480
	jpegQuality         = 82
)

// imaging also registers TIFF, whose decoder can panic on a crafted file.
var acceptedFormats = []string{"jpeg", "png", "webp"}

// decodedPixels bounds memory: all concurrent decodes together hold at most one largest photo.
var decodedPixels = semaphore.NewWeighted(maxPixelCount)

// convertImage returns source as an upright JPEG and its thumbnail. Encoding drops all metadata.
func convertImage(ctx context.Context, source io.ReadSeeker) (photoJPEG, thumbnailJPEG []byte, err error) {
	pixelCount, err := readPixelCount(source)
	if err != nil {
		return nil, nil, err
	}
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, nil, err
	}
	defer decodedPixels.Release(pixelCount)

	original, err := imaging.Decode(source, imaging.AutoOrientation(true))
	if err != nil {
		return nil, nil, apperror.InvalidField("file", "file is a damaged image: %v", err)
	}
	resized := removeTransparency(imaging.Fit(original, photoEdgePixels, photoEdgePixels, imaging.CatmullRom))
	if photoJPEG, err = encodeJPEG(resized); err != nil {
		return nil, nil, err
	}
	thumbnailJPEG, err = encodeJPEG(imaging.Fit(resized, thumbnailEdgePixels, thumbnailEdgePixels, imaging.CatmullRom))
	return photoJPEG, thumbnailJPEG, err
}

// readPixelCount checks the header of source without decoding it, and rewinds source.
func readPixelCount(source io.ReadSeeker) (int64, error) {
	header, format, err := image.DecodeConfig(source)
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || !slices.Contains(acceptedFormats, format) || pixelCount == 0 {
		return 0, apperror.InvalidField("file", "file must be a JPEG, PNG or WebP image")
	}
	if pixelCount > maxPixelCount {
		return 0, apperror.New(api.ErrorCodePayloadTooLarge, "file has %d × %d pixels; the limit is %d megapixels",
			header.Width, header.Height, maxPixelCount/1_000_000).WithField("file")
	}
	_, err = source.Seek(0, io.SeekStart)
	return pixelCount, err
}

// removeTransparency puts picture on white, because JPEG would show transparent pixels as black.
func removeTransparency(picture *image.NRGBA) *image.NRGBA {
	if picture.Opaque() {
		return picture
	}
	background := imaging.New(picture.Rect.Dx(), picture.Rect.Dy(), color.White)
	return imaging.Overlay(background, picture, image.Point{}, 1)
}

func encodeJPEG(picture image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, picture, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}

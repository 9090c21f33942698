package photo

import (
	"bytes"
	"image"
	"image/color"
	"os"
	"path"
	"path/filepath"
	"slices"
	"strings"
	"syscall"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
)

// rotatedExifSegment is a JPEG APP1 segment with orientation 6 and a GPS latitude reference.
var rotatedExifSegment = []byte("\xff\xe1\x00\x40Exif\x00\x00" + "MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x02" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + "\x00\x00\x00\x00" +
	"\x00\x01" + "\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00" + "\x00\x00\x00\x00")

func encodeImage(picture image.Image, format imaging.Format) []byte {
	var encoded bytes.Buffer
	lo.Must0(imaging.Encode(&encoded, picture, format))
	return encoded.Bytes()
}

func saveImage(t *testing.T, storage Storage, content []byte) (photoContent, thumbnailContent []byte) {
	t.Helper()
	photoPath, err := storage.Save(t.Context(), bytes.NewReader(content))
	require.NoError(t, err)
	return lo.Must(os.ReadFile(storage.getFilePath(photoPath))), lo.Must(os.ReadFile(storage.getFilePath(GetThumbnailPath(photoPath))))
}

func decodeImage(content []byte) image.Image {
	return lo.Must(imaging.Decode(bytes.NewReader(content)))
}

func requireRefusal(t *testing.T, err error, expectedCode api.ErrorCode) {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, expectedCode, refusal.Code)
}

func TestRotatedPhotoIsStoredUprightWithoutMetadata(t *testing.T) {
	landscape := encodeImage(image.NewGray(image.Rect(0, 0, 4000, 3000)), imaging.JPEG)

	content, thumbnail := saveImage(t, NewStorage(t.TempDir()), slices.Insert(landscape, 2, rotatedExifSegment...))

	assert.Equal(t, image.Pt(1200, 1600), decodeImage(content).Bounds().Size())
	assert.Equal(t, image.Pt(360, 480), decodeImage(thumbnail).Bounds().Size())
	assert.NotContains(t, string(content), "Exif")
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	content, _ := saveImage(t, NewStorage(t.TempDir()), encodeImage(imaging.New(8, 8, color.Transparent), imaging.PNG))

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decodeImage(content).At(4, 4)))
}

func TestPhotoAboveThePixelLimitIsRejected(t *testing.T) {
	content := encodeImage(image.NewGray(image.Rect(0, 0, 5001, 5000)), imaging.PNG)

	_, err := NewStorage(t.TempDir()).Save(t.Context(), bytes.NewReader(content))

	requireRefusal(t, err, api.ErrorCodePayloadTooLarge)
}

func TestUnsupportedOrDamagedFileIsRejected(t *testing.T) {
	picture := imaging.New(64, 64, color.Black)
	png := encodeImage(picture, imaging.PNG)

	for _, content := range [][]byte{nil, []byte("<svg/>"), encodeImage(picture, imaging.TIFF), png[:len(png)/2]} {
		_, err := NewStorage(t.TempDir()).Save(t.Context(), bytes.NewReader(content))
		requireRefusal(t, err, api.ErrorCodeInvalidRequest)
	}
}

func TestFullDiskLeavesNoFile(t *testing.T) {
	storage := NewStorage(t.TempDir())
	storage.writeFile = func(filePath string, content []byte) error {
		if !strings.Contains(path.Base(filePath), "thumbnail") {
			return writeAndSyncFile(filePath, content)
		}
		require.NoError(t, writeAndSyncFile(filePath, content[:len(content)/2]))
		return &os.PathError{Op: "write", Path: filePath, Err: syscall.ENOSPC}
	}

	_, err := storage.Save(t.Context(), bytes.NewReader(encodeImage(imaging.New(8, 8, color.Black), imaging.PNG)))

	requireRefusal(t, err, api.ErrorCodeStorageFull)
	assert.Empty(t, lo.Must(filepath.Glob(filepath.Join(storage.directory, "*", "*"))))
}

func TestOpenAcceptsOnlyGeneratedFileNames(t *testing.T) {
	_, err := NewStorage(t.TempDir()).Open("..")

	requireRefusal(t, err, api.ErrorCodeNotFound)
}

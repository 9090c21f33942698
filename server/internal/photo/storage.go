// Package photo converts uploaded images and stores them on disk. A photo is identified by its URL
// path, such as "/photos/<32 hex digits>.jpg".
package photo

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"os"
	"path"
	"path/filepath"
	"regexp"
	"strings"
	"syscall"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
)

var fileNamePattern = regexp.MustCompile(`^[0-9a-f]{32}(_thumbnail)?\.jpg$`)

// Storage is a directory of photos, which several server instances may share.
type Storage struct {
	directory string
	// writeFile is a field so that a test can simulate a full disk.
	writeFile func(filePath string, content []byte) error
}

// NewStorage returns the storage in directory, which is created on the first write.
func NewStorage(directory string) Storage {
	return Storage{directory: directory, writeFile: writeAndSyncFile}
}

// GetThumbnailPath returns the URL path of the thumbnail of photoPath.
func GetThumbnailPath(photoPath string) string {
	return strings.TrimSuffix(photoPath, ".jpg") + "_thumbnail.jpg"
}

// Save stores source and its thumbnail, or neither, and returns the photo's URL path.
func (s Storage) Save(ctx context.Context, source io.ReadSeeker) (string, error) {
	photoJPEG, thumbnailJPEG, err := convertImage(ctx, source)
	if err != nil {
		return "", err
	}
	photoPath := generatePhotoPath()
	err = errors.Join(s.writeAtomically(photoPath, photoJPEG), s.writeAtomically(GetThumbnailPath(photoPath), thumbnailJPEG))
	if err == nil {
		return photoPath, nil
	}
	s.Remove(photoPath)
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		slog.ErrorContext(ctx, "the photo disk is full", "directory", s.directory)
		return "", apperror.New(api.ErrorCodeStorageFull, "the server has no disk space left for photos")
	}
	return "", fmt.Errorf("store photo: %w", err)
}

// Open returns the photo or thumbnail fileName, or a 404.
func (s Storage) Open(fileName string) (*os.File, error) {
	if !fileNamePattern.MatchString(fileName) {
		return nil, apperror.NotFound("photo", fileName)
	}
	file, err := os.Open(s.getFilePath(fileName))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NotFound("photo", fileName)
	}
	return file, err
}

// Remove deletes photos and their thumbnails. Call it after the rows that name them are gone.
// A failure leaves only an unused file, so it is logged and not returned.
func (s Storage) Remove(photoPaths ...string) {
	for _, photoPath := range photoPaths {
		removeFile(s.getFilePath(photoPath))
		removeFile(s.getFilePath(GetThumbnailPath(photoPath)))
	}
}

func generatePhotoPath() string {
	var randomBytes [16]byte
	_, _ = rand.Read(randomBytes[:]) // It never returns an error.
	return "/photos/" + hex.EncodeToString(randomBytes[:]) + ".jpg"
}

// getFilePath spreads the files over 256 subdirectories, so that none grows large.
func (s Storage) getFilePath(urlPath string) string {
	fileName := path.Base(urlPath)
	return filepath.Join(s.directory, fileName[:2], fileName)
}

// writeAtomically gives the file its name only once it is complete.
func (s Storage) writeAtomically(urlPath string, content []byte) error {
	filePath := s.getFilePath(urlPath)
	if err := os.MkdirAll(filepath.Dir(filePath), 0o750); err != nil {
		return err
	}
	temporaryPath := filePath + ".tmp"
	defer removeFile(temporaryPath)
	if err := s.writeFile(temporaryPath, content); err != nil {
		return err
	}
	return os.Rename(temporaryPath, filePath)
}

func writeAndSyncFile(filePath string, content []byte) error {
	file, err := os.Create(filePath)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func removeFile(filePath string) {
	if err := os.Remove(filePath); err != nil && !errors.Is(err, fs.ErrNotExist) {
		slog.Warn("remove photo file", "error", err)
	}
}

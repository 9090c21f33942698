package catalog

import (
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/photo"
)

const maxPhotoCount = 10

// PhotoUpload is an image to add to a product.
type PhotoUpload struct {
	ProductID  uuid.UUID
	ClientUUID *uuid.UUID
	Content    io.ReadSeeker
}

// AddProductPhoto stores an image and appends it to a product's photos. The bool is false for a
// repeat of upload.ClientUUID.
func AddProductPhoto(db *gorm.DB, storage photo.Storage, actor authz.Actor, upload PhotoUpload) (api.Product, bool, error) {
	if _, err := takeProduct(db, actor, upload.ProductID); err != nil {
		return api.Product{}, false, err
	}
	// Converting is slow, so it happens before the transaction takes a connection.
	photoPath, err := storage.Save(db.Statement.Context, upload.Content)
	if err != nil {
		return api.Product{}, false, err
	}
	key := actor.BuildIdempotencyKey(upload.ClientUUID, "add_photo").WithTarget(upload.ProductID)
	_, isAdded, err := database.RunOnce(db, key, upload.ProductID, func(tx *gorm.DB) error {
		return appendPhotoPath(tx, actor, upload.ProductID, photoPath)
	})
	// After any other error the commit may have succeeded, so the file has to stay.
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal || err == nil && !isAdded {
		storage.Remove(photoPath)
	}
	if err != nil {
		return api.Product{}, false, fmt.Errorf("add photo: %w", err)
	}
	response, err := GetProduct(db, actor, upload.ProductID)
	return response, isAdded, err
}

func appendPhotoPath(tx *gorm.DB, actor authz.Actor, productID uuid.UUID, photoPath string) error {
	product, err := lockProduct(tx, actor, productID)
	if err != nil {
		return err
	}
	if len(product.PhotoPaths) >= maxPhotoCount {
		return apperror.InvalidField("file", "a product has at most %d photos", maxPhotoCount)
	}
	product.PhotoPaths = append(product.PhotoPaths, photoPath)
	return saveProduct(tx, product)
}

package test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func uploadPhoto(shop *apitest.Shop, product api.Product, clientUUID uuid.UUID) *apitest.Response {
	var content bytes.Buffer
	lo.Must0(png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return shop.Upload(getProductPath(product)+"/photos?client_uuid="+clientUUID.String(), "photo.png", content.Bytes(), nil)
}

func createProductWithPhotos(shop *apitest.Shop, photoCount int) api.Product {
	product := createProduct(shop, nil)
	for range photoCount {
		product = apitest.Decode[api.Product](uploadPhoto(shop, product, uuid.New()))
	}
	return product
}

// countStoredPhotos counts a photo and its thumbnail as one.
func countStoredPhotos(shop *apitest.Shop) int {
	return len(lo.Must(filepath.Glob(filepath.Join(shop.Server.Config.PhotoDirectory, "*", "*")))) / 2
}

func TestPhotoAndThumbnailAreServedForCaching(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProductWithPhotos(shop, 1)

	for _, path := range []string{product.PhotoPaths[0], product.ThumbnailPaths[0]} {
		header := shop.Server.NewClient("").Get("%s", path).RequireStatus(http.StatusOK).Header
		assert.Equal(t, "image/jpeg", header.Get("Content-Type"))
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
		assert.Contains(t, header.Get("Cache-Control"), "immutable")
	}
}

func TestRepeatedUploadAddsOnePhoto(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product, clientUUID := createProduct(shop, nil), uuid.New()
	uploadPhoto(shop, product, clientUUID).RequireStatus(http.StatusCreated)

	repeated := apitest.Decode[api.Product](uploadPhoto(shop, product, clientUUID).RequireStatus(http.StatusOK))

	assert.Len(t, repeated.PhotoPaths, 1)
	assert.Equal(t, 1, countStoredPhotos(shop))
}

func TestEleventhPhotoIsRejected(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProductWithPhotos(shop, 10)

	uploadPhoto(shop, product, uuid.New()).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Equal(t, 10, countStoredPhotos(shop))
}

func TestOversizedPhotoNamesTheLimit(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := shop.Upload(getProductPath(createProduct(shop, nil))+"/photos", "photo.jpg", make([]byte, 20<<20+1), nil)

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge).Message, "20 MB")
}

func TestPhotoPathsReordersAndRemovesPhotos(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProductWithPhotos(shop, 3)
	expectedPaths := []string{product.PhotoPaths[2], product.PhotoPaths[0]}

	edited := patchProduct(shop, product, apitest.JSON{"photo_paths": expectedPaths})

	assert.Equal(t, expectedPaths, edited.PhotoPaths)
	shop.Get("%s", product.PhotoPaths[1]).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPhotoPathsCannotNameAnotherProductsPhoto(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := shop.Patch(getProductPath(createProduct(shop, nil)), apitest.JSON{"photo_paths": createProductWithPhotos(shop, 1).PhotoPaths})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestDeletingAProductDeletesItsPhotos(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	shop.Delete(getProductPath(createProductWithPhotos(shop, 2))).RequireStatus(http.StatusOK)

	assert.Zero(t, countStoredPhotos(shop))
}

func TestPhotoDirectoryErrorIsNotReportedAsADatabaseOutage(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	require.NoError(t, os.Remove(shop.Server.Config.PhotoDirectory))
	require.NoError(t, os.WriteFile(shop.Server.Config.PhotoDirectory, nil, 0o600))

	response := uploadPhoto(shop, createProduct(shop, nil), uuid.New())

	response.RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
}

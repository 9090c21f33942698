package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/catalog"
	"sizerun.app/server/internal/photo"
)

func (s *Server) getPhotoStorage() photo.Storage { return photo.NewStorage(s.Config.PhotoDirectory) }

func (s *Server) AddProductPhoto(c *gin.Context, id api.ID, params api.AddProductPhotoParams) {
	fileHeader, isBound := bindFile(c, photo.MaxFileBytes)
	if !isBound {
		return
	}
	file, err := fileHeader.Open()
	if err != nil {
		renderError(c, err)
		return
	}
	defer func() { _ = file.Close() }()

	upload := catalog.PhotoUpload{ProductID: id, ClientUUID: params.ClientUUID, Content: file}
	product, isAdded, err := catalog.AddProductPhoto(s.getDB(c), s.getPhotoStorage(), getActor(c), upload)
	if isAdded {
		s.publishEvent(c, api.DocumentTypeProduct, id, nil)
	}
	renderResult(c, getCreateStatus(isAdded), product, err)
}

func (s *Server) GetPhoto(c *gin.Context, fileName string) {
	file, err := s.getPhotoStorage().Open(fileName)
	if err != nil {
		renderError(c, err)
		return
	}
	defer func() { _ = file.Close() }()

	c.Header("Cache-Control", "private, max-age=31536000, immutable")
	http.ServeContent(c.Writer, c.Request, fileName, time.Time{}, file)
}

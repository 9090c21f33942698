package httpapi

import (
	"encoding/json"
	"io"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/importer"
	"sizerun.app/server/internal/spreadsheet"
)

func (s *Server) ImportProducts(c *gin.Context) {
	upload, isBound := bindUpload(c)
	if !isBound {
		return
	}
	storeID, err := uuid.Parse(c.PostForm("store_id"))
	if err != nil {
		renderError(c, apperror.InvalidField("store_id", "store_id must be a UUID"))
		return
	}
	result, err := importer.ImportProducts(s.getDB(c), getActor(c), storeID, upload)
	s.renderImport(c, upload, result, err)
}

func (s *Server) ImportCustomers(c *gin.Context) {
	upload, isBound := bindUpload(c)
	if !isBound {
		return
	}
	result, err := importer.ImportCustomers(s.getDB(c), getActor(c), upload)
	s.renderImport(c, upload, result, err)
}

func (s *Server) renderImport(c *gin.Context, upload importer.Upload, result any, err error) {
	if err == nil && !upload.IsDryRun {
		s.publishEvent(c, api.DocumentTypeImport, upload.ID, nil)
	}
	renderResult(c, getCreateStatus(!upload.IsDryRun), result, err)
}

// bindUpload reads the multipart fields that both imports have.
func bindUpload(c *gin.Context) (importer.Upload, bool) {
	fileHeader, isBound := bindFile(c, spreadsheet.MaxFileBytes)
	var form struct {
		IsDryRun      bool   `form:"dry_run"`
		ColumnMapping string `form:"column_mapping,default={}"`
	}
	if !isBound || !checkBinding(c, c.ShouldBind(&form)) {
		return importer.Upload{}, false
	}
	upload := importer.Upload{ID: database.NewID(), IsDryRun: form.IsDryRun}
	if err := json.Unmarshal([]byte(form.ColumnMapping), &upload.ColumnMapping); err != nil {
		renderError(c, apperror.InvalidField("column_mapping", "column_mapping must be a JSON object from column to field"))
		return importer.Upload{}, false
	}
	file, err := fileHeader.Open()
	if err == nil {
		defer file.Close()
		upload.Content, err = io.ReadAll(file)
	}
	if err != nil {
		renderError(c, err)
	}
	return upload, err == nil
}

package httpapi

import (
	"fmt"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/exporter"
	"sizerun.app/server/internal/spreadsheet"
)

func (s *Server) ExportData(c *gin.Context, params api.ExportDataParams) {
	if !bindParams(c, params) {
		return
	}
	renderWorkbook(c, string(params.Kind), func(writer *spreadsheet.Writer) error {
		return exporter.ExportData(s.getDB(c), getActor(c), params, writer)
	})
}

func (s *Server) GetImportTemplate(c *gin.Context, params api.GetImportTemplateParams) {
	if !bindParams(c, params) {
		return
	}
	renderWorkbook(c, string(params.Kind)+"_template", func(writer *spreadsheet.Writer) error {
		return exporter.WriteTemplate(getActor(c), params, writer)
	})
}

// renderWorkbook sends nothing until addSheets has succeeded, so a failure is an error response
// and never a file that lacks rows.
func renderWorkbook(c *gin.Context, baseName string, addSheets func(*spreadsheet.Writer) error) {
	writer, err := spreadsheet.NewWriter(getActor(c).Currency)
	if err == nil {
		defer writer.Close()
		err = addSheets(writer)
	}
	if err == nil {
		err = writer.Finish()
	}
	if err != nil {
		renderError(c, err)
		return
	}
	c.Header("Content-Type", spreadsheet.ContentType)
	c.Header("Content-Disposition", fmt.Sprintf(`attachment; filename="%s.xlsx"`, baseName))
	if _, err := writer.WriteTo(c.Writer); err != nil {
		_ = c.Error(err)
	}
}

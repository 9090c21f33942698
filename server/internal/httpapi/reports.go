package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/report"
)

// renderReport validates params, and renders what getReport returns for them.
func renderReport[Params, Report any](
	s *Server, c *gin.Context, params Params, getReport func(*gorm.DB, authz.Actor, Params) (Report, error),
) {
	if !bindParams(c, params) {
		return
	}
	result, err := getReport(s.getDB(c), getActor(c), params)
	renderResult(c, http.StatusOK, result, err)
}

func (s *Server) GetDailyReport(c *gin.Context, params api.GetDailyReportParams) {
	s.GetRangeReport(c, api.GetRangeReportParams{Store: params.Store, StartDate: params.Date, EndDate: params.Date})
}

func (s *Server) GetRangeReport(c *gin.Context, params api.GetRangeReportParams) {
	renderReport(s, c, params, report.GetSalesReport)
}

func (s *Server) GetSalesTrend(c *gin.Context, params api.GetSalesTrendParams) {
	renderReport(s, c, params, report.GetSalesTrend)
}

func (s *Server) ListBestSellers(c *gin.Context, params api.ListBestSellersParams) {
	renderReport(s, c, params, report.ListBestSellers)
}

func (s *Server) GetVariantSales(c *gin.Context, params api.GetVariantSalesParams) {
	renderReport(s, c, params, report.GetVariantSales)
}

func (s *Server) ListCustomerSales(c *gin.Context, params api.ListCustomerSalesParams) {
	renderReport(s, c, params, report.ListCustomerSales)
}

func (s *Server) GetClerkSales(c *gin.Context, params api.GetClerkSalesParams) {
	renderReport(s, c, params, report.GetClerkSales)
}

func (s *Server) GetStockValue(c *gin.Context, params api.GetStockValueParams) {
	renderReport(s, c, params, report.GetStockValue)
}

func (s *Server) ListNegativeStock(c *gin.Context, params api.ListNegativeStockParams) {
	renderReport(s, c, params, report.ListNegativeStock)
}

func (s *Server) ListSlowStock(c *gin.Context, params api.ListSlowStockParams) {
	renderReport(s, c, params, report.ListSlowStock)
}

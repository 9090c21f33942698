package httpapi

import (
	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/report"
)

func (s *Server) GetDailyReport(c *gin.Context, params api.GetDailyReportParams) {
	s.GetRangeReport(c, api.GetRangeReportParams{Store: params.Store, StartDate: params.Date, EndDate: params.Date})
}

func (s *Server) GetRangeReport(c *gin.Context, params api.GetRangeReportParams) {
	serveQuery(s, c, params, report.GetSalesReport)
}

func (s *Server) GetSalesTrend(c *gin.Context, params api.GetSalesTrendParams) {
	serveQuery(s, c, params, report.GetSalesTrend)
}

func (s *Server) ListBestSellers(c *gin.Context, params api.ListBestSellersParams) {
	serveQuery(s, c, params, report.ListBestSellers)
}

func (s *Server) GetVariantSales(c *gin.Context, params api.GetVariantSalesParams) {
	serveQuery(s, c, params, report.GetVariantSales)
}

func (s *Server) ListCustomerSales(c *gin.Context, params api.ListCustomerSalesParams) {
	serveQuery(s, c, params, report.ListCustomerSales)
}

func (s *Server) GetClerkSales(c *gin.Context, params api.GetClerkSalesParams) {
	serveQuery(s, c, params, report.GetClerkSales)
}

func (s *Server) GetStockValue(c *gin.Context, params api.GetStockValueParams) {
	serveQuery(s, c, params, report.GetStockValue)
}

func (s *Server) ListNegativeStock(c *gin.Context, params api.ListNegativeStockParams) {
	serveQuery(s, c, params, report.ListNegativeStock)
}

func (s *Server) ListSlowStock(c *gin.Context, params api.ListSlowStockParams) {
	serveQuery(s, c, params, report.ListSlowStock)
}

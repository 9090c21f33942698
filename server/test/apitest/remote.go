package apitest

import (
	"net/http"
	"net/http/httputil"
	"net/url"
	"testing"

	"github.com/samber/lo"
)

// NewRemoteServer forwards its clients' requests to the server process at baseURL, which uses the
// real clock. A connection that fails is answered with 503, which a device also treats as "retry".
func NewRemoteServer(t *testing.T, baseURL string) *Server {
	proxy := httputil.NewSingleHostReverseProxy(lo.Must(url.Parse(baseURL)))
	proxy.ErrorHandler = func(writer http.ResponseWriter, _ *http.Request, _ error) {
		writer.Header().Set("Content-Type", "application/json")
		writer.WriteHeader(http.StatusServiceUnavailable)
		lo.Must(writer.Write([]byte(`{"error": {"code": "service_unavailable", "message": "no connection", "details": []}}`)))
	}
	return &Server{t: t, Handler: proxy}
}

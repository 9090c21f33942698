package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
)

// JSON is a request body written out field by field.
type JSON = map[string]any

// Client calls a Server in process. It is safe for concurrent use.
type Client struct {
	T      *testing.T
	Server *Server
	Token  string
	// RemoteAddress is random, so that tests do not share a rate limit.
	RemoteAddress string
}

// NewClient returns a client that sends token, or no token when it is empty.
func (s *Server) NewClient(token string) *Client {
	address := netip.AddrPortFrom(netip.AddrFrom16(uuid.New()), 1024)
	return &Client{T: s.t, Server: s, Token: token, RemoteAddress: address.String()}
}

// Get requests the path that format and arguments give.
func (c *Client) Get(format string, arguments ...any) *Response {
	return c.Send(http.MethodGet, fmt.Sprintf(format, arguments...), nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or no body when it is nil.
func (c *Client) Send(method, path string, body any) *Response {
	var content []byte
	if body != nil {
		content = lo.Must(json.Marshal(body))
	}
	return c.SendBytes(method, path, "application/json", content)
}

// Upload posts content as the multipart field `file`, beside fields.
func (c *Client) Upload(path, fileName string, content []byte, fields map[string]string) *Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		lo.Must0(writer.WriteField(name, value))
	}
	lo.Must(lo.Must(writer.CreateFormFile("file", fileName)).Write(content))
	lo.Must0(writer.Close())
	return c.SendBytes(http.MethodPost, path, writer.FormDataContentType(), body.Bytes())
}

// SendBytes sends content unchanged, and fails the test if the response breaks the contract.
func (c *Client) SendBytes(method, path, contentType string, content []byte) *Response {
	request := httptest.NewRequestWithContext(c.T.Context(), method, path, bytes.NewReader(content))
	request.RemoteAddr = c.RemoteAddress
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	recorder := httptest.NewRecorder()
	c.Server.Handler.ServeHTTP(recorder, request)

	response := &Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: c.T}
	if err := validateResponse(request, response); err != nil {
		c.T.Errorf("%s %s: response %d breaks the contract: %v", method, path, response.Status, err)
	}
	return response
}

// Response is a recorded HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      *testing.T
}

// RequireStatus stops the test unless the status is expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.2000s", r.Body)
	return r
}

// RequireError stops the test unless the response is that refusal, and returns it.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	var body api.ErrorResponse
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(expectedStatus).Body, &body))
	require.Equal(r.t, expectedCode, body.Error.Code, body.Error.Message)
	return body.Error
}

// Decode returns the body of a 2xx response, and stops the test on any other status.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %.2000s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// SendConcurrently calls send requestCount times at once and returns the responses by index.
func SendConcurrently(requestCount int, send func(index int) *Response) []*Response {
	return parallel.Times(requestCount, send)
}

// CountStatuses returns how many of responses have each status.
func CountStatuses(responses []*Response) map[int]int {
	return lo.CountValuesBy(responses, func(response *Response) int { return response.Status })
}

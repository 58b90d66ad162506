// Package stubserver provides a loopback HTTP server whose handler a test can replace.
package stubserver

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
)

// Server counts its requests and passes them to the current handler.
type Server struct {
	URL string

	handler      atomic.Pointer[http.HandlerFunc]
	requestCount atomic.Int64
}

// Start serves handler until the test ends.
func Start(t *testing.T, handler http.Handler) *Server {
	server := &Server{}
	server.SetHandler(handler.ServeHTTP)
	httpServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		server.requestCount.Add(1)
		server.handler.Load().ServeHTTP(w, r)
	}))
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	return server
}

// SetHandler replaces the handler of all later requests.
func (s *Server) SetHandler(handler http.HandlerFunc) {
	s.handler.Store(&handler)
}

// RequestCount returns the number of requests received.
func (s *Server) RequestCount() int {
	return int(s.requestCount.Load())
}

// RespondWith returns a handler that sends a fixed JSON response.
func RespondWith(status int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}
}

// DropConnection is a handler that closes the connection without a response.
func DropConnection(http.ResponseWriter, *http.Request) {
	panic(http.ErrAbortHandler)
}

// BlockUntilDisconnect is a handler that never responds.
func BlockUntilDisconnect(_ http.ResponseWriter, r *http.Request) {
	// net/http detects a disconnect only after the body has been read.
	_, _ = io.Copy(io.Discard, r.Body)
	<-r.Context().Done()
}

package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

// logRequests logs the matched route instead of the URL, so no client input reaches the log.
func logRequests(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime := time.Now()
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(recorder, r)
			logger.Info("request completed",
				"route", chi.RouteContext(r.Context()).RoutePattern(),
				"status", recorder.Status(),
				"duration_ms", time.Since(startTime).Milliseconds(),
			)
		})
	}
}

// recoverPanics replaces chi's Recoverer, which prints the panic value. That can be journal text.
func recoverPanics(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			defer func() {
				if value := recover(); value != nil {
					writeError(w, logger, fmt.Errorf("panic of type %T\n%s", value, debug.Stack()))
				}
			}()
			next.ServeHTTP(w, r)
		})
	}
}

// setDeadline replaces chi's Timeout, which writes its own 504 after the handler's response.
func setDeadline(timeout time.Duration) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			ctx, cancel := context.WithTimeout(r.Context(), timeout)
			defer cancel()
			next.ServeHTTP(w, r.WithContext(ctx))
		})
	}
}

func resolveClientIP(trustedProxyCIDRs []string) func(http.Handler) http.Handler {
	if len(trustedProxyCIDRs) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxyCIDRs...)
}

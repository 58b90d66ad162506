// Package api implements the HTTP API that openapi.yaml describes.
package api

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"firsthand/server/internal/mentor"
	"firsthand/server/internal/purchase"
	"firsthand/server/internal/quota"
)

// Options holds the services and limits of the API.
type Options struct {
	Logger           *slog.Logger
	PurchaseVerifier purchase.Verifier
	QuotaLimiter     *quota.Limiter
	MentorClient     *mentor.Client

	RequestTimeout          time.Duration
	ClientRequestsPerMinute int
	// TrustedProxyCIDRs lists the peers whose X-Forwarded-For header is trusted.
	TrustedProxyCIDRs []string
}

// NewRouter returns the handler of every route in openapi.yaml.
func NewRouter(options Options) http.Handler {
	router := chi.NewRouter()
	router.Use(
		logRequests(options.Logger),
		recoverPanics(options.Logger),
		setDeadline(options.RequestTimeout),
		resolveClientIP(options.TrustedProxyCIDRs),
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	return HandlerFromMux(&handler{
		logger:            options.Logger,
		clientRateLimiter: httprate.NewRateLimiter(options.ClientRequestsPerMinute, time.Minute),
		purchaseVerifier:  options.PurchaseVerifier,
		quotaLimiter:      options.QuotaLimiter,
		mentorClient:      options.MentorClient,
	}, router)
}

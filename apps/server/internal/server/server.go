// Package server assembles the API and runs it until shutdown.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"golang.org/x/sync/errgroup"

	"firsthand/server/internal/api"
	"firsthand/server/internal/config"
	"firsthand/server/internal/database"
	"firsthand/server/internal/mentor"
	"firsthand/server/internal/purchase"
	"firsthand/server/internal/quota"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 15 * time.Second
	idleTimeout       = 2 * time.Minute
	// responseGracePeriod is the time to write a response after the request's deadline.
	responseGracePeriod = 4 * time.Second
	// maxHeaderBytes fits an App Store proof with its three certificates several times over.
	maxHeaderBytes = 32 << 10

	cleanupInterval = time.Minute
)

// Dependencies holds what differs between production, development and tests.
type Dependencies struct {
	Listener         net.Listener
	Logger           *slog.Logger
	PurchaseVerifier purchase.Verifier
	AIHTTPClient     *http.Client
	// Now is the clock that decides the quota's UTC day.
	Now func() time.Time
	// Middlewares wrap the whole API. They are optional.
	Middlewares chi.Middlewares
}

// Run serves the API on deps.Listener until ctx ends, then drains the requests in flight.
func Run(ctx context.Context, cfg config.Config, deps Dependencies) error {
	defer deps.Listener.Close()

	pool, err := database.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	quotaLimiter := &quota.Limiter{
		Pool:       pool,
		HashSecret: []byte(cfg.QuotaHashSecret),
		Now:        deps.Now,
		Limits: quota.Limits{
			Purchase: cfg.PurchaseDailyRequestLimit,
			Sandbox:  cfg.SandboxDailyRequestLimit,
			Global:   cfg.GlobalDailyRequestLimit,
		},
	}
	httpServer := newHTTPServer(cfg, deps, quotaLimiter)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		deps.Logger.Info("server listening", "address", deps.Listener.Addr().String())
		if err := httpServer.Serve(deps.Listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		runCleanupLoop(ctx, quotaLimiter, deps.Logger)
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		return drainRequests(httpServer)
	})
	return group.Wait()
}

func newHTTPServer(cfg config.Config, deps Dependencies, quotaLimiter *quota.Limiter) *http.Server {
	router := api.NewRouter(api.Options{
		Logger:           deps.Logger,
		PurchaseVerifier: deps.PurchaseVerifier,
		QuotaLimiter:     quotaLimiter,
		MentorClient: &mentor.Client{
			HTTPClient:      deps.AIHTTPClient,
			BaseURL:         cfg.AIBaseURL,
			APIKey:          cfg.AIAPIKey,
			Model:           cfg.AIModel,
			TokenLimit:      cfg.AITokenLimit,
			TokenLimitField: cfg.AITokenLimitField,
			OmitStoreField:  cfg.AIOmitStoreField,
		},
		RequestTimeout:          cfg.RequestTimeout,
		ClientRequestsPerMinute: cfg.ClientRequestsPerMinute,
		TrustedProxyCIDRs:       cfg.TrustedProxyCIDRs,
	})
	return &http.Server{
		Handler:           deps.Middlewares.Handler(router),
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      cfg.RequestTimeout + responseGracePeriod,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(deps.Logger.Handler(), slog.LevelError),
	}
}

// drainRequests waits for WriteTimeout at most, after which no response can be written.
func drainRequests(httpServer *http.Server) error {
	ctx, cancel := context.WithTimeout(context.Background(), httpServer.WriteTimeout)
	defer cancel()
	if err := httpServer.Shutdown(ctx); err != nil {
		return fmt.Errorf("drain requests: %w", err)
	}
	return nil
}

// runCleanupLoop deletes expired counts immediately and then every cleanupInterval, until ctx ends.
func runCleanupLoop(ctx context.Context, quotaLimiter *quota.Limiter, logger *slog.Logger) {
	ticker := time.NewTicker(cleanupInterval)
	defer ticker.Stop()
	for {
		if err := quotaLimiter.DeleteExpiredCounts(ctx); err != nil && ctx.Err() == nil {
			logger.Error("quota cleanup failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// Command server is the production mentor server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"firsthand/server/internal/config"
	"firsthand/server/internal/httpjson"
	"firsthand/server/internal/purchase"
	"firsthand/server/internal/server"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	cfg, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	verifier, err := newStoreVerifier(cfg)
	if err != nil {
		return err
	}
	logger.Info("stores configured",
		"app_store", verifier.AppStore != nil, "google_play", verifier.GooglePlay != nil)

	listener, err := net.Listen("tcp", cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}
	return server.Run(ctx, cfg, server.Dependencies{
		Listener:         listener,
		Logger:           logger,
		PurchaseVerifier: verifier,
		AIHTTPClient:     httpjson.NewClient(),
		Now:              time.Now,
	})
}

func newStoreVerifier(cfg config.Config) (purchase.StoreVerifier, error) {
	var verifier purchase.StoreVerifier
	var err error
	if cfg.AppStorePrivateKey != "" {
		verifier.AppStore, err = purchase.NewAppStore(purchase.AppStoreOptions{
			ProductionURL:   purchase.AppStoreProductionURL,
			SandboxURL:      purchase.AppStoreSandboxURL,
			RootFingerprint: purchase.AppleRootFingerprint,
			IssuerID:        cfg.AppStoreIssuerID,
			KeyID:           cfg.AppStoreKeyID,
			PrivateKeyPEM:   cfg.AppStorePrivateKey,
		})
		if err != nil {
			return purchase.StoreVerifier{}, fmt.Errorf("APP_STORE_PRIVATE_KEY is invalid: %w", err)
		}
	}
	if cfg.GooglePlayServiceAccountJSON != "" {
		verifier.GooglePlay, err = purchase.NewGooglePlay(purchase.GooglePlayOptions{
			BaseURL:            purchase.GooglePlayURL,
			ServiceAccountJSON: cfg.GooglePlayServiceAccountJSON,
		})
		if err != nil {
			return purchase.StoreVerifier{}, fmt.Errorf("GOOGLE_PLAY_SERVICE_ACCOUNT_JSON is invalid: %w", err)
		}
	}
	return verifier, nil
}

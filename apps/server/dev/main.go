// Command dev runs the mentor server with a fake AI service and a fake proof of purchase.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"

	"firsthand/server/dev/envfile"
	"firsthand/server/dev/fakeai"
	"firsthand/server/dev/localdb"
	"firsthand/server/internal/config"
	"firsthand/server/internal/server"
)

// repositoryRoot is relative to apps/server, the working directory of `go -C apps/server run`.
const repositoryRoot = "../.."

func main() {
	useTemporaryDatabase := flag.Bool("temporary-database", false, "use a new database and drop it on exit")
	replyDelay := flag.Duration("reply-delay", 1500*time.Millisecond, "latency of the fake AI service")
	flag.Parse()

	if err := runDevServer(*useTemporaryDatabase, *replyDelay); err != nil {
		// pgx reports each connection attempt on a line of its own.
		fmt.Fprintln(os.Stderr, "mentor server:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runDevServer(useTemporaryDatabase bool, replyDelay time.Duration) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if err := envfile.Load(repositoryRoot); err != nil {
		return err
	}
	if useTemporaryDatabase {
		database, err := localdb.CreateTemporary()
		if err != nil {
			return err
		}
		serveErr := serveAPI(ctx, database.URL, replyDelay)
		return errors.Join(serveErr, database.Drop())
	}
	database, err := localdb.CreateIfMissing()
	if err != nil {
		return err
	}
	return serveAPI(ctx, database.URL, replyDelay)
}

func serveAPI(ctx context.Context, databaseURL string, replyDelay time.Duration) error {
	aiServer := startFakeAIServer(ctx, replyDelay)
	defer aiServer.Close()

	cfg, err := parseDevConfig(databaseURL, aiServer.URL+"/v1")
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}
	// The benchmark parses this line.
	fmt.Printf("Mentor server at http://%s with a fake AI service at %s\n", listener.Addr(), cfg.AIBaseURL)

	allowPreviewOrigins := cors.Handler(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost},
		AllowedHeaders: []string{"Authorization", "Content-Type", fakeai.BehaviorHeader},
	})
	return server.Run(ctx, cfg, server.Dependencies{
		Listener:         listener,
		Logger:           slog.Default(),
		PurchaseVerifier: fakeVerifier{},
		AIHTTPClient:     fakeai.NewHTTPClient(),
		Now:              time.Now,
		Middlewares:      chi.Chain(allowPreviewOrigins, fakeai.CaptureBehavior),
	})
}

// startFakeAIServer cancels the fake's requests when ctx ends, so a hanging one cannot delay exit.
func startFakeAIServer(ctx context.Context, replyDelay time.Duration) *httptest.Server {
	aiServer := httptest.NewUnstartedServer(fakeai.FakeAIServer{ReplyDelay: replyDelay})
	aiServer.Config.BaseContext = func(net.Listener) context.Context { return ctx }
	aiServer.Start()
	return aiServer
}

// parseDevConfig lets the environment override the defaults, but never the fake AI service.
func parseDevConfig(databaseURL, aiBaseURL string) (config.Config, error) {
	environment := env.ToMap(os.Environ())
	defaults := map[string]string{
		"LISTEN_ADDRESS":               "127.0.0.1:8787",
		"QUOTA_HASH_SECRET":            "development-only-quota-hash-secret",
		"PURCHASE_DAILY_REQUEST_LIMIT": "100000",
		"GLOBAL_DAILY_REQUEST_LIMIT":   "100000",
		"CLIENT_REQUESTS_PER_MINUTE":   "100000",
	}
	for name, value := range defaults {
		if environment[name] == "" {
			environment[name] = value
		}
	}
	maps.Copy(environment, map[string]string{
		"DATABASE_URL": databaseURL,
		"AI_BASE_URL":  aiBaseURL,
		"AI_API_KEY":   "fake-api-key",
		"AI_MODEL":     "fake-model",
	})
	return config.Parse(environment)
}

package test

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firsthand/server/dev/fakeai"
	"firsthand/server/internal/config"
	"firsthand/server/internal/httpjson"
	"firsthand/server/internal/purchase"
	"firsthand/server/internal/server"
	"firsthand/server/test/fakestore"
	"firsthand/server/test/stubserver"
)

// shortTimeout is the REQUEST_TIMEOUT of tests that wait for the deadline.
const shortTimeout = "2s"

type environment = map[string]string

// fixture holds the outside services that the servers of one test share.
type fixture struct {
	appStore   *fakestore.AppStore
	googlePlay *fakestore.GooglePlay
	aiServer   *stubserver.Server
	verifier   purchase.Verifier
	now        atomic.Pointer[time.Time]
}

// testServer is one running instance of the server.
type testServer struct {
	apiClient
	logPath string
	// beginShutdown has the effect of SIGTERM.
	beginShutdown func()
	// stop begins the shutdown and waits for it to finish.
	stop func()
}

// newFixture empties the database and sets the clock to 2027-03-09T23:00Z.
func newFixture(t *testing.T) *fixture {
	dropSchemaObjects(t)
	f := &fixture{
		appStore:   fakestore.StartAppStore(t),
		googlePlay: fakestore.StartGooglePlay(t),
		aiServer:   stubserver.Start(t, fakeai.FakeAIServer{}),
	}
	f.verifier = purchase.StoreVerifier{
		AppStore:   f.appStore.NewClient(t),
		GooglePlay: f.googlePlay.NewClient(t),
	}
	// The local date differs from the UTC date, which is the one that quotas must use.
	f.now.Store(new(time.Date(2027, time.March, 10, 8, 0, 0, 0, time.FixedZone("UTC+9", 9*3600))))
	return f
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.now.Store(new(f.now.Load().Add(duration)))
}

// addSubscriber returns the proof of a new, active, paid subscription.
func (f *fixture) addSubscriber(t *testing.T) string {
	return f.appStore.AddSubscription(t, fakestore.BuildTransaction(nil), fakestore.StatusActive)
}

func (f *fixture) restoreAIServer() {
	f.aiServer.SetHandler(fakeai.FakeAIServer{}.ServeHTTP)
}

func (f *fixture) buildEnvironment(overrides environment) environment {
	variables := environment{
		"LISTEN_ADDRESS":             "127.0.0.1:0",
		"DATABASE_URL":               testDatabase.URL,
		"QUOTA_HASH_SECRET":          "0123456789abcdef0123456789abcdef",
		"CLIENT_REQUESTS_PER_MINUTE": "1000",
		"AI_BASE_URL":                f.aiServer.URL + "/v1",
		"AI_API_KEY":                 "test-api-key",
		"AI_MODEL":                   "test-model",
	}
	maps.Copy(variables, overrides)
	return variables
}

// startServer returns once the server is healthy. The server stops when the test ends.
func (f *fixture) startServer(t *testing.T, overrides environment) *testServer {
	cfg, err := config.Parse(f.buildEnvironment(overrides))
	require.NoError(t, err)
	listener, err := net.Listen("tcp", cfg.ListenAddress)
	require.NoError(t, err)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	var serverGroup sync.WaitGroup
	serverGroup.Go(func() {
		defer logFile.Close()
		assert.NoError(t, server.Run(ctx, cfg, server.Dependencies{
			Listener:         listener,
			Logger:           slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug})),
			PurchaseVerifier: f.verifier,
			AIHTTPClient:     httpjson.NewClient(),
			Now:              func() time.Time { return *f.now.Load() },
		}))
	})
	instance := &testServer{
		apiClient:     apiClient{baseURL: "http://" + listener.Addr().String()},
		logPath:       logFile.Name(),
		beginShutdown: cancel,
		stop: func() {
			cancel()
			serverGroup.Wait()
		},
	}
	t.Cleanup(instance.stop)
	require.Equal(t, http.StatusOK, instance.getHealth(t).status)
	return instance
}

// stopAndReadLog stops the server first, so the log is complete.
func (s *testServer) stopAndReadLog(t *testing.T) string {
	s.stop()
	content, err := os.ReadFile(s.logPath)
	require.NoError(t, err)
	return string(content)
}

// disconnectDuringAICall returns once the server has closed its connection to the AI service.
func (f *fixture) disconnectDuringAICall(t *testing.T, instance *testServer, proof string) {
	ctx, disconnectClient := context.WithCancel(t.Context())
	defer disconnectClient()
	aiCallEnded := make(chan struct{})
	f.aiServer.SetHandler(func(w http.ResponseWriter, r *http.Request) {
		disconnectClient()
		stubserver.BlockUntilDisconnect(w, r)
		close(aiCallEnded)
	})

	_, err := httpClient.Do(instance.newMentorRequest(t, proof, validBody).WithContext(ctx))
	require.ErrorIs(t, err, context.Canceled)
	<-aiCallEnded
	f.restoreAIServer()
}

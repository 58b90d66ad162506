package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"firsthand/server/dev/fakeai"
	"firsthand/server/internal/database"
)

func terminateDatabaseConnections(t *testing.T) {
	require.NoError(t, testDatabase.ExecMaintenanceSQL(fmt.Sprintf(`
		SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = '%s' AND backend_type = 'client backend'`, testDatabase.Name)))
}

// startDatabaseOutage makes testDatabase refuse connections until endOutage or the end of the test.
func startDatabaseOutage(t *testing.T) (endOutage func()) {
	setAllowConnections := func(isAllowed bool) {
		require.NoError(t, testDatabase.ExecMaintenanceSQL(
			fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", testDatabase.Name, isAllowed)))
	}
	endOutage = func() { setAllowConnections(true) }
	t.Cleanup(endOutage)
	setAllowConnections(false)
	terminateDatabaseConnections(t)
	return endOutage
}

func TestNextRequestSucceedsAfterPostgreSQLDropsConnections(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusOK)

	terminateDatabaseConnections(t)

	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusOK)
}

func TestDatabaseOutageIs503AndCallsNoAIService(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	startDatabaseOutage(t)

	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusServiceUnavailable)

	require.Zero(t, f.aiServer.RequestCount())
}

func TestHealthFollowsDatabaseAvailability(t *testing.T) {
	server := newFixture(t).startServer(t, nil)

	endOutage := startDatabaseOutage(t)
	require.Equal(t, http.StatusServiceUnavailable, server.getHealth(t).status)

	endOutage()
	require.Equal(t, http.StatusOK, server.getHealth(t).status)
}

func TestShutdownDrainsRequestInFlight(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	f.aiServer.SetHandler(func(w http.ResponseWriter, r *http.Request) {
		server.beginShutdown()
		fakeai.FakeAIServer{ReplyDelay: 200 * time.Millisecond}.ServeHTTP(w, r)
	})

	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusOK)

	// The log file closes when Run returns, so this line shows that Run waited for the request.
	require.Contains(t, server.stopAndReadLog(t), `"route":"/mentor","status":200`)
}

func TestReplicasCanMigrateConcurrently(t *testing.T) {
	dropSchemaObjects(t)

	var group errgroup.Group
	for range 2 {
		group.Go(func() error {
			pool, err := database.Open(t.Context(), testDatabase.URL)
			if err == nil {
				pool.Close()
			}
			return err
		})
	}

	require.NoError(t, group.Wait())
}

package test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

const devPurchaseProof = "dev-purchase-proof"

func startDevProcess(t *testing.T, variables environment) serverProcess {
	return startProcess(t, newCommand(devBinary, variables, "-temporary-database", "-reply-delay=0"))
}

func TestDevServerFollowsTheBehaviorHeader(t *testing.T) {
	process := startDevProcess(t, environment{"REQUEST_TIMEOUT": shortTimeout})

	for behavior, expectedStatus := range map[string]int{
		"reply":  http.StatusOK,
		"hang":   http.StatusGatewayTimeout,
		"fail":   http.StatusBadGateway,
		"refuse": http.StatusBadGateway,
	} {
		t.Run(behavior, func(t *testing.T) {
			request := process.newMentorRequest(t, devPurchaseProof, validBody)
			request.Header.Set("X-Fake-AI-Behavior", behavior)

			require.Equal(t, expectedStatus, sendRequest(t, request).status)
		})
	}
}

func TestDevServerAcceptsOnlyTheDevProof(t *testing.T) {
	process := startDevProcess(t, nil)

	process.requireMentorStatus(t, devPurchaseProof, http.StatusOK)
	process.requireMentorStatus(t, "other-proof", http.StatusUnauthorized)
}

func TestDevServerAllowsCORSOnlyFromLoopbackOrigins(t *testing.T) {
	process := startDevProcess(t, nil)

	for origin, expectedAllowedOrigin := range map[string]string{
		"http://localhost:8081": "http://localhost:8081",
		"https://example.test":  "",
	} {
		request, err := http.NewRequest(http.MethodOptions, process.baseURL+"/mentor", nil)
		require.NoError(t, err)
		request.Header.Set("Origin", origin)
		request.Header.Set("Access-Control-Request-Method", http.MethodPost)
		request.Header.Set("Access-Control-Request-Headers", "authorization,content-type,x-fake-ai-behavior")

		response, err := httpClient.Do(request)

		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		require.Equal(t, expectedAllowedOrigin, response.Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestDevServerDropsItsTemporaryDatabaseOnSIGTERM(t *testing.T) {
	applicationName := rand.Text()
	process := startDevProcess(t, environment{"PGAPPNAME": applicationName})
	databaseNames := queryColumn[string](t, `
		SELECT DISTINCT datname FROM pg_stat_activity
		WHERE application_name = $1 AND datname <> 'postgres'`, applicationName)
	require.Len(t, databaseNames, 1)

	require.NoError(t, process.terminate())

	require.Empty(t, queryColumn[string](t, "SELECT datname FROM pg_database WHERE datname = $1", databaseNames[0]))
}

func TestDevServerWithoutPostgreSQLExitsWithOneLine(t *testing.T) {
	emptySocketDirectory := t.TempDir()
	command := newCommand(devBinary, environment{"DATABASE_URL": "postgres:///unused?host=" + emptySocketDirectory})

	output := runUntilFailure(t, command)

	require.Contains(t, output, "failed to connect")
	require.Equal(t, 1, strings.Count(output, "\n"))
}

package test

import (
	"net/http"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestProductionBinaryImportsNoDevOrTestPackage(t *testing.T) {
	output, err := exec.Command("go", "list", "-deps", "../cmd/server").Output()

	require.NoError(t, err)
	require.Contains(t, string(output), "firsthand/server/internal/server")
	require.NotRegexp(t, "firsthand/server/(dev|test)", string(output))
}

func TestProductionBinaryRefusesTheDevProof(t *testing.T) {
	process := startProcess(t, newCommand(productionBinary, newFixture(t).buildEnvironment(nil)))

	process.requireMentorStatus(t, devPurchaseProof, http.StatusUnauthorized)
}

func TestProductionBinaryExitsCleanlyOnSIGTERM(t *testing.T) {
	process := startProcess(t, newCommand(productionBinary, newFixture(t).buildEnvironment(nil)))

	require.NoError(t, process.terminate())
}

func TestProductionBinaryNamesTheVariableThatStopsStartUp(t *testing.T) {
	f := newFixture(t)

	for name, overrides := range map[string]environment{
		"AI_API_KEY":                       {"AI_API_KEY": ""},
		"DATABASE_URL":                     {"DATABASE_URL": "not a URL"},
		"LISTEN_ADDRESS":                   {"LISTEN_ADDRESS": "127.0.0.1"},
		"GOOGLE_PLAY_SERVICE_ACCOUNT_JSON": {"GOOGLE_PLAY_SERVICE_ACCOUNT_JSON": "{}"},
		"APP_STORE_PRIVATE_KEY": {
			"APP_STORE_ISSUER_ID": "issuer", "APP_STORE_KEY_ID": "key", "APP_STORE_PRIVATE_KEY": "not PEM",
		},
	} {
		t.Run(name, func(t *testing.T) {
			output := runUntilFailure(t, newCommand(productionBinary, f.buildEnvironment(overrides)))

			require.Contains(t, output, name)
		})
	}
}

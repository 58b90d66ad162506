package config_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"firsthand/server/internal/config"
)

func buildRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":      "postgres:///unused",
		"QUOTA_HASH_SECRET": "0123456789abcdef0123456789abcdef",
		"AI_BASE_URL":       "http://127.0.0.1/v1",
		"AI_API_KEY":        "key",
		"AI_MODEL":          "model",
	}
}

func TestParseAppliesDefaults(t *testing.T) {
	cfg, err := config.Parse(buildRequiredEnvironment())

	require.NoError(t, err)
	require.Equal(t, 25*time.Second, cfg.RequestTimeout)
	require.EqualValues(t, 20, cfg.PurchaseDailyRequestLimit)
}

func TestParseNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Parse(map[string]string{"LISTEN_ADDRESS": ":8080"})

	for name := range buildRequiredEnvironment() {
		require.ErrorContains(t, err, name+" is required")
	}
}

func TestParseNamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"AI_BASE_URL":                  "not a URL",
		"AI_TOKEN_LIMIT_FIELD":         "tokens",
		"GLOBAL_DAILY_REQUEST_LIMIT":   "many",
		"PURCHASE_DAILY_REQUEST_LIMIT": "0",
		"REQUEST_TIMEOUT":              "30s",
		"TRUSTED_PROXY_CIDRS":          "10.0.0.1",
	} {
		t.Run(name, func(t *testing.T) {
			environment := buildRequiredEnvironment()
			environment[name] = value

			_, err := config.Parse(environment)

			require.ErrorContains(t, err, name)
		})
	}
}

func TestParseRejectsShortSecretWithoutQuotingIt(t *testing.T) {
	environment := buildRequiredEnvironment()
	environment["QUOTA_HASH_SECRET"] = "short-secret"

	_, err := config.Parse(environment)

	require.EqualError(t, err, "QUOTA_HASH_SECRET must satisfy min=32")
}

func TestParseRejectsPartialAppStoreCredentials(t *testing.T) {
	environment := buildRequiredEnvironment()
	environment["APP_STORE_KEY_ID"] = "key-id"

	_, err := config.Parse(environment)

	require.EqualError(t, err, "APP_STORE_ISSUER_ID is required; APP_STORE_PRIVATE_KEY is required")
}

// Package config parses and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Config has one field for each environment variable. docs/server.md describes them.
type Config struct {
	ListenAddress     string        `env:"LISTEN_ADDRESS" envDefault:":8080"`
	TrustedProxyCIDRs []string      `env:"TRUSTED_PROXY_CIDRS" validate:"dive,cidr"`
	RequestTimeout    time.Duration `env:"REQUEST_TIMEOUT" envDefault:"25s" validate:"gt=0s,lt=30s"`
	DatabaseURL       string        `env:"DATABASE_URL" validate:"required"`

	QuotaHashSecret           string `env:"QUOTA_HASH_SECRET" validate:"required,min=32"`
	PurchaseDailyRequestLimit int32  `env:"PURCHASE_DAILY_REQUEST_LIMIT" envDefault:"20" validate:"min=1"`
	SandboxDailyRequestLimit  int32  `env:"SANDBOX_DAILY_REQUEST_LIMIT" envDefault:"100" validate:"min=1"`
	GlobalDailyRequestLimit   int32  `env:"GLOBAL_DAILY_REQUEST_LIMIT" envDefault:"5000" validate:"min=1"`
	ClientRequestsPerMinute   int    `env:"CLIENT_REQUESTS_PER_MINUTE" envDefault:"30" validate:"min=1"`

	AIBaseURL         string `env:"AI_BASE_URL" validate:"required,http_url"`
	AIAPIKey          string `env:"AI_API_KEY" validate:"required,printascii"`
	AIModel           string `env:"AI_MODEL" validate:"required"`
	AITokenLimit      int    `env:"AI_TOKEN_LIMIT" envDefault:"2000" validate:"min=1"`
	AITokenLimitField string `env:"AI_TOKEN_LIMIT_FIELD" envDefault:"max_completion_tokens" validate:"oneof=max_completion_tokens max_tokens"`
	AIOmitStoreField  bool   `env:"AI_OMIT_STORE_FIELD"`

	AppStoreIssuerID   string `env:"APP_STORE_ISSUER_ID" validate:"required_with=AppStoreKeyID AppStorePrivateKey"`
	AppStoreKeyID      string `env:"APP_STORE_KEY_ID" validate:"required_with=AppStoreIssuerID AppStorePrivateKey"`
	AppStorePrivateKey string `env:"APP_STORE_PRIVATE_KEY" validate:"required_with=AppStoreIssuerID AppStoreKeyID"`

	GooglePlayServiceAccountJSON string `env:"GOOGLE_PLAY_SERVICE_ACCOUNT_JSON"`
}

// Parse builds a Config from environment. The error names each missing or invalid variable.
func Parse(environment map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseErr.Name)
		return Config{}, fmt.Errorf("%s is invalid: %w", getVariableName(field), parseErr.Err)
	}
	if err != nil {
		return Config{}, err
	}
	if err := validateConfig(cfg); err != nil {
		return Config{}, err
	}
	return cfg, nil
}

func validateConfig(cfg Config) error {
	validate := validator.New()
	validate.RegisterTagNameFunc(getVariableName)

	err := validate.Struct(cfg)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	messages := make([]string, len(fieldErrors))
	for index, fieldErr := range fieldErrors {
		messages[index] = describeFieldError(fieldErr)
	}
	return errors.New(strings.Join(messages, "; "))
}

// describeFieldError omits the variable's value, which can be a secret.
func describeFieldError(fieldErr validator.FieldError) string {
	if strings.HasPrefix(fieldErr.Tag(), "required") {
		return fieldErr.Field() + " is required"
	}
	rule := fieldErr.Tag()
	if fieldErr.Param() != "" {
		rule += "=" + fieldErr.Param()
	}
	return fmt.Sprintf("%s must satisfy %s", fieldErr.Field(), rule)
}

func getVariableName(field reflect.StructField) string {
	return field.Tag.Get("env")
}

package purchase

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"firsthand/server/internal/httpjson"
)

// Production values of AppStoreOptions.
const (
	AppStoreProductionURL = "https://api.storekit.apple.com"
	AppStoreSandboxURL    = "https://api.storekit-sandbox.apple.com"
	// AppleRootFingerprint identifies Apple Root CA - G3, which expires on 2039-04-30.
	AppleRootFingerprint = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
)

const (
	productionEnvironment = "Production"
	sandboxEnvironment    = "Sandbox"

	subscriptionStatusActive       = 1
	subscriptionStatusExpired      = 2
	subscriptionStatusBillingRetry = 3
	subscriptionStatusGracePeriod  = 4
	subscriptionStatusRevoked      = 5

	transactionNotFoundErrorCode = 4040010

	apiTokenLifetime = 5 * time.Minute
)

// AppStoreOptions holds the addresses and credentials of the App Store Server API.
type AppStoreOptions struct {
	ProductionURL string
	SandboxURL    string
	// RootFingerprint is the hexadecimal SHA-256 of the only trusted root certificate.
	RootFingerprint string
	IssuerID        string
	KeyID           string
	PrivateKeyPEM   string
}

// AppStore verifies StoreKit 2 transactions.
type AppStore struct {
	options    AppStoreOptions
	privateKey *ecdsa.PrivateKey
	httpClient *http.Client
	// baseURLs maps each accepted transaction environment to its API address.
	baseURLs map[string]string
}

// NewAppStore returns an error if options.PrivateKeyPEM is not an ECDSA private key.
func NewAppStore(options AppStoreOptions) (*AppStore, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(options.PrivateKeyPEM))
	if err != nil {
		return nil, err
	}
	return &AppStore{
		options:    options,
		privateKey: privateKey,
		httpClient: httpjson.NewClient(),
		baseURLs: map[string]string{
			productionEnvironment: options.ProductionURL,
			// App Review buys in the sandbox and calls the production server.
			sandboxEnvironment: options.SandboxURL,
		},
	}, nil
}

func (s *AppStore) verifyPurchase(ctx context.Context, jws string) (Purchase, error) {
	transaction, err := s.parseTransaction(jws)
	if err != nil {
		return Purchase{}, fmt.Errorf("%w: %w", ErrInvalidProof, err)
	}
	if transaction.RevocationDate != nil {
		return Purchase{}, ErrInactive
	}

	// A JWS stays valid after an expiry or a refund, so only the current state can grant access.
	if transaction.ProductID == lifetimeProductID {
		err = s.checkLifetimeState(ctx, transaction)
	} else {
		err = s.checkSubscriptionState(ctx, transaction)
	}
	if err != nil {
		return Purchase{}, err
	}
	return Purchase{
		ID:        transaction.OriginalTransactionID,
		IsSandbox: transaction.Environment == sandboxEnvironment,
	}, nil
}

// parseTransaction accepts only a JWS that the App Store signed for one of this app's products.
func (s *AppStore) parseTransaction(jws string) (transactionClaims, error) {
	transaction, err := verifyTransactionJWS(jws, s.options.RootFingerprint)
	switch {
	case err != nil:
		return transactionClaims{}, err
	case transaction.BundleID != applicationID:
		return transactionClaims{}, fmt.Errorf("unexpected bundleId %q", transaction.BundleID)
	case !isPlusProduct(transaction.ProductID):
		return transactionClaims{}, fmt.Errorf("unexpected productId %q", transaction.ProductID)
	case s.baseURLs[transaction.Environment] == "":
		return transactionClaims{}, fmt.Errorf("unexpected environment %q", transaction.Environment)
	}
	return transaction, nil
}

func (s *AppStore) checkLifetimeState(ctx context.Context, transaction transactionClaims) error {
	var response struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	}
	if err := s.fetchResource(ctx, "transactions", transaction, &response); err != nil {
		return err
	}
	currentTransaction, err := s.parseTransaction(response.SignedTransactionInfo)
	if err != nil {
		return newUnavailableError(appStoreName, fmt.Errorf("parse signedTransactionInfo: %w", err))
	}
	if currentTransaction.RevocationDate != nil {
		return ErrInactive
	}
	return nil
}

func (s *AppStore) checkSubscriptionState(ctx context.Context, transaction transactionClaims) error {
	var response struct {
		Groups []struct {
			LastTransactions []struct {
				OriginalTransactionID string `json:"originalTransactionId"`
				Status                int    `json:"status"`
			} `json:"lastTransactions"`
		} `json:"data"`
	}
	if err := s.fetchResource(ctx, "subscriptions", transaction, &response); err != nil {
		return err
	}
	for _, group := range response.Groups {
		for _, subscription := range group.LastTransactions {
			if subscription.OriginalTransactionID == transaction.OriginalTransactionID {
				return checkSubscriptionStatus(subscription.Status)
			}
		}
	}
	return newUnavailableError(appStoreName, errors.New("lastTransactions omits the subscription"))
}

func checkSubscriptionStatus(status int) error {
	switch status {
	case subscriptionStatusActive, subscriptionStatusGracePeriod:
		return nil
	case subscriptionStatusExpired, subscriptionStatusBillingRetry, subscriptionStatusRevoked:
		return ErrInactive
	default:
		return newUnavailableError(appStoreName, fmt.Errorf("unknown subscription status %d", status))
	}
}

func (s *AppStore) fetchResource(
	ctx context.Context, collection string, transaction transactionClaims, result any,
) error {
	apiToken, err := s.signAPIToken()
	if err != nil {
		return fmt.Errorf("sign App Store API token: %w", err)
	}
	endpoint := fmt.Sprintf("%s/inApps/v1/%s/%s",
		s.baseURLs[transaction.Environment], collection, url.PathEscape(transaction.TransactionID))

	err = httpjson.Get(ctx, s.httpClient, endpoint, apiToken, result)
	switch {
	case err == nil:
		return nil
	case isTransactionNotFound(err):
		return ErrInvalidProof
	default:
		return newUnavailableError(appStoreName, err)
	}
}

// isTransactionNotFound reads errorCode, because the API also uses status 404 for transient errors.
func isTransactionNotFound(err error) bool {
	statusErr, ok := errors.AsType[*httpjson.StatusError](err)
	if !ok {
		return false
	}
	var body struct {
		ErrorCode int `json:"errorCode"`
	}
	return json.Unmarshal(statusErr.Body, &body) == nil && body.ErrorCode == transactionNotFoundErrorCode
}

func (s *AppStore) signAPIToken() (string, error) {
	issuedAt := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": s.options.IssuerID,
		"iat": issuedAt.Unix(),
		"exp": issuedAt.Add(apiTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": applicationID,
	})
	token.Header["kid"] = s.options.KeyID
	return token.SignedString(s.privateKey)
}

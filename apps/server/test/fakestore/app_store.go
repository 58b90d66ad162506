package fakestore

import (
	"crypto/ecdsa"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"firsthand/server/internal/purchase"
	"firsthand/server/test/stubserver"
)

// Subscription statuses of the App Store Server API.
const (
	StatusActive       = 1
	StatusExpired      = 2
	StatusBillingRetry = 3
	StatusGracePeriod  = 4
	StatusRevoked      = 5
)

const (
	issuerID = "test-issuer-id"
	keyID    = "test-key-id"
)

// AppStore serves each environment under a path prefix of the same name.
type AppStore struct {
	*stubserver.Server
	Root, Intermediate, Leaf *Certificate

	apiKey *ecdsa.PrivateKey
	routes *http.ServeMux
}

// StartAppStore returns a store that has no purchases.
func StartAppStore(t *testing.T) *AppStore {
	store := &AppStore{apiKey: generateECDSAKey(t), routes: http.NewServeMux()}
	store.Root = IssueCertificate(t, nil)
	store.Intermediate = IssueCertificate(t, store.Root, IntermediateExtension)
	store.Leaf = IssueCertificate(t, store.Intermediate, LeafExtension)
	store.routes.Handle("/", stubserver.RespondWith(http.StatusNotFound, `{"errorCode":4040010}`))
	store.Server = stubserver.Start(t, requireBearerToken(store.isValidAPIToken, store.routes))
	return store
}

// NewClient returns the production client, configured for this store.
func (s *AppStore) NewClient(t *testing.T) *purchase.AppStore {
	client, err := purchase.NewAppStore(purchase.AppStoreOptions{
		ProductionURL:   s.URL + "/Production",
		SandboxURL:      s.URL + "/Sandbox",
		RootFingerprint: s.Root.getFingerprint(),
		IssuerID:        issuerID,
		KeyID:           keyID,
		PrivateKeyPEM:   encodePrivateKey(t, s.apiKey),
	})
	require.NoError(t, err)
	return client
}

// BuildTransaction returns the claims of a new yearly subscription, with overrides applied.
func BuildTransaction(overrides jwt.MapClaims) jwt.MapClaims {
	transaction := jwt.MapClaims{
		"bundleId":              applicationID,
		"environment":           "Production",
		"productId":             "firsthand_plus_yearly",
		"transactionId":         fmt.Sprint(rand.Int64()),
		"originalTransactionId": fmt.Sprint(rand.Int64()),
		"signedDate":            SignedDate.UnixMilli(),
	}
	maps.Copy(transaction, overrides)
	return transaction
}

// AddSubscription registers transaction with its current status and returns its proof.
// The customer also has an unrelated subscription, which is active.
func (s *AppStore) AddSubscription(t *testing.T, transaction jwt.MapClaims, status int) string {
	s.addResource("subscriptions", transaction, fmt.Sprintf(`{"data":[{"lastTransactions":[
		{"originalTransactionId":"unrelated","status":1},
		{"originalTransactionId":%q,"status":%d}
	]}]}`, transaction["originalTransactionId"], status))
	return "app-store." + s.Leaf.SignJWS(t, transaction)
}

// AddLifetimePurchase returns the proof of a purchase whose claims later gained laterClaims.
func (s *AppStore) AddLifetimePurchase(t *testing.T, laterClaims jwt.MapClaims) string {
	transaction := BuildTransaction(jwt.MapClaims{"productId": "firsthand_plus_lifetime"})
	proof := "app-store." + s.Leaf.SignJWS(t, transaction)
	maps.Copy(transaction, laterClaims)
	s.addResource("transactions", transaction,
		fmt.Sprintf(`{"signedTransactionInfo":%q}`, s.Leaf.SignJWS(t, transaction)))
	return proof
}

func (s *AppStore) addResource(collection string, transaction jwt.MapClaims, body string) {
	pattern := fmt.Sprintf("GET /%s/inApps/v1/%s/%s",
		transaction["environment"], collection, transaction["transactionId"])
	s.routes.Handle(pattern, stubserver.RespondWith(http.StatusOK, body))
}

func (s *AppStore) isValidAPIToken(bearerToken string) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(bearerToken, claims,
		func(*jwt.Token) (any, error) { return s.apiKey.Public(), nil },
		jwt.WithIssuer(issuerID), jwt.WithAudience("appstoreconnect-v1"), jwt.WithExpirationRequired(),
	)
	return err == nil && token.Header["kid"] == keyID && claims["bid"] == applicationID
}

package fakestore

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"firsthand/server/internal/purchase"
	"firsthand/server/test/stubserver"
)

const accessToken = "test-access-token"

// getServiceAccountKey shares one key between tests, because RSA key generation is slow.
var getServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) {
	return rsa.GenerateKey(rand.Reader, 2048)
})

// GooglePlay serves the Play Developer API. TokenServer is its OAuth token endpoint.
type GooglePlay struct {
	*stubserver.Server
	TokenServer *stubserver.Server

	accountKey *rsa.PrivateKey
	routes     *http.ServeMux
}

// StartGooglePlay returns a store that has no purchases.
func StartGooglePlay(t *testing.T) *GooglePlay {
	accountKey, err := getServiceAccountKey()
	require.NoError(t, err)
	store := &GooglePlay{accountKey: accountKey, routes: http.NewServeMux()}
	isAccessToken := func(bearerToken string) bool { return bearerToken == accessToken }
	store.Server = stubserver.Start(t, requireBearerToken(isAccessToken, store.routes))
	store.TokenServer = stubserver.Start(t, http.HandlerFunc(store.issueAccessToken))
	return store
}

// NewClient returns the production client, configured for this store.
func (p *GooglePlay) NewClient(t *testing.T) *purchase.GooglePlay {
	keyFile, err := json.Marshal(map[string]string{
		"client_email": "mentor@example.test",
		"private_key":  encodePrivateKey(t, p.accountKey),
		"token_uri":    p.TokenServer.URL,
	})
	require.NoError(t, err)
	client, err := purchase.NewGooglePlay(purchase.GooglePlayOptions{
		BaseURL:            p.URL,
		ServiceAccountJSON: string(keyFile),
	})
	require.NoError(t, err)
	return client
}

// AddSubscription registers a subscription that the API describes with body and returns its proof.
func (p *GooglePlay) AddSubscription(body string) string {
	return "google-play.firsthand_plus_monthly." + p.addResource("subscriptionsv2", body)
}

// AddLifetimePurchase registers a purchase that the API describes with body and returns its proof.
func (p *GooglePlay) AddLifetimePurchase(body string) string {
	return "google-play.firsthand_plus_lifetime." + p.addResource("products/firsthand_plus_lifetime", body)
}

func (p *GooglePlay) addResource(collection, body string) (purchaseToken string) {
	purchaseToken = "prefix." + rand.Text()
	pattern := "GET /androidpublisher/v3/applications/" + applicationID +
		"/purchases/" + collection + "/tokens/" + purchaseToken
	p.routes.Handle(pattern, stubserver.RespondWith(http.StatusOK, body))
	return purchaseToken
}

func (p *GooglePlay) issueAccessToken(w http.ResponseWriter, r *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(r.PostFormValue("assertion"), claims,
		func(*jwt.Token) (any, error) { return p.accountKey.Public(), nil })
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		stubserver.RespondWith(http.StatusBadRequest, `{"error":"invalid_grant"}`)(w, r)
		return
	}
	stubserver.RespondWith(http.StatusOK, `{"access_token":"`+accessToken+`","expires_in":3600}`)(w, r)
}

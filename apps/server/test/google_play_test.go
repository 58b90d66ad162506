package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"firsthand/server/test/stubserver"
)

const (
	pastTime   = "2001-01-01T00:00:00.000Z"
	futureTime = "2201-01-01T00:00:00.000Z"
)

func buildPlaySubscription(state, expiryTime string) string {
	return fmt.Sprintf(`{
		"subscriptionState": "SUBSCRIPTION_STATE_%s",
		"lineItems": [{"productId": "firsthand_plus_monthly", "expiryTime": %q}]
	}`, state, expiryTime)
}

func TestGooglePlaySubscriptionStateDecidesAccess(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)

	for _, testCase := range []struct {
		state, expiryTime string
		expectedStatus    int
	}{
		{"ACTIVE", futureTime, http.StatusOK},
		{"IN_GRACE_PERIOD", futureTime, http.StatusOK},
		{"CANCELED", futureTime, http.StatusOK},
		{"CANCELED", pastTime, http.StatusForbidden},
		{"EXPIRED", pastTime, http.StatusForbidden},
		{"ON_HOLD", futureTime, http.StatusForbidden},
		{"PAUSED", futureTime, http.StatusForbidden},
		{"PENDING", futureTime, http.StatusForbidden},
	} {
		t.Run(testCase.state+" until "+testCase.expiryTime, func(t *testing.T) {
			proof := f.googlePlay.AddSubscription(buildPlaySubscription(testCase.state, testCase.expiryTime))

			server.requireMentorStatus(t, proof, testCase.expectedStatus)
		})
	}
}

func TestGooglePlaySubscriptionToAnotherProductIs403(t *testing.T) {
	f := newFixture(t)
	proof := f.googlePlay.AddSubscription(
		`{"subscriptionState":"SUBSCRIPTION_STATE_ACTIVE","lineItems":[{"productId":"other"}]}`)

	f.startServer(t, nil).requireMentorStatus(t, proof, http.StatusForbidden)
}

func TestGooglePlayLifetimeStateDecidesAccess(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)

	for name, testCase := range map[string]struct {
		body           string
		expectedStatus int
	}{
		"purchased":       {`{"purchaseState":0}`, http.StatusOK},
		"refunded":        {`{"purchaseState":1}`, http.StatusForbidden},
		"pending":         {`{"purchaseState":2}`, http.StatusForbidden},
		"another product": {`{"purchaseState":0,"productId":"other"}`, http.StatusUnauthorized},
	} {
		t.Run(name, func(t *testing.T) {
			server.requireMentorStatus(t, f.googlePlay.AddLifetimePurchase(testCase.body), testCase.expectedStatus)
		})
	}
}

func TestGooglePlayRejectedTokenIsRefused(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)

	for storeStatus, expectedStatus := range map[int]int{
		http.StatusBadRequest: http.StatusUnauthorized,
		http.StatusNotFound:   http.StatusUnauthorized,
		http.StatusGone:       http.StatusForbidden,
	} {
		t.Run(http.StatusText(storeStatus), func(t *testing.T) {
			f.googlePlay.SetHandler(stubserver.RespondWith(storeStatus, `{}`))

			server.requireMentorStatus(t, "google-play.firsthand_plus_yearly.token", expectedStatus)
		})
	}
}

func TestGooglePlayTokenEndpointFailureIs503(t *testing.T) {
	f := newFixture(t)
	proof := f.googlePlay.AddLifetimePurchase(`{"purchaseState":0}`)
	f.googlePlay.TokenServer.SetHandler(stubserver.RespondWith(http.StatusBadRequest, `{"error":"invalid_grant"}`))

	f.startServer(t, nil).requireMentorStatus(t, proof, http.StatusServiceUnavailable)
}

func TestGooglePlayTokenEndpointTimeoutIs503(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, environment{"REQUEST_TIMEOUT": shortTimeout})
	proof := f.googlePlay.AddLifetimePurchase(`{"purchaseState":0}`)
	f.googlePlay.TokenServer.SetHandler(func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })

	server.requireMentorStatus(t, proof, http.StatusServiceUnavailable)
}

func TestGooglePlayAccessTokenIsReused(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	proof := f.googlePlay.AddLifetimePurchase(`{"purchaseState":0}`)

	server.requireMentorStatus(t, proof, http.StatusOK)
	server.requireMentorStatus(t, proof, http.StatusOK)

	require.Equal(t, 1, f.googlePlay.TokenServer.RequestCount())
}

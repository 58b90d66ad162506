package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"firsthand/server/internal/api"
	"firsthand/server/internal/purchase"
	"firsthand/server/test/stubserver"
)

// addProofOfEachKind returns an active proof for each store endpoint, by name.
func (f *fixture) addProofOfEachKind(t *testing.T) map[string]string {
	return map[string]string{
		"App Store subscription":   f.addSubscriber(t),
		"App Store lifetime":       f.appStore.AddLifetimePurchase(t, nil),
		"Google Play subscription": f.googlePlay.AddSubscription(buildPlaySubscription("ACTIVE", futureTime)),
		"Google Play lifetime":     f.googlePlay.AddLifetimePurchase(`{"purchaseState":0}`),
	}
}

func TestMissingProofIs401(t *testing.T) {
	request := newFixture(t).startServer(t, nil).newMentorRequest(t, "", validBody)
	request.Header.Del("Authorization")

	response := sendRequest(t, request)

	require.Equal(t, http.StatusUnauthorized, response.status)
	require.Equal(t, "Bearer", response.header.Get("WWW-Authenticate"))
}

func TestProofOfUnconfiguredStoreIs401(t *testing.T) {
	f := newFixture(t)
	f.verifier = purchase.StoreVerifier{}
	server := f.startServer(t, nil)

	for name, proof := range f.addProofOfEachKind(t) {
		t.Run(name, func(t *testing.T) {
			server.requireMentorStatus(t, proof, http.StatusUnauthorized)
		})
	}
}

func TestStoreOutageIs503(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)

	for outageName, handler := range map[string]http.HandlerFunc{
		"rejected credentials": stubserver.RespondWith(http.StatusUnauthorized, ``),
		"missing permission":   stubserver.RespondWith(http.StatusForbidden, `{}`),
		"rate limit":           stubserver.RespondWith(http.StatusTooManyRequests, `{}`),
		"server error":         stubserver.RespondWith(http.StatusInternalServerError, `{}`),
		"malformed response":   stubserver.RespondWith(http.StatusOK, `<html>`),
		"empty response":       stubserver.RespondWith(http.StatusOK, `{}`),
		"dropped connection":   stubserver.DropConnection,
	} {
		f.appStore.SetHandler(handler)
		f.googlePlay.SetHandler(handler)
		for proofName, proof := range f.addProofOfEachKind(t) {
			t.Run(proofName+"/"+outageName, func(t *testing.T) {
				server.requireMentorStatus(t, proof, http.StatusServiceUnavailable)
			})
		}
	}
}

func TestStoreTimeoutIs503(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, environment{"REQUEST_TIMEOUT": shortTimeout})
	f.appStore.SetHandler(stubserver.BlockUntilDisconnect)

	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusServiceUnavailable)
}

func TestClientRateLimitAppliesBeforeVerification(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, environment{"CLIENT_REQUESTS_PER_MINUTE": "1"})
	const unknownProof = "google-play.firsthand_plus_yearly.unknown"
	server.requireMentorStatus(t, unknownProof, http.StatusUnauthorized)

	response := server.postMentor(t, unknownProof, validBody)

	require.Equal(t, http.StatusTooManyRequests, response.status)
	require.Equal(t, api.ErrorCodeRateLimited, response.decodeError(t).Code)
	require.Equal(t, 1, f.googlePlay.RequestCount())
}

func TestForwardedAddressCountsOnlyFromTrustedProxy(t *testing.T) {
	for name, testCase := range map[string]struct {
		trustedProxyCIDRs string
		expectedStatus    int
	}{
		"no trusted proxy": {"", http.StatusTooManyRequests},
		"untrusted peer":   {"198.51.100.0/24", http.StatusTooManyRequests},
		"trusted peer":     {"127.0.0.0/8", http.StatusOK},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			server := f.startServer(t, environment{
				"CLIENT_REQUESTS_PER_MINUTE": "1",
				"TRUSTED_PROXY_CIDRS":        testCase.trustedProxyCIDRs,
			})
			postFromAddress := func(address string) apiResponse {
				request := server.newMentorRequest(t, f.addSubscriber(t), validBody)
				request.Header.Set("X-Forwarded-For", address)
				return sendRequest(t, request)
			}
			postFromAddress("192.0.2.1")

			require.Equal(t, testCase.expectedStatus, postFromAddress("192.0.2.2").status)
		})
	}
}

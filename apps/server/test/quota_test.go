package test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"firsthand/server/test/fakestore"
	"firsthand/server/test/stubserver"
)

var oneRequestPerPurchase = environment{"PURCHASE_DAILY_REQUEST_LIMIT": "1"}

func queryPurchaseKeys(t *testing.T) []string {
	return queryColumn[string](t,
		"SELECT counter_key FROM request_counts WHERE counter_key NOT IN ('global', 'sandbox')")
}

func TestTwoInstancesAdmitExactly20Of100ConcurrentRequests(t *testing.T) {
	f := newFixture(t)
	servers := []*testServer{f.startServer(t, nil), f.startServer(t, nil)}
	proof := f.addSubscriber(t)

	responses := make([]apiResponse, 100)
	var group errgroup.Group
	for index := range responses {
		request := servers[index%2].newMentorRequest(t, proof, validBody)
		group.Go(func() (err error) {
			responses[index], err = fetchValidatedResponse(request)
			return err
		})
	}
	require.NoError(t, group.Wait())

	statusCounts := map[int]int{}
	for _, response := range responses {
		statusCounts[response.status]++
	}
	require.Equal(t, map[int]int{http.StatusOK: 20, http.StatusTooManyRequests: 80}, statusCounts)
	require.Equal(t, 20, f.aiServer.RequestCount())
}

func TestRetryAfterIsTheTimeUntilUTCMidnight(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, oneRequestPerPurchase)
	proof := f.addSubscriber(t)
	server.requireMentorStatus(t, proof, http.StatusOK)

	response := server.postMentor(t, proof, validBody)

	require.Equal(t, http.StatusTooManyRequests, response.status)
	require.Equal(t, "3600", response.header.Get("Retry-After"))
}

func TestQuotaResetsAtUTCMidnight(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, oneRequestPerPurchase)
	proof := f.addSubscriber(t)
	server.requireMentorStatus(t, proof, http.StatusOK)

	f.advanceClock(time.Hour)

	server.requireMentorStatus(t, proof, http.StatusOK)
}

func TestRenewalsOfOneSubscriptionShareItsQuota(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, oneRequestPerPurchase)
	addRenewal := func() string {
		transaction := fakestore.BuildTransaction(jwt.MapClaims{"originalTransactionId": "1000"})
		return f.appStore.AddSubscription(t, transaction, fakestore.StatusActive)
	}

	server.requireMentorStatus(t, addRenewal(), http.StatusOK)
	server.requireMentorStatus(t, addRenewal(), http.StatusTooManyRequests)
}

func TestGlobalLimitCoversAllPurchases(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, environment{"GLOBAL_DAILY_REQUEST_LIMIT": "1"})

	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusOK)
	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusTooManyRequests)
}

func TestRequestOverTheGlobalLimitIncrementsNoCounter(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, environment{"GLOBAL_DAILY_REQUEST_LIMIT": "1"})
	proof := f.addSubscriber(t)
	server.requireMentorStatus(t, proof, http.StatusOK)

	server.requireMentorStatus(t, proof, http.StatusTooManyRequests)

	require.Equal(t, []int{1, 1}, queryColumn[int](t, "SELECT request_count FROM request_counts"))
}

func TestExhaustedPurchaseDoesNotSpendTheGlobalLimit(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, environment{"PURCHASE_DAILY_REQUEST_LIMIT": "1", "GLOBAL_DAILY_REQUEST_LIMIT": "2"})
	proof := f.addSubscriber(t)
	server.requireMentorStatus(t, proof, http.StatusOK)
	server.requireMentorStatus(t, proof, http.StatusTooManyRequests)

	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusOK)
}

func TestSandboxLimitCoversOnlySandboxPurchases(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, environment{"SANDBOX_DAILY_REQUEST_LIMIT": "1"})
	addSandboxSubscriber := func() string {
		transaction := fakestore.BuildTransaction(jwt.MapClaims{"environment": "Sandbox"})
		return f.appStore.AddSubscription(t, transaction, fakestore.StatusActive)
	}
	server.requireMentorStatus(t, addSandboxSubscriber(), http.StatusOK)

	for name, proof := range map[string]string{
		"App Store":            addSandboxSubscriber(),
		"Google Play lifetime": f.googlePlay.AddLifetimePurchase(`{"purchaseState":0,"purchaseType":0}`),
		"Google Play subscription": f.googlePlay.AddSubscription(`{"testPurchase":{},
			"subscriptionState":"SUBSCRIPTION_STATE_ACTIVE","lineItems":[{"productId":"firsthand_plus_monthly"}]}`),
	} {
		t.Run("sandbox "+name, func(t *testing.T) {
			server.requireMentorStatus(t, proof, http.StatusTooManyRequests)
		})
	}
	for name, proof := range f.addProofOfEachKind(t) {
		t.Run("paid "+name, func(t *testing.T) {
			server.requireMentorStatus(t, proof, http.StatusOK)
		})
	}
}

func TestOnlyAnUpstreamOutageReleasesThePurchaseCount(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, oneRequestPerPurchase)

	for name, testCase := range map[string]struct {
		handler             http.HandlerFunc
		expectedRetryStatus int
	}{
		"connection error": {stubserver.DropConnection, http.StatusOK},
		"status 429":       {stubserver.RespondWith(http.StatusTooManyRequests, `{}`), http.StatusOK},
		"status 500":       {stubserver.RespondWith(http.StatusInternalServerError, `{}`), http.StatusOK},
		"status 400":       {stubserver.RespondWith(http.StatusBadRequest, `{}`), http.StatusTooManyRequests},
		"filtered reply":   {respondWithCompletion("", "content_filter"), http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			proof := f.addSubscriber(t)
			f.aiServer.SetHandler(testCase.handler)
			server.requireMentorStatus(t, proof, http.StatusBadGateway)
			f.restoreAIServer()

			server.requireMentorStatus(t, proof, testCase.expectedRetryStatus)
		})
	}
}

func TestUpstreamTimeoutKeepsThePurchaseCount(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, environment{"PURCHASE_DAILY_REQUEST_LIMIT": "1", "REQUEST_TIMEOUT": shortTimeout})
	proof := f.addSubscriber(t)
	f.aiServer.SetHandler(stubserver.BlockUntilDisconnect)
	server.requireMentorStatus(t, proof, http.StatusGatewayTimeout)

	server.requireMentorStatus(t, proof, http.StatusTooManyRequests)
}

func TestClientDisconnectKeepsThePurchaseCount(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, oneRequestPerPurchase)
	proof := f.addSubscriber(t)

	f.disconnectDuringAICall(t, server, proof)
	// Stopping waits for the handler, so any release has happened by then.
	server.stop()

	f.startServer(t, oneRequestPerPurchase).requireMentorStatus(t, proof, http.StatusTooManyRequests)
}

func TestUpstreamOutageKeepsTheGlobalCount(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, environment{"GLOBAL_DAILY_REQUEST_LIMIT": "1"})
	f.aiServer.SetHandler(stubserver.DropConnection)
	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusBadGateway)

	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusTooManyRequests)
}

func TestPurchaseKeyChangesDaily(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	proof := f.addSubscriber(t)
	server.requireMentorStatus(t, proof, http.StatusOK)
	firstDayKeys := queryPurchaseKeys(t)

	f.advanceClock(time.Hour)
	server.requireMentorStatus(t, proof, http.StatusOK)

	require.NotSubset(t, firstDayKeys, queryPurchaseKeys(t))
}

func TestPurchaseKeyDependsOnTheSecret(t *testing.T) {
	f := newFixture(t)
	proof := f.addSubscriber(t)
	otherSecret := environment{"QUOTA_HASH_SECRET": strings.Repeat("x", 32)}

	f.startServer(t, nil).requireMentorStatus(t, proof, http.StatusOK)
	f.startServer(t, otherSecret).requireMentorStatus(t, proof, http.StatusOK)

	require.Len(t, queryPurchaseKeys(t), 2)
}

func TestCleanupKeepsOnlyTheCurrentDay(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusOK)
	f.advanceClock(time.Hour)
	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusOK)

	f.startServer(t, nil)

	require.Eventually(t, func() bool {
		dates := queryColumn[string](t, "SELECT DISTINCT to_char(utc_date, 'YYYY-MM-DD') FROM request_counts")
		return slices.Equal(dates, []string{"2027-03-10"})
	}, 30*time.Second, 20*time.Millisecond)
}

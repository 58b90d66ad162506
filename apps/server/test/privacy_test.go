package test

import (
	"context"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"firsthand/server/internal/purchase"
	"firsthand/server/test/stubserver"
)

const marker = "PRIVATE-MARKER-7f3a"

func requireMarkerNotRetained(t *testing.T, server *testServer) {
	t.Helper()
	serverLog := server.stopAndReadLog(t)
	require.Contains(t, serverLog, `"route":"/mentor"`)
	require.NotContains(t, serverLog, marker)

	tables := dumpTables(t)
	require.Contains(t, tables, "<counter_key>global</counter_key>")
	require.NotContains(t, tables, marker)
}

func TestJournalTextReachesNoLogLineAndNoTable(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	proof := f.addSubscriber(t)
	markedFields := map[string]any{}
	for path := range getMaxLengths() {
		markedFields[path] = marker
	}
	echoRequestAsError := func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		http.Error(w, string(body), http.StatusBadRequest)
	}

	for _, aiHandler := range []http.HandlerFunc{
		respondWithCompletion(marker, "stop"),
		respondWithCompletion(marker, "content_filter"),
		stubserver.RespondWith(http.StatusOK, marker),
		stubserver.DropConnection,
		echoRequestAsError,
	} {
		f.aiServer.SetHandler(aiHandler)
		server.postMentor(t, proof, buildBody(t, markedFields))
	}
	for _, invalidBody := range []string{
		marker,
		buildBody(t, map[string]any{marker: marker}),
		buildBody(t, map[string]any{"day.evDone": marker}),
	} {
		server.postMentor(t, proof, invalidBody)
	}

	requireMarkerNotRetained(t, server)
}

func TestPurchaseTokenReachesNoLogLineAndNoTable(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)

	for _, storeHandler := range []http.HandlerFunc{
		stubserver.RespondWith(http.StatusOK, `{"purchaseState":0}`),
		stubserver.RespondWith(http.StatusNotFound, marker),
		stubserver.RespondWith(http.StatusInternalServerError, marker),
		stubserver.DropConnection,
	} {
		f.googlePlay.SetHandler(storeHandler)
		server.postMentor(t, "google-play.firsthand_plus_lifetime."+marker, validBody)
	}

	requireMarkerNotRetained(t, server)
}

type panickingVerifier struct{}

func (panickingVerifier) VerifyProof(_ context.Context, bearerToken string) (purchase.Purchase, error) {
	panic(bearerToken)
}

func TestPanicIs500AndItsValueIsNotLogged(t *testing.T) {
	f := newFixture(t)
	f.verifier = panickingVerifier{}
	server := f.startServer(t, nil)

	server.requireMentorStatus(t, marker, http.StatusInternalServerError)

	serverLog := server.stopAndReadLog(t)
	require.Contains(t, serverLog, "panic of type string")
	require.NotContains(t, serverLog, marker)
}

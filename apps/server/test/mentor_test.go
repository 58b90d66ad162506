package test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firsthand/server/dev/fakeai"
	"firsthand/server/test/stubserver"
)

type aiRequest struct {
	authorization       string
	Model               string
	Messages            []struct{ Role, Content string }
	Store               *bool
	MaxTokens           *int `json:"max_tokens"`
	MaxCompletionTokens *int `json:"max_completion_tokens"`
}

// captureAIRequest posts validBody and returns what the AI service received.
func captureAIRequest(t *testing.T, overrides environment) aiRequest {
	f := newFixture(t)
	requests := make(chan aiRequest, 1)
	f.aiServer.SetHandler(func(w http.ResponseWriter, r *http.Request) {
		request := aiRequest{authorization: r.Header.Get("Authorization")}
		assert.NoError(t, json.NewDecoder(r.Body).Decode(&request))
		requests <- request
		respondWithCompletion("A reply.", "stop")(w, r)
	})
	f.startServer(t, overrides).requireMentorStatus(t, f.addSubscriber(t), http.StatusOK)
	return <-requests
}

func respondWithCompletion(content, finishReason string) http.HandlerFunc {
	return stubserver.RespondWith(http.StatusOK, fmt.Sprintf(
		`{"choices":[{"message":{"content":%q},"finish_reason":%q}]}`, content, finishReason))
}

func TestSubscriberReceivesTheReply(t *testing.T) {
	f := newFixture(t)

	response := f.startServer(t, nil).postMentor(t, f.addSubscriber(t), validBody)

	require.Equal(t, http.StatusOK, response.status)
	require.JSONEq(t, fmt.Sprintf(`{"reply":%q}`, fakeai.Reply), response.body)
}

func TestAIRequestUsesConfiguredKeyAndModel(t *testing.T) {
	request := captureAIRequest(t, environment{"AI_API_KEY": "key-2", "AI_MODEL": "model-2"})

	require.Equal(t, "Bearer key-2", request.authorization)
	require.Equal(t, "model-2", request.Model)
}

func TestSystemMessageIsExactlyThePromptFile(t *testing.T) {
	prompt, err := os.ReadFile("../internal/mentor/prompt.txt")
	require.NoError(t, err)

	message := captureAIRequest(t, nil).Messages[0]

	require.Equal(t, "system", message.Role)
	require.Equal(t, string(prompt), message.Content)
}

func TestUserMessageIsTheDayAsJSON(t *testing.T) {
	message := captureAIRequest(t, nil).Messages[1]

	require.Equal(t, "user", message.Role)
	require.JSONEq(t, `{
		"outcome": "Finish the chapter",
		"valueName": "Craft",
		"expectedObstacle": "Email",
		"ifThenRule": "If I open email, then I close it.",
		"outcomeDone": "partly",
		"obstacleAppeared": true,
		"followedRule": "no",
		"workDone": "Six pages",
		"result": "A first draft",
		"avoided": "The ending"
	}`, message.Content)
}

func TestAIRequestOptsOutOfStorage(t *testing.T) {
	require.Equal(t, new(false), captureAIRequest(t, nil).Store)
}

func TestStoreFieldCanBeOmitted(t *testing.T) {
	require.Nil(t, captureAIRequest(t, environment{"AI_OMIT_STORE_FIELD": "true"}).Store)
}

func TestTokenLimitUsesConfiguredField(t *testing.T) {
	request := captureAIRequest(t, environment{"AI_TOKEN_LIMIT": "300", "AI_TOKEN_LIMIT_FIELD": "max_tokens"})

	require.Equal(t, new(300), request.MaxTokens)
	require.Nil(t, request.MaxCompletionTokens)
}

func TestUpstreamFailureIs502WithoutUpstreamText(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	const errorBody = `{"error":{"message":"ProviderName failed"}}`
	const refusalBody = `{"choices":[{"message":{"content":"ProviderName","refusal":"ProviderName"}}]}`

	for name, handler := range map[string]http.HandlerFunc{
		"rejected key":       stubserver.RespondWith(http.StatusUnauthorized, errorBody),
		"rate limit":         stubserver.RespondWith(http.StatusTooManyRequests, errorBody),
		"server error":       stubserver.RespondWith(http.StatusInternalServerError, errorBody),
		"dropped connection": stubserver.DropConnection,
		"malformed response": stubserver.RespondWith(http.StatusOK, `ProviderName`),
		"no choices":         stubserver.RespondWith(http.StatusOK, `{"choices":[]}`),
		"null content":       stubserver.RespondWith(http.StatusOK, `{"choices":[{"message":{"content":null}}]}`),
		"refusal":            stubserver.RespondWith(http.StatusOK, refusalBody),
		"blank reply":        respondWithCompletion(" \n", "stop"),
		"filtered reply":     respondWithCompletion("ProviderName", "content_filter"),
		"truncated reply":    respondWithCompletion("ProviderName", "length"),
		"overlong reply":     respondWithCompletion(strings.Repeat("a", 10_001), "stop"),
	} {
		t.Run(name, func(t *testing.T) {
			f.aiServer.SetHandler(handler)

			response := server.postMentor(t, f.addSubscriber(t), validBody)

			require.Equal(t, http.StatusBadGateway, response.status)
			require.NotContains(t, response.body, "ProviderName")
			require.NotContains(t, response.body, "127.0.0.1")
		})
	}
}

func TestUpstreamRedirectIsNotFollowed(t *testing.T) {
	f := newFixture(t)
	f.aiServer.SetHandler(http.RedirectHandler("/other", http.StatusTemporaryRedirect).ServeHTTP)

	f.startServer(t, nil).requireMentorStatus(t, f.addSubscriber(t), http.StatusBadGateway)

	require.Equal(t, 1, f.aiServer.RequestCount())
}

func TestUpstreamTimeoutIs504(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, environment{"REQUEST_TIMEOUT": shortTimeout})
	f.aiServer.SetHandler(stubserver.BlockUntilDisconnect)

	server.requireMentorStatus(t, f.addSubscriber(t), http.StatusGatewayTimeout)
}

func TestClientDisconnectCancelsTheAICall(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)

	f.disconnectDuringAICall(t, server, f.addSubscriber(t))

	require.Contains(t, server.stopAndReadLog(t), `"route":"/mentor","status":499`)
}

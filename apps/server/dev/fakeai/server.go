// Package fakeai is a stand-in for a chat-completions service.
package fakeai

import (
	"encoding/json"
	"io"
	"net/http"
	"time"
)

// Reply is the fixed text of every successful completion.
const Reply = "This morning you named an outcome and what might stand in its way, and this " +
	"evening you recorded what happened. The difference between the two is a fact you can use: " +
	"it shows whether the plan or the acting on it needs attention.\n\n" +
	"At which moment today did you choose what to do next, and what would you choose there tomorrow?"

// FakeAIServer serves POST /v1/chat/completions. BehaviorHeader selects each response.
type FakeAIServer struct {
	// ReplyDelay is the latency of a successful completion.
	ReplyDelay time.Duration
}

type completionRequest struct {
	Model    string            `json:"model"`
	Messages []json.RawMessage `json:"messages"`
}

func (s FakeAIServer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if r.Method != http.MethodPost || r.URL.Path != "/v1/chat/completions" {
		http.NotFound(w, r)
		return
	}
	var request completionRequest
	body, err := io.ReadAll(r.Body)
	if err != nil || json.Unmarshal(body, &request) != nil || request.Model == "" || len(request.Messages) == 0 {
		writeError(w, http.StatusBadRequest, "invalid_request_error", "model and messages are required")
		return
	}

	switch r.Header.Get(BehaviorHeader) {
	case BehaviorReply, "":
		select {
		case <-time.After(s.ReplyDelay):
			writeCompletion(w, request.Model)
		case <-r.Context().Done():
		}
	case BehaviorHang:
		<-r.Context().Done()
	case BehaviorFail:
		writeError(w, http.StatusInternalServerError, "server_error", "simulated failure")
	case BehaviorRefuse:
		writeError(w, http.StatusTooManyRequests, "rate_limit_exceeded", "simulated refusal")
	default:
		writeError(w, http.StatusBadRequest, "invalid_request_error", BehaviorHeader+" is unknown")
	}
}

func writeCompletion(w http.ResponseWriter, model string) {
	writeJSON(w, http.StatusOK, map[string]any{
		"id":      "chatcmpl-fake",
		"object":  "chat.completion",
		"created": time.Now().Unix(),
		"model":   model,
		"choices": []map[string]any{{
			"index":         0,
			"message":       map[string]any{"role": "assistant", "content": Reply, "refusal": nil},
			"finish_reason": "stop",
		}},
	})
}

func writeError(w http.ResponseWriter, status int, errorType, message string) {
	writeJSON(w, status, map[string]any{
		"error": map[string]any{"message": message, "type": errorType, "code": errorType, "param": nil},
	})
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}

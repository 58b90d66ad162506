package fakeai

import (
	"context"
	"net/http"

	"firsthand/server/internal/httpjson"
)

// BehaviorHeader selects the behavior of FakeAIServer for one request.
const BehaviorHeader = "X-Fake-AI-Behavior"

// Values of BehaviorHeader.
const (
	BehaviorReply  = "reply"
	BehaviorHang   = "hang"
	BehaviorFail   = "fail"
	BehaviorRefuse = "refuse"
)

type behaviorContextKey struct{}

// CaptureBehavior is middleware that stores BehaviorHeader in the request's context.
// With NewHTTPClient it carries the header through the mentor server, which is unaware of it.
func CaptureBehavior(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx := context.WithValue(r.Context(), behaviorContextKey{}, r.Header.Get(BehaviorHeader))
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// NewHTTPClient returns a client that sends the behavior stored by CaptureBehavior.
func NewHTTPClient() *http.Client {
	client := httpjson.NewClient()
	client.Transport = behaviorTransport{next: client.Transport}
	return client
}

type behaviorTransport struct {
	next http.RoundTripper
}

func (t behaviorTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	behavior, _ := request.Context().Value(behaviorContextKey{}).(string)
	request = request.Clone(request.Context())
	request.Header.Set(BehaviorHeader, behavior)
	return t.next.RoundTrip(request)
}

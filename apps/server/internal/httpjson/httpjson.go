// Package httpjson calls outside JSON APIs. Its error messages are safe to log: they omit the
// request URL, which can hold a purchase token, and the response body, which can echo journal text.
package httpjson

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
)

const maxResponseBytes = 1 << 20

var (
	// ErrConnection means that the connection failed while the request's context was still live.
	ErrConnection = errors.New("connection failed")

	errMalformedBody = errors.New("response body is not the expected JSON")
)

// StatusError is a response with a status other than 200.
type StatusError struct {
	StatusCode int
	Body       []byte
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("response status %d", e.StatusCode)
}

// NewClient returns a client that follows no redirect, so a request reaches only its own host.
func NewClient() *http.Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = transport.MaxIdleConns
	return &http.Client{
		Transport:     transport,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

// Get decodes the 200 response of endpoint into result. If ctx ends first, it returns ctx.Err().
func Get(ctx context.Context, client *http.Client, endpoint, bearerToken string, result any) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, endpoint, nil)
	if err != nil {
		return removeURL(err)
	}
	return sendRequest(client, request, bearerToken, result)
}

// Post is like Get, and sends body as JSON.
func Post(ctx context.Context, client *http.Client, endpoint, bearerToken string, body, result any) error {
	bodyJSON, err := json.Marshal(body)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(bodyJSON))
	if err != nil {
		return removeURL(err)
	}
	request.Header.Set("Content-Type", "application/json")
	return sendRequest(client, request, bearerToken, result)
}

func sendRequest(client *http.Client, request *http.Request, bearerToken string, result any) error {
	request.Header.Set("Authorization", "Bearer "+bearerToken)
	request.Header.Set("Accept", "application/json")

	response, err := client.Do(request)
	if err != nil {
		return classifyTransportError(request, err)
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return classifyTransportError(request, err)
	}
	if response.StatusCode != http.StatusOK {
		return &StatusError{StatusCode: response.StatusCode, Body: body}
	}
	if err := json.Unmarshal(body, result); err != nil {
		return errMalformedBody
	}
	return nil
}

func classifyTransportError(request *http.Request, err error) error {
	if contextErr := request.Context().Err(); contextErr != nil {
		return contextErr
	}
	// The cause is not wrapped: a dial timeout would match context.DeadlineExceeded.
	return fmt.Errorf("%w: %v", ErrConnection, removeURL(err))
}

func removeURL(err error) error {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		return urlErr.Err
	}
	return err
}

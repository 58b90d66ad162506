// Package mentor asks a chat-completions service for a reply to one journal day.
package mentor

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"unicode/utf8"

	"firsthand/server/internal/httpjson"
)

// maxReplyLength is the longest text that the app saves, in code points.
const maxReplyLength = 10_000

//go:embed prompt.txt
var systemPrompt string

var (
	// ErrUnavailable means a connection error, or a 429 or 5xx response.
	ErrUnavailable = errors.New("AI service is unavailable")
	// ErrBadResponse means any other response that holds no usable reply.
	ErrBadResponse = errors.New("AI service returned no usable reply")
	// ErrTimeout means that the context's deadline passed before the reply arrived.
	ErrTimeout = errors.New("AI service timed out")
)

// Day is the model's input. prompt.txt explains each JSON field to the model.
type Day struct {
	Outcome          string  `json:"outcome"`
	ValueName        *string `json:"valueName"`
	ExpectedObstacle string  `json:"expectedObstacle"`
	IfThenRule       string  `json:"ifThenRule"`
	OutcomeDone      *string `json:"outcomeDone"`
	ObstacleAppeared *bool   `json:"obstacleAppeared"`
	FollowedRule     *string `json:"followedRule"`
	WorkDone         *string `json:"workDone"`
	Result           *string `json:"result"`
	Avoided          *string `json:"avoided"`
}

// Client calls one chat-completions service. It never retries, since each attempt can be billed.
type Client struct {
	HTTPClient *http.Client
	BaseURL    string
	APIKey     string
	Model      string
	TokenLimit int
	// TokenLimitField is the request field that carries TokenLimit.
	TokenLimitField string
	// OmitStoreField is for services that reject "store": false.
	OmitStoreField bool
}

type chatMessage struct {
	Role    string `json:"role"`
	Content string `json:"content"`
	Refusal string `json:"refusal,omitempty"`
}

type chatCompletion struct {
	Choices []struct {
		Message      chatMessage `json:"message"`
		FinishReason string      `json:"finish_reason"`
	} `json:"choices"`
}

// CreateReply returns the mentor's reply to day.
func (c *Client) CreateReply(ctx context.Context, day Day) (string, error) {
	body, err := c.buildRequestBody(day)
	if err != nil {
		return "", fmt.Errorf("build chat completion request: %w", err)
	}
	endpoint := strings.TrimSuffix(c.BaseURL, "/") + "/chat/completions"
	var completion chatCompletion
	if err := httpjson.Post(ctx, c.HTTPClient, endpoint, c.APIKey, body, &completion); err != nil {
		return "", classifyError(err)
	}
	return extractReply(completion)
}

func (c *Client) buildRequestBody(day Day) (map[string]any, error) {
	// JSON encoding keeps journal text inside its own field, whatever characters it contains.
	var dayJSON strings.Builder
	encoder := json.NewEncoder(&dayJSON)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(day); err != nil {
		return nil, err
	}

	fields := map[string]any{
		"model": c.Model,
		"messages": []chatMessage{
			{Role: "system", Content: systemPrompt},
			{Role: "user", Content: dayJSON.String()},
		},
		c.TokenLimitField: c.TokenLimit,
	}
	if !c.OmitStoreField {
		fields["store"] = false
	}
	return fields, nil
}

func classifyError(err error) error {
	switch {
	case errors.Is(err, context.Canceled):
		return err
	case errors.Is(err, context.DeadlineExceeded):
		return ErrTimeout
	case errors.Is(err, httpjson.ErrConnection), hasOutageStatus(err):
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	default:
		return fmt.Errorf("%w: %w", ErrBadResponse, err)
	}
}

func hasOutageStatus(err error) bool {
	statusErr, ok := errors.AsType[*httpjson.StatusError](err)
	return ok && (statusErr.StatusCode == http.StatusTooManyRequests ||
		statusErr.StatusCode >= http.StatusInternalServerError)
}

func extractReply(completion chatCompletion) (string, error) {
	if len(completion.Choices) == 0 {
		return "", fmt.Errorf("%w: choices is empty", ErrBadResponse)
	}
	choice := completion.Choices[0]
	reply := strings.TrimSpace(choice.Message.Content)
	switch {
	case choice.Message.Refusal != "":
		return "", fmt.Errorf("%w: refusal is set", ErrBadResponse)
	case choice.FinishReason == "content_filter", choice.FinishReason == "length":
		return "", fmt.Errorf("%w: finish_reason is %s", ErrBadResponse, choice.FinishReason)
	case reply == "":
		return "", fmt.Errorf("%w: content is blank", ErrBadResponse)
	case utf8.RuneCountInString(reply) > maxReplyLength:
		return "", fmt.Errorf("%w: content exceeds %d code points", ErrBadResponse, maxReplyLength)
	}
	return reply, nil
}

package api

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"firsthand/server/internal/mentor"
	"firsthand/server/internal/purchase"
	"firsthand/server/internal/quota"
)

// statusClientClosedRequest is the conventional status to log when the client has disconnected.
const statusClientClosedRequest = 499

var errRateLimited = errors.New("rate limit of the client address is exhausted")

// errorMappings gives the response of each sentinel error. The response carries the sentinel's own
// message, never that of a wrapped cause.
var errorMappings = []struct {
	sentinel error
	status   int
	code     ErrorCode
}{
	{errBodyTooLarge, http.StatusRequestEntityTooLarge, ErrorCodeBodyTooLarge},
	{errRateLimited, http.StatusTooManyRequests, ErrorCodeRateLimited},
	{purchase.ErrInvalidProof, http.StatusUnauthorized, ErrorCodeInvalidProof},
	{purchase.ErrInactive, http.StatusForbidden, ErrorCodePurchaseInactive},
	{purchase.ErrStoreUnavailable, http.StatusServiceUnavailable, ErrorCodeServiceUnavailable},
	{quota.ErrUnavailable, http.StatusServiceUnavailable, ErrorCodeServiceUnavailable},
	{mentor.ErrUnavailable, http.StatusBadGateway, ErrorCodeUpstreamFailed},
	{mentor.ErrBadResponse, http.StatusBadGateway, ErrorCodeUpstreamFailed},
	{mentor.ErrTimeout, http.StatusGatewayTimeout, ErrorCodeUpstreamTimeout},
}

func mapError(err error) (int, Error) {
	if fieldErr, ok := errors.AsType[*fieldError](err); ok {
		body := Error{Code: ErrorCodeInvalidRequest, Message: fieldErr.Error(), Field: &fieldErr.field}
		return http.StatusBadRequest, body
	}
	if exceededErr, ok := errors.AsType[*quota.ExceededError](err); ok {
		return http.StatusTooManyRequests, Error{Code: ErrorCodeQuotaExceeded, Message: exceededErr.Error()}
	}
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.sentinel) {
			return mapping.status, Error{Code: mapping.code, Message: mapping.sentinel.Error()}
		}
	}
	return http.StatusInternalServerError, Error{Code: ErrorCodeInternalError, Message: "internal error"}
}

func writeError(w http.ResponseWriter, logger *slog.Logger, err error) {
	if errors.Is(err, context.Canceled) {
		w.WriteHeader(statusClientClosedRequest)
		return
	}
	status, body := mapError(err)
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	if exceededErr, ok := errors.AsType[*quota.ExceededError](err); ok {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(exceededErr.RetryAfter.Seconds()))))
		logger.Warn("quota exceeded", "scope", exceededErr.Scope)
	}
	// The cause of a 4xx response can quote client input, so it is not logged.
	if status >= http.StatusInternalServerError {
		logger.Error("request failed", "status", status, "error", err)
	}
	writeJSON(w, status, body)
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// The generated types always encode, so an error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}

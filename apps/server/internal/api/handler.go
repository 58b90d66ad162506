package api

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"firsthand/server/internal/mentor"
	"firsthand/server/internal/purchase"
	"firsthand/server/internal/quota"
)

const (
	healthCheckTimeout  = 3 * time.Second
	quotaReleaseTimeout = 2 * time.Second
)

// handler implements the generated ServerInterface.
type handler struct {
	logger            *slog.Logger
	clientRateLimiter *httprate.RateLimiter
	purchaseVerifier  purchase.Verifier
	quotaLimiter      *quota.Limiter
	mentorClient      *mentor.Client
}

func (h *handler) GetHealth(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), healthCheckTimeout)
	defer cancel()
	if err := h.quotaLimiter.PingDatabase(ctx); err != nil {
		writeError(w, h.logger, err)
		return
	}
	writeJSON(w, http.StatusOK, Health{Status: HealthStatusOk})
}

func (h *handler) CreateMentorReply(w http.ResponseWriter, r *http.Request) {
	reply, err := h.processMentorRequest(w, r)
	if err != nil {
		writeError(w, h.logger, err)
		return
	}
	writeJSON(w, http.StatusOK, MentorReply{Reply: reply})
}

// processMentorRequest runs the local checks first, so a rejected request calls no store.
func (h *handler) processMentorRequest(w http.ResponseWriter, r *http.Request) (string, error) {
	ctx := r.Context()
	if h.clientRateLimiter.OnLimit(w, r, httprate.CanonicalizeIP(middleware.GetClientIP(ctx))) {
		return "", errRateLimited
	}
	bearerToken, err := getBearerToken(r)
	if err != nil {
		return "", err
	}
	day, err := readDay(w, r)
	if err != nil {
		return "", err
	}
	activePurchase, err := h.purchaseVerifier.VerifyProof(ctx, bearerToken)
	if err != nil {
		return "", err
	}
	reservation, err := h.quotaLimiter.ReserveRequest(ctx, activePurchase)
	if err != nil {
		return "", err
	}

	reply, err := h.mentorClient.CreateReply(ctx, day)
	// After a timeout, a disconnect or an unusable reply, the call may still have been billed.
	if errors.Is(err, mentor.ErrUnavailable) {
		h.releaseReservation(ctx, reservation)
	}
	return reply, err
}

func (h *handler) releaseReservation(ctx context.Context, reservation quota.Reservation) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), quotaReleaseTimeout)
	defer cancel()
	if err := h.quotaLimiter.ReleaseRequest(ctx, reservation); err != nil {
		h.logger.Error("quota release failed", "error", err)
	}
}

func getBearerToken(r *http.Request) (string, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") || token == "" {
		return "", purchase.ErrInvalidProof
	}
	return token, nil
}

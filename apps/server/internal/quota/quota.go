// Package quota counts each UTC day's requests in PostgreSQL, exactly across replicas.
package quota

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"firsthand/server/internal/purchase"
)

const (
	sandboxKey = "sandbox"
	globalKey  = "global"
)

const (
	incrementCountsSQL = `SELECT increment_request_counts($1, $2, $3)`
	decrementCountSQL  = `
		UPDATE request_counts SET request_count = request_count - 1
		WHERE utc_date = $1 AND counter_key = $2`
	deleteExpiredCountsSQL = `DELETE FROM request_counts WHERE utc_date < $1`
)

// ErrUnavailable means that the database could not be read or written.
var ErrUnavailable = errors.New("quota database is unavailable")

// ExceededError means that a daily limit is exhausted.
type ExceededError struct {
	// Scope is "purchase", "sandbox" or "global".
	Scope string
	// RetryAfter is the time until the next UTC day.
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return e.Scope + " daily request limit is exhausted"
}

// Limits holds the maximum request counts of one UTC day. Each is at least 1.
type Limits struct {
	// Purchase applies to each purchase.
	Purchase int32
	// Sandbox applies to all sandbox purchases together.
	Sandbox int32
	// Global applies to all purchases together, sandbox purchases included.
	Global int32
}

// Limiter enforces Limits.
type Limiter struct {
	Pool       *pgxpool.Pool
	Limits     Limits
	HashSecret []byte
	Now        func() time.Time
}

// Reservation identifies the purchase counter that ReserveRequest incremented.
type Reservation struct {
	utcDate     time.Time
	purchaseKey string
}

// ReserveRequest increments every counter that applies to activePurchase.
// If one is at its limit, it increments none and returns an *ExceededError.
func (l *Limiter) ReserveRequest(ctx context.Context, activePurchase purchase.Purchase) (Reservation, error) {
	now := l.Now()
	utcDate := getUTCDate(now)
	purchaseKey := l.hashPurchaseID(utcDate, activePurchase.ID)

	// Every request locks its rows in this order, which rules out a deadlock.
	keys, limits := []string{purchaseKey}, []int32{l.Limits.Purchase}
	if activePurchase.IsSandbox {
		keys, limits = append(keys, sandboxKey), append(limits, l.Limits.Sandbox)
	}
	keys, limits = append(keys, globalKey), append(limits, l.Limits.Global)

	var exhaustedKey *string
	if err := l.Pool.QueryRow(ctx, incrementCountsSQL, utcDate, keys, limits).Scan(&exhaustedKey); err != nil {
		return Reservation{}, wrapDatabaseError(err)
	}
	if exhaustedKey != nil {
		retryAfter := utcDate.AddDate(0, 0, 1).Sub(now)
		return Reservation{}, &ExceededError{Scope: getScope(*exhaustedKey), RetryAfter: retryAfter}
	}
	return Reservation{utcDate: utcDate, purchaseKey: purchaseKey}, nil
}

// ReleaseRequest decrements the purchase's counter. The sandbox and global counters bound the
// number of calls to the AI service, so they are never decremented.
func (l *Limiter) ReleaseRequest(ctx context.Context, reservation Reservation) error {
	_, err := l.Pool.Exec(ctx, decrementCountSQL, reservation.utcDate, reservation.purchaseKey)
	return wrapDatabaseError(err)
}

// DeleteExpiredCounts deletes the rows of every UTC day before the current one.
func (l *Limiter) DeleteExpiredCounts(ctx context.Context) error {
	_, err := l.Pool.Exec(ctx, deleteExpiredCountsSQL, getUTCDate(l.Now()))
	return wrapDatabaseError(err)
}

// PingDatabase returns ErrUnavailable if the database cannot be reached.
func (l *Limiter) PingDatabase(ctx context.Context) error {
	return wrapDatabaseError(l.Pool.Ping(ctx))
}

// hashPurchaseID includes utcDate, so the keys of one purchase cannot be linked across days.
func (l *Limiter) hashPurchaseID(utcDate time.Time, purchaseID string) string {
	mac := hmac.New(sha256.New, l.HashSecret)
	mac.Write([]byte(utcDate.Format(time.DateOnly) + ":" + purchaseID))
	return hex.EncodeToString(mac.Sum(nil))
}

func getScope(counterKey string) string {
	if counterKey == sandboxKey || counterKey == globalKey {
		return counterKey
	}
	return "purchase"
}

func getUTCDate(instant time.Time) time.Time {
	year, month, day := instant.UTC().Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func wrapDatabaseError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", ErrUnavailable, err)
}

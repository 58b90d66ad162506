// Package purchase verifies a proof of purchase with the App Store or Google Play.
package purchase

import (
	"context"
	"errors"
	"fmt"
	"time"
)

const (
	// applicationID is both the iOS bundle id and the Android package name.
	applicationID = "app.firsthand.journal"

	yearlyProductID   = "firsthand_plus_yearly"
	monthlyProductID  = "firsthand_plus_monthly"
	lifetimeProductID = "firsthand_plus_lifetime"

	// storeTimeout leaves most of a request's deadline to the AI service.
	storeTimeout = 8 * time.Second
)

var (
	// ErrInvalidProof means that the proof is missing, forged or for a store that is not configured.
	ErrInvalidProof = errors.New("proof of purchase is invalid")
	// ErrInactive means that the purchase is genuine but expired, refunded or unpaid.
	ErrInactive = errors.New("purchase is not active")
	// ErrStoreUnavailable means that the purchase's state could not be determined.
	ErrStoreUnavailable = errors.New("store is unavailable")
)

// Purchase is a verified, active purchase of Firsthand Plus.
type Purchase struct {
	// ID is the original transaction id or the purchase token. It must not be logged or stored.
	ID string
	// IsSandbox is true for a sandbox or test purchase, for which nobody paid.
	IsSandbox bool
}

// Verifier resolves a request's bearer token to an active purchase.
type Verifier interface {
	VerifyProof(ctx context.Context, bearerToken string) (Purchase, error)
}

// StoreVerifier is the production Verifier. It refuses the proofs of a store whose field is nil.
type StoreVerifier struct {
	AppStore   *AppStore
	GooglePlay *GooglePlay
}

// VerifyProof asks the store that issued bearerToken for the purchase's current state.
func (v StoreVerifier) VerifyProof(ctx context.Context, bearerToken string) (Purchase, error) {
	proof, err := parseProof(bearerToken)
	if err != nil {
		return Purchase{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()

	switch {
	case proof.storeName == appStoreName && v.AppStore != nil:
		return v.AppStore.verifyPurchase(ctx, proof.token)
	case proof.storeName == googlePlayName && v.GooglePlay != nil:
		return v.GooglePlay.verifyPurchase(ctx, proof.productID, proof.token)
	default:
		return Purchase{}, fmt.Errorf("%w: %s is not configured", ErrInvalidProof, proof.storeName)
	}
}

func isPlusProduct(productID string) bool {
	return productID == yearlyProductID || productID == monthlyProductID ||
		productID == lifetimeProductID
}

func newUnavailableError(storeName string, cause error) error {
	return fmt.Errorf("%w: %s: %w", ErrStoreUnavailable, storeName, cause)
}

package main

import (
	"context"

	"firsthand/server/internal/purchase"
)

// devPurchaseProof is the proof that the app's FakeBilling issues.
const devPurchaseProof = "dev-purchase-proof"

// fakeVerifier accepts devPurchaseProof and calls no store.
type fakeVerifier struct{}

func (fakeVerifier) VerifyProof(_ context.Context, bearerToken string) (purchase.Purchase, error) {
	if bearerToken != devPurchaseProof {
		return purchase.Purchase{}, purchase.ErrInvalidProof
	}
	return purchase.Purchase{ID: devPurchaseProof}, nil
}

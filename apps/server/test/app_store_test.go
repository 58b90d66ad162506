package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"

	"firsthand/server/test/fakestore"
	"firsthand/server/test/stubserver"
)

func TestAppStoreSubscriptionStatusDecidesAccess(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)

	for name, testCase := range map[string]struct{ subscriptionStatus, expectedStatus int }{
		"active":        {fakestore.StatusActive, http.StatusOK},
		"grace period":  {fakestore.StatusGracePeriod, http.StatusOK},
		"expired":       {fakestore.StatusExpired, http.StatusForbidden},
		"billing retry": {fakestore.StatusBillingRetry, http.StatusForbidden},
		"revoked":       {fakestore.StatusRevoked, http.StatusForbidden},
		"undocumented":  {99, http.StatusServiceUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			proof := f.appStore.AddSubscription(t, fakestore.BuildTransaction(nil), testCase.subscriptionStatus)

			server.requireMentorStatus(t, proof, testCase.expectedStatus)
		})
	}
}

func TestAppStoreClaimsDecideAccess(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	afterCertificateExpiry := fakestore.SignedDate.AddDate(2, 0, 0).UnixMilli()

	for name, testCase := range map[string]struct {
		claims         jwt.MapClaims
		expectedStatus int
	}{
		"monthly plan":          {jwt.MapClaims{"productId": "firsthand_plus_monthly"}, http.StatusOK},
		"sandbox":               {jwt.MapClaims{"environment": "Sandbox"}, http.StatusOK},
		"period before renewal": {jwt.MapClaims{"expiresDate": 1}, http.StatusOK},
		"refunded":              {jwt.MapClaims{"revocationDate": 1}, http.StatusForbidden},
		"another app":           {jwt.MapClaims{"bundleId": "com.example"}, http.StatusUnauthorized},
		"another product":       {jwt.MapClaims{"productId": "other"}, http.StatusUnauthorized},
		"local environment":     {jwt.MapClaims{"environment": "LocalTesting"}, http.StatusUnauthorized},
		"signed after expiry":   {jwt.MapClaims{"signedDate": afterCertificateExpiry}, http.StatusUnauthorized},
	} {
		t.Run(name, func(t *testing.T) {
			transaction := fakestore.BuildTransaction(testCase.claims)
			proof := f.appStore.AddSubscription(t, transaction, fakestore.StatusActive)

			server.requireMentorStatus(t, proof, testCase.expectedStatus)
		})
	}
}

func TestAppStoreProofWithUntrustedChainIs401(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	transaction := fakestore.BuildTransaction(nil)
	f.appStore.AddSubscription(t, transaction, fakestore.StatusActive)

	issueLeaf := func(issuer *fakestore.Certificate) *fakestore.Certificate {
		return fakestore.IssueCertificate(t, issuer, fakestore.LeafExtension)
	}
	claimTrustedIssuer := func(leaf *fakestore.Certificate) *fakestore.Certificate {
		leaf.Issuer = f.appStore.Intermediate
		return leaf
	}
	otherRoot := fakestore.IssueCertificate(t, nil)

	for name, leaf := range map[string]*fakestore.Certificate{
		"another root":                   issueLeaf(fakestore.IssueCertificate(t, otherRoot, fakestore.IntermediateExtension)),
		"intermediate without extension": issueLeaf(fakestore.IssueCertificate(t, f.appStore.Root)),
		"leaf without extension":         fakestore.IssueCertificate(t, f.appStore.Intermediate),
		"two certificates":               issueLeaf(f.appStore.Root),
		"self-signed leaf":               claimTrustedIssuer(issueLeaf(nil)),
		"leaf signed by the root":        claimTrustedIssuer(issueLeaf(f.appStore.Root)),
	} {
		t.Run(name, func(t *testing.T) {
			server.requireMentorStatus(t, "app-store."+leaf.SignJWS(t, transaction), http.StatusUnauthorized)
		})
	}
}

func TestAppStoreProofWithAnotherSignatureIs401(t *testing.T) {
	f := newFixture(t)
	proof, otherProof := f.addSubscriber(t), f.addSubscriber(t)
	unsignedProof := proof[:strings.LastIndex(proof, ".")]
	otherSignature := otherProof[strings.LastIndex(otherProof, "."):]

	f.startServer(t, nil).requireMentorStatus(t, unsignedProof+otherSignature, http.StatusUnauthorized)
}

func TestAppStoreLifetimePurchaseIsAccepted(t *testing.T) {
	f := newFixture(t)

	f.startServer(t, nil).requireMentorStatus(t, f.appStore.AddLifetimePurchase(t, nil), http.StatusOK)
}

func TestAppStoreLifetimeProofSignedBeforeRefundIs403(t *testing.T) {
	f := newFixture(t)
	proof := f.appStore.AddLifetimePurchase(t, jwt.MapClaims{"revocationDate": 1})

	f.startServer(t, nil).requireMentorStatus(t, proof, http.StatusForbidden)
}

func TestAppStoreUnknownTransactionIs401(t *testing.T) {
	f := newFixture(t)
	proof := "app-store." + f.appStore.Leaf.SignJWS(t, fakestore.BuildTransaction(nil))

	f.startServer(t, nil).requireMentorStatus(t, proof, http.StatusUnauthorized)
}

func TestAppStoreRetryableNotFoundIs503(t *testing.T) {
	f := newFixture(t)
	f.appStore.SetHandler(stubserver.RespondWith(http.StatusNotFound, `{"errorCode":4040002}`))

	f.startServer(t, nil).requireMentorStatus(t, f.addSubscriber(t), http.StatusServiceUnavailable)
}

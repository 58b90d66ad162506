package purchase

import (
	"regexp"
	"strings"
)

const (
	appStoreName   = "app-store"
	googlePlayName = "google-play"

	maxPurchaseTokenLength = 2048
)

var (
	compactJWSPattern = regexp.MustCompile(`^[\w-]+\.[\w-]+\.[\w-]+$`)
	// A purchase token becomes one URL path segment, so it has no separator and is not "." or "..".
	purchaseTokenPattern = regexp.MustCompile(`^[\w-][\w.-]*$`)
)

// proof is a well-formed but unverified bearer token.
type proof struct {
	storeName string
	// productID is empty for the App Store, whose JWS names the product.
	productID string
	// token is the transaction JWS or the purchase token.
	token string
}

// parseProof accepts "app-store.<transaction JWS>" and "google-play.<productId>.<purchaseToken>".
func parseProof(bearerToken string) (proof, error) {
	storeName, payload, _ := strings.Cut(bearerToken, ".")
	switch storeName {
	case appStoreName:
		if compactJWSPattern.MatchString(payload) {
			return proof{storeName: storeName, token: payload}, nil
		}
	case googlePlayName:
		productID, token, _ := strings.Cut(payload, ".")
		if isPlusProduct(productID) && isPurchaseToken(token) {
			return proof{storeName: storeName, productID: productID, token: token}, nil
		}
	}
	return proof{}, ErrInvalidProof
}

func isPurchaseToken(token string) bool {
	return len(token) <= maxPurchaseTokenLength && purchaseTokenPattern.MatchString(token)
}

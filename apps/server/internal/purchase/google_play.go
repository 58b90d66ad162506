package purchase

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"firsthand/server/internal/httpjson"
)

// GooglePlayURL is the production value of GooglePlayOptions.BaseURL.
const GooglePlayURL = "https://androidpublisher.googleapis.com"

const (
	purchaseStatePurchased = 0
	purchaseTypeTest       = 0
)

// GooglePlayOptions holds the address and credentials of the Play Developer API.
type GooglePlayOptions struct {
	BaseURL string
	// ServiceAccountJSON is the content of the service account's key file.
	ServiceAccountJSON string
}

// GooglePlay verifies Play Billing purchase tokens.
type GooglePlay struct {
	baseURL    string
	account    *serviceAccount
	httpClient *http.Client
}

type subscriptionPurchase struct {
	SubscriptionState string                 `json:"subscriptionState"`
	LineItems         []subscriptionLineItem `json:"lineItems"`
	TestPurchase      *struct{}              `json:"testPurchase"`
}

type subscriptionLineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
}

// productPurchase has pointer fields because 0 means "purchased" and "test", not "absent".
type productPurchase struct {
	// ProductID is optional in the API's response.
	ProductID     string `json:"productId"`
	PurchaseState *int   `json:"purchaseState"`
	PurchaseType  *int   `json:"purchaseType"`
}

// NewGooglePlay returns an error if options.ServiceAccountJSON is not a service account key.
func NewGooglePlay(options GooglePlayOptions) (*GooglePlay, error) {
	account, err := parseServiceAccount(options.ServiceAccountJSON)
	if err != nil {
		return nil, err
	}
	return &GooglePlay{baseURL: options.BaseURL, account: account, httpClient: httpjson.NewClient()}, nil
}

func (p *GooglePlay) verifyPurchase(ctx context.Context, productID, token string) (Purchase, error) {
	if productID == lifetimeProductID {
		return p.verifyLifetimePurchase(ctx, token)
	}
	return p.verifySubscription(ctx, token)
}

func (p *GooglePlay) verifyLifetimePurchase(ctx context.Context, token string) (Purchase, error) {
	var product productPurchase
	if err := p.fetchResource(ctx, "products/"+lifetimeProductID, token, &product); err != nil {
		return Purchase{}, err
	}
	switch {
	case product.PurchaseState == nil:
		return Purchase{}, newUnavailableError(googlePlayName, errors.New("purchaseState is absent"))
	case product.ProductID != "" && product.ProductID != lifetimeProductID:
		return Purchase{}, ErrInvalidProof
	case *product.PurchaseState != purchaseStatePurchased:
		return Purchase{}, ErrInactive
	}
	isTestPurchase := product.PurchaseType != nil && *product.PurchaseType == purchaseTypeTest
	return Purchase{ID: token, IsSandbox: isTestPurchase}, nil
}

func (p *GooglePlay) verifySubscription(ctx context.Context, token string) (Purchase, error) {
	var subscription subscriptionPurchase
	if err := p.fetchResource(ctx, "subscriptionsv2", token, &subscription); err != nil {
		return Purchase{}, err
	}
	if subscription.SubscriptionState == "" {
		return Purchase{}, newUnavailableError(googlePlayName, errors.New("subscriptionState is absent"))
	}
	// After a deferred plan change one token has a line item for each plan, so any of them can grant.
	if !slices.ContainsFunc(subscription.LineItems, subscription.grantsAccess) {
		return Purchase{}, ErrInactive
	}
	return Purchase{ID: token, IsSandbox: subscription.TestPurchase != nil}, nil
}

func (s subscriptionPurchase) grantsAccess(item subscriptionLineItem) bool {
	if !isPlusProduct(item.ProductID) {
		return false
	}
	switch s.SubscriptionState {
	case "SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
		return true
	case "SUBSCRIPTION_STATE_CANCELED":
		return item.ExpiryTime.After(time.Now())
	default:
		return false
	}
}

func (p *GooglePlay) fetchResource(ctx context.Context, collection, token string, result any) error {
	accessToken, err := p.account.getAccessToken(ctx)
	if err != nil {
		return newUnavailableError(googlePlayName, err)
	}
	endpoint := fmt.Sprintf("%s/androidpublisher/v3/applications/%s/purchases/%s/tokens/%s",
		p.baseURL, applicationID, collection, token)

	err = httpjson.Get(ctx, p.httpClient, endpoint, accessToken, result)
	if err == nil {
		return nil
	}
	if statusErr, ok := errors.AsType[*httpjson.StatusError](err); ok {
		switch statusErr.StatusCode {
		case http.StatusBadRequest, http.StatusNotFound:
			return ErrInvalidProof
		case http.StatusGone:
			return ErrInactive
		}
	}
	// Statuses 401 and 403 concern the service account, not the purchase.
	return newUnavailableError(googlePlayName, err)
}

package purchase

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	oauth2jwt "golang.org/x/oauth2/jwt"
	"golang.org/x/sync/singleflight"

	"firsthand/server/internal/httpjson"
)

const androidPublisherScope = "https://www.googleapis.com/auth/androidpublisher"

// serviceAccount obtains and caches OAuth access tokens for the Play Developer API.
type serviceAccount struct {
	tokenSource   oauth2.TokenSource
	tokenRequests singleflight.Group
}

func parseServiceAccount(keyFileJSON string) (*serviceAccount, error) {
	var keyFile struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal([]byte(keyFileJSON), &keyFile); err != nil {
		return nil, err
	}
	if keyFile.ClientEmail == "" || keyFile.TokenURI == "" {
		return nil, errors.New("client_email and token_uri are required")
	}
	// oauth2 parses the key on first use; an invalid key must fail at start-up instead.
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(keyFile.PrivateKey)); err != nil {
		return nil, fmt.Errorf("parse private_key: %w", err)
	}

	oauthConfig := oauth2jwt.Config{
		Email:        keyFile.ClientEmail,
		PrivateKey:   []byte(keyFile.PrivateKey),
		PrivateKeyID: keyFile.PrivateKeyID,
		TokenURL:     keyFile.TokenURI,
		Scopes:       []string{androidPublisherScope},
	}
	httpClient := httpjson.NewClient()
	httpClient.Timeout = storeTimeout
	clientCtx := context.WithValue(context.Background(), oauth2.HTTPClient, httpClient)
	return &serviceAccount{tokenSource: oauthConfig.TokenSource(clientCtx)}, nil
}

// getAccessToken returns when ctx ends, although TokenSource.Token takes no context.
// Concurrent callers share one refresh, so none queue up during an outage of the token endpoint.
func (a *serviceAccount) getAccessToken(ctx context.Context) (string, error) {
	results := a.tokenRequests.DoChan("token", func() (any, error) { return a.tokenSource.Token() })
	select {
	case <-ctx.Done():
		return "", ctx.Err()
	case result := <-results:
		if result.Err != nil {
			return "", result.Err
		}
		return result.Val.(*oauth2.Token).AccessToken, nil
	}
}

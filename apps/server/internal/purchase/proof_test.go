package purchase

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParseProofReadsAppStoreJWS(t *testing.T) {
	actual, err := parseProof("app-store.header.payload.signature")

	require.NoError(t, err)
	require.Equal(t, proof{storeName: appStoreName, token: "header.payload.signature"}, actual)
}

func TestParseProofKeepsDotsInPurchaseToken(t *testing.T) {
	actual, err := parseProof("google-play.firsthand_plus_yearly.abc.AO-J1_x")

	require.NoError(t, err)
	require.Equal(t, proof{storeName: googlePlayName, productID: yearlyProductID, token: "abc.AO-J1_x"}, actual)
}

func TestParseProofRejectsMalformedToken(t *testing.T) {
	const playPrefix = "google-play.firsthand_plus_yearly."
	for name, bearerToken := range map[string]string{
		"empty":                   "",
		"unknown store":           "other-store.a.b.c",
		"JWS without a signature": "app-store.header.payload.",
		"JWS with four segments":  "app-store.a.b.c.d",
		"unknown product":         "google-play.other_product.token",
		"empty purchase token":    playPrefix,
		"path separator":          playPrefix + "a/b",
		"query string":            playPrefix + "a?b",
		"parent path segment":     playPrefix + "..",
		"overlong purchase token": playPrefix + strings.Repeat("a", maxPurchaseTokenLength+1),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseProof(bearerToken)

			require.ErrorIs(t, err, ErrInvalidProof)
		})
	}
}

// FuzzParseProof checks that an accepted proof loses no input and that its token is one path segment.
func FuzzParseProof(f *testing.F) {
	f.Add("app-store.header.payload.signature")
	f.Add("google-play.firsthand_plus_lifetime.abc.AO-J1_x")
	f.Add("google-play.firsthand_plus_monthly...")

	f.Fuzz(func(t *testing.T, bearerToken string) {
		parsedProof, err := parseProof(bearerToken)
		if err != nil {
			require.ErrorIs(t, err, ErrInvalidProof)
			return
		}
		prefix := parsedProof.storeName + "."
		if parsedProof.storeName == googlePlayName {
			prefix += parsedProof.productID + "."
		}
		require.Equal(t, bearerToken, prefix+parsedProof.token)
		require.Equal(t, parsedProof.token, url.PathEscape(parsedProof.token))
		require.NotContains(t, []string{"", ".", ".."}, parsedProof.token)
	})
}

package fakestore

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/hex"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// The extensions that mark the App Store's signing chain.
var (
	LeafExtension         = pkix.Extension{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}}
	IntermediateExtension = pkix.Extension{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}}
)

// SignedDate is the default signedDate of a transaction. Every certificate is valid for one year
// on either side of it, and so has expired.
var SignedDate = time.Date(2020, time.June, 1, 0, 0, 0, 0, time.UTC)

// Certificate is an X.509 certificate with its private key and its issuer.
type Certificate struct {
	certificate *x509.Certificate
	privateKey  *ecdsa.PrivateKey
	// Issuer is nil for a root.
	Issuer *Certificate
}

// IssueCertificate returns a certificate signed by issuer, or a self-signed one if issuer is nil.
func IssueCertificate(t *testing.T, issuer *Certificate, extensions ...pkix.Extension) *Certificate {
	privateKey := generateECDSAKey(t)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             SignedDate.AddDate(-1, 0, 0),
		NotAfter:              SignedDate.AddDate(1, 0, 0),
		IsCA:                  true,
		BasicConstraintsValid: true,
		ExtraExtensions:       extensions,
	}
	parent, signingKey := template, privateKey
	if issuer != nil {
		parent, signingKey = issuer.certificate, issuer.privateKey
	}
	der, err := x509.CreateCertificate(rand.Reader, template, parent, privateKey.Public(), signingKey)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &Certificate{certificate: certificate, privateKey: privateKey, Issuer: issuer}
}

// SignJWS returns a JWS of claims whose x5c header lists c and its issuers.
func (c *Certificate) SignJWS(t *testing.T, claims jwt.MapClaims) string {
	var chain []string
	for current := c; current != nil; current = current.Issuer {
		chain = append(chain, base64.StdEncoding.EncodeToString(current.certificate.Raw))
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = chain
	jws, err := token.SignedString(c.privateKey)
	require.NoError(t, err)
	return jws
}

func (c *Certificate) getFingerprint() string {
	fingerprint := sha256.Sum256(c.certificate.Raw)
	return hex.EncodeToString(fingerprint[:])
}

func generateECDSAKey(t *testing.T) *ecdsa.PrivateKey {
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return privateKey
}

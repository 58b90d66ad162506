package purchase

import (
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// certificateChainLength counts the leaf, the intermediate and the root.
const certificateChainLength = 3

// Apple's root also certifies developers' keys. These extensions mark the App Store's own chain.
var (
	leafExtensionOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// transactionClaims is the payload of a transaction JWS. Dates are epoch milliseconds.
type transactionClaims struct {
	jwt.RegisteredClaims
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	ProductID             string `json:"productId"`
	TransactionID         string `json:"transactionId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	SignedDate            int64  `json:"signedDate"`
	RevocationDate        *int64 `json:"revocationDate"`
}

// getSigningTime falls back to the current time without signedDate, as Apple's library does.
func (c transactionClaims) getSigningTime() time.Time {
	if c.SignedDate == 0 {
		return time.Now()
	}
	return time.UnixMilli(c.SignedDate)
}

// verifyTransactionJWS checks the signature and certificate chain of jws and returns its payload.
// rootFingerprint is the hexadecimal SHA-256 of the only trusted root certificate.
func verifyTransactionJWS(jws, rootFingerprint string) (transactionClaims, error) {
	var claims transactionClaims
	getSigningKey := func(token *jwt.Token) (any, error) {
		chain, err := parseCertificateChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		// A lifetime purchase outlives its leaf certificate, so validity is checked at signedDate.
		if err := verifyCertificateChain(chain, rootFingerprint, claims.getSigningTime()); err != nil {
			return nil, err
		}
		return chain[0].PublicKey, nil
	}
	onlyES256 := jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()})
	if _, err := jwt.ParseWithClaims(jws, &claims, getSigningKey, onlyES256); err != nil {
		return transactionClaims{}, err
	}
	return claims, nil
}

func parseCertificateChain(x5cHeader any) ([]*x509.Certificate, error) {
	entries, _ := x5cHeader.([]any)
	if len(entries) != certificateChainLength {
		return nil, fmt.Errorf("x5c has %d entries, expected %d", len(entries), certificateChainLength)
	}
	chain := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		encodedCertificate, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encodedCertificate)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func verifyCertificateChain(chain []*x509.Certificate, rootFingerprint string, signedAt time.Time) error {
	leaf, intermediate, root := chain[0], chain[1], chain[2]

	fingerprint := sha256.Sum256(root.Raw)
	if hex.EncodeToString(fingerprint[:]) != rootFingerprint {
		return errors.New("root certificate does not match the pinned fingerprint")
	}
	if !hasExtension(leaf, leafExtensionOID) {
		return fmt.Errorf("leaf certificate lacks extension %s", leafExtensionOID)
	}
	if !hasExtension(intermediate, intermediateExtensionOID) {
		return fmt.Errorf("intermediate certificate lacks extension %s", intermediateExtensionOID)
	}

	options := x509.VerifyOptions{
		Roots:         x509.NewCertPool(),
		Intermediates: x509.NewCertPool(),
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	}
	options.Roots.AddCert(root)
	options.Intermediates.AddCert(intermediate)
	verifiedChains, err := leaf.Verify(options)
	if err != nil {
		return err
	}
	if len(verifiedChains[0]) != certificateChainLength {
		return errors.New("leaf certificate was not issued by the intermediate")
	}
	return nil
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.Equal(oid)
	})
}

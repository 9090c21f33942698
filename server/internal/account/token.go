// Package account manages users, sessions, businesses, stores and members.
package account

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
)

const (
	tokenIssuer   = "sizerun"
	tokenLifetime = 30 * 24 * time.Hour
)

// TokenSigner issues and verifies the JWTs that identify a session.
type TokenSigner struct {
	Secret []byte
}

func (s TokenSigner) issueToken(sessionID uuid.UUID, now time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    tokenIssuer,
		ID:        sessionID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.Secret)
}

func (s TokenSigner) parseSessionID(token string, now time.Time) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer), jwt.WithTimeFunc(func() time.Time { return now }))
	if err != nil {
		return uuid.Nil, newUnauthenticatedError()
	}
	return uuid.Parse(claims.ID)
}

func newUnauthenticatedError() error {
	return apperror.New(api.ErrorCodeUnauthenticated, "the bearer token is missing, expired or revoked")
}

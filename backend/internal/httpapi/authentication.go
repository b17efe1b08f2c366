package httpapi

import (
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"

	"quibble/backend/internal/account"
)

type callerKey struct{}

// RequireUser authenticates the requests to a route that openapi.yaml does not describe.
func RequireUser(accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := authenticateRequest(c, accounts); err != nil {
			AbortWithError(c, err)
		}
	}
}

// GetCaller returns the authenticated user. It panics in an operation with `security: []`.
func GetCaller(c *gin.Context) account.User {
	return c.MustGet(callerKey{}).(account.User)
}

func authenticateRequest(c *gin.Context, accounts *account.Service) error {
	user, err := accounts.Authenticate(c.Request.Context(), getBearerToken(c))
	if err != nil {
		return err
	}
	c.Set(callerKey{}, user)
	return nil
}

// getBearerToken returns the token of the Authorization header, or "".
func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getClientNetwork returns the subject for rate limits by address:
// an IPv4 address, or the /64 of an IPv6 address, since one subscriber holds all of it.
func getClientNetwork(c *gin.Context) string {
	const subscriberPrefixBits = 64
	address, _ := netip.ParseAddr(c.ClientIP()) // Gin has validated it
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, subscriberPrefixBits).Masked().String()
	}
	return address.String()
}

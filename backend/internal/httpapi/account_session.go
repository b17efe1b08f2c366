package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"quibble/backend/api"
	"quibble/backend/internal/account"
	"quibble/backend/internal/optional"
)

func (h *handlers) CreateDeviceSession(c *gin.Context, params api.CreateDeviceSessionParams) {
	user, token, err := h.Accounts.CreateAnonymousUser(c.Request.Context(), getClientNetwork(c), optional.GetValue(params.CarriedQuestionCount))
	writeSession(c, user, token, err)
}

func (h *handlers) GetSignInMethods(c *gin.Context) {
	methods := h.Accounts.GetSignInMethods()
	c.JSON(http.StatusOK, api.SignInMethods{Email: methods.Email, Apple: methods.Apple})
}

func (h *handlers) SendSignInCode(c *gin.Context) {
	body, ok := bindJSON[api.SignInCodeRequest](c)
	if !ok {
		return
	}
	if err := h.Accounts.SendCode(c.Request.Context(), getDevice(c), body.Email, optional.GetValue(body.Language)); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handlers) SignInWithCode(c *gin.Context) {
	body, ok := bindJSON[api.SignInCodeVerification](c)
	if !ok {
		return
	}
	user, token, err := h.Accounts.SignInWithCode(c.Request.Context(), getDevice(c), body.Email, body.Code)
	writeSession(c, user, token, err)
}

func (h *handlers) SignInWithApple(c *gin.Context) {
	body, ok := bindJSON[api.AppleCredential](c)
	if !ok {
		return
	}
	user, token, err := h.Accounts.SignInWithApple(c.Request.Context(), getDevice(c), body.IdentityToken, body.Nonce)
	writeSession(c, user, token, err)
}

func (h *handlers) RevokeSession(c *gin.Context) {
	if err := h.Accounts.RevokeSession(c.Request.Context(), getBearerToken(c)); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func getDevice(c *gin.Context) account.Device {
	return account.Device{Network: getClientNetwork(c), Token: getBearerToken(c)}
}

func writeSession(c *gin.Context, user account.User, token string, err error) {
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.Session{Token: token, User: toAPIUser(user)})
}

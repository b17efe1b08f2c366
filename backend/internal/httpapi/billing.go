package httpapi

import (
	"cmp"
	"net/http"

	"github.com/gin-gonic/gin"

	"quibble/backend/api"
	"quibble/backend/internal/billing"
	"quibble/backend/internal/optional"
)

func (h *handlers) GetProOffer(c *gin.Context) {
	offer := h.Billing.GetOffer()
	c.JSON(http.StatusOK, api.ProOffer{Plans: mapSlice(offer.Plans, toAPIPlan), EarlyAccessFeatures: offer.EarlyAccessFeatures})
}

func (h *handlers) CreateCheckout(c *gin.Context) {
	body, ok := bindJSON[api.CheckoutRequest](c)
	if !ok {
		return
	}
	checkoutURL, err := h.Billing.BuildCheckoutURL(GetCaller(c), string(body.Plan))
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.Checkout{URL: checkoutURL})
}

func (h *handlers) ApplyEntitlementEvent(c *gin.Context) {
	body, ok := bindJSON[api.EntitlementEvent](c)
	if !ok {
		return
	}
	event := billing.EntitlementEvent{
		ID: body.EventID, UserID: body.UserID, OccurredAt: body.OccurredAt, IsPro: body.IsPro, ExpiresAt: body.ExpiresAt,
	}
	if err := h.Billing.ApplyEvent(c.Request.Context(), getBearerToken(c), event); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handlers) ListAds(c *gin.Context, params api.ListAdsParams) {
	caller := GetCaller(c)
	ads, err := h.Billing.ListCurrentAds(c.Request.Context(), caller, cmp.Or(optional.GetValue(params.Language), caller.Language))
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.AdList{Items: mapSlice(ads, toAPIAd)})
}

func toAPIPlan(plan billing.Plan) api.Plan {
	return api.Plan{ID: api.PlanID(plan.ID), Price: plan.Price, Currency: plan.Currency}
}

func toAPIAd(ad billing.Ad) api.Ad {
	return api.Ad{ID: ad.ID, Title: ad.Title, Text: ad.Text, URL: ad.URL}
}

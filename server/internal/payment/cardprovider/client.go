// Package cardprovider implements payment.Provider for the HTTP contract in docs/payments.md.
package cardprovider

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"

	"wellies/server/internal/config"
	"wellies/server/internal/payment"
)

// SignatureHeader carries the result of Sign on each response and confirmation of the provider.
const SignatureHeader = "X-Signature"

const maxResponseBytes = 64 << 10

// Client calls one provider.
type Client struct {
	config     config.CardProvider
	httpClient *http.Client
}

// NewClient returns a Client for cfg.
func NewClient(cfg config.CardProvider) *Client {
	return &Client{config: cfg, httpClient: &http.Client{Timeout: cfg.Timeout}}
}

// Sign returns the HMAC-SHA256 of body in lower-case hexadecimal.
func Sign(signingSecret string, body []byte) string {
	mac := hmac.New(sha256.New, []byte(signingSecret))
	mac.Write(body)
	return hex.EncodeToString(mac.Sum(nil))
}

// CreateCheckout implements payment.Provider.
func (c *Client) CreateCheckout(ctx context.Context, checkoutRequest payment.CheckoutRequest) (payment.ProviderCheckout, error) {
	body, err := json.Marshal(checkoutRequest)
	if err != nil {
		return payment.ProviderCheckout{}, fmt.Errorf("encode checkout request: %w", err)
	}
	header := http.Header{
		"Content-Type":    {"application/json"},
		"Idempotency-Key": {checkoutRequest.Metadata.CheckoutID.String()},
	}
	return c.sendRequest(ctx, http.MethodPost, "/checkouts", header, body)
}

// FetchCheckout implements payment.Provider.
func (c *Client) FetchCheckout(ctx context.Context, providerID string) (payment.ProviderCheckout, error) {
	return c.sendRequest(ctx, http.MethodGet, "/checkouts/"+url.PathEscape(providerID), http.Header{}, nil)
}

// ExpireCheckout implements payment.Provider.
func (c *Client) ExpireCheckout(ctx context.Context, providerID string) (payment.ProviderCheckout, error) {
	return c.sendRequest(ctx, http.MethodPost, "/checkouts/"+url.PathEscape(providerID)+"/expire", http.Header{}, nil)
}

// VerifyConfirmation implements payment.Provider.
func (c *Client) VerifyConfirmation(body []byte, signature string) (payment.ProviderCheckout, error) {
	if !hmac.Equal([]byte(signature), []byte(Sign(c.config.SigningSecret, body))) {
		return payment.ProviderCheckout{}, payment.ErrInvalidSignature
	}
	var checkout payment.ProviderCheckout
	if err := json.Unmarshal(body, &checkout); err != nil {
		return payment.ProviderCheckout{}, fmt.Errorf("decode provider checkout: %w", err)
	}
	if checkout.ID == "" || !checkout.Status.Valid() {
		return payment.ProviderCheckout{}, fmt.Errorf("provider checkout has id %q and status %q", checkout.ID, checkout.Status)
	}
	return checkout, nil
}

func (c *Client) sendRequest(ctx context.Context, method, path string, header http.Header, body []byte) (payment.ProviderCheckout, error) {
	request, err := http.NewRequestWithContext(ctx, method, strings.TrimSuffix(c.config.URL, "/")+path, bytes.NewReader(body))
	if err != nil {
		return payment.ProviderCheckout{}, fmt.Errorf("build provider request: %w", err)
	}
	request.Header = header
	request.Header.Set("Authorization", "Bearer "+c.config.APIKey)

	response, err := c.httpClient.Do(request)
	if err != nil {
		return payment.ProviderCheckout{}, fmt.Errorf("call provider: %w", err)
	}
	defer response.Body.Close()
	if err := checkStatus(response.StatusCode); err != nil {
		return payment.ProviderCheckout{}, fmt.Errorf("%s %s: %w", method, path, err)
	}
	responseBody, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return payment.ProviderCheckout{}, fmt.Errorf("read provider response: %w", err)
	}
	return c.VerifyConfirmation(responseBody, response.Header.Get(SignatureHeader))
}

func checkStatus(statusCode int) error {
	switch statusCode {
	case http.StatusOK, http.StatusCreated:
		return nil
	case http.StatusUnprocessableEntity:
		return payment.ErrCheckoutRefused
	default:
		return fmt.Errorf("provider answered HTTP %d", statusCode)
	}
}

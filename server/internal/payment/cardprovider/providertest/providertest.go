// Package providertest runs a card provider for Go tests. It sends no confirmation by itself, so that a
// test decides whether and when one arrives.
package providertest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/config"
	"wellies/server/internal/payment"
	"wellies/server/internal/payment/cardprovider"
)

// SigningSecret signs the responses of every Provider.
const SigningSecret = "test-signing-secret"

const apiKey = "test-api-key"

// Provider answers the contract in docs/payments.md on a loopback port.
type Provider struct {
	t   testing.TB
	url string

	mutex       sync.Mutex
	checkouts   map[string]payment.ProviderCheckout
	interceptor Interceptor
}

// Interceptor runs before each request. It returns true if it has handled the request.
type Interceptor func(writer http.ResponseWriter, request *http.Request) bool

// Start returns a Provider that stops when the test ends.
func Start(t testing.TB) *Provider {
	provider := &Provider{t: t, checkouts: map[string]payment.ProviderCheckout{}}
	server := httptest.NewServer(provider.newHandler())
	t.Cleanup(server.Close)
	provider.url = server.URL
	return provider
}

// Configure points a server at p.
func (p *Provider) Configure(cfg *config.Config) {
	cfg.CardProvider.URL, cfg.CardProvider.APIKey, cfg.CardProvider.SigningSecret = p.url, apiKey, SigningSecret
}

// Intercept replaces the interceptor. nil removes it.
func (p *Provider) Intercept(interceptor Interceptor) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.interceptor = interceptor
}

// GetCheckout returns the provider's state of the checkout that has checkoutID on the server.
func (p *Provider) GetCheckout(checkoutID uuid.UUID) payment.ProviderCheckout {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.checkouts[checkoutID.String()]
}

// SetStatus does what the payer does on the page, and returns the content of the confirmation.
func (p *Provider) SetStatus(checkoutID uuid.UUID, status oapi.CheckoutStatus) payment.ProviderCheckout {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	checkout := p.checkouts[checkoutID.String()]
	checkout.Status = status
	p.checkouts[checkout.ID] = checkout
	return checkout
}

func (p *Provider) newHandler() http.Handler {
	routes := http.NewServeMux()
	routes.HandleFunc("POST /checkouts", p.createCheckout)
	routes.HandleFunc("GET /checkouts/{id}", func(writer http.ResponseWriter, request *http.Request) {
		p.writeCheckout(writer, request.PathValue("id"))
	})
	routes.HandleFunc("POST /checkouts/{id}/expire", p.expireCheckout)

	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(p.t, "Bearer "+apiKey, request.Header.Get("Authorization"))
		p.mutex.Lock()
		interceptor := p.interceptor
		p.mutex.Unlock()
		if interceptor != nil && interceptor(writer, request) {
			return
		}
		p.mutex.Lock()
		defer p.mutex.Unlock()
		routes.ServeHTTP(writer, request)
	})
}

func (p *Provider) createCheckout(writer http.ResponseWriter, request *http.Request) {
	id := request.Header.Get("Idempotency-Key")
	if _, exists := p.checkouts[id]; !exists {
		checkout := payment.ProviderCheckout{ID: id, URL: p.url + "/pay/" + id, Status: oapi.CheckoutStatusOpen}
		assert.NoError(p.t, json.NewDecoder(request.Body).Decode(&checkout.CheckoutRequest))
		p.checkouts[id] = checkout
	}
	p.writeCheckout(writer, id)
}

func (p *Provider) expireCheckout(writer http.ResponseWriter, request *http.Request) {
	if checkout := p.checkouts[request.PathValue("id")]; checkout.Status == oapi.CheckoutStatusOpen {
		checkout.Status = oapi.CheckoutStatusExpired
		p.checkouts[checkout.ID] = checkout
	}
	p.writeCheckout(writer, request.PathValue("id"))
}

func (p *Provider) writeCheckout(writer http.ResponseWriter, id string) {
	checkout, exists := p.checkouts[id]
	if !exists {
		writer.WriteHeader(http.StatusNotFound)
		return
	}
	body, err := json.Marshal(checkout)
	assert.NoError(p.t, err)
	writer.Header().Set(cardprovider.SignatureHeader, cardprovider.Sign(SigningSecret, body))
	_, _ = writer.Write(body) // The client may have timed out.
}

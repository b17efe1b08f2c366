package download_test

import (
	"compress/gzip"
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/download"
)

func startServer(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server
}

func allowOnly(server *httptest.Server) download.AddressPolicy {
	return func(address netip.AddrPort) bool { return address.String() == server.Listener.Addr().String() }
}

func readURL(ctx context.Context, policy download.AddressPolicy, url string, timeout time.Duration) (string, error) {
	response, err := download.NewClient(policy).Get(ctx, download.Request{URL: url, MaxBytes: 100, Timeout: timeout})
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return string(body), err
}

func TestPublicAddressesAreAllowed(t *testing.T) {
	t.Parallel()
	for _, address := range []string{"93.184.216.34", "172.32.0.1", "100.128.0.1", "2606:2800:220:1::1", "::ffff:93.184.216.34"} {
		assert.True(t, download.IsPublicAddress(netip.AddrPortFrom(netip.MustParseAddr(address), 443)), address)
	}
}

func TestInternalAddressesAreRefused(t *testing.T) {
	t.Parallel()
	for _, address := range []string{
		"127.0.0.1", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1", "0.0.0.0", "0.1.2.3", "224.0.0.1",
		"255.255.255.255", "::", "::1", "fe80::1%eth0", "fd00::1", "::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::",
	} {
		assert.False(t, download.IsPublicAddress(netip.AddrPortFrom(netip.MustParseAddr(address), 443)), address)
	}
}

func TestGetReturnsTheBodyFromAnAllowedAddress(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, request.UserAgent())
	})

	body, err := readURL(t.Context(), allowOnly(server), server.URL, time.Minute)

	require.NoError(t, err)
	assert.Equal(t, download.UserAgent, body)
}

func TestGetRefusesHostNameThatResolvesToLoopback(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(http.ResponseWriter, *http.Request) { t.Error("the server received a request") })

	_, err := readURL(t.Context(), download.IsPublicAddress, strings.Replace(server.URL, "127.0.0.1", "localhost", 1), time.Minute)

	assert.ErrorIs(t, err, download.ErrForbiddenAddress)
}

func TestGetRefusesRedirectToForbiddenAddress(t *testing.T) {
	t.Parallel()
	forbidden := startServer(t, func(http.ResponseWriter, *http.Request) { t.Error("the forbidden server received a request") })
	allowed := startServer(t, http.RedirectHandler(forbidden.URL, http.StatusFound).ServeHTTP)

	_, err := readURL(t.Context(), allowOnly(allowed), allowed.URL, time.Minute)

	assert.ErrorIs(t, err, download.ErrForbiddenAddress)
}

func TestGetEndsRedirectLoop(t *testing.T) {
	t.Parallel()
	server := startServer(t, http.RedirectHandler("/", http.StatusFound).ServeHTTP)

	_, err := readURL(t.Context(), allowOnly(server), server.URL, time.Minute)

	assert.ErrorContains(t, err, "more than 5 redirects")
}

func TestGetLimitsTheDecompressedSize(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(writer)
		defer compressor.Close()
		_, _ = compressor.Write(make([]byte, 101))
	})

	_, err := readURL(t.Context(), allowOnly(server), server.URL, time.Minute)

	assert.ErrorAs(t, err, new(*http.MaxBytesError))
}

func TestGetTimesOutOnStalledBody(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		_ = http.NewResponseController(writer).Flush()
		<-request.Context().Done()
	})

	_, err := readURL(t.Context(), allowOnly(server), server.URL, 50*time.Millisecond)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

package bggsite

import (
	"net/http"
	"net/http/httptest"
	"slices"
)

// Endpoint is the method and path of a kind of request.
type Endpoint string

// The endpoints of the site.
const (
	EndpointSearch          Endpoint = "GET /xmlapi2/search"
	EndpointHot             Endpoint = "GET /xmlapi2/hot"
	EndpointThing           Endpoint = "GET /xmlapi2/thing"
	EndpointUser            Endpoint = "GET /xmlapi2/user"
	EndpointCollection      Endpoint = "GET /xmlapi2/collection"
	EndpointPlays           Endpoint = "GET /xmlapi2/plays"
	EndpointGallery         Endpoint = "GET /api/images"
	EndpointItem            Endpoint = "GET /api/geekitems"
	EndpointWebLinks        Endpoint = "GET /item/weblinks"
	EndpointLogin           Endpoint = "POST /login/api/v1"
	EndpointPlayWrite       Endpoint = "POST /geekplay.php"
	EndpointCollectionWrite Endpoint = "POST /geekcollection.php"
)

// Fault is a way in which one request fails.
type Fault int

const (
	// FaultNone handles the request normally, so that a later Fault can hit a later request.
	FaultNone Fault = iota
	// FaultRateLimited answers 429.
	FaultRateLimited
	// FaultChallenge answers 403 with a Cloudflare challenge page.
	FaultChallenge
	// FaultServerError answers 503.
	FaultServerError
	// FaultNoResponse holds the request until ClearFaults, then closes the connection.
	FaultNoResponse
	// FaultLostResponse applies the request, then closes the connection without answering.
	FaultLostResponse
	// FaultQueuedListing answers a collection request with 202.
	FaultQueuedListing
	// FaultEmptyListing answers a collection or plays request with no rows and a total of 0.
	FaultEmptyListing
	// FaultPartialListing answers with half of the rows under the true total.
	FaultPartialListing
	// FaultUndeclaredPartialListing answers with half of the rows and a total that agrees with them.
	FaultUndeclaredPartialListing
	// FaultStaleListing answers a collection or plays request with the rows from before the latest change.
	FaultStaleListing
)

// persistentFaultCount outlasts the retries of any test.
const persistentFaultCount = 10_000

// InjectFaults makes the next requests to endpoint fail, one Fault each. The client makes up to
// five attempts at a read, and one at a write.
func (s *Site) InjectFaults(endpoint Endpoint, faults ...Fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults[endpoint] = append(s.faults[endpoint], faults...)
}

// InjectPersistentFault makes requests to endpoint fail until ClearFaults.
func (s *Site) InjectPersistentFault(endpoint Endpoint, fault Fault) {
	s.InjectFaults(endpoint, slices.Repeat([]Fault{fault}, persistentFaultCount)...)
}

// ClearFaults removes every pending Fault.
func (s *Site) ClearFaults() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	clear(s.faults)
	s.faultsCleared.Broadcast()
}

func (s *Site) waitUntilFaultsCleared() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.faults) > 0 {
		s.faultsCleared.Wait()
	}
}

// CountRequests returns the number of requests that endpoints have received, failed ones included.
func (s *Site) CountRequests(endpoints ...Endpoint) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	count := 0
	for _, endpoint := range endpoints {
		count += s.requestCount[endpoint]
	}
	return count
}

// recordRequest counts a request to endpoint and returns its Fault.
func (s *Site) recordRequest(endpoint Endpoint) Fault {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestCount[endpoint]++
	pending := s.faults[endpoint]
	if len(pending) == 0 {
		return FaultNone
	}
	s.faults[endpoint] = pending[1:]
	return pending[0]
}

func (s *Site) applyFaults(endpoint Endpoint, handle endpointHandler) http.HandlerFunc {
	handleLocked := func(e exchange) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		handle(e)
	}
	return func(writer http.ResponseWriter, request *http.Request) {
		e := exchange{Request: request, writer: writer, fault: s.recordRequest(endpoint)}
		switch e.fault {
		case FaultRateLimited:
			e.sendText(http.StatusTooManyRequests, "text/xml", "<error><message>Rate limit exceeded.</message></error>")
		case FaultChallenge:
			writer.Header().Set("Cf-Mitigated", "challenge")
			e.sendText(http.StatusForbidden, "text/html", "<html><head><title>Just a moment...</title></head></html>")
		case FaultServerError:
			e.sendText(http.StatusServiceUnavailable, "text/html", "<h1>Service Unavailable</h1>")
		case FaultNoResponse:
			s.waitUntilFaultsCleared()
			panic(http.ErrAbortHandler)
		case FaultLostResponse:
			e.writer = httptest.NewRecorder()
			handleLocked(e)
			panic(http.ErrAbortHandler)
		default:
			handleLocked(e)
		}
	}
}

// applyListingFault returns the rows that a listing contains, and the total that it declares.
func applyListingFault[Row any](fault Fault, rows []Row) (listedRows []Row, totalCount int) {
	switch halfCount := len(rows) / 2; fault {
	case FaultEmptyListing:
		return nil, 0
	case FaultPartialListing:
		return rows[:halfCount], len(rows)
	case FaultUndeclaredPartialListing:
		return rows[:halfCount], halfCount
	default:
		return rows, len(rows)
	}
}

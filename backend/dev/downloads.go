package main

import (
	"net"
	"net/netip"

	"quibble/backend/internal/download"
)

// publisherSitePath is where the development server serves the stand-in for a publisher's site.
const publisherSitePath = "/dev/publisher"

// newDownloadPolicy admits the stand-in sites, which the dev server itself serves on listener, besides public addresses.
func newDownloadPolicy(listener net.Listener) download.AddressPolicy {
	ownPort := netip.MustParseAddrPort(listener.Addr().String()).Port()
	return func(address netip.AddrPort) bool {
		return download.IsPublicAddress(address) || address.Addr().IsLoopback() && address.Port() == ownPort
	}
}

package main

import (
	"net"
	"net/netip"

	"quibble/backend/internal/download"
)

// newDownloadPolicy admits the stand-in sites, which the dev server itself serves on listener, besides public addresses.
func newDownloadPolicy(listener net.Listener) download.AddressPolicy {
	ownPort := netip.MustParseAddrPort(listener.Addr().String()).Port()
	return func(address netip.AddrPort) bool {
		return download.IsPublicAddress(address) || address.Addr().IsLoopback() && address.Port() == ownPort
	}
}

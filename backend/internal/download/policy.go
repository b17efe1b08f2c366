package download

import (
	"net/netip"
	"slices"
)

// AddressPolicy reports whether a download may connect to address.
type AddressPolicy func(address netip.AddrPort) bool

var (
	globalIPv6Prefix = netip.MustParsePrefix("2000::/3")
	// reservedPrefixes are the special-purpose ranges that netip counts as global unicast.
	reservedPrefixes = []netip.Prefix{
		netip.MustParsePrefix("0.0.0.0/8"),       // this network
		netip.MustParsePrefix("100.64.0.0/10"),   // carrier-grade NAT
		netip.MustParsePrefix("192.0.0.0/24"),    // protocol assignments
		netip.MustParsePrefix("192.0.2.0/24"),    // documentation
		netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relays
		netip.MustParsePrefix("198.18.0.0/15"),   // benchmarking
		netip.MustParsePrefix("198.51.100.0/24"), // documentation
		netip.MustParsePrefix("203.0.113.0/24"),  // documentation
		netip.MustParsePrefix("240.0.0.0/4"),     // reserved
		netip.MustParsePrefix("2001::/23"),       // protocol assignments, Teredo included
		netip.MustParsePrefix("2001:db8::/32"),   // documentation
		netip.MustParsePrefix("2002::/16"),       // 6to4, which embeds an IPv4 address
	}
)

// IsPublicAddress is the AddressPolicy that refuses loopback, private, link-local and reserved addresses.
func IsPublicAddress(address netip.AddrPort) bool {
	ip := address.Addr().Unmap()
	if !ip.IsGlobalUnicast() || ip.IsPrivate() || ip.Is6() && !globalIPv6Prefix.Contains(ip) {
		return false
	}
	return !slices.ContainsFunc(reservedPrefixes, func(prefix netip.Prefix) bool { return prefix.Contains(ip) })
}

package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// unavailableStatePrefixes are the SQLSTATE codes of connection exceptions, insufficient resources and shutdowns.
var unavailableStatePrefixes = []string{"08", "53", "57P"}

// IsUnavailable reports whether err comes from a lost or refused connection, or from an overloaded
// PostgreSQL, and not from the statement. A write that fails in this way may have been committed.
func IsUnavailable(err error) bool {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(unavailableStatePrefixes, func(prefix string) bool { return strings.HasPrefix(pgError.Code, prefix) })
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

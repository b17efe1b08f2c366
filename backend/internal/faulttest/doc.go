// Package faulttest kills and restarts the production binary and its stores under load.
//
// Its tests have the build tag faults, and `npm run test:faults` runs them. They start a PostgreSQL
// and a Redis of their own, and need pg_config, pg_dump, pg_restore, redis-server and pgrep on the PATH.
package faulttest

package community_test

import (
	"slices"
	"sync"
	"testing"

	"gorm.io/gorm"

	"quibble/backend/internal/testsupport"
)

// sharedDatabase serves every test that reads only its own user's rows, since creating a database takes several times
// as long as such a test.
var sharedDatabase struct {
	mutex    sync.Mutex
	db       *gorm.DB
	cleanups []func()
}

func TestMain(m *testing.M) {
	m.Run()
	for _, cleanup := range slices.Backward(sharedDatabase.cleanups) {
		cleanup()
	}
}

func getSharedDatabase(tb testing.TB) *gorm.DB {
	tb.Helper()
	sharedDatabase.mutex.Lock()
	defer sharedDatabase.mutex.Unlock()
	if sharedDatabase.db == nil {
		sharedDatabase.db = testsupport.NewDatabase(packageScopedTB{tb})
	}
	return sharedDatabase.db
}

// packageScopedTB leaves its cleanups to TestMain, so that the database outlasts the test that creates it.
type packageScopedTB struct{ testing.TB }

func (packageScopedTB) Cleanup(cleanup func()) {
	sharedDatabase.cleanups = append(sharedDatabase.cleanups, cleanup)
}

package question

import (
	"errors"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

// listBuiltKeys requests each key in order, and returns those that the cache had to build.
func listBuiltKeys(t *testing.T, cache *indexCache, byteSize int, keys ...string) []string {
	t.Helper()
	var builtKeys []string
	for _, key := range keys {
		_, err := cache.getOrBuild(key, func() (*gameIndex, error) {
			builtKeys = append(builtKeys, key)
			return &gameIndex{byteSize: byteSize}, nil
		})
		require.NoError(t, err)
	}
	return builtKeys
}

func TestIndexCacheEvictsLeastRecentlyUsedPastItsSize(t *testing.T) {
	t.Parallel()

	builtKeys := listBuiltKeys(t, newIndexCache(100), 40, "a", "b", "a", "c", "a", "b")

	assert.Equal(t, []string{"a", "b", "c", "b"}, builtKeys)
}

func TestIndexCacheKeepsLatestIndexThatExceedsItsSize(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"a"}, listBuiltKeys(t, newIndexCache(100), 200, "a", "a"))
}

func TestIndexCacheDoesNotCacheFailure(t *testing.T) {
	t.Parallel()
	cache := newIndexCache(100)
	_, err := cache.getOrBuild("a", func() (*gameIndex, error) { return nil, errors.New("expected failure") })
	require.Error(t, err)

	assert.Equal(t, []string{"a"}, listBuiltKeys(t, cache, 1, "a"))
}

func TestIndexCacheSharesOneBuildAmongConcurrentCalls(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		cache := newIndexCache(100)
		var buildCount atomic.Int32
		buildMayFinish := make(chan struct{})
		var group errgroup.Group
		for range 5 {
			group.Go(func() error {
				_, err := cache.getOrBuild("a", func() (*gameIndex, error) {
					buildCount.Add(1)
					<-buildMayFinish
					return &gameIndex{}, nil
				})
				return err
			})
		}

		synctest.Wait()
		close(buildMayFinish)

		require.NoError(t, group.Wait())
		assert.EqualValues(t, 1, buildCount.Load())
	})
}

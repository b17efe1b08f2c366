package question

import (
	"math"
	"sync"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/sync/singleflight"
)

const maxIndexCacheBytes = 256 << 20

// indexCache keeps the most recently used indexes that fit in maxBytes, and always the latest one.
type indexCache struct {
	maxBytes int
	builds   singleflight.Group

	mutex     sync.Mutex
	entries   *simplelru.LRU[string, *gameIndex]
	usedBytes int
}

func newIndexCache(maxBytes int) *indexCache {
	entries, _ := simplelru.NewLRU[string, *gameIndex](math.MaxInt, nil) // fails only for a size below 1
	return &indexCache{maxBytes: maxBytes, entries: entries}
}

// getOrBuild returns the index of key. Concurrent calls share one call of build, whose error is not cached.
func (c *indexCache) getOrBuild(key string, build func() (*gameIndex, error)) (*gameIndex, error) {
	index, err, _ := c.builds.Do(key, func() (any, error) {
		if index, ok := c.getEntry(key); ok {
			return index, nil
		}
		index, err := build()
		if err != nil {
			return nil, err
		}
		c.addEntry(key, index)
		return index, nil
	})
	if err != nil {
		return nil, err
	}
	return index.(*gameIndex), nil
}

func (c *indexCache) getEntry(key string) (*gameIndex, bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.entries.Get(key)
}

func (c *indexCache) addEntry(key string, index *gameIndex) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.entries.Add(key, index)
	c.usedBytes += index.byteSize
	for c.usedBytes > c.maxBytes && c.entries.Len() > 1 {
		_, evicted, _ := c.entries.RemoveOldest()
		c.usedBytes -= evicted.byteSize
	}
}

package httpapi

import (
	"net/netip"
	"sync"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/time/rate"
)

const maxTrackedClients = 100_000

// rateLimiter keeps one token bucket per client address.
type rateLimiter struct {
	requestsPerMinute int
	mutex             sync.Mutex
	buckets           *simplelru.LRU[string, *rate.Limiter]
}

func newRateLimiter(requestsPerMinute int) (*rateLimiter, error) {
	buckets, err := simplelru.NewLRU[string, *rate.Limiter](maxTrackedClients, nil)
	return &rateLimiter{requestsPerMinute: requestsPerMinute, buckets: buckets}, err
}

func (l *rateLimiter) allowRequest(clientIP string) bool {
	key := getClientKey(clientIP)
	l.mutex.Lock()
	defer l.mutex.Unlock()
	bucket, found := l.buckets.Get(key)
	if !found {
		// A full minute's burst lets a device send all the chunks of a song in a row.
		bucket = rate.NewLimiter(rate.Limit(l.requestsPerMinute)/60, l.requestsPerMinute)
		l.buckets.Add(key, bucket)
	}
	return bucket.Allow()
}

// getClientKey groups IPv6 addresses by /64, since one subscriber holds a whole prefix.
func getClientKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}

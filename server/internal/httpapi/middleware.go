package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"earsheet.app/server/internal/lyrics"
)

// getRoute never returns text that the client chose, which would reach logs and metric labels.
func getRoute(c *gin.Context) string {
	if c.FullPath() == "" {
		return "unmatched"
	}
	return c.Request.Method + " " + c.FullPath()
}

// logRequests logs no header, query or body, so no token, lyric or audio.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		start := time.Now()
		c.Next()
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("route", getRoute(c)),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", time.Since(start).Milliseconds()),
		}
		if c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("errors", c.Errors.Errors()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func recordMetrics(registerer prometheus.Registerer, queue *lyrics.Queue) gin.HandlerFunc {
	factory := promauto.With(registerer)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "earsheet_lyrics_queue_length",
		Help: "Chunks that are being recognized or are waiting.",
	}, func() float64 { return float64(queue.Len()) })
	durations := factory.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "earsheet_http_request_duration_seconds",
		Help:    "Time to answer a request.",
		Buckets: prometheus.ExponentialBuckets(0.002, 2.5, 11),
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		start := time.Now()
		c.Next()
		durations.WithLabelValues(getRoute(c), strconv.Itoa(c.Writer.Status())).Observe(time.Since(start).Seconds())
	}
}

// recoverFromPanics turns off Gin's own report, which dumps the request's headers.
func recoverFromPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortRequest(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func setCommonHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

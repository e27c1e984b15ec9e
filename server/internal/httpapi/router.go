// Package httpapi serves the routes of openapi.yaml.
package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"earsheet.app/server/internal/api"
	"earsheet.app/server/internal/changes"
	"earsheet.app/server/internal/config"
	"earsheet.app/server/internal/identity"
	"earsheet.app/server/internal/lyrics"
	"earsheet.app/server/internal/sharepage"
)

// Store is a changes.Store whose health can be checked.
type Store interface {
	changes.Store
	Ping(ctx context.Context) error
}

// Dependencies are what an entry point hands to the routes.
type Dependencies struct {
	Store      Store
	Verifiers  map[identity.Provider]identity.Verifier
	Recognizer lyrics.Recognizer
	Logger     *slog.Logger
	Metrics    prometheus.Registerer
}

type handlers struct {
	store         Store
	changes       *changes.Service
	verifiers     map[identity.Provider]identity.Verifier
	recognizer    lyrics.Recognizer
	lyricsLimits  config.LyricsLimits
	lyricsLimiter *rateLimiter
}

// NewRouter returns the handler for every public route.
func NewRouter(settings config.Server, dependencies Dependencies) (http.Handler, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	queue := lyrics.NewQueue(dependencies.Recognizer, settings.Lyrics.Concurrency, settings.Lyrics.QueueCapacity)
	limiter, err := newRateLimiter(settings.Lyrics.RequestsPerMinute)
	if err != nil {
		return nil, err
	}

	router.Use(
		recordMetrics(dependencies.Metrics, queue),
		logRequests(dependencies.Logger),
		respondToErrors,
		recoverFromPanics(),
		setCommonHeaders,
	)
	router.NoRoute(func(c *gin.Context) { abortRequest(c, errNoRoute) })
	api.RegisterHandlersWithOptions(router, &handlers{
		store:         dependencies.Store,
		changes:       changes.NewService(dependencies.Store, settings.AccountQuotaBytes),
		verifiers:     dependencies.Verifiers,
		recognizer:    queue,
		lyricsLimits:  settings.Lyrics,
		lyricsLimiter: limiter,
	}, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortRequest(c, invalidRequestError{err}) },
	})
	return router, sharepage.RegisterRoutes(router, settings.SharePage)
}

func (h *handlers) GetHealth(c *gin.Context) {
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}

// GetReadiness ignores the speech service: sync works without it.
func (h *handlers) GetReadiness(c *gin.Context) {
	if err := h.store.Ping(c.Request.Context()); err != nil {
		abortRequest(c, errors.Join(changes.ErrStoreUnavailable, err))
		return
	}
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}

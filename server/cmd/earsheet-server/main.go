// Command earsheet-server is the production server.
//
// Usage:
//
//	earsheet-server                 migrate the database and serve
//	earsheet-server expire-cursors  run once after restoring a backup
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"earsheet.app/server/internal/config"
	"earsheet.app/server/internal/httpapi"
	"earsheet.app/server/internal/identity"
	"earsheet.app/server/internal/lyrics"
	"earsheet.app/server/internal/postgres"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := run(os.Args[1:], logger); err != nil {
		logger.Error("exiting", "error", err.Error())
		os.Exit(1)
	}
}

func run(arguments []string, logger *slog.Logger) error {
	shouldExpireCursors := slices.Equal(arguments, []string{"expire-cursors"})
	if len(arguments) > 0 && !shouldExpireCursors {
		return errors.New("usage: earsheet-server [expire-cursors]")
	}
	settings, settingsErr := config.LoadServer(os.Getenv)
	services, servicesErr := config.LoadServices(os.Getenv)
	if err := errors.Join(settingsErr, servicesErr); err != nil {
		return err
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	database, err := postgres.Open(ctx, services.DatabaseURL)
	if err != nil {
		return fmt.Errorf("open the database at DATABASE_URL: %w", err)
	}
	defer database.Close()
	if shouldExpireCursors {
		return database.ExpireCursors(ctx)
	}

	router, err := httpapi.NewRouter(settings, httpapi.Dependencies{
		Store:      database,
		Verifiers:  buildVerifiers(services, database),
		Recognizer: lyrics.NewWhisperClient(services.WhisperURL),
		Logger:     logger,
		Metrics:    prometheus.DefaultRegisterer,
	})
	if err != nil {
		return err
	}
	return serveAll(ctx, settings, router, logger)
}

func buildVerifiers(services config.Services, cache identity.TokenCache) map[identity.Provider]identity.Verifier {
	verifiers := map[identity.Provider]identity.Verifier{}
	if services.GoogleClientID != "" {
		verifiers[identity.Google] = identity.NewGoogleVerifier(services.GoogleKeysURL, services.GoogleClientID)
	}
	if services.CloudKit.Container != "" {
		verifiers[identity.ICloud] = identity.NewCloudKitVerifier(services.CloudKit, cache)
	}
	return verifiers
}

// serveAll gives metrics their own listener, so that they need not be public.
func serveAll(ctx context.Context, settings config.Server, router http.Handler, logger *slog.Logger) error {
	group, ctx := errgroup.WithContext(ctx)
	startListener := func(variable, address string, handler http.Handler) {
		group.Go(func() error {
			listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
			if err != nil {
				return fmt.Errorf("%s: %w", variable, err)
			}
			logger.Info("listening", "variable", variable, "address", listener.Addr().String())
			return httpapi.Serve(ctx, listener, handler, logger)
		})
	}
	startListener("LISTEN_ADDRESS", settings.ListenAddress, router)
	if settings.MetricsAddress != "" {
		startListener("METRICS_ADDRESS", settings.MetricsAddress, promhttp.Handler())
	}
	return group.Wait()
}

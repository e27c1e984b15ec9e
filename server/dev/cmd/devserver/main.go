// Command devserver runs the real routes with test logins and a fake recognizer.
// Once it listens, it prints "Earsheet server listening on <URL>".
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/prometheus/client_golang/prometheus"

	"earsheet.app/server/dev/fake"
	"earsheet.app/server/dev/localdb"
	"earsheet.app/server/internal/config"
	"earsheet.app/server/internal/httpapi"
	"earsheet.app/server/internal/identity"
	"earsheet.app/server/internal/postgres"
)

// The limits are high because parallel tests share one address and one server.
var developmentDefaults = map[string]string{
	"LISTEN_ADDRESS":             "127.0.0.1:8080",
	"DATABASE_URL":               localdb.DefaultURL,
	"LYRICS_REQUESTS_PER_MINUTE": "6000",
	"LYRICS_CONCURRENCY":         "64",
}

func getenv(name string) string {
	return cmp.Or(os.Getenv(name), developmentDefaults[name])
}

func main() {
	storeKind := flag.String("store", "postgres",
		"postgres (DATABASE_URL), temporary (a database on TEST_DATABASE_URL, dropped on exit) or memory")
	logLevel := slog.LevelInfo
	flag.TextVar(&logLevel, "log-level", slog.LevelInfo, "info logs every request, error only failures")
	flag.Parse()

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: logLevel}))
	if err := run(*storeKind, logger); err != nil {
		fmt.Fprintln(os.Stderr, "devserver:", err)
		os.Exit(1)
	}
}

func run(storeKind string, logger *slog.Logger) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.LoadServer(getenv)
	if err != nil {
		return err
	}
	store, closeStore, err := openStore(ctx, storeKind)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, closeStore()) }()

	router, err := httpapi.NewRouter(settings, httpapi.Dependencies{
		Store:      store,
		Verifiers:  map[identity.Provider]identity.Verifier{identity.Google: fake.LoginVerifier{}},
		Recognizer: fake.Recognizer{},
		Logger:     logger,
		Metrics:    prometheus.NewRegistry(),
	})
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("set LISTEN_ADDRESS to a free address: %w", err)
	}
	fmt.Printf("Earsheet server listening on http://%s\n", listener.Addr())
	return httpapi.Serve(ctx, listener, fake.WithRecognizerMode(router), logger)
}

func openStore(ctx context.Context, kind string) (store httpapi.Store, closeStore func() error, err error) {
	switch kind {
	case "memory":
		return fake.NewStore(), func() error { return nil }, nil
	case "temporary":
		databaseURL, drop, err := localdb.CreateTemporary(ctx)
		if err != nil {
			return nil, nil, err
		}
		database, err := postgres.Open(ctx, databaseURL)
		if err != nil {
			return nil, nil, errors.Join(err, drop())
		}
		return database, func() error { return errors.Join(database.Close(), drop()) }, nil
	case "postgres":
		if err := localdb.CreateIfAbsent(ctx, getenv("DATABASE_URL")); err != nil {
			return nil, nil, localdb.ExplainFailure("DATABASE_URL", err)
		}
		database, err := postgres.Open(ctx, getenv("DATABASE_URL"))
		if err != nil {
			return nil, nil, err
		}
		return database, database.Close, nil
	default:
		return nil, nil, fmt.Errorf("-store must be postgres, temporary or memory, not %q", kind)
	}
}

// Package database opens the PostgreSQL connection pool and migrates the schema.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"firsthand/server/migrations"
)

const (
	defaultConnectTimeout = 5 * time.Second
	pingTimeout           = 2 * time.Second

	lockRetryIntervalSeconds = 1
	lockRetryCount           = 60
)

// Open connects to databaseURL and applies pending migrations. The caller closes the pool.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if poolConfig.ConnConfig.ConnectTimeout == 0 {
		poolConfig.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	// An increment cannot be retried safely, so a dropped connection is detected before each use.
	poolConfig.ShouldPing = func(context.Context, pgxpool.ShouldPingParams) bool { return true }
	poolConfig.PingTimeout = pingTimeout

	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := applyMigrations(ctx, pool); err != nil {
		pool.Close()
		return nil, fmt.Errorf("migrate database: %w", err)
	}
	return pool, nil
}

// applyMigrations holds an advisory lock, so replicas can start concurrently.
func applyMigrations(ctx context.Context, pool *pgxpool.Pool) error {
	locker, err := lock.NewPostgresSessionLocker(
		lock.WithLockTimeout(lockRetryIntervalSeconds, lockRetryCount),
	)
	if err != nil {
		return err
	}
	db := stdlib.OpenDBFromPool(pool)
	defer db.Close()

	provider, err := goose.NewProvider(
		goose.DialectPostgres, db, migrations.Files, goose.WithSessionLocker(locker),
	)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// Package localdb creates and drops databases for the dev server and the tests. It uses the
// PostgreSQL server of DATABASE_URL, or else the local socket and the current user.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	localSocketURL          = "postgres:///"
	defaultDatabaseName     = "firsthand_dev"
	maintenanceDatabaseName = "postgres"

	duplicateDatabaseErrorCode = "42P04"
	statementTimeout           = 30 * time.Second
)

// Database is a database that exists on the PostgreSQL server.
type Database struct {
	Name string
	URL  string

	maintenanceURL string
}

// CreateIfMissing returns the database that DATABASE_URL names, or else firsthand_dev.
func CreateIfMissing() (Database, error) {
	serverURL, err := parseServerURL()
	if err != nil {
		return Database{}, err
	}
	name := cmp.Or(strings.TrimPrefix(serverURL.Path, "/"), defaultDatabaseName)
	return createDatabase(serverURL, name)
}

// CreateTemporary returns a new database with a random name. The caller drops it.
func CreateTemporary() (Database, error) {
	serverURL, err := parseServerURL()
	if err != nil {
		return Database{}, err
	}
	return createDatabase(serverURL, "firsthand_temporary_"+strings.ToLower(rand.Text()))
}

// Drop closes the database's connections and deletes it.
func (d Database) Drop() error {
	return d.ExecMaintenanceSQL("DROP DATABASE " + pgx.Identifier{d.Name}.Sanitize() + " WITH (FORCE)")
}

// ExecMaintenanceSQL runs statement on the same server, connected to its maintenance database.
func (d Database) ExecMaintenanceSQL(statement string) error {
	ctx, cancel := context.WithTimeout(context.Background(), statementTimeout)
	defer cancel()

	conn, err := pgx.Connect(ctx, d.maintenanceURL)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement)
	return err
}

func createDatabase(serverURL url.URL, name string) (Database, error) {
	database := Database{
		Name:           name,
		URL:            buildDatabaseURL(serverURL, name),
		maintenanceURL: buildDatabaseURL(serverURL, maintenanceDatabaseName),
	}
	err := database.ExecMaintenanceSQL("CREATE DATABASE " + pgx.Identifier{name}.Sanitize())
	if err != nil && !isDuplicateDatabase(err) {
		return Database{}, err
	}
	return database, nil
}

func isDuplicateDatabase(err error) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == duplicateDatabaseErrorCode
}

func parseServerURL() (url.URL, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), localSocketURL))
	if err != nil || (serverURL.Scheme != "postgres" && serverURL.Scheme != "postgresql") {
		return url.URL{}, errors.New("DATABASE_URL must be a postgres:// URL")
	}
	return *serverURL, nil
}

func buildDatabaseURL(serverURL url.URL, name string) string {
	serverURL.Path = "/" + name
	// A dbname parameter would override the path and direct the tests to a database in use.
	query := serverURL.Query()
	if query.Has("dbname") {
		query.Del("dbname")
		serverURL.RawQuery = query.Encode()
	}
	return serverURL.String()
}

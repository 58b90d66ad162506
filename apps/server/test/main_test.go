// Package test exercises the server over HTTP, on real PostgreSQL, with stand-ins for the stores
// and the AI service. The tests share one temporary database, so they do not run in parallel.
package test

import (
	"context"
	"errors"
	"log"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"firsthand/server/dev/envfile"
	"firsthand/server/dev/localdb"
)

var (
	testDatabase localdb.Database
	openAPISpec  *openapi3.T
)

func TestMain(m *testing.M) {
	if err := setUpPackage(); err != nil {
		log.Fatal(err)
	}
	m.Run()
	if err := errors.Join(testDatabase.Drop(), removeBinaries()); err != nil {
		log.Fatal(err)
	}
}

func setUpPackage() (err error) {
	if err = envfile.Load("../../.."); err != nil {
		return err
	}
	if openAPISpec, err = openapi3.NewLoader().LoadFromFile("../openapi.yaml"); err != nil {
		return err
	}
	if err = buildBinaries(); err != nil {
		return err
	}
	testDatabase, err = localdb.CreateTemporary()
	return err
}

// queryColumn runs statement on a new connection to testDatabase and returns its only column.
func queryColumn[T any](t *testing.T, statement string, args ...any) []T {
	t.Helper()
	conn, err := pgx.Connect(t.Context(), testDatabase.URL)
	require.NoError(t, err)
	defer conn.Close(context.Background())

	rows, err := conn.Query(t.Context(), statement, args...)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(t, err)
	return values
}

func dropSchemaObjects(t *testing.T) {
	queryColumn[any](t, "DROP TABLE IF EXISTS request_counts, goose_db_version")
	queryColumn[any](t, "DROP FUNCTION IF EXISTS increment_request_counts")
}

// dumpTables returns every row of every table as XML.
func dumpTables(t *testing.T) string {
	return queryColumn[string](t, "SELECT database_to_xml(true, true, '')::text")[0]
}

#!/usr/bin/env bash
# Runs gofmt, go vet and staticcheck, and fails on stale generated files. Modifies no file.
set -euo pipefail
cd "$(dirname "$0")/.."

unformatted_files=$(gofmt -l .)
if [[ -n $unformatted_files ]]; then
  printf 'Run gofmt -w on:\n%s\n' "$unformatted_files" >&2
  exit 1
fi

go vet ./...
go tool staticcheck ./...

output_directory=$(mktemp -d)
trap 'rm -r "$output_directory"' EXIT
scripts/generate.sh "$output_directory/openapi.gen.go" "$output_directory/index.d.ts" >/dev/null
if ! diff -u internal/api/openapi.gen.go "$output_directory/openapi.gen.go" ||
  ! diff -u ../../packages/api-types/index.d.ts "$output_directory/index.d.ts"; then
  echo 'The generated files do not match openapi.yaml. Run npm run generate.' >&2
  exit 1
fi

#!/usr/bin/env bash
# Generates the Go and TypeScript API types from openapi.yaml.
# Usage: generate.sh [GO_OUTPUT_PATH TYPESCRIPT_OUTPUT_PATH]
set -euo pipefail
cd "$(dirname "$0")/.."

go_output_path=${1:-internal/api/openapi.gen.go}
typescript_output_path=${2:-../../packages/api-types/index.d.ts}

go tool oapi-codegen -config oapi-codegen.yaml -o "$go_output_path" openapi.yaml
npx --no -- openapi-typescript openapi.yaml --output "$typescript_output_path"

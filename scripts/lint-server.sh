#!/bin/sh
set -eu
cd server

unformatted_files=$(gofmt -l .)
if [ -n "$unformatted_files" ]; then
  printf 'Run gofmt on:\n%s\n' "$unformatted_files" >&2
  exit 1
fi
go vet ./...
go tool staticcheck ./...

#!/bin/sh
# Fails if regenerating changes the code that is generated from server/openapi.yaml.
set -eu

hash_generated_files() {
  cksum server/internal/httpapi/api.gen.go src/api/*generated.ts
}

before=$(hash_generated_files)
npm run --silent generate
if [ "$before" != "$(hash_generated_files)" ]; then
  echo 'The generated code was stale and is now regenerated. Commit it.' >&2
  exit 1
fi

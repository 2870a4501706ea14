#!/bin/sh
# Backs up or restores the database at DATABASE_URL and the photos in UPLOAD_DIRECTORY. See docs/backup.md.
set -eu

exit_with_error() {
  printf 'backup.sh: %s\n' "$1" >&2
  exit 1
}

# GNU tar exits with 1 if a file changes while it reads, which is normal while the server runs.
archive_uploads() {
  tar "$1" --format=posix --file="$2" --directory="$UPLOAD_DIRECTORY" . || [ $? -eq 1 ]
}

create_backup() {
  [ ! -e "$backup_directory" ] || exit_with_error "$backup_directory exists already"
  [ -d "$UPLOAD_DIRECTORY" ] || exit_with_error "UPLOAD_DIRECTORY $UPLOAD_DIRECTORY is not a directory"
  umask 077
  partial_directory=$(mktemp -d "$backup_directory.partial.XXXXXX")
  trap 'rm -rf "$partial_directory"' EXIT

  # The first pass keeps the photos that are deleted during the dump; the second adds those uploaded since the first.
  archive_uploads --create "$partial_directory/uploads.tar"
  pg_dump --format=custom --file="$partial_directory/database.dump" --dbname="$libpq_url"
  archive_uploads --update "$partial_directory/uploads.tar"

  mv "$partial_directory" "$backup_directory"
  printf 'Created %s\n' "$backup_directory"
}

run_sql() {
  psql --no-psqlrc --quiet --tuples-only --no-align --command="$1" --dbname="$libpq_url"
}

restore_backup() {
  table_count=$(run_sql 'SELECT count(*) FROM pg_stat_user_tables')
  [ "$table_count" -eq 0 ] || exit_with_error "the database at DATABASE_URL must be empty, but has $table_count tables"
  mkdir -p "$UPLOAD_DIRECTORY"
  [ -z "$(ls -A "$UPLOAD_DIRECTORY")" ] || exit_with_error "UPLOAD_DIRECTORY $UPLOAD_DIRECTORY must be empty"
  # A truncated archive fails here, before anything is restored.
  tar --list --file="$backup_directory/uploads.tar" >/dev/null

  pg_restore --single-transaction --no-owner --no-privileges --dbname="$libpq_url" "$backup_directory/database.dump"
  tar --extract --file="$backup_directory/uploads.tar" --directory="$UPLOAD_DIRECTORY"
  # A dump holds no planner statistics.
  run_sql ANALYZE
  printf 'Restored %s\n' "$backup_directory"
}

usage='usage: backup.sh create|restore BACKUP_DIRECTORY'
[ $# -eq 2 ] || exit_with_error "$usage"
: "${DATABASE_URL:?is required}" "${UPLOAD_DIRECTORY:?is required}"
backup_directory=${2%/}
# PostgreSQL's tools refuse the server's pool_* parameters.
libpq_url=$(printf '%s\n' "$DATABASE_URL" | sed -E 's/&pool_[a-z_]+=[^&]*//g; s/\?pool_[a-z_]+=[^&]*&?/?/')

case $1 in
  create) create_backup ;;
  restore) restore_backup ;;
  *) exit_with_error "$usage" ;;
esac

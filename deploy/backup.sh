#!/usr/bin/env bash
# Usage: backup.sh create|restore DIRECTORY
# Reads DATABASE_USER, DATABASE_NAME, STORAGE_DIRECTORY, and the MySQL client's MYSQL_HOST,
# MYSQL_TCP_PORT and MYSQL_PWD. `create` is safe while the servers run; stop them for `restore`.
set -euo pipefail
umask 077

client_options=(--no-defaults --host="$MYSQL_HOST" --user="$DATABASE_USER" --default-character-set=utf8mb4)

create_backup() {
  local partial_directory="$1.partial"
  [[ ! -e "$1" ]] || exit_with_error "$1 already exists."
  rm -rf "$partial_directory"
  mkdir -p "$partial_directory/photos"
  # The first copy keeps photos deleted during the dump; the second adds those uploaded meanwhile.
  cp --archive --update "$STORAGE_DIRECTORY/." "$partial_directory/photos"
  mysqldump "${client_options[@]}" \
    --single-transaction --no-tablespaces "$DATABASE_NAME" | gzip >"$partial_directory/database.sql.gz"
  cp --archive --update "$STORAGE_DIRECTORY/." "$partial_directory/photos"
  sync --file-system "$partial_directory"
  mv "$partial_directory" "$1"
}

restore_backup() {
  gzip --test "$1/database.sql.gz"
  # Recreated, so that no table of a later release survives to block its migration.
  mysql "${client_options[@]}" --execute="DROP DATABASE IF EXISTS \`$DATABASE_NAME\`;
    CREATE DATABASE \`$DATABASE_NAME\` CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci"
  gzip --decompress --stdout "$1/database.sql.gz" | mysql "${client_options[@]}" "$DATABASE_NAME"
  cp --archive "$1/photos/." "$STORAGE_DIRECTORY"
}

exit_with_error() {
  echo "$1" >&2
  exit 1
}

case "$#:${1:-}" in
  2:create) create_backup "$2" ;;
  2:restore) restore_backup "$2" ;;
  *) exit_with_error "Usage: backup.sh create|restore DIRECTORY" ;;
esac
echo "Finished: $1 $2"

#!/usr/bin/env bash
# Usage: backup.sh create|restore DIRECTORY
# Reads DATABASE_USER, DATABASE_NAME, STORAGE_DIRECTORY, and the MySQL client's MYSQL_HOST,
# MYSQL_TCP_PORT and MYSQL_PWD. `create` is safe while the servers run; stop them for `restore`.
# `restore` gives the photos to STORAGE_OWNER (user:group), by default the directory's current owner.
set -euo pipefail
umask 077

client_options=(--no-defaults --host="$MYSQL_HOST" --user="$DATABASE_USER" --default-character-set=utf8mb4)

# Copies new and changed files. A file that a server deletes meanwhile is not an error.
copy_photos() {
  local source_path
  for source_path in "$STORAGE_DIRECTORY"/*; do
    [[ "$source_path" -nt "$1/${source_path##*/}" ]] || continue
    cp --archive "$source_path" "$1" || [[ ! -e "$source_path" ]]
  done
}

create_backup() {
  local partial_directory="$1.partial"
  [[ ! -e "$1" ]] || exit_with_error "$1 already exists."
  [[ -r "$STORAGE_DIRECTORY/." ]] || exit_with_error "STORAGE_DIRECTORY is not a readable directory."
  rm -rf "$partial_directory"
  mkdir -p "$partial_directory/photos"
  # The first copy keeps photos deleted during the dump; the second adds those uploaded meanwhile.
  copy_photos "$partial_directory/photos"
  mysqldump "${client_options[@]}" \
    --single-transaction --no-tablespaces "$DATABASE_NAME" | gzip >"$partial_directory/database.sql.gz"
  copy_photos "$partial_directory/photos"
  sync --file-system "$partial_directory"
  mv "$partial_directory" "$1"
}

restore_backup() {
  gzip --test "$1/database.sql.gz"
  # Recreated, so that no table of a later release survives to block its migration.
  mysql "${client_options[@]}" --execute="DROP DATABASE IF EXISTS \`$DATABASE_NAME\`;
    CREATE DATABASE \`$DATABASE_NAME\` CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci"
  gzip --decompress --stdout "$1/database.sql.gz" | mysql "${client_options[@]}" "$DATABASE_NAME"
  # A copy from another site may have lost the owner and modes, so the backup's are not used.
  cp --recursive "$1/photos/." "$STORAGE_DIRECTORY"
  chown --recursive "${STORAGE_OWNER:-$(stat --format=%u:%g "$STORAGE_DIRECTORY/")}" "$STORAGE_DIRECTORY/"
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

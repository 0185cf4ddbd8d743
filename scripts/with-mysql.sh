#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway MariaDB or MySQL on loopback.
set -euo pipefail
export PATH="$PATH:/usr/sbin"

dir=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, () => (console.log('%s', s.address().port), s.close()))")
server=${MYSQLD:-$(command -v mariadbd || command -v mysqld)}
options=(--no-defaults --datadir="$dir/data" --user="$(id -un)")

if "$server" --version | grep -qi mariadb; then
  mariadb-install-db "${options[@]}" --auth-root-authentication-method=normal >"$dir/log" 2>&1
else
  "$server" "${options[@]}" --initialize-insecure >"$dir/log" 2>&1
  options+=(--mysqlx=off)
fi
"$server" "${options[@]}" --bind-address=127.0.0.1 --port="$port" --socket="$dir/socket" \
  --pid-file="$dir/pid" --max-connections=500 --innodb-buffer-pool-size=1G >>"$dir/log" 2>&1 &
pid=$!
trap 'kill "$pid" 2>/dev/null; wait "$pid" || true; rm -rf "$dir"' EXIT

until [ -S "$dir/socket" ]; do
  kill -0 "$pid" 2>/dev/null || { cat "$dir/log" >&2; exit 1; }
  sleep 0.2
done

TEST_DATABASE_URL="mysql://root@127.0.0.1:$port" "$@"

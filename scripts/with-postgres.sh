#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL (Debian's package).
# Example: scripts/with-postgres.sh npm run test:node
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
if [ ! -x "$bin/initdb" ]; then
  echo 'PostgreSQL is not installed. On Debian: apt-get install postgresql' >&2
  exit 1
fi

folder=$(mktemp -d /tmp/dog-postgres.XXXXXX)

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" -eq 0 ]; then
  chown postgres "$folder"
  as_owner=(setpriv --reuid postgres --regid postgres --clear-groups)
fi
postgres_tool() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" --pgdata data "${@:2}" >/dev/null); }

stop() {
  postgres_tool pg_ctl stop --mode immediate || true
  rm -rf "$folder"
}
trap stop EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => {
  process.stdout.write(String(s.address().port));
  s.close();
})")
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"
chmod a+r "$folder/password"

postgres_tool initdb --username dogs --pwfile password --auth scram-sha-256 \
  --encoding UTF8 --no-locale --no-sync
postgres_tool pg_ctl start --wait --log log \
  --options "-h 127.0.0.1 -p $port -k '' -c max_connections=300" ||
  { cat "$folder/log" >&2; exit 1; }

TEST_DATABASE_URL="postgres://dogs:$password@127.0.0.1:$port/postgres" "$@"

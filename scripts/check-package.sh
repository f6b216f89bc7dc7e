#!/usr/bin/env bash
# Installs the package outside the checkout, and checks that its command serves the app and the API.
# Usage: scripts/check-package.sh tarball|git     (git installs the last commit)
set -euo pipefail

checkout=$(cd "$(dirname "$0")/.." && pwd)
work=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server"; rm -rf "$work"' EXIT

case "${1:-}" in
  tarball)
    (cd "$checkout" && npm pack --silent --pack-destination "$work" >/dev/null)
    source=$(echo "$work"/*.tgz)
    if tar -tzf "$source" | grep -E '\.test\.js$|/testing/|^package/app/src/'; then
      echo 'The tarball holds files that users do not need.' >&2
      exit 1
    fi
    ;;
  git) source="git+file://$checkout" ;;
  *)
    echo 'Usage: scripts/check-package.sh tarball|git' >&2
    exit 2
    ;;
esac

cd "$work"
npm init --yes >/dev/null
npm install "$source"
command=$work/node_modules/.bin/dog-breed-matching
"$command" --help | grep '^Usage:'

HOME=$work/home "$command" --port 0 >server.log &
server=$!
for _ in $(seq 100); do
  url=$(grep -o 'http://[0-9.:]*' server.log) && break
  sleep 0.2
done

script=$(curl -fsS -H 'Accept: text/html' "$url/library" | grep -o '/_expo/[^"]*\.js')
curl -fsS -o /dev/null "$url$script"
curl -fsS "$url/auth/signin" -H 'Content-Type: application/json' \
  -d '{"email":"owner@example.com","password":"a long password","create":true}' | grep -q token
test -n "$(ls "$work/home/.dog-breed-matching")"
echo "The $1 install serves the app and the API, and keeps its data outside the package."

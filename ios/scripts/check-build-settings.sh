#!/bin/sh
# Xcode build phase: fails a Release build that has no usable API address.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

case "${LIPCUE_API_URL:-}" in
  https://?*) ;;
  *)
    echo "error: A Release build needs LIPCUE_API_URL to be an https:// URL, got '${LIPCUE_API_URL:-}'. See docs/phone.md." >&2
    exit 1
    ;;
esac

#!/bin/sh
# Xcode build phase: fails a Release build that lacks one of its addresses.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

for variable_name in LIPCUE_API_URL LIPCUE_TERMS_URL LIPCUE_PRIVACY_URL; do
  url=$(printenv "$variable_name" || true)
  case "$url" in
    https://?*) ;;
    *)
      echo "error: A Release build needs $variable_name to be an https:// URL, got '$url'. See docs/phone.md." >&2
      exit 1
      ;;
  esac
done

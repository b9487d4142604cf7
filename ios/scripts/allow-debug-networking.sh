#!/bin/sh
# Xcode build phase: lets a Debug build reach Metro and the API over HTTP on the
# local network. A Release build has no App Transport Security exception.
set -eu

[ "$CONFIGURATION" = Debug ] || exit 0

plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

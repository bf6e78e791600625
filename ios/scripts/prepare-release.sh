#!/bin/bash
# Xcode build phase: validates the release settings and removes the cleartext exception that Metro needs.
set -euo pipefail

[ "$CONFIGURATION" = Release ] || exit 0

if [[ ! "${CARTPENNY_API_HOST:-}" =~ ^[A-Za-z0-9.-]+$ ]]; then
  echo "error: CARTPENNY_API_HOST must be a host name such as api.example.com, received \"${CARTPENNY_API_HOST:-}\"" >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

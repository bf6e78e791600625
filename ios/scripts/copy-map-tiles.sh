#!/bin/bash
# Xcode build phase: renders the map tiles and copies them into the app bundle.
set -euo pipefail

cd "$SRCROOT/.."

# Debug builds reuse rendered tiles.
if [ "$CONFIGURATION" = Release ] || [ ! -d build/map-tiles ]; then
  PATH="$(dirname "$NODE_BINARY"):$PATH" npm run map-tiles
fi

rsync -a --delete build/map-tiles/ "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/map-tiles/"

#!/bin/bash
# Xcode build phase: bundles the JavaScript. A Release build first checks its settings, and uploads its source map.
set -e

# Sets NODE_BINARY from .xcode.env. The script would run its first argument, so it is sourced with none.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [[ "$CONFIGURATION" == "Debug" ]]; then
  export ENTRY_FILE=dev/phone/index.ts
else
  export ENTRY_FILE=index.ts
  (cd "$SRCROOT/.." && "$NODE_BINARY" --import tsx scripts/checkReleaseSettings.ts ios)
fi

/bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" \
  "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

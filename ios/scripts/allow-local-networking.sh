#!/bin/bash
# Xcode build phase: lets a Debug build reach Metro and the emulators over HTTP. Release builds allow only HTTPS.
set -e

if [[ "$CONFIGURATION" == "Debug" ]]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string "This debug build connects to your computer." "$info_plist"
fi

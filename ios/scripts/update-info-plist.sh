#!/bin/bash
# Xcode build phase: writes the version of package.json into the built app's Info.plist.
set -e

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

PLIST_PATH="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
BUILD_SETTINGS=$(cd "$SRCROOT/.." && "$NODE_BINARY" scripts/printBuildSettings.js)

get_build_setting() {
  "$NODE_BINARY" --print 'String(JSON.parse(process.argv[1])[process.argv[2]])' "$BUILD_SETTINGS" "$1"
}

plutil -replace CFBundleShortVersionString -string "$(get_build_setting version)" "$PLIST_PATH"
plutil -replace CFBundleVersion -string "$(get_build_setting buildNumber)" "$PLIST_PATH"

# Metro and the Firebase emulators use cleartext HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$PLIST_PATH"
fi

#!/bin/bash
# Xcode build phase: checks the settings of a release build, then bundles the JavaScript.
set -e

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [ "$CONFIGURATION" != Debug ]; then
  (cd "$SRCROOT/.." && "$NODE_BINARY" scripts/checkReleaseSettings.js ios)
fi

BUNDLE_SCRIPT="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  # Also uploads the source map of a release build.
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLE_SCRIPT"
else
  "$BUNDLE_SCRIPT"
fi

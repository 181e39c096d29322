#!/bin/sh
# Xcode build phase: checks build-config.json, and adds the optional Firebase configuration to the app.
set -e

server_url=$(plutil -extract serverUrl raw -o - "$SRCROOT/../build-config.json")
if [ "$CONFIGURATION" = Release ] && [ "$server_url" != "https://$LINK_HOST" ]; then
  echo "error: serverUrl $server_url in build-config.json must be https://$LINK_HOST (the LINK_HOST build setting) in a release build"
  exit 1
fi

firebase_config="$SRCROOT/Eightcount/GoogleService-Info.plist"
if [ -f "$firebase_config" ]; then
  cp "$firebase_config" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

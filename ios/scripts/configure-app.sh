#!/bin/sh
# The "Configure app" build phase. Xcode supplies the upper-case variables.
set -eu

repository_root="$SRCROOT/.."
env_file="${ENVFILE:-.env}"

# react-native-config uses the last assignment of a variable.
api_url_line=$(cd "$repository_root" && grep -Es '^(export +)?API_URL *=' "$env_file" | tail -n 1)

if [ "$CONFIGURATION" = Release ] &&
  ! printf '%s\n' "$api_url_line" | grep -Eq "^[^=]+= *[\"']?https://"; then
  echo "error: API_URL in $env_file must start with https:// in a release build" >&2
  exit 1
fi

app_version=$(plutil -extract version raw "$repository_root/package.json")
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace CFBundleShortVersionString -string "$app_version" "$info_plist"
plutil -replace CFBundleVersion -string "$app_version" "$info_plist"

# The file is optional, so it cannot be a member of the Resources phase.
firebase_config="$SRCROOT/GoogleService-Info.plist"
if [ -f "$firebase_config" ]; then
  cp "$firebase_config" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

#!/bin/sh
# Stops an Xcode release build whose JavaScript bundle would call the development server.
[ "$CONFIGURATION" = Release ] || exit 0
if [ -f "$SRCROOT/.xcode.env.local" ]; then . "$SRCROOT/.xcode.env.local"; fi

case "$API_BASE_URL" in
  https://*) ;;
  *)
    echo "error: A release build needs API_BASE_URL, starting with https://. Export it in ios/.xcode.env.local."
    exit 1
    ;;
esac

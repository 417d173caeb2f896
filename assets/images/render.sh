#!/bin/sh
# Draws the PNGs beside this file from mark.svg. Needs Chromium and ImageMagick,
# whose own SVG renderer gets the skew wrong. Arguments are passed to Chromium.
set -eu
cd "$(dirname "$0")"
indigo="#4F46E5"

# The adaptive icon's foreground and monochrome layers.
chromium --headless --default-background-color=00000000 \
  --window-size=1400,1400 --screenshot="$PWD/mark.png" "$@" mark.svg
convert mark.png -crop 1080x1080+0+0 +repage -fill white -colorize 100 \
  -strip -define png:color-type=6 mark.png

# The icon and splash: the middle two thirds, which is what a launcher shows.
# It is opaque because Expo gives a transparent splash a dark fringe.
convert mark.png -gravity center -crop 720x720+0+0 +repage \
  -background "$indigo" -flatten -strip PNG8:icon.png

convert -size 660x660 xc:none -fill "$indigo" \
  -draw "roundrectangle 0,0 659,659 140,140" \
  mark.png -gravity center -composite -resize 48x48 -strip PNG32:favicon.png

#!/usr/bin/env bash
# Renders mark.svg to the icons in sources/assets/images. Requires ImageMagick and FFmpeg with librsvg.
set -euo pipefail
cd "$(dirname "$0")"
output_directory=../../sources/assets/images

# Usage: render_icon MARK_SIZE_PX [IMAGEMAGICK_OPTION...] OUTPUT_PATH
render_icon() {
    ffmpeg -loglevel error -i mark.svg -vf unpremultiply=inplace=1 -c:v png -f image2pipe - |
        convert png:- -resize "$1" -background none -gravity center -extent 1024x1024 -strip "${@:2}"
}

render_icon 1024 -background '#070A0B' -flatten "PNG24:$output_directory/icon.png"
render_icon 1024 "PNG32:$output_directory/splash-icon.png"
# At 640 px the mark fits Android's safe zone, a circle of 66/108 of the image's width.
render_icon 640 "PNG32:$output_directory/adaptive-icon.png"
render_icon 640 -channel RGB -evaluate set 100% "PNG32:$output_directory/adaptive-icon-monochrome.png"

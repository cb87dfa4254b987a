#!/bin/sh
# Runs the XCTest suite of the iOS driver's Core package. Arguments are passed to `swift test`.
# Needs Swift, the zlib headers, unzip, and python3 with NumPy.
set -eu

exec swift test --disable-swift-testing --package-path "$(dirname "$0")/../modules/capture-engine/ios/Core" "$@"

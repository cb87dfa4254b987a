#!/bin/sh
# Checks the syntax and style of every Swift file of the iOS driver. It type-checks nothing, so it needs no Apple SDK.
set -eu

cd "$(dirname "$0")/../modules/capture-engine/ios"

run_on_sources() {
    find . -name .build -prune -o -name '*.swift' -exec "$@" {} +
}

run_on_sources swiftc -frontend -parse -swift-version 5
run_on_sources swift format lint --strict --parallel

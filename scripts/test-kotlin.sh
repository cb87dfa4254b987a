#!/usr/bin/env bash
# Compiles the Android driver's core and runs its JUnit tests. Requires kotlinc, java, ffmpeg and unzip.
set -euo pipefail
source "$(dirname "$0")/kotlin-core.sh"

test_sources="$ANDROID_MODULE/src/test/java"
test_jar="$BUILD_DIRECTORY/tests.jar"
compile_with_core "$test_sources" "$test_jar"

# The tests read ../test-vectors from the module's directory, which is also where Gradle runs them.
cd "$ANDROID_MODULE"
(cd "$test_sources" && find app -name '*Test.kt') | sort | sed 's/\.kt$//; s|/|.|g' |
    xargs java -classpath "$test_jar:$KOTLIN_CLASSPATH" org.junit.runner.JUnitCore

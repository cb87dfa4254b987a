# shellcheck shell=bash
# Sourced by the scripts that run the Android driver's core on a desktop JVM.

REPOSITORY_ROOT="$(cd "$(dirname "${BASH_SOURCE[0]}")/.." && pwd)"
ANDROID_MODULE="$REPOSITORY_ROOT/modules/capture-engine/android"
CORE_SOURCES="$ANDROID_MODULE/src/main/java/app/frustum/capture/core"
BUILD_DIRECTORY="$ANDROID_MODULE/build/jvm"

# JUnit 4, Hamcrest and Gson. The default is where Debian's junit4 and libgoogle-gson-java packages put them.
: "${KOTLIN_CLASSPATH:=/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar:/usr/share/java/gson.jar}"

# Compiles the core and source_directory into output_jar, unless the jar is newer than both.
compile_with_core() {
    local source_directory="$1" output_jar="$2"
    if [[ -f "$output_jar" && -z "$(find "$CORE_SOURCES" "$source_directory" -newer "$output_jar")" ]]; then
        return
    fi
    # The app is built with Kotlin 2.1, and its oldest Android version has no JDK API above Java 8.
    kotlinc -Werror -language-version 2.1 -api-version 2.1 -Xsuppress-version-warnings -Xjdk-release=8 \
        -classpath "$KOTLIN_CLASSPATH" -include-runtime -d "$output_jar" "$CORE_SOURCES" "$source_directory" >&2
}

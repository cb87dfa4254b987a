"""Run the tests in this directory. The arguments after `--` go to `unittest discover`."""

import sys
import unittest
from pathlib import Path

import bpy

sys.dont_write_bytecode = True
print(f"Testing on Blender {bpy.app.version_string}", file=sys.stderr)
arguments = ["discover", "--start-directory", str(Path(__file__).parent), *sys.argv[sys.argv.index("--") + 1 :]]
unittest.main(module=None, argv=["unittest", *arguments])

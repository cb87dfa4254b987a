"""The base class of the importer's tests, and access to the fixture packages."""

import contextlib
import io
import json
import os
import runpy
import sys
import tempfile
import unittest
import zipfile
from pathlib import Path
from typing import Any, NamedTuple
from unittest import mock

import bpy

JsonObject = dict[str, Any]

IMPORTER_PATH = Path(__file__).parents[1] / "import_take.py"
FIXTURE_DIRECTORY = Path(os.environ["FRUSTUM_FIXTURE_DIRECTORY"])
SYNTHETIC_SCENE: JsonObject = json.loads((Path(__file__).parent / "fixtures" / "scene.json").read_text())
ROTATIONS_DEGREES = (0, 90, 180, 270)


class ImporterResult(NamedTuple):
    exit_code: object
    stdout: str
    stderr: str

    @property
    def warnings(self) -> list[str]:
        return [line for line in self.stdout.splitlines() if line.startswith("Warning:")]


def run_importer(*arguments: object, script_path: Path = IMPORTER_PATH) -> ImporterResult:
    """Run the importer in this process, as `blender --python SCRIPT -- ARGUMENTS` does."""
    stdout, stderr = io.StringIO(), io.StringIO()
    exit_code: object = 0
    with (
        mock.patch.object(sys, "argv", ["blender", "--", *map(str, arguments)]),
        contextlib.redirect_stdout(stdout),
        contextlib.redirect_stderr(stderr),
    ):
        try:
            runpy.run_path(str(script_path), run_name="__main__")
        except SystemExit as error:
            exit_code = error.code
    return ImporterResult(exit_code, stdout.getvalue(), stderr.getvalue())


def get_active_scene() -> bpy.types.Scene:
    return bpy.context.window_manager.windows[0].scene


def truncate_file(path: Path) -> None:
    os.truncate(path, path.stat().st_size // 2)


def corrupt_zip_entry(zip_path: Path, name: str) -> None:
    """Invert one byte in the middle of an entry's data."""
    with zipfile.ZipFile(zip_path) as archive:
        entry = archive.getinfo(name)
    content = bytearray(zip_path.read_bytes())
    content[entry.header_offset + entry.compress_size // 2] ^= 0xFF
    zip_path.write_bytes(content)


class Package:
    """An unzipped take that a test can read and edit."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def read_manifest(self) -> JsonObject:
        return dict(json.loads((self.directory / "manifest.json").read_bytes()))

    def update_manifest(self, **fields: object) -> None:
        (self.directory / "manifest.json").write_text(json.dumps(self.read_manifest() | fields))

    def read_rows(self, name: str = "frames.jsonl") -> list[JsonObject]:
        return [json.loads(line) for line in (self.directory / name).read_bytes().splitlines()]

    def write_rows(self, rows: list[JsonObject]) -> None:
        (self.directory / "frames.jsonl").write_text("".join(f"{json.dumps(row)}\n" for row in rows))

    def update_row(self, row_index: int, **fields: object) -> None:
        rows = self.read_rows()
        rows[row_index].update(fields)
        self.write_rows(rows)

    def write_zip(self, zip_path: Path, prefix: str = "", separator: str = "/") -> Path:
        """Write an uncompressed ZIP whose entry names start with prefix."""
        with zipfile.ZipFile(zip_path, "a") as archive:
            for path in sorted(self.directory.rglob("*.*")):
                archive.write(path, prefix + separator.join(path.relative_to(self.directory).parts))
        return zip_path


class ImporterTestCase(unittest.TestCase):
    """Each test starts with Blender's default file and an empty directory."""

    def setUp(self) -> None:
        bpy.ops.wm.read_homefile(use_factory_startup=True)
        temporary_directory = tempfile.TemporaryDirectory()
        self.addCleanup(temporary_directory.cleanup)
        self.directory = Path(temporary_directory.name).resolve()

    def copy_fixture(self, name: str, file_name: str = "take.zip") -> Path:
        zip_path = self.directory / file_name
        zip_path.parent.mkdir(exist_ok=True)
        zip_path.write_bytes((FIXTURE_DIRECTORY / f"{name}.zip").read_bytes())
        return zip_path

    def extract_fixture(self, name: str) -> Package:
        with zipfile.ZipFile(FIXTURE_DIRECTORY / f"{name}.zip") as archive:
            archive.extractall(self.directory / name)
        return Package(self.directory / name)

    def import_scene(self, input_path: Path, *options: object) -> bpy.types.Scene:
        """Import a take that has to succeed without warnings, and return the active scene."""
        result = run_importer(input_path, *options)
        self.assertEqual((result.exit_code, result.stderr, result.warnings), (0, "", []))
        return get_active_scene()

    def import_fixture(self, name: str, *options: object) -> bpy.types.Scene:
        return self.import_scene(self.copy_fixture(name, f"{name}.zip"), *options)

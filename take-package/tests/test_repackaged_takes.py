"""Packages that were zipped, moved or saved again give the same scene as the clean package."""

import codecs
import zipfile
from collections.abc import Callable
from pathlib import Path

from inspection import describe_scene
from numpy.testing import assert_equal
from support import ImporterTestCase


class RepackagedTakeTest(ImporterTestCase):
    def setUp(self) -> None:
        super().setUp()
        self.package = self.extract_fixture("depth-0")
        self.expected = self.describe_import(self.package.directory)

    def describe_import(self, input_path: Path) -> dict[str, object]:
        return describe_scene(self.import_scene(input_path, "--patch-interval", 10))

    def assert_same_scene(self, input_path: Path) -> None:
        assert_equal(self.describe_import(input_path), self.expected)

    def edit_text_files(self, edit: Callable[[bytes], bytes]) -> None:
        for path in self.package.directory.glob("*.json*"):
            path.write_bytes(edit(path.read_bytes()))

    def test_zipped_by_finder(self) -> None:
        zip_path = self.package.write_zip(self.directory / "take.zip", prefix="My take/")
        with zipfile.ZipFile(zip_path, "a") as archive:
            for name in ("My take/", "My take/.DS_Store", "__MACOSX/", "__MACOSX/My take/._manifest.json"):
                archive.writestr(name, "")
        self.assert_same_scene(zip_path)

    def test_zipped_by_windows_with_a_top_level_directory(self) -> None:
        self.assert_same_scene(self.package.write_zip(self.directory / "take.zip", prefix="My take/"))

    def test_zipped_by_powershell_with_backslashes(self) -> None:
        self.assert_same_scene(self.package.write_zip(self.directory / "take.zip", prefix="take\\", separator="\\"))

    def test_unzipped_into_an_enclosing_directory(self) -> None:
        self.assert_same_scene(self.directory)

    def test_path_with_spaces_and_other_scripts(self) -> None:
        self.assert_same_scene(self.copy_fixture("depth-0", "Мои съёмки [1]/椅子 #2 🪑.zip"))

    def test_name_of_60_cjk_characters(self) -> None:
        self.assert_same_scene(self.copy_fixture("depth-0", f"a{'椅' * 59}.zip"))

    def test_crlf_line_ends(self) -> None:
        self.edit_text_files(lambda content: content.replace(b"\n", b"\r\n"))
        self.assert_same_scene(self.package.directory)

    def test_byte_order_mark(self) -> None:
        self.edit_text_files(lambda content: codecs.BOM_UTF8 + content)
        self.assert_same_scene(self.package.directory)

    def test_blank_lines(self) -> None:
        self.edit_text_files(lambda content: b"\n" + content.replace(b"\n", b"\n \t\n\n"))
        self.assert_same_scene(self.package.directory)

    def test_unknown_keys(self) -> None:
        self.package.update_manifest(exposure={"mode": "auto"})
        self.package.write_rows([row | {"iso": 100} for row in self.package.read_rows()])
        self.assert_same_scene(self.package.directory)

    def test_integers_saved_as_floats(self) -> None:
        self.package.update_manifest(fps=30.0, frameCount=60.0)
        self.package.update_row(1, frameIndex=1.0)
        self.assert_same_scene(self.package.directory)

    def test_later_minor_version(self) -> None:
        self.package.update_manifest(formatVersion="1.12")
        self.assert_same_scene(self.package.directory)

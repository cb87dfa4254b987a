from pathlib import Path

import bpy
from support import ImporterTestCase


def get_movie_directory(scene: bpy.types.Scene) -> Path:
    return Path(bpy.path.abspath(scene.active_clip.filepath)).resolve().parent


class ExtractionTest(ImporterTestCase):
    def test_zip_is_extracted_beside_itself(self) -> None:
        self.assertEqual(get_movie_directory(self.import_fixture("irregular")), self.directory / "irregular")

    def test_zip_is_extracted_beside_the_output(self) -> None:
        scene = self.import_fixture("irregular", "--output", self.directory / "project" / "take.blend")
        self.assertEqual(get_movie_directory(scene), self.directory / "project" / "irregular")

    def test_identical_extraction_is_reused(self) -> None:
        directory = self.extract_fixture("irregular").directory
        self.assertEqual(get_movie_directory(self.import_fixture("irregular")), directory)

    def test_another_take_of_the_same_name_is_not_overwritten(self) -> None:
        movie_path = self.extract_fixture("depth-0").directory / "movie.mov"
        expected = movie_path.read_bytes()

        scene = self.import_scene(self.copy_fixture("irregular", "depth-0.zip"))

        self.assertEqual(movie_path.read_bytes(), expected)
        self.assertEqual(get_movie_directory(scene), self.directory / "depth-0 2")

    def test_edit_that_keeps_the_file_size_is_neither_overwritten_nor_imported(self) -> None:
        manifest_path = self.extract_fixture("irregular").directory / "manifest.json"
        edited_text = manifest_path.read_text().replace('"fps": 30', '"fps": 25')
        manifest_path.write_text(edited_text)

        scene = self.import_fixture("irregular")

        self.assertIn('"fps": 25', manifest_path.read_text())
        self.assertEqual(scene.render.fps, 30)

    def test_file_with_the_name_of_the_directory_is_not_overwritten(self) -> None:
        (self.directory / "irregular").write_text("notes")

        self.import_fixture("irregular")

        self.assertEqual((self.directory / "irregular").read_text(), "notes")

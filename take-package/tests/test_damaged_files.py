"""A damaged media file gives a warning that names it, and the rest is imported."""

import shutil
from pathlib import Path

import bpy
import numpy as np
from inspection import get_camera_curves, get_patches, read_property
from support import ImporterTestCase, corrupt_zip_entry, get_active_scene, run_importer, truncate_file

PATCH_NAMES = [f"{index:06d}" for index in range(0, 60, 3)]


class DamagedFileTest(ImporterTestCase):
    def setUp(self) -> None:
        super().setUp()
        self.package = self.extract_fixture("depth-0")

    def import_with_warning(self, file_name: str, zip_path: Path | None = None) -> bpy.types.Scene:
        result = run_importer(zip_path or self.package.directory, "--stride", 4)
        self.assertEqual((result.exit_code, result.stderr), (0, ""))
        self.assertEqual({file_name in warning for warning in result.warnings}, {True}, result.warnings)
        return get_active_scene()

    def assert_patch_skipped(self, file_name: str, zip_path: Path | None = None) -> None:
        patches = get_patches(self.import_with_warning(file_name, zip_path))
        expected = [name for name in PATCH_NAMES if name != Path(file_name).stem]
        self.assertEqual([patch.name for patch in patches], expected)

    def assert_patch_gray(self, file_name: str) -> None:
        patches = get_patches(self.import_with_warning(file_name))
        colors = [read_property(patch.data.color_attributes[0].data, "color", 4) for patch in patches]
        expected = [name == Path(file_name).stem for name in PATCH_NAMES]
        self.assertEqual([np.allclose(patch_colors[:, :3], 0.5) for patch_colors in colors], expected)

    def assert_background_skipped(self) -> None:
        scene = self.import_with_warning("movie.mov")
        self.assertEqual((len(scene.camera.data.background_images), len(bpy.data.movieclips)), (0, 0))
        self.assertEqual([patch.name for patch in get_patches(scene)], PATCH_NAMES)

    def test_missing_depth_file(self) -> None:
        (self.package.directory / "depth/000003.npy").unlink()
        self.assert_patch_skipped("depth/000003.npy")

    def test_truncated_depth_file(self) -> None:
        truncate_file(self.package.directory / "depth/000003.npy")
        self.assert_patch_skipped("depth/000003.npy")

    def test_empty_depth_file(self) -> None:
        (self.package.directory / "depth/000000.npy").write_bytes(b"")
        self.assert_patch_skipped("depth/000000.npy")

    def test_transposed_depth_file(self) -> None:
        path = self.package.directory / "depth/000003.npy"
        np.save(path, np.load(path).T)
        self.assert_patch_skipped("depth/000003.npy")

    def test_depth_file_in_integer_millimetres(self) -> None:
        path = self.package.directory / "depth/000003.npy"
        np.save(path, (np.load(path) * 1000).astype(np.uint16))
        self.assert_patch_skipped("depth/000003.npy")

    def test_depth_file_with_a_wrong_checksum_in_the_zip(self) -> None:
        zip_path = self.package.write_zip(self.directory / "take.zip")
        corrupt_zip_entry(zip_path, "depth/000003.npy")
        self.assert_patch_skipped("depth/000003.npy", zip_path)

    def test_missing_confidence_file(self) -> None:
        (self.package.directory / "confidence/000057.npy").unlink()
        self.assert_patch_skipped("confidence/000057.npy")

    def test_missing_jpeg(self) -> None:
        (self.package.directory / "color/000000.jpg").unlink()
        self.assert_patch_gray("color/000000.jpg")

    def test_truncated_jpeg(self) -> None:
        truncate_file(self.package.directory / "color/000003.jpg")
        self.assert_patch_gray("color/000003.jpg")

    def test_jpeg_without_its_header(self) -> None:
        path = self.package.directory / "color/000003.jpg"
        path.write_bytes(path.read_bytes()[1000:])
        self.assert_patch_gray("color/000003.jpg")

    def test_missing_movie(self) -> None:
        (self.package.directory / "movie.mov").unlink()
        self.assert_background_skipped()

    def test_unreadable_movie(self) -> None:
        truncate_file(self.package.directory / "movie.mov")
        self.assert_background_skipped()

    def test_movie_of_another_length(self) -> None:
        shutil.copy(self.extract_fixture("irregular").directory / "movie.mov", self.package.directory)
        self.assertEqual(self.import_with_warning("movie.mov has 90 frames").frame_end, 60)

    def test_missing_last_rows(self) -> None:
        self.package.write_rows(self.package.read_rows()[:40])
        scene = self.import_with_warning("frames.jsonl has 40 rows")
        self.assertEqual(len(get_camera_curves(scene)[0].keyframe_points), 40)

    def test_warnings_after_the_twentieth_are_counted(self) -> None:
        directory = self.extract_fixture("depth-10s").directory
        shutil.rmtree(directory / "depth")
        self.assertEqual(run_importer(directory).warnings[20:], ["Warning: 80 more warnings are not listed"])

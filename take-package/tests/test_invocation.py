import contextlib
import io
import itertools
import runpy
import subprocess
import sys
from pathlib import Path
from unittest import mock

import bpy
from inspection import describe_scene, get_patches
from numpy.testing import assert_equal
from support import IMPORTER_PATH, ImporterTestCase, get_active_scene, run_importer


class CommandLineTest(ImporterTestCase):
    def test_scene_is_named_after_the_input(self) -> None:
        self.assertEqual(self.import_scene(self.copy_fixture("irregular", "Kitchen v1.2.zip")).name, "Kitchen v1.2")

    def test_input_defaults_to_the_directory_of_the_script(self) -> None:
        run_importer(script_path=self.extract_fixture("irregular").directory / "import_take.py")
        self.assertEqual(get_active_scene().name, "irregular")

    def test_existing_scene_is_unchanged(self) -> None:
        scene = get_active_scene()
        scene.objects["Cube"].name = "000000"

        def describe_objects() -> list[object]:
            return [(item.name, item.data, item.parent, item.matrix_world.copy()) for item in scene.objects]

        expected = describe_objects()
        self.import_fixture("depth-0")

        self.assertEqual(describe_objects(), expected)
        self.assertEqual((scene.camera.name, scene.render.fps, scene.frame_end), ("Camera", 24, 250))

    def test_importing_twice_gives_two_equal_scenes(self) -> None:
        first_scene, second_scene = self.import_fixture("depth-0"), self.import_fixture("depth-0")

        self.assertTrue(set(first_scene.objects).isdisjoint(second_scene.objects))
        assert_equal(describe_scene(second_scene), describe_scene(first_scene))

    def test_saved_file_opens_in_color_through_the_camera(self) -> None:
        self.import_fixture("depth-0", "--output", self.directory / "take.blend")
        bpy.ops.wm.open_mainfile(filepath=str(self.directory / "take.blend"), load_ui=True)

        areas = bpy.context.window_manager.windows[0].screen.areas
        viewport = next(area.spaces.active for area in areas if area.type == "VIEW_3D")
        self.assertEqual((viewport.shading.color_type, viewport.region_3d.view_perspective), ("VERTEX", "CAMERA"))

    def test_saved_file_keeps_its_movie_when_its_directory_moves(self) -> None:
        self.import_fixture("irregular", "--output", self.directory / "project" / "take.blend")
        moved_directory = (self.directory / "project").rename(self.directory / "moved")

        bpy.ops.wm.open_mainfile(filepath=str(moved_directory / "take.blend"))

        clip = get_active_scene().camera.data.background_images[0].clip
        self.assertTrue(Path(bpy.path.abspath(clip.filepath)).samefile(moved_directory / "irregular" / "movie.mov"))

    def test_existing_output_is_kept_as_a_backup(self) -> None:
        (self.directory / "take.blend").write_text("earlier work")

        self.import_fixture("irregular", "--output", self.directory / "take.blend")

        self.assertEqual((self.directory / "take.blend1").read_text(), "earlier work")

    def test_summary_describes_the_import(self) -> None:
        package = self.extract_fixture("irregular")
        package.update_manifest(notes=["gps: no fix"])

        self.assertEqual(
            run_importer(package.directory).stdout.splitlines(),
            [
                f'Imported scene "irregular" from {package.directory}',
                "Camera: 57 keyframes in 90 frames, 1280x720 at 30 fps",
                "Tracking gaps: 2, pose discontinuities: 1",
                "Note: 'gps: no fix'",
                "Patches: none, because a pose-only take has no measured geometry",
                "Nothing was saved; pass --output FILE.blend to keep the scene",
            ],
        )

    def test_long_import_prints_progress(self) -> None:
        with mock.patch("time.monotonic", side_effect=itertools.count()):
            result = run_importer(self.copy_fixture("depth-0"))

        self.assertRegex(result.stdout, r"(?s)Extracting files: \d+ of 67.*Building patches: \d+ of 20")

    def test_help_lists_the_options(self) -> None:
        self.assertIn("--patch-interval N", run_importer("--help").stdout)

    def test_error_ends_a_background_blender_with_exit_code_1(self) -> None:
        command = [bpy.app.binary_path, "--background", "--factory-startup", "--python", IMPORTER_PATH, "--"]

        process = subprocess.run([*command, self.directory / "absent.zip"], capture_output=True, text=True)

        self.assertEqual(process.returncode, 1)
        self.assertIn("absent.zip does not exist", process.stderr)

    def test_unexpected_exception_gives_exit_code_1(self) -> None:
        with mock.patch("shutil.disk_usage", side_effect=MemoryError):
            result = run_importer(self.copy_fixture("irregular"))

        self.assertEqual((result.exit_code, result.stderr.splitlines()[-1]), (1, "MemoryError"))


def run_text(text: bpy.types.Text) -> None:
    with bpy.context.temp_override(edit_text=text):
        bpy.ops.text.run_script()


class InteractiveTest(ImporterTestCase):
    def open_importer_text(self) -> bpy.types.Text:
        return bpy.data.texts.load(str(self.extract_fixture("depth-0").directory / "import_take.py"))

    def test_text_editor_imports_the_directory_of_the_opened_file(self) -> None:
        run_text(self.open_importer_text())
        self.assertEqual((get_active_scene().name, len(get_patches(get_active_scene()))), ("depth-0", 20))

    def test_text_editor_resolves_a_path_that_is_relative_to_a_saved_file(self) -> None:
        text = self.open_importer_text()
        bpy.ops.wm.save_as_mainfile(filepath=str(self.directory / "project.blend"))

        run_text(text)

        self.assertEqual((text.filepath[:2], get_active_scene().name), ("//", "depth-0"))

    def test_error_is_shown_without_quitting_blender(self) -> None:
        main = runpy.run_path(str(IMPORTER_PATH))["main"]
        show_popup = mock.Mock()

        with (
            mock.patch.dict(main.__globals__, show_popup=show_popup),
            mock.patch.object(sys, "argv", ["blender", "--", "--unknown"]),
            contextlib.redirect_stderr(io.StringIO()),
        ):
            main(is_interactive=True)

        show_popup.assert_called_once_with(["Error: unrecognized arguments: --unknown"], "ERROR")

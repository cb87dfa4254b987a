"""The specification's acceptance checks that concern the package, each named by its number."""

import subprocess
import zipfile

import bpy
from inspection import get_camera_curves, get_patches
from support import ImporterTestCase, get_active_scene


class AcceptanceTest(ImporterTestCase):
    def list_zip_entries(self, name: str) -> list[str]:
        with zipfile.ZipFile(self.copy_fixture(name)) as archive:
            return archive.namelist()

    def import_in_new_blender(self, name: str) -> bpy.types.Scene:
        """Run the package's own importer on its ZIP in another process, and open the saved file."""
        script_path = self.extract_fixture(name).directory / "import_take.py"
        output_path = self.directory / "result.blend"
        command = [bpy.app.binary_path, "--background", "--factory-startup", "--python", script_path, "--"]
        subprocess.run([*command, self.copy_fixture(name), "--output", output_path], check=True, capture_output=True)
        bpy.ops.wm.open_mainfile(filepath=str(output_path))
        return get_active_scene()

    def test_check_3_pose_only_zip_has_no_depth(self) -> None:
        self.assertEqual([name for name in self.list_zip_entries("pose-only-10s") if "/" in name], [])
        self.assertIs(self.extract_fixture("pose-only-10s").read_manifest()["hasDepth"], False)

    def test_check_4_depth_zip_has_three_files_for_each_depth_row(self) -> None:
        depth_rows = [row for row in self.extract_fixture("depth-10s").read_rows() if row["depthFile"]]
        expected = [row[key] for row in depth_rows for key in ("depthFile", "confidenceFile", "colorRefFile")]

        self.assertEqual(len(depth_rows), 100)
        self.assertCountEqual([name for name in self.list_zip_entries("depth-10s") if "/" in name], expected)

    def test_check_7_gps_rows_have_position_altitude_speed_and_accuracy(self) -> None:
        fix = {"lat": 48.8584, "lon": 2.2945, "altitudeM": 35, "speedMps": 0.45, "hAccM": 5, "vAccM": 3}

        rows = self.extract_fixture("depth-10s").read_rows("gps.jsonl")

        self.assertEqual(rows, [{"t": second, **fix} for second in range(10)])

    def test_check_9_each_camera_channel_has_one_keyframe_per_accepted_frame(self) -> None:
        rows = self.extract_fixture("irregular").read_rows()
        expected_frames = [row["frameIndex"] + 1 for row in rows if row["accepted"]]

        curves = get_camera_curves(self.import_in_new_blender("irregular"))

        self.assertLess(len(expected_frames), len(rows))
        self.assertEqual([[point.co.x for point in curve.keyframe_points] for curve in curves], [expected_frames] * 10)

    def test_check_10_each_depth_frame_becomes_a_patch_named_by_its_frame_index(self) -> None:
        patches = get_patches(self.import_in_new_blender("depth-10s"))

        self.assertEqual([patch.name for patch in patches], [f"{index:06d}" for index in range(0, 300, 3)])
        self.assertGreater(min(len(patch.data.polygons) for patch in patches), 5000)

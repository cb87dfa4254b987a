"""Run the examples and recipes of the README that is inside a package."""

import doctest
import json
import os
import re
import subprocess
import sys
from pathlib import Path
from typing import Any
from unittest import mock

import numpy as np
from inspection import (
    Array,
    decode_frame_index,
    find_marker_pixel,
    measure_max_scene_distance,
    project_point,
    read_image,
)
from mathutils import Quaternion
from numpy.testing import assert_allclose
from support import SYNTHETIC_SCENE, ImporterTestCase, Package

MARKER = SYNTHETIC_SCENE["marker"]


def read_code_block(package: Package, language: str, prefix: str = "") -> str:
    readme = (package.directory / "README.md").read_text(encoding="utf-8")
    blocks: list[str] = re.findall(rf"^```{language}\n(.*?)^```$", readme, flags=re.MULTILINE | re.DOTALL)
    (block,) = (block for block in blocks if block.startswith(prefix))
    return block


def run_recipe(package: Package, file_name: str) -> None:
    recipe = read_code_block(package, "python", f"# {file_name}\n")
    (package.directory / file_name).write_text(recipe, encoding="utf-8")
    process = subprocess.run([sys.executable, file_name], cwd=package.directory, capture_output=True, text=True)
    if process.returncode != 0:
        raise RuntimeError(process.stderr)


def read_ply(path: Path) -> tuple[Array, Array]:
    """Return the positions and colors of a binary PLY, in the layout that its header declares."""
    header, body = path.read_bytes().split(b"end_header\n", 1)
    types = {"float": "<f4", "uchar": "u1"}
    layout = [(name, types[type_name]) for type_name, name in re.findall(r"property (\w+) (\w+)", header.decode())]
    vertices = np.frombuffer(body, layout).reshape(int(re.findall(rb"element vertex (\d+)", header)[0]))
    return np.array(vertices[["x", "y", "z"]].tolist()), np.array(vertices[["red", "green", "blue"]].tolist())


def read_colmap_records(path: Path) -> list[list[str]]:
    return [line.split() for line in path.read_text().splitlines() if line]


class ExampleTest(ImporterTestCase):
    def run_projection_example(self, package: Package) -> dict[str, Any]:
        """Check the output of each statement, and return the example's variables."""
        example = doctest.DocTestParser().get_doctest(read_code_block(package, "pycon"), {}, "README.md", None, None)
        failures: list[str] = []
        doctest.DocTestRunner(verbose=False).run(example, out=failures.append, clear_globs=False)
        self.assertEqual(failures, [])
        return example.globs

    def test_projection_example_agrees_with_the_imported_camera(self) -> None:
        package = self.extract_fixture("two-revolutions")
        values = self.run_projection_example(package)
        intrinsics = package.read_manifest()["resolution"] | {key: values[key] for key in ("fx", "fy", "cx", "cy")}
        camera = {"transform": values["transform"], "intrinsics": intrinsics}
        package.write_rows([row | camera for row in package.read_rows()])

        pixel = project_point(self.import_scene(package.directory), 0, values["world_point"])

        assert_allclose(pixel, (values["u"], values["v"]), atol=0.05)

    def test_ffmpeg_example_extracts_frame_42(self) -> None:
        package = self.extract_fixture("pose-only-10s")
        command = read_code_block(package, "sh", "ffmpeg").split()

        subprocess.run(command, cwd=package.directory, check=True, capture_output=True)

        self.assertEqual(decode_frame_index(read_image(package.directory / "frame.png")), 42)


class PointCloudRecipeTest(ImporterTestCase):
    def export_point_cloud(self, name: str) -> tuple[Array, Array]:
        package = self.extract_fixture(name)
        run_recipe(package, "export_point_cloud.py")
        return read_ply(package.directory / "point_cloud.ply")

    def test_points_are_on_the_scene(self) -> None:
        positions, _ = self.export_point_cloud("depth-90")
        self.assertLess(measure_max_scene_distance(positions), 0.002)

    def test_marker_color_is_at_the_marker_position(self) -> None:
        positions, colors = self.export_point_cloud("depth-180")
        marker_positions = positions[np.abs(colors - MARKER["color"]).max(axis=1) < 30]

        assert_allclose(marker_positions.mean(axis=0), MARKER["center"], atol=0.003)

    def test_pose_only_take_is_refused(self) -> None:
        with self.assertRaisesRegex(RuntimeError, r"\AThis take is pose-only"):
            self.export_point_cloud("irregular")


class ReconstructionRecipeTest(ImporterTestCase):
    def extract_sparse_take(self) -> Package:
        """Extract a pose-only take with nine rows, because a recipe starts FFmpeg once for each."""
        package = self.extract_fixture("pose-only-10s")
        package.write_rows(package.read_rows()[::38])
        return package

    def assert_marker_at(self, image_path: Path, corner_origin_pixel: tuple[float, float]) -> None:
        assert_allclose(np.subtract(corner_origin_pixel, 0.5), find_marker_pixel(read_image(image_path)), atol=1)

    def test_colmap_model_projects_the_marker_onto_its_images(self) -> None:
        package = self.extract_sparse_take()
        run_recipe(package, "export_colmap.py")
        cameras = read_colmap_records(package.directory / "colmap/sparse/cameras.txt")
        images = read_colmap_records(package.directory / "colmap/sparse/images.txt")
        intrinsics_by_id = {camera[0]: np.array(camera[4:], dtype=float) for camera in cameras}

        self.assertEqual(len(images), 9)
        for _, *pose_fields, camera_id, name in images:
            pose = np.array(pose_fields, dtype=float)
            x, y, z = np.array(Quaternion(pose[:4]).to_matrix()) @ MARKER["center"] + pose[4:]
            fx, fy, cx, cy = intrinsics_by_id[camera_id]
            self.assert_marker_at(package.directory / "colmap/images" / name, (cx + fx * x / z, cy + fy * y / z))

    def test_nerfstudio_transforms_project_the_marker_onto_their_images(self) -> None:
        package = self.extract_sparse_take()
        run_recipe(package, "export_nerfstudio.py")
        frames = json.loads((package.directory / "nerfstudio/transforms.json").read_text())["frames"]

        self.assertEqual(len(frames), 9)
        for frame in frames:
            x, y, z, _ = np.linalg.inv(frame["transform_matrix"]) @ [*MARKER["center"], 1]
            pixel = (frame["cx"] - frame["fl_x"] * x / z, frame["cy"] + frame["fl_y"] * y / z)
            self.assert_marker_at(package.directory / "nerfstudio" / frame["file_path"], pixel)

    def list_extracted_frames(self, name: str, file_name: str) -> list[int]:
        """Run a recipe without FFmpeg, and return the indices of the frames that it asks for."""
        package = self.extract_fixture(name)
        self.addCleanup(os.chdir, Path.cwd())
        os.chdir(package.directory)
        with mock.patch("subprocess.run") as run:
            exec(read_code_block(package, "python", f"# {file_name}\n"), {})
        return [int(Path(call.args[0][-1]).stem) for call in run.call_args_list]

    def test_only_accepted_frames_are_exported(self) -> None:
        expected = [row["frameIndex"] for row in self.extract_fixture("irregular").read_rows() if row["accepted"]]
        for file_name in ("export_colmap.py", "export_nerfstudio.py"):
            with self.subTest(file_name):
                self.assertEqual(self.list_extracted_frames("irregular", file_name), expected)

    def test_long_take_gives_300_evenly_spaced_frames(self) -> None:
        for file_name in ("export_colmap.py", "export_nerfstudio.py"):
            with self.subTest(file_name):
                frame_indices = self.list_extracted_frames("pose-only-10s", file_name)
                assert_allclose(frame_indices, np.linspace(0, 304, 300), atol=0.5)

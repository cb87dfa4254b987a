import numpy as np
from inspection import evaluate_camera, find_marker_pixel, project_point, render_background
from numpy.testing import assert_allclose, assert_array_equal
from support import ROTATIONS_DEGREES, SYNTHETIC_SCENE, ImporterTestCase, JsonObject


def back_project_pixel(row: JsonObject, u: float, v: float, z: float) -> list[float]:
    fx, fy, cx, cy = (row["intrinsics"][key] for key in ("fx", "fy", "cx", "cy"))
    world_from_camera = np.reshape(row["transform"], (4, 4), order="F")
    return list(world_from_camera[:3] @ [(u - cx) * z / fx, (cy - v) * z / fy, -z, 1])


class CameraTest(ImporterTestCase):
    def test_image_corners_reproject_within_a_twentieth_of_a_pixel_in_every_frame(self) -> None:
        for name in ("depth-0", "depth-90", "depth-180", "depth-270", "two-revolutions"):
            with self.subTest(name):
                package = self.extract_fixture(name)
                scene = self.import_scene(package.directory)
                corners = [(u, v) for u in (0, scene.render.resolution_x) for v in (0, scene.render.resolution_y)]
                for row in package.read_rows():
                    points = [back_project_pixel(row, u, v, z=2) for u, v in corners]
                    pixels = [project_point(scene, row["frameIndex"], point) for point in points]
                    assert_allclose(pixels, corners, atol=0.05)

    def test_world_point_lands_on_its_image_feature_at_every_rotation(self) -> None:
        for degrees in ROTATIONS_DEGREES:
            with self.subTest(degrees=degrees):
                package = self.extract_fixture(f"depth-{degrees}")
                scene = self.import_scene(package.directory)

                marker_pixel = find_marker_pixel(render_background(scene, 20, self.directory))

                self.assertEqual(package.read_manifest()["rotationDegrees"], degrees)
                assert_allclose(project_point(scene, 20, SYNTHETIC_SCENE["marker"]["center"]), marker_pixel, atol=1)

    def test_camera_is_upright_at_every_rotation(self) -> None:
        for degrees in ROTATIONS_DEGREES:
            with self.subTest(degrees=degrees):
                camera = self.import_fixture(f"depth-{degrees}", "--no-patches").camera
                assert_allclose(np.degrees(camera.matrix_world.to_euler()), (60, 0, 0), atol=0.001)

    def test_rotation_between_keyframes_takes_the_shorter_arc(self) -> None:
        scene = self.import_fixture("two-revolutions")

        quaternions = np.array([evaluate_camera(scene, frame)[3:7] for frame in range(1, 61)])

        self.assertGreater((quaternions[1:] * quaternions[:-1]).sum(axis=1).min(), 0.99)

    def test_camera_holds_across_repeated_frames(self) -> None:
        scene = self.import_fixture("irregular")
        assert_array_equal(evaluate_camera(scene, 23), evaluate_camera(scene, 20))

    def test_camera_moves_linearly_across_a_tracking_gap(self) -> None:
        scene = self.import_fixture("irregular")
        expected = np.linspace(evaluate_camera(scene, 30), evaluate_camera(scene, 41), 12)

        assert_allclose([evaluate_camera(scene, frame) for frame in range(30, 42)], expected, atol=1e-5)

    def test_near_clip_keeps_close_subjects(self) -> None:
        self.assertAlmostEqual(self.import_fixture("irregular").camera.data.clip_start, 0.01)

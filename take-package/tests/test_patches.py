import bpy
import numpy as np
from inspection import (
    Array,
    find_marker_pixel,
    get_patches,
    measure_max_scene_distance,
    measure_surface_distances,
    read_colors,
    read_face_corners,
    read_positions,
    read_property,
    render_background,
    render_scene,
)
from numpy.testing import assert_allclose
from support import ROTATIONS_DEGREES, SYNTHETIC_SCENE, ImporterTestCase, Package, run_importer

# Half a float16 step at a depth of 2 to 4 m, along the longest ray.
FLOAT16_TOLERANCE_M = 0.0013
DEPTH_HEIGHT, DEPTH_WIDTH = 81, 144


class PatchGeometryTest(ImporterTestCase):
    def test_vertices_are_on_the_scene_within_float16_precision_at_every_rotation(self) -> None:
        for degrees in ROTATIONS_DEGREES:
            with self.subTest(degrees=degrees):
                positions = read_positions(self.import_fixture(f"depth-{degrees}"))
                self.assertLess(measure_max_scene_distance(positions), FLOAT16_TOLERANCE_M)

    def test_floor_is_level_although_the_take_starts_pitched_by_30_degrees(self) -> None:
        positions = read_positions(self.import_fixture("depth-90"))
        floor_heights = positions[positions[:, 2] > SYNTHETIC_SCENE["box"]["max"][2] + 0.01, 1]

        self.assertGreater(len(floor_heights), 10_000)
        self.assertLess(np.abs(floor_heights).max(), FLOAT16_TOLERANCE_M)

    def test_no_face_connects_the_box_to_the_wall_at_any_stride(self) -> None:
        for stride in (1, 3, 11):
            with self.subTest(stride=stride):
                corners = read_face_corners(self.import_fixture("depth-0", "--stride", stride))
                distances = measure_surface_distances(corners)
                touches_box, touches_wall = ((distances[name] < 0.01).any(axis=1) for name in ("box", "wall"))

                self.assertTrue(touches_box.any() and touches_wall.any())
                self.assertFalse((touches_box & touches_wall).any())

    def test_default_confidence_is_medium_or_high(self) -> None:
        x, y, z = read_positions(self.import_fixture("depth-0")).T
        floor_x = x[(y < 0.01) & (z > -1.9)]

        self.assertAlmostEqual(floor_x.min(), SYNTHETIC_SCENE["floor"]["lowConfidenceMaxX"], delta=0.01)
        self.assertGreater(floor_x.max(), SYNTHETIC_SCENE["floor"]["mediumConfidenceMinX"] + 0.5)

    def test_min_confidence_2_leaves_out_medium_confidence(self) -> None:
        x, y, z = read_positions(self.import_fixture("depth-0", "--min-confidence", 2)).T
        floor_x = x[(y < 0.01) & (z > -1.9)]

        self.assertAlmostEqual(floor_x.max(), SYNTHETIC_SCENE["floor"]["mediumConfidenceMinX"], delta=0.01)

    def test_meshes_need_no_correction_by_blender(self) -> None:
        patches = get_patches(self.import_fixture("depth-0", "--stride", 2))
        self.assertEqual([patch.data.validate() for patch in patches], [False] * 20)

    def test_normals_face_the_camera(self) -> None:
        scene = self.import_fixture("depth-0")
        polygons = get_patches(scene)[0].data.polygons
        directions = np.array(scene.camera.location) - read_property(polygons, "center", 3)

        self.assertGreater((directions * read_property(polygons, "normal", 3)).sum(axis=1).min(), 0)

    def test_camera_and_patches_share_one_parent_empty(self) -> None:
        scene = self.import_fixture("depth-0")

        self.assertEqual(scene.camera.parent.type, "EMPTY")
        self.assertEqual({patch.parent for patch in get_patches(scene)}, {scene.camera.parent})


class EdgeFilterTest(ImporterTestCase):
    def import_depth_profile(self, column_depths: Array) -> bpy.types.Mesh:
        """Import one depth frame of high confidence whose rows all equal column_depths."""
        directory = self.extract_fixture("depth-0").directory
        np.save(directory / "depth/000000.npy", np.tile(column_depths, (DEPTH_HEIGHT, 1)).astype(np.float16))
        np.save(directory / "confidence/000000.npy", np.full((DEPTH_HEIGHT, DEPTH_WIDTH), 2, dtype=np.uint8))
        return get_patches(self.import_scene(directory, "--patch-interval", 20))[0].data

    def test_plane_at_a_grazing_angle_stays_whole(self) -> None:
        # The depth step reaches 7 pixel widths, as on a floor that is seen at 82°.
        mesh = self.import_depth_profile(1 / np.linspace(0.2, 2.2, DEPTH_WIDTH))
        self.assertEqual(len(mesh.polygons), (DEPTH_HEIGHT - 1) * (DEPTH_WIDTH - 1))

    def test_pixels_that_blend_across_an_edge_are_left_out(self) -> None:
        # Its steps of about 5 pixel widths are smaller than those of the grazing plane.
        mesh = self.import_depth_profile(np.interp(np.arange(DEPTH_WIDTH), [70, 74], [1.0, 1.2]))
        self.assertEqual(len(mesh.vertices), DEPTH_HEIGHT * (DEPTH_WIDTH - 3))

    def test_edge_in_front_of_a_grazing_plane_is_open_on_either_side(self) -> None:
        # The step at the edge is 5 pixel widths, and the plane behind it continues with similar steps.
        column_depths = 1 / np.interp(np.arange(DEPTH_WIDTH), [133, 134, 143], [1, 0.95, 0.68])
        for direction in (1, -1):
            with self.subTest(direction=direction):
                mesh = self.import_depth_profile(column_depths[::direction])
                # The Euler characteristic of a mesh without holes is its number of separate parts.
                self.assertEqual(len(mesh.vertices) - len(mesh.edges) + len(mesh.polygons), 2)

    def test_narrow_floating_strip_is_left_out(self) -> None:
        column_depths = np.full(DEPTH_WIDTH, 2.0)
        column_depths[70:73] = 1.5

        self.assertEqual(len(self.import_depth_profile(column_depths).vertices), DEPTH_HEIGHT * (DEPTH_WIDTH - 3))

    def test_frame_without_measurements_gives_an_empty_patch(self) -> None:
        for value in (0, -1, np.nan, np.inf):
            with self.subTest(value=value):
                self.assertEqual(len(self.import_depth_profile(np.full(DEPTH_WIDTH, value)).vertices), 0)


class PatchColorTest(ImporterTestCase):
    def test_marker_color_is_at_the_marker_position_at_every_rotation(self) -> None:
        marker = SYNTHETIC_SCENE["marker"]
        for degrees in ROTATIONS_DEGREES:
            with self.subTest(degrees=degrees):
                scene = self.import_fixture(f"depth-{degrees}")
                has_marker_color = np.abs(read_colors(scene) - marker["color"]).max(axis=1) < 10

                assert_allclose(read_positions(scene)[has_marker_color].mean(axis=0), marker["center"], atol=0.005)

    def test_rendered_patch_matches_the_movie_without_lights(self) -> None:
        scene = self.import_fixture("depth-90", "--patch-interval", 20)
        movie_image = render_background(scene, 0, self.directory)
        scene.render.engine = "CYCLES"
        scene.cycles.samples = 1
        scene.cycles.use_denoising = False

        rendered_image = render_scene(scene, self.directory)

        self.assertLess(np.median(np.abs(rendered_image - movie_image)), 6)
        assert_allclose(find_marker_pixel(rendered_image), find_marker_pixel(movie_image), atol=2)

    def test_patches_share_one_material(self) -> None:
        patches = get_patches(self.import_fixture("depth-0"))
        self.assertEqual(len({material for patch in patches for material in patch.data.materials}), 1)

    def test_no_color_option_builds_patches_without_color(self) -> None:
        patches = get_patches(self.import_fixture("depth-0", "--no-color"))
        self.assertEqual([len(patch.data.color_attributes) for patch in patches], [0] * 20)


class PatchSelectionTest(ImporterTestCase):
    def create_take_of_large_frames(self, depth_frame_count: int) -> Package:
        """Create a take whose depth frames have one million samples each, none of them measured."""
        package = self.extract_fixture("depth-0")
        row = package.read_rows()[0]
        row["depthIntrinsics"].update(width=1000, height=1000)
        np.save(package.directory / row["depthFile"], np.zeros((1000, 1000), dtype=np.float16))
        np.save(package.directory / row["confidenceFile"], np.zeros((1000, 1000), dtype=np.uint8))
        package.write_rows([row | {"frameIndex": index} for index in range(depth_frame_count)])
        package.update_manifest(frameCount=depth_frame_count)
        return package

    def test_default_stride_is_the_smallest_under_three_million_samples(self) -> None:
        for depth_frame_count, expected_stride in ((2, 1), (3, 2), (11, 2), (12, 3)):
            with self.subTest(depth_frame_count=depth_frame_count):
                result = run_importer(self.create_take_of_large_frames(depth_frame_count).directory)
                self.assertIn(f"stride {expected_stride}\n", result.stdout)

    def test_stride_4_has_no_suggestion(self) -> None:
        stdout = run_importer(self.create_take_of_large_frames(47).directory).stdout

        self.assertIn("stride 4\n", stdout)
        self.assertNotIn("--patch-interval", stdout)

    def test_stride_5_suggests_a_patch_interval(self) -> None:
        stdout = run_importer(self.create_take_of_large_frames(48).directory).stdout
        self.assertRegex(stdout, "stride 5\n.*--patch-interval 7\n")

    def test_patch_interval_lowers_the_default_stride(self) -> None:
        stdout = run_importer(self.create_take_of_large_frames(48).directory, "--patch-interval", 7).stdout
        self.assertIn("stride 2\n", stdout)

    def test_patch_interval_selects_every_nth_depth_frame(self) -> None:
        patches = get_patches(self.import_fixture("depth-0", "--patch-interval", 8))
        self.assertEqual([patch.name for patch in patches], ["000000", "000024", "000048"])

    def test_no_patches_option_imports_only_the_camera(self) -> None:
        scene = self.import_fixture("depth-0", "--no-patches")
        self.assertCountEqual([item.type for item in scene.objects], ["EMPTY", "CAMERA"])

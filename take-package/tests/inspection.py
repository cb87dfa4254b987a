"""Read an imported scene back from Blender. Positions are in the take's world, with Y up."""

from collections.abc import Sequence
from pathlib import Path
from typing import Any

import bpy
import numpy as np
from bpy_extras.object_utils import world_to_camera_view
from mathutils import Vector
from numpy.typing import NDArray
from support import SYNTHETIC_SCENE

Array = NDArray[Any]


def read_property(items: Any, name: str, column_count: int) -> Array:
    values = np.empty(len(items) * column_count, dtype=np.float32)
    items.foreach_get(name, values)
    return values.reshape(-1, column_count)


def get_camera_curves(scene: bpy.types.Scene) -> list[bpy.types.FCurve]:
    actions = [datablock.animation_data.action for datablock in (scene.camera, scene.camera.data)]
    owners = [action if hasattr(action, "fcurves") else action.layers[0].strips[0].channelbags[0] for action in actions]
    return [curve for owner in owners for curve in owner.fcurves]


def evaluate_camera(scene: bpy.types.Scene, frame: float) -> Array:
    return np.array([curve.evaluate(frame) for curve in get_camera_curves(scene)])


def get_strips(scene: bpy.types.Scene) -> Any:
    editor = scene.sequence_editor_create()
    return editor.strips if hasattr(editor, "strips") else editor.sequences


def get_patches(scene: bpy.types.Scene) -> list[bpy.types.Object]:
    return sorted((item for item in scene.objects if item.type == "MESH"), key=lambda patch: patch.name)


def read_patch_positions(patch: bpy.types.Object) -> Array:
    matrix = np.array(patch.matrix_world)
    x, y, z = (read_property(patch.data.vertices, "co", 3) @ matrix[:3, :3].T + matrix[:3, 3]).T
    return np.column_stack([x, z, -y])


def read_positions(scene: bpy.types.Scene) -> Array:
    return np.vstack([read_patch_positions(patch) for patch in get_patches(scene)])


def read_face_corners(scene: bpy.types.Scene) -> Array:
    """Return the four corner positions of every face."""
    faces = [
        read_patch_positions(patch)[read_property(patch.data.loops, "vertex_index", 1).astype(int).reshape(-1, 4)]
        for patch in get_patches(scene)
    ]
    return np.vstack(faces)


def read_colors(scene: bpy.types.Scene) -> Array:
    """Return each vertex's sRGB color, from 0 to 255."""
    attributes = [patch.data.color_attributes.active_color for patch in get_patches(scene)]
    return np.vstack([255 * read_property(attribute.data, "color_srgb", 4)[:, :3] for attribute in attributes])


def describe_scene(scene: bpy.types.Scene) -> dict[str, object]:
    """Return what two imports of the same take have in common."""
    return {
        "keyframes": [read_property(curve.keyframe_points, "co", 2) for curve in get_camera_curves(scene)],
        "positions": read_positions(scene),
        "colors": read_colors(scene),
        "movie_frame_count": scene.camera.data.background_images[0].clip.frame_duration,
        "timeline": (scene.frame_start, scene.frame_end, scene.render.fps),
    }


def project_point(scene: bpy.types.Scene, frame_index: int, world_point: Sequence[float]) -> tuple[float, float]:
    """Return the movie pixel at which Blender's camera sees world_point."""
    scene.frame_set(frame_index + 1)
    x, y, z = world_point
    view_point = world_to_camera_view(scene, scene.camera, Vector((x, -z, y)))
    return view_point.x * scene.render.resolution_x - 0.5, (1 - view_point.y) * scene.render.resolution_y - 0.5


def read_image(path: Path) -> Array:
    """Return RGB from 0 to 255, starting with the top row."""
    image = bpy.data.images.load(str(path))
    pixels = np.empty(len(image.pixels), dtype=np.float32)
    image.pixels.foreach_get(pixels)
    return 255 * pixels.reshape(image.size[1], image.size[0], 4)[::-1, :, :3]


def render_scene(scene: bpy.types.Scene, directory: Path) -> Array:
    scene.render.filepath = str(directory / "render.bmp")
    scene.render.image_settings.file_format = "BMP"
    bpy.ops.render.render(write_still=True, scene=scene.name)
    return read_image(directory / "render.bmp")


def render_background(scene: bpy.types.Scene, frame_index: int, directory: Path) -> Array:
    """Return the image of the camera's background clip at Blender frame frame_index + 1."""
    clip = scene.camera.data.background_images[0].clip
    strip = get_strips(scene).new_clip("Background", clip, 2, clip.frame_start)
    scene.frame_set(frame_index + 1)
    image = render_scene(scene, directory)
    get_strips(scene).remove(strip)
    return image


def decode_frame_index(image: Array) -> int:
    bit_count, bit_size = (SYNTHETIC_SCENE["frameCode"][key] for key in ("bitCount", "bitSizePixels"))
    is_set = image[bit_size // 2, bit_size // 2 :: bit_size, 0][:bit_count] > 128
    return int(is_set @ 2 ** np.arange(bit_count))


def find_marker_pixel(image: Array) -> tuple[float, float]:
    """Return the centroid of the yellow marker, the only surface that is bright in green and dark in blue."""
    green_threshold = (SYNTHETIC_SCENE["marker"]["color"][1] + SYNTHETIC_SCENE["floor"]["color"][1]) / 2
    v, u = np.nonzero((image[..., 1] > green_threshold) & (image[..., 2] < 128))
    return float(u.mean()), float(v.mean())


def measure_surface_distances(points: Array) -> dict[str, Array]:
    """Return the distance from each point to each surface of the synthetic scene."""
    box = SYNTHETIC_SCENE["box"]
    return {
        "floor": np.abs(points[..., 1]),
        "wall": np.abs(points[..., 2] - SYNTHETIC_SCENE["wall"]["z"]),
        "box": np.abs(np.maximum(box["min"] - points, points - box["max"]).max(axis=-1)),
    }


def measure_max_scene_distance(points: Array) -> float:
    return float(np.min(list(measure_surface_distances(points).values()), axis=0).max())

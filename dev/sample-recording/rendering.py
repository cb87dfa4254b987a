"""Render passes of the current scene with Cycles, as arrays whose first row is the top of the image."""

import tempfile
from collections.abc import Sequence
from pathlib import Path

import bpy
import numpy as np
from arrays import FloatArray
from camera import Intrinsics
from denoising import Denoiser
from mathutils import Matrix
from scene.geometry import add_object
from scene.shader_graph import ShaderGraph

DEPTH_MATERIAL_NAME = "Depth"


def configure_renderer() -> None:
    scene = bpy.context.scene
    scene.camera = add_object(bpy.data.cameras.new("Camera"))
    scene.camera.data.sensor_fit = "HORIZONTAL"
    scene.render.engine = "CYCLES"
    scene.render.use_persistent_data = True
    scene.render.image_settings.file_format = "OPEN_EXR"
    scene.render.image_settings.color_depth = "32"
    scene.render.image_settings.exr_codec = "NONE"
    # Without a pixel filter each pixel shows one surface, which reprojection requires.
    scene.cycles.filter_width = 0.01
    scene.cycles.use_denoising = scene.cycles.use_adaptive_sampling = scene.cycles.use_auto_tile = False
    scene.cycles.caustics_reflective = scene.cycles.caustics_refractive = False
    scene.cycles.max_bounces, scene.cycles.diffuse_bounces, scene.cycles.glossy_bounces = 5, 3, 2
    scene.cycles.sample_clamp_indirect = 5
    scene.use_nodes = True

    graph = ShaderGraph(DEPTH_MATERIAL_NAME)
    z_depth = graph.add_node("CameraData", {}).outputs["View Z Depth"]
    graph.set_output(graph.add_node("Emission", {"Color": z_depth}))
    graph.material.cycles.sample_as_light = False


def set_camera(pose: FloatArray, intrinsics: Intrinsics) -> None:
    scene = bpy.context.scene
    scene.camera.matrix_world = Matrix(pose.tolist())
    scene.camera.data.lens = intrinsics.fx * scene.camera.data.sensor_width / intrinsics.width
    scene.render.resolution_x, scene.render.resolution_y = intrinsics.width, intrinsics.height


def set_render_mode(is_depth: bool, sample_count: int) -> None:
    view_layer = bpy.context.view_layer
    material = bpy.data.materials[DEPTH_MATERIAL_NAME] if is_depth else None
    # Consecutive depth renders leave material_override untouched so that Cycles reuses the synchronized scene.
    if view_layer.material_override != material:
        view_layer.material_override = material
    view_layer.cycles.denoising_store_passes = not is_depth
    bpy.context.scene.render.use_compositing = not is_depth
    bpy.context.scene.cycles.samples = sample_count


def read_exr(path: Path) -> FloatArray:
    image = bpy.data.images.load(str(path))
    width, height = image.size
    pixels = np.empty(height * width * 4, np.float32)
    image.pixels.foreach_get(pixels)
    bpy.data.images.remove(image)
    return pixels.reshape(height, width, 4)[::-1, :, :3]


def render_passes(pass_names: Sequence[str]) -> list[FloatArray]:
    tree = bpy.context.scene.node_tree
    with tempfile.TemporaryDirectory() as directory:
        output = tree.nodes.new("CompositorNodeOutputFile")
        output.base_path = directory
        output.file_slots.clear()
        for name in pass_names:
            output.file_slots.new(name)
            tree.links.new(tree.nodes["Render Layers"].outputs[name], output.inputs[-1])
        bpy.ops.render.render()
        tree.nodes.remove(output)
        return [read_exr(Path(directory, f"{name}0001.exr")) for name in pass_names]


def render_color(pose: FloatArray, intrinsics: Intrinsics, sample_count: int, denoiser: Denoiser) -> FloatArray:
    """Return denoised linear RGB."""
    set_camera(pose, intrinsics)
    set_render_mode(is_depth=False, sample_count=sample_count)
    color, albedo, normal = render_passes(["Image", "Denoising Albedo", "Denoising Normal"])
    return denoiser.denoise_image(color, albedo, normal)


def render_depth(pose: FloatArray, intrinsics: Intrinsics) -> FloatArray:
    """Return the distance along the optical axis at each pixel centre."""
    set_camera(pose, intrinsics)
    set_render_mode(is_depth=True, sample_count=1)
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "depth.exr")
        bpy.context.scene.render.filepath = str(path)
        bpy.ops.render.render(write_still=True)
        return read_exr(path)[..., 0].copy()

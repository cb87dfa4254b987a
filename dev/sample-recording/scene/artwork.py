"""A framed watercolor of hills under a low sun."""

import bpy
import numpy as np
from arrays import FloatArray, apply_smoothstep
from bpy.types import Material
from mathutils import noise

from scene.geometry import Point, add_box, add_grid
from scene.materials import create_plain, create_wood
from scene.shader_graph import ShaderGraph, parse_color

PAINTING_WIDTH, PAINTING_HEIGHT = 0.3, 0.4
MAT_WIDTH, FRAME_WIDTH = 0.048, 0.015
TEXTURE_SIZE = 512
# (height as a fraction of the painting, ridge color, valley color), from the farthest to the nearest.
HILLS = (
    (0.56, "#C79A80", "#E0C3A2"),
    (0.45, "#B4694A", "#D9A878"),
    (0.33, "#667C7C", "#B2B29C"),
    (0.22, "#35525E", "#74898A"),
    (0.1, "#1F303E", "#334A56"),
)


def create_painting_pixels() -> FloatArray:
    steps = np.linspace(0, 1, TEXTURE_SIZE)
    u, v = np.meshgrid(steps, steps)
    pixels = np.tile(parse_color("#E4DAC4"), (TEXTURE_SIZE, TEXTURE_SIZE, 1))

    def blend_color(color: str, opacity: FloatArray) -> None:
        pixels[:] += (np.array(parse_color(color)) - pixels) * opacity[..., None]

    blend_color("#E6BE8C", apply_smoothstep(1, 0.5, v))
    sun_distance = np.hypot(u - 0.64, (v - 0.73) * PAINTING_HEIGHT / PAINTING_WIDTH)
    blend_color("#BE6234", apply_smoothstep(0.128, 0.123, sun_distance))
    for index, (height, ridge_color, valley_color) in enumerate(HILLS):
        ridge = height + 0.11 * np.array([noise.fractal((1.7 * x, 3.3 * index, 0.4), 1.15, 2, 6) for x in steps])
        blend_color(ridge_color, apply_smoothstep(0, 0.004, ridge - v))
        blend_color(valley_color, apply_smoothstep(0, 0.2, ridge - v))
    return pixels


def create_painting_material() -> Material:
    image = bpy.data.images.new("Painting", TEXTURE_SIZE, TEXTURE_SIZE, float_buffer=True)
    image.pixels.foreach_set(create_painting_pixels().astype(np.float32).ravel())
    graph = ShaderGraph("Painting")
    pigment = graph.add_node("TexImage", {}, image=image, extension="EXTEND").outputs["Color"]
    granulation = graph.add_ramp(graph.add_noise(55, detail=5), {0.3: "#E4E0DC", 0.6: "#FFFFFF"})
    graph.set_surface({"Base Color": graph.multiply_colors(pigment, granulation), "Roughness": 0.8, "Specular": 0.1})
    return graph.material


def add_border(center: Point, margin: float, width: float, depth: float, materials: tuple[Material, Material]) -> None:
    """Add four strips at margin from the painting's edge. materials are for the horizontal and the vertical ones."""
    x, y, z = center
    inner_width, inner_height = PAINTING_WIDTH + 2 * margin, PAINTING_HEIGHT + 2 * margin
    for sign in (-1, 1):
        offset_x, offset_z = sign * (inner_width + width) / 2, sign * (inner_height + width) / 2
        add_box((x, y, z + offset_z), (inner_width + 2 * width, depth, width), materials[0], depth / 30)
        add_box((x + offset_x, y, z), (width, depth, inner_height), materials[1], depth / 30)


def add_artwork(center_x: float, center_z: float) -> None:
    center = (center_x, -0.018, center_z)
    corners = np.array([[(x * PAINTING_WIDTH, 0, z * PAINTING_HEIGHT) for x in (-0.5, 0.5)] for z in (-0.5, 0.5)])
    add_grid(corners, create_painting_material(), center)
    mat_board = create_plain("#DCD9CE", roughness=0.9)
    add_border(center, 0, MAT_WIDTH, 0.003, (mat_board, mat_board))
    oak_colors = ("#A98358", "#C6A274")
    frame_materials = (create_wood(*oak_colors), create_wood(*oak_colors, is_grain_vertical=True))
    add_border(center, MAT_WIDTH, FRAME_WIDTH, 0.03, frame_materials)

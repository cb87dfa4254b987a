"""A teak sideboard with reeded doors and the linen towel that hangs over its edge."""

import math

import numpy as np
from arrays import apply_smoothstep
from mathutils import noise

from scene.geometry import add_box, add_grid, add_revolution
from scene.materials import create_brass, create_linen, create_plain, create_wood

TOP_Z = 0.76
FRONT_Y = -0.46
WIDTH, DEPTH, BODY_HEIGHT = 1.56, 0.44, 0.58
PANEL_THICKNESS = 0.026
DOOR_COUNT, REEDS_PER_DOOR = 4, 19
TEAK_COLORS = ("#7C583B", "#98714C")
KNOB_PROFILE = [(0.006, 0), (0.004, 0.012), (0.015, 0.017), (0.015, 0.025), (0, 0.027)]


def add_doors() -> None:
    wood, brass = create_wood(*TEAK_COLORS, is_grain_vertical=True), create_brass()
    door_width = (WIDTH - 2 * PANEL_THICKNESS) / DOOR_COUNT
    reed_width = (door_width - 0.005) / REEDS_PER_DOOR
    reed_size = (reed_width, 0.02, BODY_HEIGHT - 2 * PANEL_THICKNESS - 0.004)
    for door_index in range(DOOR_COUNT):
        door_x = (door_index - (DOOR_COUNT - 1) / 2) * door_width
        for reed_index in range(REEDS_PER_DOOR):
            reed_x = door_x + (reed_index - (REEDS_PER_DOOR - 1) / 2) * reed_width
            add_box((reed_x, FRONT_Y + 0.018, TOP_Z - BODY_HEIGHT / 2), reed_size, wood, bevel_width=0.007)
        knob_x = door_x + (-1) ** door_index * 8 * reed_width
        knob = add_revolution(KNOB_PROFILE, brass, (knob_x, FRONT_Y + 0.009, TOP_Z - 0.12))
        knob.rotation_euler.x = math.pi / 2


def add_sideboard() -> None:
    wood = create_wood(*TEAK_COLORS)
    center_y, center_z = FRONT_Y + DEPTH / 2, TOP_Z - BODY_HEIGHT / 2
    inner_height = BODY_HEIGHT - 2 * PANEL_THICKNESS
    add_box((0, center_y, center_z), (WIDTH - 0.01, DEPTH - 0.05, inner_height), create_plain("#24180F"))
    for sign in (-1, 1):
        panel_x, panel_z = sign * (WIDTH - PANEL_THICKNESS) / 2, center_z + sign * (BODY_HEIGHT - PANEL_THICKNESS) / 2
        add_box((0, center_y, panel_z), (WIDTH, DEPTH, PANEL_THICKNESS), wood, bevel_width=0.005)
        add_box((panel_x, center_y, center_z), (PANEL_THICKNESS, DEPTH, inner_height), wood)
        for leg_y in (center_y - 0.16, center_y + 0.16):
            add_revolution([(0.012, 0), (0.022, TOP_Z - BODY_HEIGHT)], wood, (sign * 0.66, leg_y, 0))
    add_doors()


def add_towel(center_x: float) -> None:
    """Add a skewed, wrinkled rectangle. overhang is its arc length beyond the start of the front edge's bend."""
    along, across = np.meshgrid(np.linspace(0.16, -0.27, 200), np.linspace(-0.12, 0.12, 120), indexing="ij")
    wrinkles = np.vectorize(lambda u, v: noise.noise((u * 24 + v * 7, v * 7, 3)))(across, along)
    creases = np.vectorize(lambda u, v: abs(noise.noise((u * 42, v * 30 - u * 16, 8))))(across, along)
    overhang = along - 0.24 * across
    drape = apply_smoothstep(-0.02, 0.2, overhang)
    angle = np.clip(overhang / 0.008, 0, math.pi / 2)
    folds = 0.014 * drape * (1 + np.sin(across * 78 + 2 * wrinkles))
    radius = 0.006 + 0.012 * (wrinkles + 0.55) ** 2 + 0.003 * creases + folds
    x = center_x + across * (1 - 0.14 * drape) + 0.24 * np.minimum(along, 0.03) + 0.005 * wrinkles
    y = FRONT_Y + 0.005 - np.minimum(overhang, 0) - radius * np.sin(angle)
    z = TOP_Z - 0.005 - np.maximum(overhang - 0.008 * math.pi / 2, 0) + radius * np.cos(angle)
    add_grid(np.stack([x, y, z], axis=-1), create_linen("#D8D0C0", stripe_color="#5C7396"))

"""Oranges, loose and in a footed bowl."""

import math

import numpy as np

from scene.geometry import Point, add_revolution
from scene.materials import create_foliage, create_glaze, create_peel, create_plain
from scene.plants import add_leaf, create_leaf_points

ORANGE_RADIUS = 0.034
# At radius 1, with a dimple at the stem.
ORANGE_PROFILE = [(0, -0.92), (0.45, -0.94), (1, -0.46), (1.04, 0.36), (0.56, 0.9), (0.16, 0.94), (0, 0.86)]
CALYX_PROFILE = [(0.13, 0.88), (0.11, 0.94), (0.04, 0.94), (0.04, 1.02), (0, 1.02)]
BOWL_PROFILE = [
    *[(0, 0), (0.052, 0), (0.053, 0.006), (0.04, 0.02), (0.04, 0.032), (0.095, 0.046), (0.126, 0.085)],
    *[(0.13, 0.098), (0.123, 0.098), (0.119, 0.086), (0.09, 0.053), (0.04, 0.042), (0, 0.042)],
]


def add_orange(center: Point, seed: int, has_leaf: bool = False) -> None:
    generator = np.random.default_rng(seed)
    orange = add_revolution(ORANGE_PROFILE, create_peel("#D66002", "#E47E08"), center, rib_count=3, rib_depth=0.012)
    orange.scale = ORANGE_RADIUS * generator.uniform(0.96, 1.05, 3)
    orange.rotation_euler = generator.normal((0.3, 0, 0), 0.3 if has_leaf else 0.7)
    add_revolution(CALYX_PROFILE, create_plain("#5E6428"), (0, 0, 0), rib_count=5, rib_depth=0.5).parent = orange
    if has_leaf:
        rotation = np.array(orange.rotation_euler.to_matrix())
        base = np.array(center) + rotation[:, 2] * orange.scale.z
        direction = rotation @ ((-1) ** seed, -0.2, 0.25)
        foliage = create_foliage("#42662F", "#6C8C42")
        add_leaf(create_leaf_points(0.064, 0.42, 0.35), base, direction, rotation[:, 2], foliage)


def add_fruit_bowl(location: Point) -> None:
    x, y, z = location
    add_revolution(BOWL_PROFILE, create_glaze("#1A283E", "#3A526E"), location, rib_count=28, rib_depth=0.018)
    for index in range(6):
        angle = math.tau * index / 6 + 0.3
        add_orange((x + 0.071 * math.cos(angle), y + 0.071 * math.sin(angle), z + 0.087), seed=index)
    add_orange((x, y, z + 0.076), seed=6)
    for index in range(3):
        angle = math.tau * index / 3 + 0.82
        center = (x + 0.04 * math.cos(angle), y + 0.04 * math.sin(angle), z + 0.136)
        add_orange(center, seed=7 + index, has_leaf=index != 0)

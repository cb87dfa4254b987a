"""Leaves, cut branches and a trailing pothos."""

import math
from collections.abc import Sequence

import numpy as np
from arrays import FloatArray, normalize_vector
from bpy.types import Material
from numpy.typing import ArrayLike

from scene.geometry import Point, add_grid, add_revolution, add_tube, smooth_polyline
from scene.materials import create_foliage, create_glaze, create_plain

# Control points relative to the mouth of the vase or the pot.
BRANCH_PATHS: Sequence[Sequence[Point]] = (
    [(0.01, 0, -0.1), (-0.01, 0, 0.05), (-0.05, 0, 0.2), (-0.03, -0.02, 0.38), (-0.1, -0.03, 0.56)],
    [(-0.02, 0, -0.1), (0.015, 0, 0.04), (0.04, -0.02, 0.18), (0.1, -0.03, 0.28), (0.13, -0.05, 0.39)],
    [(0.02, 0, -0.1), (-0.02, -0.01, 0.03), (-0.09, -0.04, 0.14), (-0.17, -0.05, 0.2), (-0.24, -0.07, 0.22)],
    [(0, 0.02, -0.1), (0.01, -0.02, 0.03), (0.06, -0.08, 0.1), (0.15, -0.12, 0.12)],
    [(-0.04, 0, 0.16), (-0.1, 0.04, 0.24), (-0.16, 0.06, 0.3), (-0.2, 0.06, 0.38)],
)
VINE_PATHS: Sequence[Sequence[Point]] = (
    [(0, 0, -0.02), (0.01, -0.06, 0.04), (0.03, -0.14, -0.04), (0.04, -0.17, -0.14), (0.02, -0.165, -0.3)],
    [(0, 0, -0.02), (-0.03, -0.06, 0.04), (-0.06, -0.15, -0.04), (-0.07, -0.17, -0.19)],
)


def create_leaf_points(length: float, aspect_ratio: float, curl: float) -> FloatArray:
    """Return a blade along +Y that faces +Z. aspect_ratio is its width over its length."""
    along, across = np.meshgrid(np.linspace(0, 1, 24) ** 1.5, np.linspace(-1, 1, 9), indexing="ij")
    outline = np.sin(math.pi * along ** (1.15 - 0.75 * aspect_ratio)) + 0.02
    x = across * outline * aspect_ratio / 2
    y = along - aspect_ratio * np.abs(x) * (1 - along) ** 3
    ripple = 0.016 * across**2 * outline * np.sin(15 * along + 40 * curl + across)
    z = 0.35 * np.hypot(x, 0.03) - curl * along**2 + ripple - 0.01
    return np.asarray(length * np.stack([x, y, z], axis=-1))


def add_leaf(points: FloatArray, base: ArrayLike, direction: ArrayLike, normal: ArrayLike, material: Material) -> None:
    forward = normalize_vector(direction)
    right = normalize_vector(np.cross(forward, normalize_vector(normal)))
    add_grid(points @ np.array([right, forward, np.cross(right, forward)]) + np.asarray(base), material)


def resample_path(control_points: Sequence[Point], spacing: float) -> FloatArray:
    points = smooth_polyline(control_points)
    arc_lengths = np.append(0, np.linalg.norm(np.diff(points, axis=0), axis=1).cumsum())
    distances = np.arange(0, arc_lengths[-1], spacing)
    return np.column_stack([np.interp(distances, arc_lengths, coordinates) for coordinates in points.T])


def add_branches(vase_mouth: Point) -> None:
    generator = np.random.default_rng(4)
    bark, foliage = create_plain("#54452F"), create_foliage("#455F38", "#728849")
    for path in BRANCH_PATHS:
        nodes = resample_path(path, 0.019) + np.array(vase_mouth)
        nodes += generator.normal(0, 0.0011, nodes.shape)
        add_tube(nodes, 0.0032, 0.001, bark)
        for index in np.flatnonzero(nodes[1:, 2] > vase_mouth[2] + 0.05) + 1:
            tangent = normalize_vector(nodes[index] - nodes[index - 1])
            lateral = normalize_vector(np.cross(tangent, (0, 1, 0)))
            radial = math.cos(2.4 * index) * lateral + 0.7 * math.sin(2.4 * index) * np.cross(tangent, lateral)
            direction = normalize_vector(generator.uniform(0.4, 1.1) * tangent + radial)
            base = nodes[index] + 0.009 * direction
            add_tube(np.array([nodes[index], base + 0.002 * direction]), 0.0008, 0.0007, bark)
            points = create_leaf_points(generator.uniform(0.048, 0.088), 0.4, generator.uniform(0.05, 0.4))
            add_leaf(points, base, direction, generator.normal((-0.1, -0.7, 0.6), 0.35), foliage)


def add_pothos(location: Point) -> None:
    generator = np.random.default_rng(11)
    outside = [(0, 0), (0.044, 0), (0.046, 0.004), (0.06, 0.078), (0.06, 0.08), (0.065, 0.08), (0.067, 0.102)]
    terracotta = create_glaze("#905A3E", "#AE8266", roughness=0.8)
    add_revolution([*outside, (0.066, 0.104), (0.059, 0.104), (0.057, 0.08)], terracotta, location)
    add_revolution([(0.059, 0.088), (0, 0.092)], create_plain("#2A2018", roughness=1), location)
    mouth = np.add(location, (0, 0, 0.1))
    stem, foliage = create_plain("#6F8A3A"), create_foliage("#3B6632", "#8CA448")
    for index in range(30):
        radial = np.array([math.cos(2.4 * index), math.sin(2.4 * index), 0])
        base = mouth + radial * (0.015 + 0.002 * index) + (0, 0, 0.11 - 0.003 * index) + generator.normal(0, 0.006, 3)
        add_tube(smooth_polyline([mouth - (0, 0, 0.02), base - 0.025 * radial, base]), 0.0016, 0.001, stem)
        points = create_leaf_points(generator.uniform(0.045, 0.068), 0.72, generator.uniform(0.15, 0.4))
        direction = np.add(radial, (0, 0, 0.4 - 0.03 * index))
        add_leaf(points, base, direction, generator.normal((0, -0.3, 1), 0.25), foliage)
    for path in VINE_PATHS:
        add_tube(smooth_polyline(path) + mouth, 0.0018, 0.0011, stem)
        for index, node in enumerate(resample_path(path[::-1], 0.034)[:-2] + mouth):
            side = (-1) ** index
            base = np.add(node, (0.013 * side, -0.014, 0.008))
            add_tube(np.array([node, base]), 0.001, 0.0009, stem)
            points = create_leaf_points(generator.uniform(0.034, 0.046) + 0.002 * index, 0.72, 0.2)
            direction = generator.normal((0.7 * side, -0.4, -0.6), 0.2)
            add_leaf(points, base, direction, generator.normal((0, -1, 0.6), 0.2), foliage)

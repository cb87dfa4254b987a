"""Mesh primitives: bevelled boxes, quad grids, surfaces of revolution and tubes."""

import math
from collections.abc import Sequence

import bpy
import numpy as np
from arrays import FloatArray
from bpy.types import ID, Material, Object
from numpy.typing import ArrayLike

Point = tuple[float, float, float]
# (radius, height) control points, from the bottom of the outside surface upwards.
Profile = Sequence[tuple[float, float]]


def add_object(data: ID | None, location: Point = (0, 0, 0)) -> Object:
    scene_object = bpy.data.objects.new(data.name if data else "Group", data)
    scene_object.location = location
    bpy.context.scene.collection.objects.link(scene_object)
    return scene_object


def add_group(children: Sequence[Object], location: Point, rotation: Point) -> Object:
    group = add_object(None, location)
    group.rotation_euler = rotation
    for child in children:
        child.parent = group
    return group


def add_box(center: Point, size: Point, material: Material, bevel_width: float = 0.0015) -> Object:
    corners = [(x, y, z) for x in (-0.5, 0.5) for y in (-0.5, 0.5) for z in (-0.5, 0.5)]
    faces = [(0, 1, 3, 2), (4, 6, 7, 5), (0, 4, 5, 1), (2, 3, 7, 6), (0, 2, 6, 4), (1, 5, 7, 3)]
    mesh = bpy.data.meshes.new("Box")
    mesh.from_pydata((np.array(corners) * size).tolist(), [], faces)
    mesh.materials.append(material)
    box = add_object(mesh, center)
    bevel = box.modifiers.new("Bevel", "BEVEL")
    bevel.width, bevel.segments = bevel_width, 6
    return box


def add_grid(points: FloatArray, material: Material, location: Point = (0, 0, 0), is_cyclic: bool = False) -> Object:
    """Add a smooth surface through points of shape (rows, columns, 3), with U along columns and V along rows."""
    row_count, column_count, _ = points.shape
    indices = np.arange(row_count * column_count).reshape(row_count, column_count)
    if is_cyclic:
        indices = np.hstack([indices, indices[:, :1]])
    faces = np.stack([indices[:-1, :-1], indices[:-1, 1:], indices[1:, 1:], indices[1:, :-1]], axis=-1).reshape(-1, 4)
    mesh = bpy.data.meshes.new("Grid")
    mesh.from_pydata(points.reshape(-1, 3).tolist(), [], faces.tolist())
    mesh.polygons.foreach_set("use_smooth", [True] * len(faces))
    rows, columns = np.divmod(faces.ravel(), column_count)
    coordinates = np.column_stack([columns / (column_count - 1), rows / (row_count - 1)])
    mesh.uv_layers.new().data.foreach_set("uv", coordinates.ravel())
    mesh.materials.append(material)
    return add_object(mesh, location)


def smooth_polyline(control_points: ArrayLike, iteration_count: int = 3) -> FloatArray:
    """Subdivide with Chaikin's algorithm, keeping both end points."""
    points = np.asarray(control_points, dtype=float)
    for _ in range(iteration_count):
        pairs = np.stack([0.75 * points[:-1] + 0.25 * points[1:], 0.25 * points[:-1] + 0.75 * points[1:]], axis=1)
        points = np.vstack([points[:1], pairs.reshape(-1, points.shape[1]), points[-1:]])
    return points


def add_revolution(
    profile: Profile, material: Material, location: Point, rib_count: int = 0, rib_depth: float = 0
) -> Object:
    """Revolve the smoothed profile about Z. rib_depth is a fraction of the radius."""
    angles = np.linspace(0, math.tau, max(64, 8 * rib_count), endpoint=False)
    profile_radii, heights = np.hsplit(smooth_polyline(profile), 2)
    radii = profile_radii * (1 + rib_depth * np.arcsin(np.cos(rib_count * angles)) / math.pi)
    points = np.stack(np.broadcast_arrays(radii * np.cos(angles), radii * np.sin(angles), heights), axis=-1)
    return add_grid(points, material, location, is_cyclic=True)


def add_tube(points: FloatArray, start_radius: float, end_radius: float, material: Material) -> Object:
    curve = bpy.data.curves.new("Tube", "CURVE")
    curve.dimensions, curve.bevel_depth, curve.use_fill_caps = "3D", 1, True
    spline = curve.splines.new("POLY")
    spline.points.add(len(points) - 1)
    spline.points.foreach_set("co", np.column_stack([points, np.ones(len(points))]).ravel())
    spline.points.foreach_set("radius", np.linspace(start_radius, end_radius, len(points)))
    curve.materials.append(material)
    return add_object(curve)

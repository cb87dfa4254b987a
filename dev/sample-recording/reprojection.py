"""Color a frame from its own depth and a few path-traced views of the same static scene.

Geometry is exact in every frame and reflections cross-fade between views. Consecutive frames read the same denoised
pixels, so residual noise does not flicker.
"""

import itertools
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from arrays import FloatArray
from camera import FPS, FRAME_COUNT, MOVIE_INTRINSICS, compute_pose, create_intrinsics, scale_intrinsics
from numpy.lib.stride_tricks import sliding_window_view

SUPERSAMPLED_INTRINSICS = scale_intrinsics(MOVIE_INTRINSICS, 2)
OVERSCAN_PX = 128
VIEW_INTRINSICS = create_intrinsics(
    SUPERSAMPLED_INTRINSICS.fx,
    SUPERSAMPLED_INTRINSICS.width + OVERSCAN_PX,
    SUPERSAMPLED_INTRINSICS.height + OVERSCAN_PX,
)
# About 10 cm apart along the camera path.
VIEW_FRAME_INDICES = (6, 21, 45, 69, 84, 96, 111, 135, 159, 174)
DEPTH_TOLERANCE_M = 0.003
MIN_VISIBLE_WEIGHT = 0.02
SILHOUETTE_DEPTH_STEP_M = 0.025
SILHOUETTE_WEIGHT = 0.01
OUT_OF_BOUNDS_WEIGHT = 1e-4
BATCH_COUNT = 80


@dataclass(frozen=True)
class View:
    frame_index: int
    color: FloatArray
    depth: FloatArray
    pixel_weights: FloatArray


def create_view(frame_index: int, color: FloatArray, depth: FloatArray) -> View:
    """Give a low weight to background pixels beside a silhouette, where the denoiser mixes in foreground color."""
    nearest_depth = sliding_window_view(np.pad(depth, 2, mode="edge"), (5, 5)).min(axis=(2, 3))
    pixel_weights = np.where(depth - nearest_depth > SILHOUETTE_DEPTH_STEP_M, SILHOUETTE_WEIGHT, 1)
    return View(frame_index, color, depth, pixel_weights.astype(np.float32))


def unproject_depth(depth: FloatArray) -> FloatArray:
    """Return camera-space points of shape (3, pixel_count)."""
    intrinsics = SUPERSAMPLED_INTRINSICS
    v, u = np.indices(depth.shape, dtype=np.float32)
    x, y = (u - intrinsics.cx) / intrinsics.fx * depth, (intrinsics.cy - v) / intrinsics.fy * depth
    return np.stack([x, y, -depth]).reshape(3, -1)


def sample_view(view: View, view_from_camera: FloatArray, points: FloatArray) -> FloatArray:
    """Return rows of weighted R, G, B and the weight, which approaches 0 where view does not see the point."""
    intrinsics = VIEW_INTRINSICS
    x, y, z = np.einsum("ij,jk->ik", view_from_camera[:3, :3], points) + view_from_camera[:3, 3:]
    unclipped_u, unclipped_v = intrinsics.cx - intrinsics.fx * x / z, intrinsics.cy + intrinsics.fy * y / z
    u, v = np.clip(unclipped_u, 0, intrinsics.width - 2), np.clip(unclipped_v, 0, intrinsics.height - 2)
    top_left_indices = v.astype(int) * intrinsics.width + u.astype(int)
    u_fraction, v_fraction = u - np.floor(u), v - np.floor(v)
    samples = np.zeros((4, len(z)), np.float32)
    for row, column in itertools.product((0, 1), repeat=2):
        indices = top_left_indices + (row * intrinsics.width + column)
        bilinear_weight = (u_fraction if column else 1 - u_fraction) * (v_fraction if row else 1 - v_fraction)
        squared_error = np.square((view.depth.take(indices) + z) / DEPTH_TOLERANCE_M)
        weight = bilinear_weight * view.pixel_weights.take(indices) / (1 + np.square(squared_error))
        samples[:3] += view.color.reshape(-1, 3).take(indices, axis=0).T * weight
        samples[3] += weight
    samples[:, (u != unclipped_u) | (v != unclipped_v)] *= OUT_OF_BOUNDS_WEIGHT
    return samples


def reproject_views(views: Sequence[View], frame_index: int, depth: FloatArray) -> FloatArray:
    """Blend the two views adjacent to frame_index. Points that neither one sees are blended from all views."""
    pose = compute_pose(frame_index / FPS)
    view_indices = [view.frame_index for view in views]
    transforms = [(np.linalg.inv(compute_pose(index / FPS)) @ pose).astype(np.float32) for index in view_indices]
    weights = [float(np.interp(frame_index, view_indices, row, period=FRAME_COUNT)) for row in np.eye(len(views))]
    colors = []
    for points in np.array_split(unproject_depth(depth), BATCH_COUNT, axis=1):
        samples = np.zeros((4, points.shape[1]), np.float32)
        for view, transform, weight in zip(views, transforms, weights, strict=True):
            if weight > 0:
                samples += weight * sample_view(view, transform, points)
        occluded_indices = np.flatnonzero(samples[3] < MIN_VISIBLE_WEIGHT)
        for view, transform in zip(views, transforms, strict=True):
            samples[:, occluded_indices] += sample_view(view, transform, points[:, occluded_indices])
        colors.append((samples[:3] / samples[3]).T)
    return np.concatenate(colors).reshape(*depth.shape, 3)

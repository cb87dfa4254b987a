"""The camera's intrinsics and its closed handheld path, in Blender's Z-up world."""

import math
from dataclasses import dataclass

import numpy as np
from arrays import FloatArray, normalize_vector

FPS = 30
FRAME_COUNT = 180
DURATION_S = FRAME_COUNT // FPS

# (cycles per loop, amplitude in radians). Integer cycle counts keep the path closed.
SHAKE_HARMONICS = ((2, 0.0035), (3, 0.0028), (5, 0.0016), (8, 0.0008), (13, 0.0004), (23, 0.00015))


@dataclass(frozen=True)
class Intrinsics:
    """A pinhole camera whose pixel (0, 0) is the centre of the top-left pixel."""

    fx: float
    fy: float
    cx: float
    cy: float
    width: int
    height: int


def create_intrinsics(focal_length_px: float, width: int, height: int) -> Intrinsics:
    return Intrinsics(focal_length_px, focal_length_px, (width - 1) / 2, (height - 1) / 2, width, height)


def scale_intrinsics(intrinsics: Intrinsics, scale: float) -> Intrinsics:
    return create_intrinsics(intrinsics.fx * scale, round(intrinsics.width * scale), round(intrinsics.height * scale))


MOVIE_INTRINSICS = create_intrinsics(1000.0, 960, 1280)
COLOR_INTRINSICS = scale_intrinsics(MOVIE_INTRINSICS, 0.5)
DEPTH_INTRINSICS = scale_intrinsics(MOVIE_INTRINSICS, 0.2)


def compute_shake(phase: float, axis_index: int) -> float:
    return sum(
        amplitude * math.sin(cycle_count * (phase + 2.4 * (axis_index + 1)))
        for cycle_count, amplitude in SHAKE_HARMONICS
    )


def compute_pose(time_s: float) -> FloatArray:
    """Return the 4x4 camera-to-world matrix at time_s. Its period is DURATION_S."""
    phase = math.tau * time_s / DURATION_S
    azimuth = 0.13 + 0.19 * math.sin(phase)
    distance = 1.2 + 0.04 * math.cos(phase)
    target = np.array([-0.015, -0.22, 1.05])
    height = 0.21 - 0.05 * math.cos(phase)
    position = target + np.array([distance * math.sin(azimuth), -distance * math.cos(azimuth), height])
    target += distance * np.array([compute_shake(phase, 0), 0, compute_shake(phase, 1)])
    backward = normalize_vector(position - target)
    right = normalize_vector(np.cross([compute_shake(phase, 2), 0, 1], backward))
    pose = np.eye(4)
    pose[:3] = np.column_stack([right, np.cross(backward, right), backward, position])
    return pose

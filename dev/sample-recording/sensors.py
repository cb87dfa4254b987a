"""Motion, GPS and LiDAR samples that agree with the camera path and the rendered depth."""

import math

import numpy as np
from arrays import ByteArray, FloatArray
from camera import DEPTH_INTRINSICS, DURATION_S, compute_pose
from mathutils import Matrix

MOTION_RATE_HZ = 100
STANDARD_GRAVITY_MPS2 = 9.80665
# Designmuseum Danmark, Copenhagen.
LATITUDE, LONGITUDE = 55.68640, 12.59320
# Upper limits of the depth range inside one depth pixel, as a fraction of its depth.
HIGH_CONFIDENCE_RANGE, MEDIUM_CONFIDENCE_RANGE = 0.02, 0.08


def create_motion_row(time_s: float) -> dict[str, object]:
    """Differentiate the path at time_s. With rotationDegrees=90 on iOS, device axes equal camera axes."""
    step_s = 1e-3
    previous, current, following = (compute_pose(time_s + offset_s) for offset_s in (-step_s, 0, step_s))
    rotation = current[:3, :3]
    angular_velocity = rotation.T @ (following - previous)[:3, :3] / (2 * step_s)
    acceleration = rotation.T @ (following - 2 * current + previous)[:3, 3] / step_s**2
    gravity = -rotation[2]
    return {
        "t": time_s,
        "gyro": angular_velocity[[2, 0, 1], [1, 2, 0]].round(6).tolist(),
        "accel": (gravity - acceleration / STANDARD_GRAVITY_MPS2).round(6).tolist(),
        "gravity": gravity.round(6).tolist(),
        "attitudeQuat": [round(component, 6) for component in Matrix(rotation.tolist()).to_quaternion()],
        "orientation": "portrait",
    }


def create_motion_rows() -> list[dict[str, object]]:
    return [create_motion_row(index / MOTION_RATE_HZ) for index in range(DURATION_S * MOTION_RATE_HZ)]


def create_gps_rows() -> list[dict[str, object]]:
    return [
        {
            "t": second + 0.4,
            "lat": round(LATITUDE + 4e-6 * math.sin(second), 7),
            "lon": round(LONGITUDE + 7e-6 * math.cos(second), 7),
            "altitudeM": round(4.2 + 0.2 * math.sin(2 * second), 2),
            "speedMps": round(0.15 + 0.08 * math.cos(2 * second), 2),
            "hAccM": round(8.5 + 1.5 * math.cos(second), 1),
            "vAccM": round(5.0 + 0.6 * math.sin(second), 1),
        }
        for second in range(DURATION_S)
    ]


def simulate_lidar(depth: FloatArray) -> tuple[FloatArray, ByteArray]:
    """Return the depth and confidence maps for depth, whose size is a multiple of DEPTH_INTRINSICS' size."""
    block_size = depth.shape[1] // DEPTH_INTRINSICS.width
    blocks = depth.reshape(DEPTH_INTRINSICS.height, block_size, DEPTH_INTRINSICS.width, block_size)
    center = slice((block_size - 1) // 2, block_size // 2 + 1)
    center_depth = blocks[:, center, :, center].mean(axis=(1, 3))
    relative_range = np.ptp(blocks, axis=(1, 3)) / center_depth
    confidence = 2 - np.digitize(relative_range, [HIGH_CONFIDENCE_RANGE, MEDIUM_CONFIDENCE_RANGE])
    return center_depth.astype("<f2"), confidence.astype(np.uint8)

"""Array types and numeric helpers."""

from typing import Any

import numpy as np
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.floating[Any]]
ByteArray = NDArray[np.uint8]


def normalize_vector(vector: ArrayLike) -> FloatArray:
    components = np.asarray(vector, dtype=float)
    return np.asarray(components / np.linalg.norm(components))


def apply_smoothstep(lower_edge: float, upper_edge: float, values: FloatArray) -> FloatArray:
    fraction = np.clip((values - lower_edge) / (upper_edge - lower_edge), 0, 1)
    return np.asarray(fraction * fraction * (3 - 2 * fraction))

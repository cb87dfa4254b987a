"""Convert rendered radiance to the pixels of a movie frame."""

import numpy as np
from arrays import ByteArray, FloatArray

EXPOSURE = 1.2
CONTRAST = 1.28
HALF_SATURATION = 0.5
CHANNEL_CROSSTALK = 0.03
# A half-band low-pass filter. The negative taps sharpen slightly, as a phone camera does.
DOWNSAMPLING_KERNEL = (-0.03, 0.115, 0.415, 0.415, 0.115, -0.03)


def apply_tone_curve(radiance: FloatArray) -> FloatArray:
    """Compress radiance to gamma-encoded values from 0 to 1. CHANNEL_CROSSTALK desaturates highlights."""
    mixed = radiance + CHANNEL_CROSSTALK * (radiance.mean(axis=-1, keepdims=True) - radiance)
    response = np.maximum(EXPOSURE * mixed, 0) ** CONTRAST
    return np.asarray((response / (response + HALF_SATURATION)) ** (1 / 2.2))


def halve_height(image: FloatArray) -> FloatArray:
    padded = np.pad(image, ((2, 2), (0, 0), (0, 0)), mode="edge")
    return np.asarray(
        sum(weight * padded[tap : tap + len(image) : 2] for tap, weight in enumerate(DOWNSAMPLING_KERNEL))
    )


def halve_resolution(image: FloatArray) -> FloatArray:
    return halve_height(halve_height(image).swapaxes(0, 1)).swapaxes(0, 1)


def quantize_image(image: FloatArray) -> ByteArray:
    return np.asarray(np.rint(255 * np.clip(image, 0, 1)), dtype=np.uint8)

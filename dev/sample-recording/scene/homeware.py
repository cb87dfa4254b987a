"""The vase, the cup, the lamp and the candlesticks."""

import numpy as np

from scene.geometry import Point, add_revolution, add_tube, smooth_polyline
from scene.materials import create_brass, create_glaze, create_lampshade_paper, create_plain

VASE_HEIGHT = 0.27
VASE_PROFILE = [
    *[(0, 0), (0.05, 0), (0.053, 0.006), (0.088, 0.07), (0.102, 0.15), (0.07, 0.205), (0.03, 0.222), (0.031, 0.255)],
    *[(0.042, VASE_HEIGHT), (0.034, VASE_HEIGHT), (0.025, 0.255), (0.025, 0.22), (0.06, 0.17), (0, 0.15)],
]
CUP_PROFILE = [
    *[(0, 0.005), (0.022, 0.005), (0.023, 0.01), (0.04, 0.022), (0.043, 0.062), (0.043, 0.066), (0.0395, 0.066)],
    *[(0.039, 0.06), (0.036, 0.025), (0, 0.014)],
]
SAUCER_PROFILE = [(0, 0), (0.036, 0), (0.06, 0.006), (0.07, 0.014), (0.067, 0.016), (0.04, 0.006), (0, 0.005)]
LAMP_PROFILE = [(0, 0), (0.04, 0), (0.043, 0.005), (0.078, 0.04), (0.078, 0.11), (0.022, 0.15), (0.02, 0.17), (0, 0.17)]


def add_vase(location: Point) -> Point:
    """Add a two-handled vase and return the centre of its mouth."""
    glaze = create_glaze("#B8AC96", "#D8D2C2", roughness=0.3)
    add_revolution(VASE_PROFILE, glaze, location)
    handle = smooth_polyline([(0.028, 0, 0.243), (0.065, 0, 0.255), (0.088, 0, 0.225), (0.076, 0, 0.18)])
    for side in (-1, 1):
        add_tube(handle * np.array([side, 1, 1]) + np.array(location), 0.006, 0.0075, glaze)
    return location[0], location[1], location[2] + VASE_HEIGHT


def add_cup(location: Point) -> None:
    glaze = create_glaze("#C8C0B0", "#DCD8CE")
    add_revolution(SAUCER_PROFILE, glaze, location)
    add_revolution(CUP_PROFILE, glaze, location)
    add_revolution([(0.039, 0.055), (0, 0.055)], create_plain("#40220F", roughness=0.1), location)
    handle = smooth_polyline([(0.041, 0, 0.054), (0.066, -0.006, 0.062), (0.07, -0.007, 0.034), (0.037, 0, 0.025)])
    add_tube(handle + np.array(location), 0.0042, 0.0035, glaze)


def add_lamp(location: Point) -> None:
    add_revolution(LAMP_PROFILE, create_glaze("#4C2618", "#80482C", roughness=0.1), location)
    socket_profile = [(0.022, 0.168), (0.022, 0.175), (0.007, 0.176), (0.007, 0.19), (0.015, 0.192), (0.015, 0.25)]
    add_revolution(socket_profile, create_brass(), location)
    add_revolution([(0.155, 0.205), (0.065, 0.37)], create_lampshade_paper(), location, rib_count=44, rib_depth=0.065)
    cord = [(0, 0.04, 0.012), (0.1, 0.06, 0.006), (0.17, 0.05, -0.01), (0.19, 0.03, -0.084), (0.28, 0.04, -0.079)]
    cord_end = [(0.27, 0.175, -0.074), (0.27, 0.176, -0.09), (0.27, 0.176, -0.2)]
    add_tube(smooth_polyline(cord + cord_end) + np.array(location), 0.0026, 0.0026, create_plain("#26221E"))


def add_candlestick(location: Point, holder_height: float, candle_height: float) -> None:
    foot = [(0, 0), (0.033, 0), (0.033, 0.006), (0.008, 0.012), (0.004, 0.03), (0.008, holder_height - 0.04)]
    socket = [(0.003, -0.028), (0.014, -0.024), (0.013, -0.003), (0.018, 0), (0, 0)]
    add_revolution(foot + [(radius, holder_height + offset) for radius, offset in socket], create_brass(), location)
    tip_z = holder_height + candle_height
    candle = [(0.0105, holder_height), (0.008, tip_z - 0.012), (0.007, tip_z - 0.004), (0, tip_z)]
    add_revolution(candle, create_plain("#EFE2C2", roughness=0.4), location)
    wick = smooth_polyline([(0, 0, tip_z - 0.002), (0, 0, tip_z + 0.006), (0.002, 0, tip_z + 0.009)])
    add_tube(wick + np.array(location), 0.0008, 0.0007, create_plain("#201A16"))

"""The walls, the window and the daylight. The room is open behind the camera, where the world is the fill light."""

import math

import bpy
from mathutils import Vector

from scene.geometry import add_box, add_object
from scene.materials import create_plain, create_plaster

WINDOW_X = -1.45
WINDOW_NEAR_Y, WINDOW_FAR_Y = -1.72, -0.6
WINDOW_BOTTOM, WINDOW_TOP = 1.12, 2.42
WINDOW_CENTER = (WINDOW_X, (WINDOW_NEAR_Y + WINDOW_FAR_Y) / 2, (WINDOW_BOTTOM + WINDOW_TOP) / 2)
WINDOW_WIDTH, WINDOW_HEIGHT = WINDOW_FAR_Y - WINDOW_NEAR_Y, WINDOW_TOP - WINDOW_BOTTOM
SUNLIGHT_DIRECTION = (1, 0.72, -0.5)


def add_walls() -> None:
    paint = create_plain("#C9C6BC", roughness=0.9)
    add_box((0, 0.05, 1.4), (5, 0.1, 2.8), create_plaster())
    add_box((0, -1.5, -0.05), (5, 3, 0.1), create_plain("#A88E70"))
    add_box((WINDOW_X + 2, -1.2, 2.75), (4, 2.4, 0.1), paint)
    _, center_y, center_z = WINDOW_CENTER
    for y in (WINDOW_NEAR_Y - 1, WINDOW_FAR_Y + 1):
        add_box((WINDOW_X, y, 2), (0.04, 2, 4), paint)
    for z in (WINDOW_BOTTOM - 1, WINDOW_TOP + 1):
        add_box((WINDOW_X, center_y, z), (0.038, WINDOW_WIDTH + 0.1, 2), paint)
    for offset in (-1 / 6, 1 / 6):
        add_box((WINDOW_X, center_y + offset * WINDOW_WIDTH, center_z), (0.02, 0.026, WINDOW_HEIGHT), paint)
    add_box((WINDOW_X, center_y, center_z + 0.36), (0.018, WINDOW_WIDTH, 0.03), paint)


def add_daylight() -> None:
    sun = bpy.data.lights.new("Sun", "SUN")
    sun.energy, sun.color, sun.angle = 9, (1, 0.86, 0.69), math.radians(0.8)
    add_object(sun).rotation_euler = Vector(SUNLIGHT_DIRECTION).to_track_quat("-Z", "Y").to_euler()

    sky = bpy.data.lights.new("Sky", "AREA")
    sky.energy, sky.color, sky.size = 22, (0.86, 0.93, 1), WINDOW_WIDTH
    add_object(sky, (WINDOW_X - 0.05, *WINDOW_CENTER[1:])).rotation_euler = (0, -math.pi / 2, 0)

    world = bpy.data.worlds.new("Fill light")
    world.color = (0.3, 0.3, 0.31)
    bpy.context.scene.world = world

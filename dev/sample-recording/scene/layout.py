"""Build the scene and position its objects."""

import bpy

from scene.artwork import add_artwork
from scene.books import add_book_stack
from scene.fruit import add_fruit_bowl, add_orange
from scene.homeware import add_candlestick, add_cup, add_lamp, add_vase
from scene.plants import add_branches, add_pothos
from scene.room import add_daylight, add_walls
from scene.sideboard import TOP_Z, add_sideboard, add_towel


def build_scene() -> None:
    bpy.ops.wm.read_factory_settings(use_empty=True)
    add_walls()
    add_daylight()
    add_sideboard()
    add_towel(center_x=0.02)
    add_artwork(center_x=0.0, center_z=1.37)
    add_branches(add_vase((-0.26, -0.2, TOP_Z)))
    add_pothos((-0.44, -0.34, TOP_Z))
    add_lamp(add_book_stack((0.32, -0.185, TOP_Z)))
    add_fruit_bowl((-0.02, -0.27, TOP_Z + 0.003))
    add_orange((-0.19, -0.37, TOP_Z + 0.032), seed=21, has_leaf=True)
    add_cup((0.225, -0.385, TOP_Z))
    add_candlestick((-0.56, -0.12, TOP_Z), holder_height=0.24, candle_height=0.17)
    add_candlestick((-0.47, -0.08, TOP_Z), holder_height=0.19, candle_height=0.15)

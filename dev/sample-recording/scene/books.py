"""A stack of clothbound books with lettered spines."""

import math
from dataclasses import dataclass

import bpy

from scene.geometry import Point, add_box, add_group, add_object
from scene.materials import create_linen, create_plain

BOARD_THICKNESS = 0.0025


@dataclass(frozen=True)
class Book:
    title: str
    size: Point
    cover_color: str
    title_color: str
    yaw: float


BOOKS = (
    Book("NORDIC  INTERIORS", (0.27, 0.2, 0.032), "#2F3D4A", "#E2D2A8", -0.04),
    Book("STUDIO  POTTERY", (0.25, 0.185, 0.024), "#E2D9C6", "#33302C", 0.06),
    Book("LIGHT  &  FORM", (0.225, 0.17, 0.026), "#9C7844", "#3A2A1A", -0.08),
)


def add_book(book: Book, location: Point) -> None:
    length, width, thickness = book.size
    cover = create_linen(book.cover_color)
    text = bpy.data.curves.new("Title", "FONT")
    text.body, text.size, text.space_character = book.title, 0.015, 1.2
    text.align_x = text.align_y = "CENTER"
    text.materials.append(create_plain(book.title_color))
    title = add_object(text, (0, -width / 2 - 0.0042, thickness / 2))
    title.rotation_euler.x = math.pi / 2
    pages_size = (length - 0.008, width - 0.008, thickness - 2 * BOARD_THICKNESS)
    parts = [
        title,
        add_box((0, 0, thickness / 2), pages_size, create_linen("#EDE3CC")),
        add_box((0, -width / 2, thickness / 2), (length, 0.008, thickness), cover, bevel_width=0.003),
        add_box((0, 0, BOARD_THICKNESS / 2), (length, width, BOARD_THICKNESS), cover),
        add_box((0, 0, thickness - BOARD_THICKNESS / 2), (length, width, BOARD_THICKNESS), cover),
    ]
    add_group(parts, location, (0, 0, book.yaw))


def add_book_stack(location: Point) -> Point:
    """Stack BOOKS at location and return the centre of the top cover."""
    x, y, z = location
    for book in BOOKS:
        add_book(book, (x, y, z))
        z += book.size[2]
    return x, y, z

"""Render sample-take.zip, the recording that the development preview replays as its camera.

From the repository root:

    blender --background --python-exit-code 1 --python dev/sample-recording/render_take.py -- \
        --denoiser PATH/libOpenImageDenoise.so

Requires Blender 3.4 with NumPy, FFmpeg with libx264 on PATH, and the shared library of Open Image Denoise 2
(conda-forge's openimagedenoise). The render takes about 52 CPU-minutes.
"""

import argparse
import sys
from collections.abc import Iterator, Sequence
from pathlib import Path

import bpy

# Blender does not put a script's directory on sys.path.
sys.path.insert(0, str(Path(__file__).resolve().parent))

from arrays import ByteArray, FloatArray
from camera import FPS, FRAME_COUNT, compute_pose
from denoising import Denoiser
from postprocessing import apply_tone_curve, halve_resolution, quantize_image
from rendering import configure_renderer, render_color, render_depth
from reprojection import (
    SUPERSAMPLED_INTRINSICS,
    VIEW_FRAME_INDICES,
    VIEW_INTRINSICS,
    View,
    create_view,
    reproject_views,
)
from scene.layout import build_scene
from take_package import write_package


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="render_take.py", description=__doc__)
    parser.add_argument("--denoiser", type=Path, required=True, help="path of Open Image Denoise's shared library")
    parser.add_argument("--samples", type=int, default=10, help="path tracing samples per supersampled pixel")
    parser.add_argument("--output", type=Path, default=Path(__file__).with_name("sample-take.zip"))
    return parser.parse_args(sys.argv[sys.argv.index("--") + 1 :] if "--" in sys.argv else [])


def render_view(frame_index: int, sample_count: int, denoiser: Denoiser) -> View:
    pose = compute_pose(frame_index / FPS)
    color = apply_tone_curve(render_color(pose, VIEW_INTRINSICS, sample_count, denoiser))
    return create_view(frame_index, color, render_depth(pose, VIEW_INTRINSICS))


def render_frames(views: Sequence[View]) -> Iterator[tuple[ByteArray, FloatArray]]:
    for frame_index in range(FRAME_COUNT):
        depth = render_depth(compute_pose(frame_index / FPS), SUPERSAMPLED_INTRINSICS)
        yield quantize_image(halve_resolution(reproject_views(views, frame_index, depth))), depth


def main() -> None:
    arguments = parse_arguments()
    denoiser = Denoiser(arguments.denoiser, bpy.context.scene.render.threads)
    build_scene()
    configure_renderer()
    views = [render_view(frame_index, arguments.samples, denoiser) for frame_index in VIEW_FRAME_INDICES]
    write_package(render_frames(views), arguments.output)


if __name__ == "__main__":
    main()

import time
import wave
from collections.abc import Callable
from pathlib import Path

import bpy
import numpy as np
from inspection import Array, decode_frame_index, get_strips, render_background
from numpy.testing import assert_allclose
from support import SYNTHETIC_SCENE, ImporterTestCase

MIXDOWN_TIMEOUT_S = 60


def wait_until(condition: Callable[[], bool], timeout_s: float) -> None:
    deadline = time.monotonic() + timeout_s
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after timeout_s={timeout_s}")
        time.sleep(0.01)


def is_complete_wave_file(path: Path) -> bool:
    content = path.read_bytes() if path.exists() else b""
    return int.from_bytes(content[4:8], "little") + 8 == len(content)


def mix_audio(scene: bpy.types.Scene, output_path: Path) -> tuple[Array, int]:
    """Return the first channel of the scene's audio and its sample rate."""
    with bpy.context.temp_override(scene=scene, view_layer=scene.view_layers[0]):
        bpy.ops.sound.mixdown(filepath=str(output_path), container="WAV", codec="PCM", format="S16")
    # Blender 5 writes the file on another thread.
    wait_until(lambda: is_complete_wave_file(output_path), MIXDOWN_TIMEOUT_S)
    with wave.open(str(output_path)) as mix:
        return np.frombuffer(mix.readframes(mix.getnframes()), "<i2")[:: mix.getnchannels()], mix.getframerate()


class TimelineTest(ImporterTestCase):
    def test_resolution_frame_rate_and_frame_range_match_the_movie(self) -> None:
        scene = self.import_fixture("pose-only-10s")
        render = scene.render

        self.assertEqual((render.resolution_x, render.resolution_y, render.resolution_percentage), (720, 1280, 100))
        self.assertEqual((render.fps, render.fps_base), (30, 1))
        self.assertEqual((scene.frame_start, scene.frame_end), (1, 305))

    def test_movie_is_shown_opaque_and_without_tone_mapping(self) -> None:
        scene = self.import_fixture("irregular")
        camera = scene.camera.data
        background = camera.background_images[0]

        self.assertEqual((camera.show_background_images, background.source, background.alpha), (True, "MOVIE_CLIP", 1))
        self.assertEqual(scene.view_settings.view_transform, "Standard")

    def test_background_shows_image_n_at_frame_n_plus_one(self) -> None:
        scene = self.import_fixture("pose-only-10s")
        frame_indices = [0, 1, 29, 30, 304, 151]

        images = [render_background(scene, index, self.directory) for index in frame_indices]

        self.assertEqual([decode_frame_index(image) for image in images], frame_indices)

    def test_background_stays_on_the_clock_after_the_camera_rate_halves(self) -> None:
        scene = self.import_fixture("irregular")

        images = [render_background(scene, index, self.directory) for index in (86, 87, 88)]

        self.assertEqual([decode_frame_index(image) for image in images], [86, 86, 88])

    def test_claps_agree_with_their_frames_at_both_ends(self) -> None:
        scene = self.import_fixture("pose-only-10s")

        samples, sample_rate = mix_audio(scene, self.directory / "mix.wav")

        loud_frames = np.flatnonzero(samples > 8000) / sample_rate * scene.render.fps
        onset_frames = loud_frames[np.diff(loud_frames, prepend=-np.inf) > 1]
        assert_allclose(onset_frames, SYNTHETIC_SCENE["clapFrameIndices"], atol=1)

    def test_take_without_audio_has_no_sound_strip(self) -> None:
        self.assertEqual(len(get_strips(self.import_fixture("irregular"))), 0)

    def test_tracking_gaps_and_a_pose_step_become_markers(self) -> None:
        markers = self.import_fixture("irregular").timeline_markers

        self.assertEqual(
            sorted((marker.frame, marker.name) for marker in markers),
            [(1, "Tracking gap 1-5"), (31, "Tracking gap 31-40"), (51, "Pose discontinuity")],
        )

    def test_fast_pan_has_no_marker(self) -> None:
        self.assertEqual(len(self.import_fixture("two-revolutions").timeline_markers), 0)

    def test_scene_opens_at_the_first_accepted_frame(self) -> None:
        self.assertEqual(self.import_fixture("irregular").frame_current, 6)

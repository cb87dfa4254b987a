"""Encode the movie and the color references with FFmpeg."""

import subprocess
from pathlib import Path

from arrays import ByteArray
from camera import COLOR_INTRINSICS, DURATION_S, FPS

FFMPEG_COMMAND = ("ffmpeg", "-nostdin", "-y", "-loglevel", "error")
ROOM_TONE_FILTER = f"anoisesrc=color=brown:amplitude=0.02:seed=1:duration={DURATION_S},highpass=60,lowpass=2000"


def get_frame_path(frame_directory: Path, frame_index: int) -> Path:
    return frame_directory / f"{frame_index:06d}.ppm"


def write_frame(path: Path, image: ByteArray) -> None:
    height, width, _ = image.shape
    path.write_bytes(f"P6\n{width} {height}\n255\n".encode() + image.tobytes())


def encode_movie(frame_directory: Path, output_path: Path) -> None:
    arguments = [
        *("-framerate", str(FPS), "-i", str(frame_directory / "%06d.ppm")),
        *("-f", "lavfi", "-i", ROOM_TONE_FILTER),
        *("-vf", "scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd,format=yuv420p"),
        *("-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709", "-color_range", "tv"),
        *("-c:v", "libx264", "-preset", "slow", "-tune", "film", "-threads", "3"),
        *("-crf", "19", "-maxrate", "4M", "-bufsize", "2M"),
        *("-bf", "0", "-g", str(FPS), "-sc_threshold", "0", "-video_track_timescale", "600"),
        *("-c:a", "aac", "-b:a", "48k"),
        *("-movflags", "+faststart"),
    ]
    subprocess.run([*FFMPEG_COMMAND, *arguments, str(output_path)], check=True)


def encode_color_reference(frame_path: Path, output_path: Path) -> None:
    scale_filter = f"scale={COLOR_INTRINSICS.width}:{COLOR_INTRINSICS.height}:flags=area+accurate_rnd"
    arguments = ["-i", str(frame_path), "-vf", scale_filter, "-pix_fmt", "yuvj420p", "-q:v", "4"]
    subprocess.run([*FFMPEG_COMMAND, *arguments, str(output_path)], check=True)

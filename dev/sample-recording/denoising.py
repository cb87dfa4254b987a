"""A binding to Open Image Denoise's C API. Debian builds Blender without a denoiser."""

from ctypes import CDLL, byref, c_char_p, c_size_t, c_void_p
from pathlib import Path

import numpy as np
from arrays import FloatArray

OIDN_DEVICE_TYPE_CPU = 1
OIDN_FORMAT_FLOAT3 = 3


class Denoiser:
    def __init__(self, library_path: Path, thread_count: int) -> None:
        self.library = CDLL(str(library_path))
        self.library.oidnNewDevice.restype = self.library.oidnNewFilter.restype = c_void_p
        self.device = c_void_p(self.library.oidnNewDevice(OIDN_DEVICE_TYPE_CPU))
        self.library.oidnSetDeviceInt(self.device, b"numThreads", thread_count)
        self.library.oidnSetDeviceBool(self.device, b"setAffinity", False)
        self.library.oidnCommitDevice(self.device)
        self.check_error()

    def check_error(self) -> None:
        message = c_char_p()
        if error_code := self.library.oidnGetDeviceError(self.device, byref(message)):
            raise RuntimeError(f"Open Image Denoise failed with error_code={error_code}: {message.value!r}")

    def denoise_image(self, color: FloatArray, albedo: FloatArray, normal: FloatArray) -> FloatArray:
        height, width, _ = color.shape
        buffers = np.array([color, albedo, normal], dtype=np.float32, order="C")
        output = np.empty(color.shape, np.float32)
        # A byte offset of 0 and strides of 0 describe tightly packed pixels.
        layout = [c_size_t(value) for value in (width, height, 0, 0, 0)]
        image_filter = c_void_p(self.library.oidnNewFilter(self.device, b"RT"))
        for name, buffer in zip((b"color", b"albedo", b"normal", b"output"), (*buffers, output), strict=True):
            address = c_void_p(buffer.ctypes.data)
            self.library.oidnSetSharedFilterImage(image_filter, name, address, OIDN_FORMAT_FLOAT3, *layout)
        self.library.oidnSetFilterBool(image_filter, b"hdr", True)
        self.library.oidnCommitFilter(image_filter)
        self.library.oidnExecuteFilter(image_filter)
        self.library.oidnReleaseFilter(image_filter)
        self.check_error()
        return output

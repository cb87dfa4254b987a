"""Unusable input gives one line that names the cause, exit code 1, and neither a partial scene nor extracted files."""

import math
import zipfile
from pathlib import Path

import bpy
import numpy as np
from support import ImporterTestCase, corrupt_zip_entry, run_importer, truncate_file


class RefusedInputTest(ImporterTestCase):
    def setUp(self) -> None:
        super().setUp()
        self.package = self.extract_fixture("depth-0")
        self.zip_path = self.directory / "take.zip"

    def list_files_and_datablocks(self) -> set[object]:
        return {*self.directory.rglob("*"), *bpy.data.user_map()}

    def assert_refused(self, expected_pattern: str, input_path: Path, *options: object) -> None:
        expected_state = self.list_files_and_datablocks()

        result = run_importer(input_path, *options)

        self.assertRegex(result.stderr, rf"\AError: .*{expected_pattern}.*\n\Z")
        self.assertEqual(result.exit_code, 1)
        self.assertEqual(self.list_files_and_datablocks(), expected_state)

    def assert_zipped_package_refused(self, expected_pattern: str) -> None:
        output_path = self.directory / "take.blend"
        self.assert_refused(expected_pattern, self.package.write_zip(self.zip_path), "--output", output_path)

    def test_input_that_does_not_exist(self) -> None:
        self.assert_refused("take.zip does not exist", self.zip_path)

    def test_file_that_is_not_a_zip(self) -> None:
        self.assert_refused("movie.mov is not a ZIP", self.package.directory / "movie.mov")

    def test_truncated_zip(self) -> None:
        truncate_file(self.package.write_zip(self.zip_path))
        self.assert_refused("take.zip is a truncated", self.zip_path)

    def test_zip_without_a_manifest(self) -> None:
        (self.package.directory / "manifest.json").unlink()
        self.assert_zipped_package_refused("has no manifest.json")

    def test_directory_without_a_manifest(self) -> None:
        self.assert_refused("has no manifest.json", self.package.directory / "depth")

    def test_zip_of_two_takes(self) -> None:
        self.package.write_zip(self.zip_path, prefix="first/")
        self.assert_refused("holds 2 takes", self.package.write_zip(self.zip_path, prefix="second/"))

    def test_encrypted_zip(self) -> None:
        with zipfile.ZipFile(self.zip_path, "w") as archive:
            archive.writestr("manifest.json", "{}")
            archive.getinfo("manifest.json").flag_bits |= 1
        self.assert_refused("manifest.json is encrypted", self.zip_path)

    def test_zip_that_would_not_fit_on_the_disk(self) -> None:
        with zipfile.ZipFile(self.package.write_zip(self.zip_path), "a") as archive:
            archive.writestr("large.bin", "")
            archive.getinfo("large.bin").file_size = 10**18
        self.assert_refused("not enough disk space: extracting take.zip needs 1,000,000,000,00", self.zip_path)

    def test_zip_entry_that_leaves_the_package(self) -> None:
        for name in ("../outside.txt", "depth/../../outside.txt", "..\\outside.txt", f"{self.directory}/outside.txt"):
            with self.subTest(name=name):
                with zipfile.ZipFile(self.zip_path, "w") as archive:
                    archive.writestr(name, "")
                self.assert_zipped_package_refused("outside.txt' leaves the package")

    def test_row_path_that_leaves_the_package(self) -> None:
        for path in ("../outside.npy", "C:outside.npy", f"{self.directory}/outside.npy"):
            with self.subTest(path=path):
                self.package.update_row(3, depthFile=path)
                self.assert_refused("frames.jsonl line 4: .*outside.npy' leaves the package", self.package.directory)

    def test_frames_with_a_wrong_checksum_in_the_zip(self) -> None:
        corrupt_zip_entry(self.package.write_zip(self.zip_path), "frames.jsonl")
        self.assert_refused("frames.jsonl is damaged in the ZIP", self.zip_path)

    def test_truncated_manifest(self) -> None:
        truncate_file(self.package.directory / "manifest.json")
        self.assert_zipped_package_refused("manifest.json: invalid JSON")

    def test_another_major_version(self) -> None:
        (self.package.directory / "manifest.json").write_text('{"formatVersion": "2.0"}')
        self.assert_zipped_package_refused("manifest.json: formatVersion '2.0' is not 1.x")

    def test_frame_rate_of_zero(self) -> None:
        self.package.update_manifest(fps=0)
        self.assert_zipped_package_refused("manifest.json: fps must be an integer from 1 .* but is 0")

    def test_frame_count_past_the_row_limit(self) -> None:
        self.package.update_manifest(frameCount=1_000_001)
        self.assert_zipped_package_refused("manifest.json: frameCount must be .* to 1,000,000, but is 1000001")

    def test_more_rows_than_the_frame_count(self) -> None:
        self.package.update_manifest(frameCount=50)
        self.assert_zipped_package_refused("frames.jsonl line 51: more rows than frameCount=50")

    def test_missing_frames_file(self) -> None:
        (self.package.directory / "frames.jsonl").unlink()
        self.assert_zipped_package_refused("No such file.*frames.jsonl")

    def test_line_number_of_an_invalid_row_counts_blank_lines(self) -> None:
        (self.package.directory / "frames.jsonl").write_text('\n\n{"frameIndex": 0, "accep')
        self.assert_zipped_package_refused("frames.jsonl line 3: invalid JSON")

    def test_missing_row(self) -> None:
        self.package.write_rows([row for row in self.package.read_rows() if row["frameIndex"] != 7])
        self.assert_zipped_package_refused("frames.jsonl line 8: frameIndex must be 7, but is 8")

    def test_accepted_row_without_intrinsics(self) -> None:
        self.package.update_row(7, intrinsics=None)
        self.assert_zipped_package_refused("frames.jsonl line 8: intrinsics must be an object")

    def test_focal_length_of_zero(self) -> None:
        self.package.update_row(7, intrinsics=self.package.read_rows()[7]["intrinsics"] | {"fx": 0})
        self.assert_zipped_package_refused("frames.jsonl line 8: fx, fy, cx, cy of intrinsics")

    def test_intrinsics_for_another_resolution(self) -> None:
        self.package.update_row(7, intrinsics=self.package.read_rows()[0]["colorIntrinsics"])
        self.assert_zipped_package_refused("frames.jsonl line 8: the size of intrinsics must be")

    def test_non_finite_pose(self) -> None:
        transform = self.package.read_rows()[7]["transform"]
        for value in (math.nan, math.inf, 1e300, None, "1"):
            with self.subTest(value=value):
                self.package.update_row(7, transform=[*transform[:12], value, *transform[13:]])
                self.assert_refused("frames.jsonl line 8: transform must be 16 finite numbers", self.package.directory)

    def test_row_major_pose(self) -> None:
        transform = np.reshape(self.package.read_rows()[7]["transform"], (4, 4))
        self.package.update_row(7, transform=transform.T.ravel().tolist())
        self.assert_zipped_package_refused("frames.jsonl line 8: transform is not a column-major rigid transform")

    def test_take_without_accepted_frames(self) -> None:
        self.assert_refused("frames.jsonl has no accepted frames", self.copy_fixture("untracked"))

    def test_refusal_keeps_an_earlier_extraction(self) -> None:
        self.extract_fixture("untracked")
        self.assert_refused("no accepted frames", self.copy_fixture("untracked", "untracked.zip"))

    def test_stride_of_zero(self) -> None:
        self.assert_refused("--stride: '0' is not an integer from 1", self.package.directory, "--stride", 0)

    def test_output_that_would_replace_the_zip(self) -> None:
        self.assert_refused("does not end in .blend", self.package.write_zip(self.zip_path), "--output", self.zip_path)

"""Remuxing of videos, and decoding of the frame that becomes their thumbnail."""

import errno
import struct
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path

import av
from av.container import InputContainer
from av.video.reformatter import ColorPrimaries, ColorTrc
from PIL import Image, ImageOps

from app.attachments.images import THUMBNAIL_MAX_EDGE_PIXELS, scale_size
from app.attachments.limits import FFMPEG_FORMAT_BY_MIME, check_pixel_count
from app.core.errors import ApiError, ErrorCode

MAX_FRAME_PIXEL_COUNT = 8192 * 4352
# Opening a video decodes frames, which can be larger than its header declares.
DECODER_OPTIONS = {"max_pixels": str(MAX_FRAME_PIXEL_COUNT)}
# PQ and HLG.
HDR_TRANSFER_FUNCTIONS = (ColorTrc.SMPTE2084, ColorTrc.ARIB_STD_B67)
FULL_DISK_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)
QUICKTIME_MIME = "video/quicktime"


def decode_first_frame(source_path: Path, mime: str) -> Image.Image:
    """Return the first frame as a player shows it, no larger than a thumbnail.

    Raises `payload_too_large`, `unsupported_media_type` or `damaged_file`.
    """
    with _open_video(source_path, mime) as container:
        stream = container.streams.video[0]
        check_pixel_count((stream.cctx.width, stream.cctx.height), MAX_FRAME_PIXEL_COUNT)
        # Each additional thread allocates its own buffers.
        stream.cctx.thread_count = 1
        frame = next(container.decode(stream), None)
        if frame is None:
            raise _build_damaged_error(mime)
        display_width = round(frame.width * float(stream.sample_aspect_ratio or 1))
        width, height = scale_size((display_width, frame.height), THUMBNAIL_MAX_EDGE_PIXELS)
        image = _convert_to_srgb(frame.reformat(width, height, threads=1))
        if _is_mirrored(frame):
            image = ImageOps.flip(image)
        return image.rotate(frame.rotation, expand=True)


def select_output_mime(source_path: Path, mime: str) -> str:
    """Return `mime`, or QuickTime's for a codec that a camera added to it, such as AMR in MP4."""
    with (
        _open_video(source_path, mime) as input_container,
        av.open(BytesIO(), "w", format=FFMPEG_FORMAT_BY_MIME[mime]) as output_container,
    ):
        codec_names = {stream.cctx.name for stream in _list_media_streams(input_container)}
        return mime if codec_names <= output_container.supported_codecs else QUICKTIME_MIME


def remux_video(source_path: Path, mime: str, output_path: Path, output_mime: str) -> None:
    """Copy the video and audio packets, omitting the tags and data tracks that hold a location.

    Raises `damaged_file` for bad data, and OSError when the disk is full.
    """
    decode_times = _compute_decode_times(source_path, mime)
    with (
        _open_video(source_path, mime) as input_container,
        av.open(output_path, "w", format=FFMPEG_FORMAT_BY_MIME[output_mime]) as output_container,
    ):
        output_stream_by_index = {}
        for input_stream in _list_media_streams(input_container):
            output_stream = output_container.add_stream_from_template(input_stream, opaque=True)
            if input_stream.cctx.name == "hevc":
                # FFmpeg's default tag is hev1, and iOS plays only hvc1.
                output_stream.cctx.codec_tag = input_stream.cctx.codec_tag
            output_stream_by_index[input_stream.index] = output_stream
        for packet, decode_time in zip(_demux_packets(input_container), decode_times, strict=True):
            packet.dts = decode_time
            packet.stream = output_stream_by_index[packet.stream_index]
            output_container.mux(packet)


def _compute_decode_times(source_path: Path, mime: str) -> list[int]:
    """Return each packet's `dts`, moved before its `pts` and before the stream's next `dts`.

    The muxer requires both, and players neither: negative composition offsets break the first
    rule, and a trimmed or spliced video the second.
    """
    with _open_video(source_path, mime) as container:
        packet_times = [
            (packet.stream_index, packet.pts, packet.dts) for packet in _demux_packets(container)
        ]
    decode_times = []
    max_time_by_stream_index: dict[int, int] = {}
    for stream_index, pts, dts in reversed(packet_times):
        upper_bounds = (pts, dts, max_time_by_stream_index.get(stream_index))
        decode_time = min((time for time in upper_bounds if time is not None), default=0)
        decode_times.append(decode_time)
        max_time_by_stream_index[stream_index] = decode_time - 1
    return decode_times[::-1]


@contextmanager
def _open_video(source_path: Path, mime: str) -> Iterator[InputContainer]:
    ffmpeg_format = FFMPEG_FORMAT_BY_MIME[mime]
    try:
        # With `format` named, FFmpeg cannot pick a demuxer that opens other files or URLs.
        with av.open(source_path, "r", format=ffmpeg_format, options=DECODER_OPTIONS) as container:
            # A file that was cut before the end of its index still opens.
            if not any(_has_known_codec(stream) for stream in container.streams):
                raise _build_damaged_error(mime)
            _check_video_stream(container)
            yield container
    except MemoryError:
        raise
    except (av.FFmpegError, ValueError) as error:
        if isinstance(error, OSError) and error.errno in FULL_DISK_ERRNOS:
            raise OSError(error.errno, error.strerror) from error
        raise _build_damaged_error(mime) from error


def _check_video_stream(container: InputContainer) -> None:
    video_streams = container.streams.video
    if not video_streams or not _has_known_codec(video_streams[0]):
        message = "The file has no video stream with a known codec"
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, message)


def _list_media_streams(container: InputContainer) -> list[av.VideoStream | av.AudioStream]:
    return [container.streams.video[0], *filter(_has_known_codec, container.streams.audio)]


def _demux_packets(container: InputContainer) -> Iterator["av.Packet[av.stream.Stream]"]:
    # `demux` ends with one empty packet per stream, which only flushes a decoder.
    packets = container.demux(*_list_media_streams(container))
    return (packet for packet in packets if packet.size > 0)


def _has_known_codec(stream: av.stream.Stream) -> bool:
    """FFmpeg does not know every codec, such as that of an iPhone's spatial audio track."""
    return stream.cctx is not None


def _convert_to_srgb(frame: av.VideoFrame) -> Image.Image:
    if frame.color_trc not in HDR_TRANSFER_FUNCTIONS:
        return frame.to_image(threads=1)
    # FFmpeg takes about 3 seconds to build the lookup table of this conversion.
    return frame.to_image(
        dst_color_trc=ColorTrc.IEC61966_2_1, dst_color_primaries=ColorPrimaries.BT709, threads=1
    )


def _is_mirrored(frame: av.VideoFrame) -> bool:
    """Return whether the frame's 3 × 3 display matrix has a negative determinant."""
    display_matrix = frame.side_data.get("DISPLAYMATRIX")
    if display_matrix is None:
        return False
    values: tuple[int, ...] = struct.unpack("9i", bytes(display_matrix))
    return values[0] * values[4] < values[1] * values[3]


def _build_damaged_error(mime: str) -> ApiError:
    return ApiError(ErrorCode.DAMAGED_FILE, f"The file is damaged: it cannot be decoded as {mime}")

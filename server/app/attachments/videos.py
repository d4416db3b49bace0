"""Remuxing of videos, and decoding of the frame that becomes their thumbnail."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO

import av
from av.container import InputContainer
from PIL import Image

from app.attachments.images import THUMBNAIL_MAX_EDGE_PIXELS, scale_size
from app.attachments.limits import MAX_PIXEL_COUNT, check_pixel_count
from app.core.errors import ApiError, ErrorCode

# Opening a video decodes frames, which can be larger than its header declares.
DECODER_OPTIONS = {"max_pixels": str(MAX_PIXEL_COUNT)}


def decode_first_frame(source: IO[bytes], ffmpeg_format: str) -> Image.Image:
    """Return the first frame of `source`, upright and no larger than a thumbnail.

    Raises `payload_too_large` for too many pixels, and `unsupported_media_type` for bad data.
    """
    with _open_video(source, ffmpeg_format) as container:
        stream = container.streams.video[0]
        check_pixel_count(stream.cctx.width, stream.cctx.height)
        # Each additional decoder thread allocates its own buffers.
        stream.cctx.thread_count = 1
        frame = next(container.decode(stream), None)
        if frame is None:
            raise _build_undecodable_error(ffmpeg_format)
        width, height = scale_size((frame.width, frame.height), THUMBNAIL_MAX_EDGE_PIXELS)
        image = frame.to_image(width=width, height=height)
        return image.rotate(frame.rotation, expand=True)


def remux_video(source: IO[bytes], ffmpeg_format: str, destination: IO[bytes]) -> None:
    """Copy the video and audio packets, omitting the tags and data tracks that hold a location.

    Raises `unsupported_media_type` for bad data.
    """
    with (
        _open_video(source, ffmpeg_format) as input_container,
        av.open(destination, "w", format=ffmpeg_format) as output_container,
    ):
        input_streams: list[av.VideoStream | av.AudioStream] = [
            input_container.streams.video[0],
            *filter(_has_known_codec, input_container.streams.audio),
        ]
        output_stream_by_index = {}
        for input_stream in input_streams:
            output_stream = output_container.add_stream_from_template(input_stream, opaque=True)
            # FFmpeg's default tag for HEVC is hev1, and iOS plays only hvc1.
            output_stream.cctx.codec_tag = input_stream.cctx.codec_tag
            output_stream_by_index[input_stream.index] = output_stream
        for packet in input_container.demux(*input_streams):
            # `demux` ends with one empty packet per stream, which only flushes a decoder.
            if packet.size > 0:
                packet.stream = output_stream_by_index[packet.stream_index]
                output_container.mux(packet)


@contextmanager
def _open_video(source: IO[bytes], ffmpeg_format: str) -> Iterator[InputContainer]:
    source.seek(0)
    try:
        # With `format` named, FFmpeg cannot pick a demuxer that opens other files or URLs.
        with av.open(source, "r", format=ffmpeg_format, options=DECODER_OPTIONS) as container:
            video_streams = container.streams.video
            if not video_streams or not _has_known_codec(video_streams[0]):
                raise _build_undecodable_error(ffmpeg_format)
            yield container
    except (av.FFmpegError, ValueError) as error:
        raise _build_undecodable_error(ffmpeg_format) from error


def _has_known_codec(stream: av.stream.Stream) -> bool:
    """FFmpeg does not know every codec, such as that of an iPhone's spatial audio track."""
    return stream.cctx is not None


def _build_undecodable_error(ffmpeg_format: str) -> ApiError:
    message = f"The file cannot be decoded as {ffmpeg_format} video"
    return ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, message)

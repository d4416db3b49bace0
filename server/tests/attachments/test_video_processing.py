from fractions import Fraction
from io import BytesIO

import av
import pytest
from av.video.reformatter import ColorTrc
from PIL import Image

from app.core.errors import ErrorCode
from tests.attachments.conversion import convert_media, get_refusal_code
from tests.attachments.sample_media import (
    HEIGHT,
    WIDTH,
    build_audio_only_mp4,
    build_red_hdr_video,
    build_video,
    get_dominant_channel,
    read_packets,
)

FORMATS = [
    ("mp4", "libx264", "aac"),
    ("mov", "libx264", "aac"),
    ("3gp", "h263", "aac"),
    ("webm", "libvpx-vp9", "libopus"),
]


def has_location_tag(video: bytes) -> bool:
    with av.open(BytesIO(video)) as container:
        return any("location" in key.lower() for key in container.metadata)


def read_frame_times(video: bytes) -> list[float]:
    with av.open(BytesIO(video)) as container:
        return [frame.time for frame in container.decode(video=0)]


@pytest.mark.parametrize(
    ("ffmpeg_format", "video_codec", "expected_mime"),
    [
        ("mp4", "libx264", "video/mp4"),
        ("ipod", "libx264", "video/mp4"),
        ("mov", "libx264", "video/quicktime"),
        ("3gp", "h263", "video/3gpp"),
        ("webm", "libvpx", "video/webm"),
    ],
)
async def test_video_type_is_detected_from_its_bytes(
    ffmpeg_format: str, video_codec: str, expected_mime: str
) -> None:
    result = await convert_media(build_video(ffmpeg_format, video_codec=video_codec))

    assert result.mime == expected_mime


@pytest.mark.parametrize(("ffmpeg_format", "video_codec", "audio_codec"), FORMATS)
async def test_video_loses_its_location(
    ffmpeg_format: str, video_codec: str, audio_codec: str
) -> None:
    video = build_video(ffmpeg_format, video_codec=video_codec, audio_codec=audio_codec)
    assert has_location_tag(video)

    result = await convert_media(video)

    assert not has_location_tag(result.content)


@pytest.mark.parametrize("stream_type", ["video", "audio"])
@pytest.mark.parametrize(("ffmpeg_format", "video_codec", "audio_codec"), FORMATS)
async def test_video_keeps_its_packets_unchanged(
    ffmpeg_format: str, video_codec: str, audio_codec: str, stream_type: str
) -> None:
    video = build_video(ffmpeg_format, video_codec=video_codec, audio_codec=audio_codec)
    expected_packets = read_packets(video, stream_type)
    assert expected_packets

    result = await convert_media(video)

    assert read_packets(result.content, stream_type) == expected_packets


@pytest.mark.parametrize("ffmpeg_format", ["mp4", "mov"])
async def test_hevc_video_keeps_its_codec_tag(ffmpeg_format: str) -> None:
    video = build_video(ffmpeg_format, video_codec="libx265", codec_tag="hvc1")

    result = await convert_media(video)

    with av.open(BytesIO(result.content)) as container:
        assert container.streams.video[0].cctx.codec_tag == "hvc1"


async def test_video_keeps_its_rotation() -> None:
    result = await convert_media(build_video(rotation_degrees=-90))

    with av.open(BytesIO(result.content)) as container:
        assert next(container.decode(video=0)).rotation == -90


@pytest.mark.parametrize(
    ("rotation_degrees", "expected_size", "expected_top_left_channel"),
    [
        (0, (WIDTH, HEIGHT), "red"),
        (-90, (HEIGHT, WIDTH), "red"),
        (90, (HEIGHT, WIDTH), "blue"),
        (180, (WIDTH, HEIGHT), "blue"),
    ],
)
async def test_video_thumbnail_is_an_upright_frame(
    rotation_degrees: int, expected_size: tuple[int, int], expected_top_left_channel: str
) -> None:
    result = await convert_media(build_video(rotation_degrees=rotation_degrees))

    thumbnail = Image.open(BytesIO(result.thumbnail))
    assert thumbnail.size == expected_size
    assert get_dominant_channel(thumbnail, x=0, y=0) == expected_top_left_channel


async def test_video_with_an_unknown_audio_codec_keeps_its_video_stream() -> None:
    video = build_video("mov", audio_codec="pcm_s16le").replace(b"sowt", b"zzzz")

    result = await convert_media(video)

    assert read_packets(result.content, "video") == read_packets(video, "video")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_video("avi", video_codec="mpeg4"), id="avi"),
        pytest.param(build_video("matroska"), id="matroska"),
        pytest.param(build_audio_only_mp4(), id="audio_only"),
        pytest.param(
            build_video(audio_codec="aac").replace(b"avc1", b"zzzz"), id="unknown_video_codec"
        ),
    ],
)
async def test_unsupported_video_is_refused(content: bytes) -> None:
    assert await get_refusal_code(content) is ErrorCode.UNSUPPORTED_MEDIA_TYPE


@pytest.mark.parametrize("ffmpeg_format", ["mp4", "mov"])
@pytest.mark.parametrize("retained_share", [0.3, 0.6, 0.7])
async def test_truncated_video_is_refused_as_damaged(
    ffmpeg_format: str, retained_share: float
) -> None:
    video = build_video(ffmpeg_format)

    assert (
        await get_refusal_code(video[: int(len(video) * retained_share)]) is ErrorCode.DAMAGED_FILE
    )


@pytest.mark.parametrize(
    "video",
    [
        pytest.param(build_video("mov", muxer_flags="negative_cts_offsets"), id="negative_offsets"),
        pytest.param(build_video("mov").replace(b"ftyp", b"free"), id="no_ftyp_box"),
        pytest.param(build_video(muxer_flags="frag_keyframe+delay_moov"), id="fragmented"),
        pytest.param(build_video().replace(b"isom", b"XAVC").replace(b"mp41", b"XAVC"), id="brand"),
        pytest.param(build_video("3g2"), id="3g2"),
        pytest.param(
            build_video("3gp", video_codec="h263").replace(b"3gp4", b"mp42"), id="h263_in_mp4"
        ),
        pytest.param(
            build_video("mov", audio_codec="pcm_s16be").replace(b"qt  ", b"mp42"), id="pcm_in_mp4"
        ),
        pytest.param(build_video().replace(b"Lavf", b"\xe8\xff\xe8\xff"), id="tag_not_utf8"),
    ],
)
async def test_playable_video_keeps_the_times_of_its_frames(video: bytes) -> None:
    result = await convert_media(video)

    assert read_frame_times(result.content) == pytest.approx([0, 0.1, 0.2, 0.3, 0.4])


@pytest.mark.parametrize(
    ("rotation_degrees", "expected_top_left_channel"), [(0, "blue"), (-90, "red")]
)
async def test_thumbnail_of_mirrored_video_is_mirrored(
    rotation_degrees: int, expected_top_left_channel: str
) -> None:
    result = await convert_media(build_video(rotation_degrees=rotation_degrees, is_mirrored=True))

    thumbnail = Image.open(BytesIO(result.thumbnail))
    assert get_dominant_channel(thumbnail, x=0, y=0) == expected_top_left_channel


async def test_thumbnail_of_anamorphic_video_has_its_display_shape() -> None:
    result = await convert_media(build_video(pixel_aspect_ratio=Fraction(3, 2)))

    assert Image.open(BytesIO(result.thumbnail)).size == (WIDTH * 1.5, HEIGHT)


@pytest.mark.parametrize(
    "transfer_function", [ColorTrc.ARIB_STD_B67, ColorTrc.SMPTE2084], ids=["hlg", "pq"]
)
async def test_thumbnail_of_red_hdr_video_is_red(transfer_function: ColorTrc) -> None:
    result = await convert_media(build_red_hdr_video(transfer_function))

    assert Image.open(BytesIO(result.thumbnail)).getpixel((0, 0)) == pytest.approx(
        (255, 0, 0), abs=35
    )

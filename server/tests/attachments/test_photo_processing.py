from io import BytesIO
from pathlib import Path

import pytest
from PIL import ExifTags, Image, ImageCms
from PIL.PngImagePlugin import PngInfo

from app.attachments.images import (
    MAX_PIXEL_COUNT_BY_FORMAT,
    THUMBNAIL_MAX_EDGE_PIXELS,
    decode_photo,
)
from app.core.errors import ApiError, ErrorCode
from tests.attachments.conversion import convert_media, get_refusal_code
from tests.attachments.sample_media import (
    HEIGHT,
    LOCATION,
    WIDTH,
    build_exif,
    build_image,
    build_photo,
    encode_image,
    get_dominant_channel,
)

EXIF_ROTATE_CLOCKWISE = 6


def build_png_text() -> PngInfo:
    png_info = PngInfo()
    png_info.add_text("Location", LOCATION)
    return png_info


@pytest.mark.parametrize(
    ("pillow_format", "expected_mime"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("WEBP", "image/webp"), ("GIF", "image/gif")],
)
async def test_photo_keeps_its_format_and_size(pillow_format: str, expected_mime: str) -> None:
    result = await convert_media(build_photo(pillow_format))

    stored = Image.open(BytesIO(result.content))
    assert result.mime == expected_mime
    assert (stored.format, stored.size) == (pillow_format, (WIDTH, HEIGHT))


@pytest.mark.parametrize("pillow_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_loses_its_exif_location(pillow_format: str) -> None:
    photo = build_photo(pillow_format, exif=build_exif())
    assert Image.open(BytesIO(photo)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    result = await convert_media(photo)

    assert not Image.open(BytesIO(result.content)).getexif()
    assert not Image.open(BytesIO(result.thumbnail)).getexif()


@pytest.mark.parametrize(
    ("pillow_format", "save_options"),
    [
        ("JPEG", {"xmp": LOCATION.encode()}),
        ("JPEG", {"comment": LOCATION}),
        ("WEBP", {"xmp": LOCATION.encode()}),
        ("GIF", {"comment": LOCATION}),
        ("PNG", {"pnginfo": build_png_text()}),
    ],
)
async def test_photo_loses_a_location_in_text_metadata(
    pillow_format: str, save_options: dict[str, object]
) -> None:
    photo = build_photo(pillow_format, **save_options)
    assert LOCATION.encode() in photo

    result = await convert_media(photo)

    assert LOCATION.encode() not in result.content + result.thumbnail


async def test_rotated_photo_and_its_thumbnail_are_upright() -> None:
    result = await convert_media(build_photo(exif=build_exif(EXIF_ROTATE_CLOCKWISE)))

    for file in (result.content, result.thumbnail):
        image = Image.open(BytesIO(file))
        assert image.size == (HEIGHT, WIDTH)
        assert get_dominant_channel(image, x=HEIGHT - 1, y=0) == "red"


@pytest.mark.parametrize("pillow_format", ["GIF", "WEBP", "PNG", "MPO"])
async def test_animated_photo_keeps_only_its_first_frame(pillow_format: str) -> None:
    second_frame = Image.new("RGB", (WIDTH, HEIGHT), "green")
    photo = build_photo(pillow_format, save_all=True, append_images=[second_frame])

    result = await convert_media(photo)

    stored = Image.open(BytesIO(result.content))
    assert getattr(stored, "n_frames", 1) == 1
    assert get_dominant_channel(stored, x=0, y=0) == "red"


async def test_photo_keeps_its_colour_profile() -> None:
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    result = await convert_media(build_photo(icc_profile=icc_profile))

    assert Image.open(BytesIO(result.content)).info["icc_profile"] == icc_profile


@pytest.mark.parametrize(
    ("pillow_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "1"), ("PNG", "LA"), ("PNG", "P")],
)
async def test_thumbnail_is_a_scaled_down_jpeg(pillow_format: str, mode: str) -> None:
    photo = encode_image(build_image(2400, 1200).convert(mode), pillow_format)

    result = await convert_media(photo)

    thumbnail = Image.open(BytesIO(result.thumbnail))
    assert thumbnail.format == "JPEG"
    assert thumbnail.size == (THUMBNAIL_MAX_EDGE_PIXELS, THUMBNAIL_MAX_EDGE_PIXELS // 2)


async def test_thumbnail_of_a_transparent_photo_is_white() -> None:
    result = await convert_media(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert Image.open(BytesIO(result.thumbnail)).getpixel((0, 0)) == (255, 255, 255)


async def test_thumbnail_of_a_16_bit_photo_keeps_its_brightness() -> None:
    result = await convert_media(encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG"))

    assert Image.open(BytesIO(result.thumbnail)).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    "save_options",
    [{}, {"lossless": True}, {"exif": build_exif()}],
    ids=["lossy", "lossless", "extended"],
)
def test_size_of_a_webp_is_checked_before_it_is_opened(
    tmp_path: Path, monkeypatch: pytest.MonkeyPatch, save_options: dict[str, object]
) -> None:
    monkeypatch.setitem(MAX_PIXEL_COUNT_BY_FORMAT, "WEBP", 1)
    (tmp_path / "header").write_bytes(build_photo("WEBP", **save_options)[:30])

    with pytest.raises(ApiError, match=f"width={WIDTH} times height={HEIGHT} exceeds"):
        decode_photo(tmp_path / "header", "WEBP")


async def test_large_png_that_needs_rotating_is_refused() -> None:
    photo = encode_image(
        Image.new("1", (8000, 4000)), "PNG", exif=build_exif(EXIF_ROTATE_CLOCKWISE)
    )

    assert await get_refusal_code(photo) is ErrorCode.PAYLOAD_TOO_LARGE


@pytest.mark.parametrize("pillow_format", ["GIF", "PNG"])
async def test_photo_over_the_pixel_limit_is_refused(pillow_format: str) -> None:
    photo = encode_image(Image.new("1", (8000, 4001)), pillow_format)

    assert await get_refusal_code(photo) is ErrorCode.PAYLOAD_TOO_LARGE


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b'<svg xmlns="http://www.w3.org/2000/svg"/>', id="svg"),
        pytest.param(b"%PDF-1.7\n", id="pdf"),
        pytest.param(b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", id="heic"),
        pytest.param(build_photo("TIFF"), id="tiff"),
        pytest.param(b"", id="empty"),
    ],
)
async def test_unsupported_file_is_refused(content: bytes) -> None:
    assert await get_refusal_code(content) is ErrorCode.UNSUPPORTED_MEDIA_TYPE


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_photo("JPEG")[:-100], id="truncated_jpeg"),
        pytest.param(build_photo("PNG")[:100], id="truncated_png"),
        pytest.param(b"GIF89a<html></html>", id="gif_signature_only"),
    ],
)
async def test_undecodable_photo_is_refused_as_damaged(content: bytes) -> None:
    assert await get_refusal_code(content) is ErrorCode.DAMAGED_FILE


async def test_photo_with_malformed_exif_is_accepted() -> None:
    result = await convert_media(build_photo(exif=b"Exif\x00\x00malformed"))

    assert result.mime == "image/jpeg"


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((2560, 1920), (2560, 1920)),
        ((4000, 3000), (2000, 1500)),
        pytest.param((1080, 12_000), (1080, 12_000), id="scrolling_screenshot"),
        pytest.param((16_000, 3600), (8000, 1800), id="panorama"),
        pytest.param((14_000, 2000), (7000, 1000), id="narrow_and_over_the_pixel_limit"),
    ],
)
async def test_jpeg_is_reduced_while_it_stays_legible(
    size: tuple[int, int], expected_size: tuple[int, int]
) -> None:
    result = await convert_media(encode_image(Image.new("L", size), "JPEG"))

    assert Image.open(BytesIO(result.content)).size == expected_size


@pytest.mark.parametrize(
    ("size", "expected_size"), [((1080, 12_000), (384, 960)), ((1920, 1), (2, 1))]
)
async def test_thumbnail_of_long_image_is_cropped(
    size: tuple[int, int], expected_size: tuple[int, int]
) -> None:
    result = await convert_media(encode_image(Image.new("L", size), "PNG"))

    assert Image.open(BytesIO(result.thumbnail)).size == expected_size

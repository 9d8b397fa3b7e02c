import struct
import zlib
from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageChops, ImageCms, ImageOps

from semblante.errors import ApiError
from semblante.photos.images import encode_photo
from tests.photos.factories import encode_image

SIZE = (64, 48)
FORMATS = ["JPEG", "PNG", "WEBP"]
RED, WHITE, GRAY = (255, 0, 0), (255, 255, 255), (128, 128, 128)
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def convert_image(content):
    return Image.open(BytesIO(encode_photo(content).image))


def get_error_code(content):
    with pytest.raises(ApiError) as error:
        encode_photo(content)
    return error.value.code


def get_black_area(image):
    return image.convert("L").point(lambda value: value < 128).getbbox()


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S", ExifTags.GPS.GPSLatitude: (23.0, 33.0, 1.0)}
    return exif


def build_png_with_header_size(width, height):
    """Return a PNG whose header states `width` and `height`, and whose pixel data is far too short for them."""
    content = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


@pytest.mark.parametrize(
    ("image", "image_format", "options", "expected_color"),
    [
        pytest.param(Image.new("RGB", SIZE, RED), "JPEG", {"progressive": True}, RED, id="progressive JPEG"),
        pytest.param(Image.new("RGB", SIZE, RED), "WEBP", {}, RED, id="WebP"),
        pytest.param(Image.new("CMYK", SIZE, (0, 255, 255, 0)), "JPEG", {}, RED, id="CMYK"),
        pytest.param(Image.new("L", SIZE, 128), "JPEG", {}, GRAY, id="grayscale"),
        pytest.param(Image.new("1", SIZE, 1), "PNG", {}, WHITE, id="1-bit"),
        pytest.param(Image.new("I;16", SIZE, 32896), "PNG", {}, GRAY, id="16-bit"),
        pytest.param(Image.new("P", SIZE, RED), "PNG", {}, RED, id="palette"),
        pytest.param(Image.new("P", SIZE, RED), "PNG", {"transparency": 0}, WHITE, id="transparent palette"),
        pytest.param(Image.new("RGB", SIZE, RED), "PNG", {"transparency": RED}, WHITE, id="transparent color key"),
        pytest.param(Image.new("RGBA", SIZE, (0, 0, 0, 0)), "WEBP", {}, WHITE, id="transparent WebP"),
        pytest.param(Image.new("LA", SIZE, (0, 127)), "PNG", {}, GRAY, id="translucent grayscale"),
        pytest.param(Image.new("RGBA", SIZE, (0, 0, 0, 0)), "PNG", {"icc_profile": SRGB_PROFILE}, WHITE, id="profile"),
        pytest.param(Image.new("RGB", SIZE, RED), "JPEG", {"icc_profile": b"broken"}, RED, id="broken profile"),
        pytest.param(Image.new("L", SIZE, 128), "JPEG", {"icc_profile": SRGB_PROFILE}, GRAY, id="unfit profile"),
    ],
)
def test_an_image_keeps_its_appearance(image, image_format, options, expected_color):
    result = convert_image(encode_image(image, image_format, **options))

    assert result.getpixel((10, 10)) == pytest.approx(expected_color, abs=4)


def test_the_color_profile_is_applied():
    # Exchanging the two tag signatures gives a profile whose red primary is blue.
    profile = SRGB_PROFILE.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")

    result = convert_image(encode_image(icc_profile=profile))

    assert result.getpixel((10, 10)) == pytest.approx((0, 0, 255), abs=4)


def test_a_jpeg_with_several_frames_gives_its_first():
    content = encode_image(image_format="MPO", save_all=True, append_images=[Image.new("RGB", SIZE, GRAY)])

    assert convert_image(content).getpixel((10, 10)) == pytest.approx(RED, abs=4)


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("orientation", range(1, 9))
def test_the_orientation_is_applied(image_format, orientation):
    image = Image.new("L", SIZE, "white")
    image.paste("black", (0, 0, 32, 16))
    content = encode_image(image, image_format, exif=build_exif(orientation))
    expected_image = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    assert get_black_area(convert_image(content)) == get_black_area(expected_image)


@pytest.mark.parametrize("image_format", FORMATS)
def test_unreadable_exif_is_ignored(image_format):
    assert convert_image(encode_image(image_format=image_format, exif=b"Exif\0\0not a TIFF header")).size == SIZE


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("variant", ["image", "thumbnail"])
def test_no_metadata_survives(image_format, variant):
    metadata = {"exif": build_exif(), "xmp": b"<x>place</x>", "comment": "place", "icc_profile": SRGB_PROFILE}

    content = getattr(encode_photo(encode_image(image_format=image_format, **metadata)), variant)

    assert [marker for marker, _ in Image.open(BytesIO(content)).applist] == ["APP0"]


@pytest.mark.parametrize(
    ("size", "expected_sizes"),
    [((4000, 3000), [(1600, 1200), (480, 360)]), ((300, 400), [(300, 400)] * 2), ((1, 9000), [(1, 1600), (1, 480)])],
)
def test_an_image_is_reduced_and_never_enlarged(size, expected_sizes):
    photo = encode_photo(encode_image(Image.new("RGB", size)))

    assert [Image.open(BytesIO(content)).size for content in (photo.image, photo.thumbnail)] == expected_sizes


@pytest.mark.parametrize("mode", ["RGB", "RGBA", "P"])
def test_a_reduced_image_has_no_seams_between_its_bands(mode):
    gradient = Image.linear_gradient("L")
    content = encode_image(gradient.resize((100, 4001)).convert(mode), "PNG")

    result = convert_image(content).convert("L")

    assert ImageChops.difference(result, gradient.resize(result.size)).getextrema()[1] <= 4


@pytest.mark.parametrize("size", [(10_000, 5001), (60_000, 60_000), (1, 40_000_000)])
def test_too_many_pixels_are_refused_from_the_header(size):
    assert get_error_code(build_png_with_header_size(*size)) == "image_too_large"


@pytest.mark.parametrize("image_format", ["GIF", "BMP", "TIFF", "EPS", "ICO"])
def test_another_format_is_refused(image_format):
    assert get_error_code(encode_image(image_format=image_format)) == "invalid_image"


@pytest.mark.parametrize("image_format", FORMATS)
def test_a_truncated_file_is_refused(image_format):
    content = encode_image(Image.effect_noise((200, 200), 60), image_format)

    assert get_error_code(content[: len(content) // 2]) == "invalid_image"


# Pillow warns of corrupt EXIF and continues.
@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(deadline=None, derandomize=True, max_examples=300)
@given(st.sampled_from(FORMATS), st.dictionaries(st.integers(0, 299), st.integers(0, 255), min_size=1, max_size=4))
def test_a_corrupt_file_is_converted_or_refused(image_format, replacements):
    content = bytearray(encode_image(image_format=image_format, exif=build_exif(orientation=6)))
    for index, value in replacements.items():
        content[index % len(content)] = value

    with suppress(ApiError):
        assert convert_image(bytes(content)).format == "JPEG"

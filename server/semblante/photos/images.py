"""Converts an uploaded image to upright sRGB JPEG files that hold nothing but pixels."""

import struct
from contextlib import closing
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageCms

from semblante.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
# The limit of the JPEG format. Pillow allocates memory for each row, so a narrow PNG could exceed it cheaply.
MAX_SOURCE_SIDE = 65_535
IMAGE_SIDE = 1600
THUMBNAIL_SIDE = 480
JPEG_QUALITY = 85
# A fast reduction by a whole factor first brings a large PNG or WebP image to at least this multiple of its final size.
REDUCING_GAP = 1.2
BAND_HEIGHT = 128
TRANSPOSITIONS_BY_ORIENTATION: dict[object, Image.Transpose] = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# Pillow's own limit is higher than MAX_PIXEL_COUNT, and would report through a warning before our check runs.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class EncodedPhoto:
    image: bytes
    thumbnail: bytes


def encode_photo(content: bytes) -> EncodedPhoto:
    """Re-encode `content`, or raise ApiError when it is not a whole JPEG, PNG or WebP file within the limits."""
    try:
        image = decode_image(content)
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "invalid_image", "The body is not a complete JPEG, PNG or WebP file.") from error
    thumbnail = image.resize(calculate_reduced_size(image, THUMBNAIL_SIDE), Image.Resampling.LANCZOS)
    return EncodedPhoto(image=encode_jpeg(image), thumbnail=encode_jpeg(thumbnail))


def decode_image(content: bytes) -> Image.Image:
    # `open` reads only the header. `closing` frees the decoded pixels, which the image's own context manager keeps.
    with closing(Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)) as source:
        validate_dimensions(*source.size)
        size = calculate_reduced_size(source, IMAGE_SIDE)
        # The JPEG decoder then halves a 12-megapixel image while it reads, which takes a quarter of the memory.
        source.draft(None, size)
        image = reduce_width(source, size[0])
        transposition = TRANSPOSITIONS_BY_ORIENTATION.get(read_orientation(source))
    image = convert_to_srgb(resize_image(image, size), source.info.get("icc_profile"))
    # Pillow would write some of these entries, such as a comment, to the new file.
    image.info.clear()
    return image if transposition is None else image.transpose(transposition)


def reduce_width(source: Image.Image, width: int) -> Image.Image:
    """Return an opaque image of `width` and the same height. Working in bands avoids a second full-size copy."""
    mode = convert_to_opaque_mode(source.crop((0, 0, 1, 1))).mode
    narrowed = Image.new(mode, (width, source.height))
    for top in range(0, source.height, BAND_HEIGHT):
        band = convert_to_opaque_mode(source.crop((0, top, source.width, min(top + BAND_HEIGHT, source.height))))
        narrowed.paste(resize_image(band, (width, band.height)), (0, top))
    return narrowed


def resize_image(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=REDUCING_GAP)


def calculate_reduced_size(image: Image.Image, max_side: int) -> tuple[int, int]:
    scale = min(max_side / max(image.size), 1)
    return max(round(image.width * scale), 1), max(round(image.height * scale), 1)


def read_orientation(image: Image.Image) -> object:
    """Return None for unreadable EXIF. `ImageOps.exif_transpose` would fail on any damaged tag, which it rewrites."""
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except (IndexError, SyntaxError, ValueError, struct.error):
        return None


def validate_dimensions(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT or max(width, height) > MAX_SOURCE_SIDE:
        limits = f"{MAX_PIXEL_COUNT} pixels and {MAX_SOURCE_SIDE} on a side"
        raise ApiError(422, "image_too_large", f"The image has {width} x {height} pixels. The limits are {limits}.")


def convert_to_opaque_mode(image: Image.Image) -> Image.Image:
    """Return `image` over white, in the mode L, RGB or CMYK. Pillow resizes the other modes without interpolation."""
    if image.mode == "I;16":
        # `convert` alone would clip every value above 255 to white.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        canvas = Image.new("RGB", image.size, "white")
        canvas.paste(foreground, mask=foreground)
        return canvas
    return image if image.mode in {"L", "RGB", "CMYK"} else image.convert("RGB")


def convert_to_srgb(image: Image.Image, profile: bytes | None) -> Image.Image:
    """Apply the color `profile`, such as an iPhone's Display P3. Ignore an unusable one, as viewers do."""
    if profile:
        try:
            transform = ImageCms.buildTransform(BytesIO(profile), ImageCms.createProfile("sRGB"), image.mode, "RGB")
        except ImageCms.PyCMSError:
            return image.convert("RGB")
        return transform.apply(image)
    return image.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()

"""Converts an uploaded image to upright sRGB JPEG files that hold nothing but pixels."""

import struct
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
    # `open` reads only the header.
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        validate_dimensions(*source.size)
        size = calculate_reduced_size(source, IMAGE_SIDE)
        # The JPEG decoder then halves a 12-megapixel image while it reads, which takes a quarter of the memory.
        source.draft(None, size)
        image = convert_to_resizable_mode(source).resize(size, Image.Resampling.LANCZOS, reducing_gap=REDUCING_GAP)
        transposition = TRANSPOSITIONS_BY_ORIENTATION.get(read_orientation(source))
    # A new image inherits no EXIF, XMP, comment or profile. White shows through transparent pixels.
    canvas = Image.new("RGB", size, "white")
    canvas.paste(convert_to_srgb(image), mask=image.getchannel("A") if image.mode == "RGBA" else None)
    return canvas if transposition is None else canvas.transpose(transposition)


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


def convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    """Return `image` in the mode L, RGB, RGBA or CMYK. Pillow resizes the other modes without interpolation."""
    if image.mode == "I;16":
        # `convert` alone would clip every value above 255 to white.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image if image.mode in {"L", "RGB", "CMYK"} else image.convert("RGB")


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded color profile, such as an iPhone's Display P3. Ignore an unusable one, as viewers do."""
    if profile := image.info.get("icc_profile"):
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

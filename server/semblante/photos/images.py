"""Converts an uploaded image to upright sRGB JPEG files that hold nothing but pixels."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from semblante.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
# The limit of the JPEG format. Pillow allocates memory for each row, so a narrow PNG could exceed it cheaply.
MAX_SOURCE_SIDE = 65_535
IMAGE_SIDE = 1600
THUMBNAIL_SIDE = 480
JPEG_QUALITY = 85
# Lets the JPEG decoder halve a 12-megapixel image while it reads, which takes a quarter of the memory.
REDUCING_GAP = 1.2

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
    image_content = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE), Image.Resampling.LANCZOS)
    return EncodedPhoto(image=image_content, thumbnail=encode_jpeg(image))


def decode_image(content: bytes) -> Image.Image:
    # `open` reads only the header.
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        validate_dimensions(*source.size)
        image = convert_to_resizable_mode(source)
        image.thumbnail((IMAGE_SIDE, IMAGE_SIDE), Image.Resampling.LANCZOS, REDUCING_GAP)
        image = ImageOps.exif_transpose(image)
    # A new image inherits no EXIF, XMP, comment or profile. White shows through transparent pixels.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(convert_to_srgb(image), mask=image.getchannel("A") if image.mode == "RGBA" else None)
    return canvas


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

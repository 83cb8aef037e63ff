"""Decodes uploaded images. These functions block, so callers run them in a thread."""

from dataclasses import dataclass
from io import BytesIO
from math import ceil
from typing import BinaryIO

from pi_heif import register_heif_opener
from PIL import ExifTags, Image, ImageOps

from portico.core.contract import ErrorCode
from portico.core.errors import RuleError

FULL_SIZE_PIXELS = 1600
THUMBNAIL_SIZE_PIXELS = 360
MAX_MEGAPIXELS = 50
# For the encodings whose decoder needs 8 to 16 bytes per pixel.
MAX_MEMORY_INTENSIVE_MEGAPIXELS = 20
# The limit of JPEG. Each row costs time and memory, however narrow it is.
MAX_SIDE_PIXELS = 65_500
STRIP_HEIGHT_PIXELS = 8
JPEG_QUALITY = 82
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")

register_heif_opener()


class InvalidPhotoError(RuleError):
    code = ErrorCode.INVALID_PHOTO


class PhotoTooLargeError(RuleError):
    code = ErrorCode.PHOTO_TOO_LARGE


@dataclass(frozen=True)
class Renditions:
    """Two JPEG files, upright and without metadata."""

    full_size: bytes
    thumbnail: bytes


def build_renditions(file: BinaryIO) -> Renditions:
    try:
        image = decode_image(file)
    except Image.DecompressionBombError:
        raise PhotoTooLargeError(f"file exceeds the limit of {MAX_MEGAPIXELS} megapixels") from None
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        raise InvalidPhotoError(f"file is not an intact image in one of {ACCEPTED_FORMATS}") from None
    thumbnail = fit_image(image, THUMBNAIL_SIZE_PIXELS)
    return Renditions(full_size=encode_jpeg(image), thumbnail=encode_jpeg(thumbnail))


def decode_image(file: BinaryIO) -> Image.Image:
    # Opening reads only the header, so the size is checked before any pixel is decoded.
    image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
    check_dimensions(image)
    # Lets the JPEG decoder scale down as it reads, so that it never holds all the pixels.
    factor = get_reduction_factor(image)
    image.draft(None, (max(1, image.width // factor), max(1, image.height // factor)))
    # Rebinding frees the original.
    image = reduce_image(image)
    return fit_image(ImageOps.exif_transpose(image), FULL_SIZE_PIXELS)


def fit_image(image: Image.Image, max_side_pixels: int) -> Image.Image:
    """Scale down like `Image.thumbnail`, which can round the short side of a narrow image to 0."""
    scale = min(1, max_side_pixels / max(image.size))
    return image.resize((max(1, round(image.width * scale)), max(1, round(image.height * scale))))


def check_dimensions(image: Image.Image) -> None:
    max_megapixels = MAX_MEMORY_INTENSIVE_MEGAPIXELS if is_memory_intensive(image) else MAX_MEGAPIXELS
    if image.width * image.height > max_megapixels * 1_000_000:
        raise PhotoTooLargeError(f"{image.format} file exceeds the limit of {max_megapixels} megapixels")
    if max(image.size) > MAX_SIDE_PIXELS:
        raise PhotoTooLargeError(
            f"{image.format} file exceeds the limit of {MAX_SIDE_PIXELS} pixels per side"
        )


def is_memory_intensive(image: Image.Image) -> bool:
    if image.format == "HEIF":
        return (image.mode, image.info.get("bit_depth"), image.info.get("chroma")) != ("RGB", 8, 420)
    return image.format == "WEBP" or image.mode == "CMYK"


def get_reduction_factor(image: Image.Image) -> int:
    return max(1, max(image.size) // FULL_SIZE_PIXELS)


def reduce_image(image: Image.Image) -> Image.Image:
    """Return an RGB copy below twice FULL_SIZE_PIXELS, whose only metadata is the orientation.

    Converts one strip at a time, because each conversion of the whole image would take up to 200 MB.
    """
    image.load()
    factor = get_reduction_factor(image)
    reduced = Image.new("RGB", (ceil(image.width / factor), ceil(image.height / factor)), "white")
    source_strip_height = STRIP_HEIGHT_PIXELS * factor
    for top in range(0, image.height, source_strip_height):
        strip = image.crop((0, top, image.width, min(top + source_strip_height, image.height)))
        strip = convert_to_rgba(strip).reduce(factor)
        reduced.paste(strip, (0, top // factor), mask=strip)
    reduced.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation, 1)
    return reduced


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit values at 255 instead of scaling them.
        image = image.point(lambda value: value / 257)
    return image.convert("RGBA")


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()

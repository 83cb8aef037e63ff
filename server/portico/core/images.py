"""Decodes uploaded images. These functions block, so callers run them in a thread."""

from dataclasses import dataclass
from io import BytesIO

from pi_heif import register_heif_opener
from PIL import Image, ImageOps

from portico.core.contract import ErrorCode
from portico.core.errors import RuleError

FULL_SIZE_PIXELS = 1600
THUMBNAIL_SIZE_PIXELS = 360
MAX_MEGAPIXELS = 50
# The WebP decoder holds three copies of the pixels, which is 600 MB at 50 megapixels.
MAX_WEBP_MEGAPIXELS = 25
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


def build_renditions(content: bytes) -> Renditions:
    try:
        image = decode_image(content)
    except Image.DecompressionBombError:
        raise PhotoTooLargeError(f"file exceeds the limit of {MAX_MEGAPIXELS} megapixels") from None
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        raise InvalidPhotoError(f"file is not an intact image in one of {ACCEPTED_FORMATS}") from None
    full_size = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS))
    return Renditions(full_size=full_size, thumbnail=encode_jpeg(image))


def decode_image(content: bytes) -> Image.Image:
    # Opening reads only the header, so the size is checked before any pixel is decoded.
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    max_megapixels = MAX_WEBP_MEGAPIXELS if image.format == "WEBP" else MAX_MEGAPIXELS
    if image.width * image.height > max_megapixels * 1_000_000:
        raise PhotoTooLargeError(f"{image.format} file exceeds the limit of {max_megapixels} megapixels")
    # Lets the JPEG decoder scale down as it reads, so that it never holds all the pixels.
    image.draft(None, (FULL_SIZE_PIXELS, FULL_SIZE_PIXELS))
    if image.mode in ("RGBA", "LA"):
        # Resizing would keep both the original and its premultiplied copy; rebinding frees the original.
        image = image.convert("RGBA")
        image = image.convert("RGBa")
    image.thumbnail((FULL_SIZE_PIXELS, FULL_SIZE_PIXELS))
    upright = ImageOps.exif_transpose(image).convert("RGBA")
    # A new image has no metadata, and gives transparent pixels a white background.
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    return flattened


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()

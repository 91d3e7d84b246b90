"""Encodes a decoded photo as its JPEG, its link preview and its WebP variants."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from doorfolio.media.keys import (
    PREVIEW_SIZE,
    VARIANT_WIDTHS,
    generate_storage_key,
    get_preview_key,
    get_variant_key,
)

JPEG_QUALITY = 82
VARIANT_QUALITIES = (75, 55, 40)
MIN_VARIANT_QUALITY = 30
# About 50 kB for the 768 x 576 variant that a phone loads, so a page stays under 200 kB.
MAX_VARIANT_BYTES_PER_PIXEL = 0.11
# Pillow's default of 4 is much slower, for files that are barely smaller.
WEBP_METHOD = 2


@dataclass(frozen=True)
class EncodedPhoto:
    storage_key: str
    width: int
    height: int
    content_by_key: dict[str, bytes]


def encode_photo(image: Image.Image) -> EncodedPhoto:
    """Encode every file of one photo under a new storage key."""
    storage_key = generate_storage_key()
    quality = _select_variant_quality(image)
    content_by_key = {
        storage_key: encode_jpeg(image),
        get_preview_key(storage_key): encode_jpeg(ImageOps.fit(image, PREVIEW_SIZE), quality),
    }
    for width in VARIANT_WIDTHS:
        variant = _limit_width(image, width)
        content_by_key[get_variant_key(storage_key, width)] = _encode_webp(variant, quality)
    return EncodedPhoto(storage_key, image.width, image.height, content_by_key)


def encode_jpeg(image: Image.Image, quality: int = JPEG_QUALITY) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()


def _encode_webp(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=quality, method=WEBP_METHOD)
    return output.getvalue()


def _select_variant_quality(image: Image.Image) -> int:
    """Return the highest quality at which the smallest variant fits the size budget.

    Only a finely detailed photo needs a low quality, and its detail hides the artifacts.
    """
    sample = _limit_width(image, min(VARIANT_WIDTHS))
    max_bytes = sample.width * sample.height * MAX_VARIANT_BYTES_PER_PIXEL
    for quality in VARIANT_QUALITIES:
        if len(_encode_webp(sample, quality)) <= max_bytes:
            return quality
    return MIN_VARIANT_QUALITY


def _limit_width(image: Image.Image, max_width: int) -> Image.Image:
    if image.width <= max_width:
        return image
    return image.resize((max_width, max(1, round(image.height * max_width / image.width))))

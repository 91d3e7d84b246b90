"""Turns an uploaded file into an upright sRGB image with no metadata."""

import logging
import struct
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate

MAX_MEGAPIXELS = 50
MAX_LONG_EDGE = 1600
# The most that JPEG allows. A taller PNG would cost more memory in row pointers than in pixels.
MAX_SOURCE_EDGE = 65_535
# Pillow's JPEG plugin also opens MPO, the multi-picture JPEG that many cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG")
TRANSPOSES_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# _check_size enforces a lower limit before decoding, with a message that names it.
Image.MAX_IMAGE_PIXELS = None

logger = logging.getLogger(__name__)
# A PNG or a progressive JPEG is held at full size while it is decoded: 200 MB or more at the limit.
# A lock would not bound that, because the C allocator keeps freed memory for each thread.
_decoding_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-decoding")


class InvalidPhotoError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__({"file": message}, code="invalid_photo")


def decode_photo(source: BinaryIO) -> Image.Image:
    """Return an RGB image of at most MAX_LONG_EDGE pixels, or raise InvalidPhotoError."""
    try:
        # The copied context carries the locale of the error messages.
        image = _decoding_executor.submit(copy_context().run, _load_reduced_image, source).result()
    except UnidentifiedImageError as error:
        message = translate("That file isn't a photo we can read. Use a JPEG or PNG.")
        raise InvalidPhotoError(message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = translate("That photo is damaged or incomplete. Choose another one.")
        raise InvalidPhotoError(message) from error
    image = _apply_orientation(image)
    image = _convert_to_srgb(_remove_transparency(image), image.info.get("icc_profile"))
    image.info.clear()
    return image


def _load_reduced_image(source: BinaryIO) -> Image.Image:
    image: Image.Image = Image.open(source, formats=ACCEPTED_FORMATS)
    _check_size(image)
    scale = min(1, MAX_LONG_EDGE / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # A large JPEG is decoded at 1/2, 1/4 or 1/8 scale, which saves time and memory.
    image.draft(None, size)
    if max(image.size) > 2 * MAX_LONG_EDGE:
        # NEAREST is the only filter that needs no full-size copy for transparency or a palette.
        image = image.resize((2 * size[0], 2 * size[1]), Image.Resampling.NEAREST)
    return _convert_to_resizable_mode(image).resize(size)


def _check_size(image: Image.Image) -> None:
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise InvalidPhotoError(
            translate(
                "That photo is too large. The limit is {limit} megapixels.", limit=MAX_MEGAPIXELS
            )
        )
    if max(image.size) > MAX_SOURCE_EDGE:
        raise ValueError(f"size={image.size} has an edge above {MAX_SOURCE_EDGE} pixels")


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        return image.point(lambda sample: sample / 256).convert("L")
    if image.mode in ("1", "P"):
        # Pillow resizes these modes without interpolation.
        return image.convert("RGBA" if image.has_transparency_data else "RGB")
    return image


def _apply_orientation(image: Image.Image) -> Image.Image:
    # ImageOps.exif_transpose also rewrites the other tags, and fails if any is malformed.
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (IndexError, SyntaxError, ValueError, struct.error) as error:
        logger.info("Ignoring unreadable EXIF data: %s", error)
        return image
    transpose = TRANSPOSES_BY_ORIENTATION.get(orientation)
    return image if transpose is None else image.transpose(transpose)


def _remove_transparency(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Apply `icc_profile`, since a wide-gamut photo looks dull once its profile is removed."""
    if icc_profile:
        try:
            srgb_profile = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), srgb_profile, image.mode, "RGB"
            )
            return transform.apply(image)
        except ImageCms.PyCMSError as error:
            logger.info("Ignoring an unusable ICC profile: %s", error)
    return image.convert("RGB")

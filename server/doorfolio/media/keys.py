"""File names of a photo. The database stores only the storage key, `<random>.jpg`."""

import re
import secrets

VARIANT_WIDTHS = (480, 768, 960, 1600)
PREVIEW_SIZE = (1200, 630)

_STEM_PATTERN = re.compile(r"[0-9a-f]{32}")


def generate_storage_key() -> str:
    return f"{secrets.token_hex(16)}.jpg"


def get_variant_key(storage_key: str, width: int) -> str:
    """Return the key of the WebP variant that is at most `width` pixels wide."""
    return f"{storage_key.removesuffix('.jpg')}-{width}.webp"


def get_preview_key(storage_key: str) -> str:
    """Return the key of the JPEG for link previews, cropped to PREVIEW_SIZE."""
    return f"{storage_key.removesuffix('.jpg')}-preview.jpg"


def list_file_keys(storage_key: str) -> list[str]:
    """Return the keys of all files of one photo."""
    variant_keys = [get_variant_key(storage_key, width) for width in VARIANT_WIDTHS]
    return [storage_key, get_preview_key(storage_key), *variant_keys]


def parse_storage_key(file_key: str) -> str | None:
    """Return the storage key that `file_key` belongs to, or None if it names no photo file."""
    stem_match = _STEM_PATTERN.match(file_key)
    if stem_match is None:
        return None
    storage_key = f"{stem_match.group()}.jpg"
    return storage_key if file_key in list_file_keys(storage_key) else None


def build_media_url(public_base_url: str, file_key: str) -> str:
    return f"{public_base_url}/media/{file_key}"

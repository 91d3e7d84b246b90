"""The font of the PDFs. It covers the Latin, Greek and Cyrillic scripts."""

import unicodedata
from functools import cache

import fontpkg
from fontTools.ttLib import TTFont

# A static font, because fpdf2 takes a second per weight to instantiate a variable one.
FONT_FAMILY = "Lato"
REGULAR_FONT_PATH = fontpkg.path(FONT_FAMILY)
BOLD_FONT_PATH = fontpkg.path(FONT_FAMILY, weight=700)


def remove_unsupported_characters(text: str) -> str:
    """Return `text` as one paragraph, without emoji or other characters that the font lacks."""
    supported_text = "".join(map(_replace_character, unicodedata.normalize("NFC", text)))
    return " ".join(supported_text.split())


def _replace_character(character: str) -> str:
    # NFKC maps the decorative letters of social media posts to plain ones.
    for candidate in (character, unicodedata.normalize("NFKC", character)):
        if candidate.isspace() or _load_supported_characters().issuperset(candidate):
            return candidate
    return ""


@cache
def _load_supported_characters() -> frozenset[str]:
    with TTFont(REGULAR_FONT_PATH) as font:
        return frozenset(map(chr, font.getBestCmap() or ()))

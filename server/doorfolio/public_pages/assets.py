"""The pages' stylesheet, script, icon and font."""

from functools import cache
from io import BytesIO
from pathlib import Path

import fontpkg
from fontTools.subset import Options, Subsetter
from fontTools.ttLib import TTFont
from fontTools.varLib.instancer import instantiateVariableFont

STATIC_DIRECTORY = Path(__file__).parent / "static"

# In cascade order.
STYLESHEET_NAMES = (
    "base",
    "controls",
    "cards",
    "hero",
    "gallery",
    "property",
    "enquiry",
    "loading",
)
# `stats` is last, because it throws in a browser that blocks all storage.
SCRIPT_NAMES = ("loading", "gallery", "share", "stats")

# Latin-1, general punctuation and the euro sign cover English, Portuguese and Spanish.
FONT_CODE_POINTS = (*range(0x20, 0x100), *range(0x2010, 0x2030), 0x20AC)
FONT_WEIGHT_RANGE = (400, 700)


def read_static_file(relative_path: str) -> str:
    return (STATIC_DIRECTORY / relative_path).read_text(encoding="utf-8")


STYLESHEET = "".join(read_static_file(f"styles/{name}.css") for name in STYLESHEET_NAMES)
SCRIPT = "".join(read_static_file(f"scripts/{name}.js") for name in SCRIPT_NAMES)
ICON = read_static_file("icon.svg")


@cache
def build_web_font() -> bytes:
    """Return Nunito as a WOFF2 file with only the characters and weights that the pages use."""
    subsetter = Subsetter(Options(layout_features=["kern"], hinting=False))
    subsetter.populate(unicodes=FONT_CODE_POINTS)
    output = BytesIO()
    with TTFont(fontpkg.path("Nunito")) as font:
        subsetter.subset(font)
        instantiateVariableFont(font, {"wght": FONT_WEIGHT_RANGE}, inplace=True)
        font.flavor = "woff2"
        font.save(output)
    return output.getvalue()

"""Derive readable colors from any primary and accent color that an agent picks."""

import colorsys
import math
from collections.abc import Sequence
from dataclasses import dataclass

WHITE = "#FFFFFF"
BLACK = "#000000"
NAVY = "#0F172A"

# WCAG 2.2 level AA for body text.
MIN_TEXT_CONTRAST = 4.5
# Below this ratio a filled shape merges with the page background and needs an outline.
MIN_FILL_CONTRAST = 1.5
TINT_OPACITY = 0.1
LIGHTNESS_STEP = 0.01


@dataclass(frozen=True)
class NeutralColors:
    background: str
    surface: str
    card: str
    border: str
    text: str
    secondary_text: str
    error: str


NEUTRAL_COLORS_BY_MODE = {
    "light": NeutralColors(
        background=WHITE,
        surface="#F6F7F9",
        card=WHITE,
        border="#E5E7EB",
        text="#1F2937",
        secondary_text="#566070",
        error="#B91C1C",
    ),
    "dark": NeutralColors(
        background=NAVY,
        surface="#1E293B",
        card="#1E293B",
        border="#334155",
        text="#F1F5F9",
        secondary_text="#CBD5E1",
        error="#F87171",
    ),
}


@dataclass(frozen=True)
class Palette:
    """Colors as #RRGGBB. An `on_*` color is for text on the fill of the same name."""

    mode: str
    neutral: NeutralColors
    primary: str
    on_primary: str
    primary_text: str
    primary_outline: str
    tint: str
    accent: str
    on_accent: str


def build_palette(primary: str, accent: str, mode: str) -> Palette:
    """Keep `primary` and `accent` exact as fills, and choose every text color for contrast."""
    neutral = NEUTRAL_COLORS_BY_MODE[mode]
    visible_primary = adjust_lightness(primary, [neutral.background])
    tint = blend_colors(visible_primary, neutral.background, TINT_OPACITY)
    primary_text = adjust_lightness(primary, [neutral.background, neutral.surface, tint])
    needs_outline = get_contrast_ratio(primary, neutral.card) < MIN_FILL_CONTRAST
    return Palette(
        mode=mode,
        neutral=neutral,
        primary=primary,
        on_primary=choose_text_color(primary),
        primary_text=primary_text,
        primary_outline=primary_text if needs_outline else primary,
        tint=tint,
        accent=accent,
        on_accent=choose_text_color(accent),
    )


def choose_text_color(fill: str) -> str:
    """Return a text color for `fill`. Black passes on every fill on which white fails."""
    for color in (WHITE, NAVY):
        if get_contrast_ratio(color, fill) >= MIN_TEXT_CONTRAST:
            return color
    return BLACK


def adjust_lightness(color: str, backgrounds: Sequence[str]) -> str:
    """Return the nearest color of the same hue that is readable on all `backgrounds`.

    The backgrounds must be all light or all dark.
    """
    hue, lightness, saturation = colorsys.rgb_to_hls(*parse_hex_color(color))
    step = LIGHTNESS_STEP if choose_text_color(backgrounds[0]) == WHITE else -LIGHTNESS_STEP
    while any(get_contrast_ratio(color, other) < MIN_TEXT_CONTRAST for other in backgrounds):
        lightness = min(max(lightness + step, 0), 1)
        color = format_hex_color(colorsys.hls_to_rgb(hue, lightness, saturation))
    return color


def blend_colors(foreground: str, background: str, opacity: float) -> str:
    channel_pairs = zip(parse_hex_color(foreground), parse_hex_color(background), strict=True)
    return format_hex_color([top * opacity + base * (1 - opacity) for top, base in channel_pairs])


def get_contrast_ratio(first: str, second: str) -> float:
    """Return the WCAG contrast ratio, from 1 to 21."""
    darker, lighter = sorted([get_relative_luminance(first), get_relative_luminance(second)])
    return (lighter + 0.05) / (darker + 0.05)


def get_relative_luminance(color: str) -> float:
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else math.pow((channel + 0.055) / 1.055, 2.4)
        for channel in parse_hex_color(color)
    )
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue


def parse_hex_color(color: str) -> list[float]:
    """Return the red, green and blue channels of #RRGGBB, each from 0 to 1."""
    return [channel / 255 for channel in bytes.fromhex(color.removeprefix("#"))]


def format_hex_color(channels: Sequence[float]) -> str:
    return "#" + bytes(round(channel * 255) for channel in channels).hex().upper()

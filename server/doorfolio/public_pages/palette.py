"""Derive readable colours from any primary and accent colour that an agent picks."""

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
class NeutralColours:
    background: str
    surface: str
    card: str
    border: str
    text: str
    secondary_text: str
    error: str


NEUTRAL_COLOURS_BY_MODE = {
    "light": NeutralColours(
        background=WHITE,
        surface="#F6F7F9",
        card=WHITE,
        border="#E5E7EB",
        text="#1F2937",
        secondary_text="#566070",
        error="#B91C1C",
    ),
    "dark": NeutralColours(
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
    """Colours as #RRGGBB. An `on_*` colour is for text on the fill of the same name."""

    neutral: NeutralColours
    primary: str
    on_primary: str
    primary_text: str
    primary_outline: str
    tint: str
    accent: str
    on_accent: str


def build_palette(primary: str, accent: str, mode: str) -> Palette:
    """Keep `primary` and `accent` exact as fills, and choose every text colour for contrast."""
    neutral = NEUTRAL_COLOURS_BY_MODE[mode]
    visible_primary = adjust_lightness(primary, [neutral.background])
    tint = blend_colours(visible_primary, neutral.background, TINT_OPACITY)
    primary_text = adjust_lightness(primary, [neutral.background, neutral.surface, tint])
    needs_outline = get_contrast_ratio(primary, neutral.card) < MIN_FILL_CONTRAST
    return Palette(
        neutral=neutral,
        primary=primary,
        on_primary=choose_text_colour(primary),
        primary_text=primary_text,
        primary_outline=primary_text if needs_outline else primary,
        tint=tint,
        accent=accent,
        on_accent=choose_text_colour(accent),
    )


def choose_text_colour(fill: str) -> str:
    """Return a text colour for `fill`. Black passes on every fill on which white fails."""
    for colour in (WHITE, NAVY):
        if get_contrast_ratio(colour, fill) >= MIN_TEXT_CONTRAST:
            return colour
    return BLACK


def adjust_lightness(colour: str, backgrounds: Sequence[str]) -> str:
    """Return the nearest colour of the same hue that is readable on all `backgrounds`.

    The backgrounds must be all light or all dark.
    """
    hue, lightness, saturation = colorsys.rgb_to_hls(*parse_hex_colour(colour))
    step = LIGHTNESS_STEP if choose_text_colour(backgrounds[0]) == WHITE else -LIGHTNESS_STEP
    while any(get_contrast_ratio(colour, other) < MIN_TEXT_CONTRAST for other in backgrounds):
        lightness = min(max(lightness + step, 0), 1)
        colour = format_hex_colour(colorsys.hls_to_rgb(hue, lightness, saturation))
    return colour


def blend_colours(foreground: str, background: str, opacity: float) -> str:
    channel_pairs = zip(parse_hex_colour(foreground), parse_hex_colour(background), strict=True)
    return format_hex_colour([top * opacity + base * (1 - opacity) for top, base in channel_pairs])


def get_contrast_ratio(first: str, second: str) -> float:
    """Return the WCAG contrast ratio, from 1 to 21."""
    darker, lighter = sorted([get_relative_luminance(first), get_relative_luminance(second)])
    return (lighter + 0.05) / (darker + 0.05)


def get_relative_luminance(colour: str) -> float:
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else math.pow((channel + 0.055) / 1.055, 2.4)
        for channel in parse_hex_colour(colour)
    )
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue


def parse_hex_colour(colour: str) -> list[float]:
    """Return the red, green and blue channels of #RRGGBB, each from 0 to 1."""
    return [channel / 255 for channel in bytes.fromhex(colour.removeprefix("#"))]


def format_hex_colour(channels: Sequence[float]) -> str:
    return "#" + bytes(round(channel * 255) for channel in channels).hex().upper()

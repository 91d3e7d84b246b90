from itertools import product

import pytest

from doorfolio.public_pages.palette import build_palette, get_contrast_ratio

CHANNEL_VALUES = ["00", "33", "55", "77", "99", "CC", "FF"]
COLORS = ["#" + "".join(channels) for channels in product(CHANNEL_VALUES, repeat=3)]


def list_text_pairs(palette):
    """Return every (text, background) pair that the stylesheet uses."""
    neutral = palette.neutral
    text_colors = [neutral.text, neutral.secondary_text, palette.primary_text]
    backgrounds = [neutral.background, neutral.surface, neutral.card, palette.tint]
    return [
        *product(text_colors, backgrounds),
        (neutral.error, neutral.surface),
        (palette.on_primary, palette.primary),
        (palette.on_accent, palette.accent),
    ]


@pytest.mark.parametrize(("color", "expected"), [("#000000", 21), ("#777777", 4.48)])
def test_contrast_ratio_against_white_follows_wcag(color, expected):
    assert get_contrast_ratio(color, "#FFFFFF") == pytest.approx(expected, abs=0.01)


@pytest.mark.parametrize("mode", ["light", "dark"])
def test_all_text_is_readable_with_any_colors(mode):
    unreadable_pairs = [
        pair
        for color in COLORS
        for pair in list_text_pairs(build_palette(color, color, mode))
        if get_contrast_ratio(*pair) < 4.5
    ]

    assert unreadable_pairs == []


def test_readable_primary_color_is_used_unchanged_for_text():
    assert build_palette("#1E6B52", "#01E8AD", "light").primary_text == "#1E6B52"


@pytest.mark.parametrize(("primary", "mode"), [("#FFFFFF", "light"), ("#0F172A", "dark")])
def test_button_in_the_background_color_gets_a_visible_outline(primary, mode):
    palette = build_palette(primary, "#01E8AD", mode)

    assert get_contrast_ratio(palette.primary_outline, palette.neutral.background) >= 3

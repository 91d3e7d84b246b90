"""Walls, windows and furnishings shared by the interior pictures."""

import math

from dev.demo_data.pictures.canvas import HEIGHT, WIDTH, Canvas, Point
from dev.demo_data.pictures.palettes import (
    BRASS,
    CHARCOAL,
    LAMPLIGHT,
    SHADOW,
    TERRACOTTA,
    WHITE,
    Palette,
    darken_color,
    lighten_color,
    mix_colors,
)

FLOOR_Y = 450


def draw_empty_room(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_gradient(
        0, FLOOR_Y, lighten_color(palette.wall, 0.08), darken_color(palette.wall, 0.04)
    )
    canvas.draw_gradient(FLOOR_Y, HEIGHT, palette.wood, lighten_color(palette.wood, 0.25))
    for x in range(0, WIDTH + 1, 50):
        canvas.draw_line([(x, FLOOR_Y), (x + (x - WIDTH / 2) * 0.7, HEIGHT)], 1.2, SHADOW)
    canvas.draw_box(0, FLOOR_Y - 14, WIDTH, 14, lighten_color(palette.wall, 0.7))


def draw_arched_window(canvas: Canvas, palette: Palette, left: float, height: float) -> None:
    top, width = 80, 150
    bottom = top + height
    canvas.draw_arch(left - 8, top - 8, width + 16, height + 12, WHITE)
    canvas.draw_arch(left, top, width, height, mix_colors(palette.sky, palette.horizon, 0.45))
    canvas.draw_circle(left + 108, top + 48, 17, "#FFF4D2")
    canvas.draw_arch(left, bottom - 66, 84, 66, lighten_color(palette.foliage, 0.45))
    canvas.draw_arch(left + 60, bottom - 48, 90, 48, lighten_color(palette.foliage, 0.25))
    canvas.draw_box(left + width / 2 - 2, top, 4, height, WHITE)
    canvas.draw_box(left, top + 75, width, 4, WHITE)
    canvas.draw_box(left - 12, bottom + 8, width + 24, 5, SHADOW)
    canvas.draw_box(left - 16, bottom, width + 32, 9, WHITE)


def draw_rug(canvas: Canvas, x: float, color: str) -> None:
    canvas.draw_ellipse(x, 528, 300, 52, lighten_color(color, 0.8))
    canvas.draw_ellipse(x, 528, 276, 44, lighten_color(color, 0.5))
    canvas.draw_ellipse(x, 528, 270, 42, lighten_color(color, 0.8))


def draw_wall_art(canvas: Canvas, palette: Palette, x: float, top: float) -> None:
    """Draw a pair of abstract prints centered on `x`."""
    for left in (x - 108, x + 8):
        canvas.draw_box(left + 3, top + 4, 100, 128, SHADOW)
        canvas.draw_box(left, top, 100, 128, darken_color(palette.wood, 0.15))
        canvas.draw_box(left + 4, top + 4, 92, 120, WHITE)
    for inset, color in [(0, palette.accent), (11, WHITE), (18, palette.fabric)]:
        canvas.draw_arch(x - 90 + inset, top + 26 + inset, 64 - 2 * inset, 80 - inset, color)
    canvas.draw_circle(x + 70, top + 42, 15, palette.accent)
    canvas.draw_polygon(
        [(x + 24, top + 106), (x + 48, top + 56), (x + 74, top + 106)], palette.fabric
    )
    canvas.draw_polygon(
        [(x + 52, top + 106), (x + 73, top + 74), (x + 93, top + 106)], palette.foliage
    )


def draw_pendant_lamp(canvas: Canvas, x: float, ceiling_y: float, top: float, color: str) -> None:
    canvas.draw_line([(x, ceiling_y), (x, top)], 1.8, CHARCOAL)
    canvas.draw_box(x - 4, top - 8, 8, 10, BRASS)
    canvas.draw_circle(x, top + 31, 9, LAMPLIGHT)
    canvas.draw_arch(x - 30, top, 60, 30, color)


def draw_potted_plant(canvas: Canvas, x: float, base_y: float, height: float, color: str) -> None:
    rim_y = base_y - height * 0.26
    radius = height * 0.14
    leaves = [(-42, 0.55), (40, 0.58), (-22, 0.72), (20, 0.76), (-2, 0.84)]
    for index, (angle, length) in enumerate(leaves):
        leaf_color = lighten_color(color, 0.06 + 0.1 * (index % 3))
        _draw_leaf(canvas, (x, rim_y + 4), math.radians(angle), height * length, leaf_color)
    canvas.draw_ellipse(x, base_y, radius * 1.3, radius * 0.2, SHADOW)
    canvas.draw_polygon(
        [
            (x - radius, rim_y),
            (x + radius, rim_y),
            (x + radius * 0.7, base_y),
            (x - radius * 0.7, base_y),
        ],
        TERRACOTTA,
    )
    canvas.draw_box(
        x - radius * 1.1, rim_y, radius * 2.2, radius * 0.35, lighten_color(TERRACOTTA, 0.15)
    )


def _draw_leaf(canvas: Canvas, origin: Point, angle: float, length: float, color: str) -> None:
    """Draw a pointed leaf that leans `angle` radians clockwise from vertical."""
    sine, cosine = math.sin(angle), math.cos(angle)
    outline = []
    for step in range(-20, 21):
        progress = abs(step) / 20
        along = length * progress
        across = math.copysign(length * 0.12 * math.sin(math.pi * progress**1.7), step)
        outline.append(
            (origin[0] + along * sine + across * cosine, origin[1] - along * cosine + across * sine)
        )
    canvas.draw_polygon(outline, color)
    vein_end = (origin[0] + length * 0.85 * sine, origin[1] - length * 0.85 * cosine)
    canvas.draw_line([origin, vein_end], 1.2, darken_color(color, 0.2))


def draw_legs(canvas: Canvas, left: float, right: float, top: float, bottom: float) -> None:
    """Draw two splayed legs and the shadow between them."""
    canvas.draw_ellipse((left + right) / 2, bottom, (right - left) / 2 + 24, 7, SHADOW)
    canvas.draw_line([(left, top), (left - 7, bottom)], 5, "#5E473D")
    canvas.draw_line([(right, top), (right + 7, bottom)], 5, "#5E473D")


def draw_shaded_lamp(canvas: Canvas, x: float, top: float, base_y: float) -> None:
    canvas.draw_circle(x, top + 24, 58, f"{LAMPLIGHT}30")
    canvas.draw_line([(x, top), (x, base_y)], 4, BRASS)
    canvas.draw_box(x - 17, base_y - 5, 34, 6, BRASS, radius=2)
    canvas.draw_polygon(
        [(x - 20, top), (x + 20, top), (x + 32, top + 46), (x - 32, top + 46)], LAMPLIGHT
    )
    canvas.draw_box(x - 32, top + 44, 64, 3, BRASS)

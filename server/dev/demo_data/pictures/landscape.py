"""Sky, ground and vegetation shared by the exterior pictures."""

import math

from dev.demo_data.pictures.canvas import HEIGHT, WIDTH, Canvas, Point
from dev.demo_data.pictures.palettes import (
    HIGHLIGHT,
    SHADOW,
    STONE,
    WHITE,
    Palette,
    darken_color,
    lighten_color,
    mix_colors,
)

GROUND_Y = 470


def draw_sky(canvas: Canvas, palette: Palette, sun: Point) -> None:
    canvas.draw_gradient(0, GROUND_Y, palette.sky, palette.horizon)
    canvas.draw_circle(*sun, 64, HIGHLIGHT)
    canvas.draw_circle(*sun, 42, "#FFF4D2")
    cloud_color = lighten_color(mix_colors(palette.sky, palette.horizon, 0.6), 0.55)
    for left, top, width in [(50, 112, 130), (500, 66, 96), (690, 190, 120)]:
        canvas.draw_box(left, top, width, 20, cloud_color, radius=10)
        canvas.draw_arch(left + width * 0.16, top - 20, width * 0.4, 36, cloud_color)
        canvas.draw_arch(left + width * 0.48, top - 11, width * 0.3, 28, cloud_color)


def draw_hill(canvas: Canvas, y: float, amplitude: float, phase: float, color: str) -> None:
    """Fill everything below a sine curve around `y`."""
    ridge: list[Point] = [
        (x, y + amplitude * math.sin(x / 130 + phase)) for x in range(0, WIDTH + 1, 10)
    ]
    canvas.draw_polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], color)


def draw_countryside(canvas: Canvas, palette: Palette) -> None:
    haze = mix_colors(palette.horizon, palette.sky, 0.4)
    draw_hill(canvas, 350, 30, 3.6, mix_colors(haze, palette.foliage, 0.22))
    draw_hill(canvas, 400, 22, 1.0, mix_colors(haze, palette.foliage, 0.45))
    canvas.draw_gradient(GROUND_Y - 20, HEIGHT, palette.lawn, darken_color(palette.lawn, 0.14))


def draw_city(canvas: Canvas, palette: Palette) -> None:
    """Draw a distant skyline, with a pavement and a road in front."""
    haze = mix_colors(palette.horizon, palette.sky, 0.6)
    for index, top in enumerate([290, 220, 310, 250, 330, 270, 300, 210, 280, 250]):
        color = mix_colors(haze, palette.roof, 0.1 if index % 2 else 0.17)
        canvas.draw_box(index * 82 - 10, top, 82, GROUND_Y - top, color)
    canvas.draw_gradient(GROUND_Y, 530, STONE, lighten_color(STONE, 0.3))
    canvas.draw_box(0, 530, WIDTH, 9, darken_color(STONE, 0.2))
    canvas.draw_gradient(539, HEIGHT, "#666C7C", "#757B8A")
    for left in range(20, WIDTH, 140):
        canvas.draw_box(left, 576, 70, 5, STONE, radius=2)


def draw_tree(canvas: Canvas, x: float, base_y: float, height: float, color: str) -> None:
    radius = height * 0.26
    crown_y = base_y - height + radius
    canvas.draw_ellipse(x, base_y, radius * 1.1, radius * 0.13, SHADOW)
    canvas.draw_circle(
        x + radius * 0.55, crown_y + radius * 0.8, radius * 0.8, darken_color(color, 0.14)
    )
    canvas.draw_circle(x, crown_y, radius, color)
    canvas.draw_circle(
        x - radius * 0.55, crown_y + radius * 0.8, radius * 0.78, lighten_color(color, 0.12)
    )
    bark = "#5E473D"
    fork_y = crown_y + radius * 1.6
    canvas.draw_line([(x, base_y), (x, crown_y + radius * 0.4)], height * 0.032, bark)
    canvas.draw_line([(x, fork_y), (x + radius * 0.5, crown_y + radius)], height * 0.018, bark)


def draw_cypress(canvas: Canvas, x: float, base_y: float, height: float, color: str) -> None:
    canvas.draw_line([(x, base_y), (x, base_y - 20)], 4, darken_color(color, 0.5))
    canvas.draw_ellipse(x, base_y - height * 0.54, height * 0.12, height * 0.48, color)
    lit_color = lighten_color(color, 0.1)
    canvas.draw_ellipse(
        x - height * 0.03, base_y - height * 0.56, height * 0.07, height * 0.4, lit_color
    )


def draw_shrub(canvas: Canvas, x: float, base_y: float, color: str, flower_color: str) -> None:
    canvas.draw_arch(x - 42, base_y - 26, 40, 26, darken_color(color, 0.12))
    canvas.draw_arch(x - 24, base_y - 40, 50, 40, color)
    canvas.draw_arch(x + 8, base_y - 24, 36, 24, lighten_color(color, 0.14))
    for x_offset, y_offset in [(-28, 13), (-10, 26), (-3, 11), (10, 28), (27, 12)]:
        canvas.draw_circle(x + x_offset, base_y - y_offset, 2.8, flower_color)


def draw_picket_fence(canvas: Canvas, left: int, right: int, base_y: float) -> None:
    canvas.draw_box(left, base_y, right - left, 6, SHADOW)
    for rail_y in (base_y - 34, base_y - 14):
        canvas.draw_box(left, rail_y, right - left, 5, STONE)
    for picket_left in range(left, right, 18):
        canvas.draw_arch(picket_left, base_y - 46, 10, 46, WHITE)


def draw_plot(canvas: Canvas, palette: Palette) -> None:
    draw_sky(canvas, palette, sun=(590, 170))
    haze = mix_colors(palette.horizon, palette.sky, 0.7)
    draw_hill(canvas, 232, 34, 2.9, mix_colors(haze, palette.roof, 0.2))
    draw_hill(canvas, 270, 22, 5.6, mix_colors(haze, palette.foliage, 0.45))
    canvas.draw_gradient(296, 400, "#BFE5E6", "#62B3CB")
    for left, top, width in [(540, 308, 100), (565, 320, 56), (330, 314, 60), (430, 332, 70)]:
        canvas.draw_box(left, top, width, 3, "#FFFFFF99", radius=1)
    draw_hill(canvas, 345, 20, 3.9, mix_colors(palette.lawn, palette.foliage, 0.4))
    draw_hill(canvas, 372, 10, 0.2, palette.lawn)
    _draw_plot_boundary(canvas, palette)
    _draw_sale_sign(canvas, palette)
    draw_hill(canvas, 572, 14, 4.2, mix_colors(palette.lawn, palette.foliage, 0.5))
    for x, height in [(690, 96), (722, 124), (756, 88)]:
        draw_cypress(canvas, x, 392, height, palette.foliage)
    draw_tree(canvas, 200, 386, 130, lighten_color(palette.foliage, 0.15))
    draw_tree(canvas, 96, 440, 260, palette.foliage)
    draw_shrub(canvas, 740, 545, palette.foliage, WHITE)
    draw_shrub(canvas, 60, 570, palette.foliage, palette.fabric)


def _draw_plot_boundary(canvas: Canvas, palette: Palette) -> None:
    corners: list[Point] = [(270, 405), (570, 405), (680, 515), (160, 515)]
    canvas.draw_polygon(corners, lighten_color(palette.lawn, 0.3))
    grass_tufts: list[Point] = [(310, 430), (250, 470), (330, 482), (540, 425), (580, 476)]
    for x, y in grass_tufts:
        for lean in (-6, 0, 6):
            canvas.draw_line([(x + lean / 3, y), (x + lean, y - 11)], 2, palette.lawn)
    canvas.draw_line([(x, y - 16) for x, y in [*corners, corners[0]]], 2, WHITE)
    for x, y in corners:
        canvas.draw_line([(x, y), (x, y - 48)], 4, darken_color(palette.wood, 0.25))
        canvas.draw_polygon([(x + 2, y - 48), (x + 26, y - 40), (x + 2, y - 31)], palette.accent)


def _draw_sale_sign(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_ellipse(410, 468, 60, 6, SHADOW)
    canvas.draw_box(362, 326, 9, 142, WHITE)
    canvas.draw_box(350, 338, 146, 8, WHITE)
    for x in (398, 472):
        canvas.draw_line([(x, 346), (x, 356)], 2, palette.roof)
    canvas.draw_box(382, 354, 106, 58, palette.accent, radius=5)
    canvas.draw_text(435, 383, "FOR SALE", 19, WHITE)

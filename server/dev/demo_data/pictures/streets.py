"""Facades of buildings on a city street."""

from dev.demo_data.pictures.canvas import Canvas
from dev.demo_data.pictures.furniture import draw_pendant_lamp, draw_potted_plant
from dev.demo_data.pictures.landscape import GROUND_Y, draw_city, draw_shrub, draw_sky, draw_tree
from dev.demo_data.pictures.openings import draw_door, draw_glazing, draw_sash_window
from dev.demo_data.pictures.palettes import (
    BRASS,
    CHARCOAL,
    LAMPLIGHT,
    SHADOW,
    STONE,
    WHITE,
    Palette,
    darken_color,
    lighten_color,
)


def draw_townhouses(canvas: Canvas, palette: Palette) -> None:
    draw_sky(canvas, palette, sun=(690, 100))
    draw_city(canvas, palette)
    _draw_townhouse(canvas, palette, 115, 168, "#E9BE72")
    _draw_townhouse(canvas, palette, 495, 160, "#86A8A0")
    _draw_townhouse(canvas, palette, 305, 138, palette.facade)
    draw_tree(canvas, 58, 508, 250, palette.foliage)
    draw_tree(canvas, 748, 508, 230, "#D9933F")


def _draw_townhouse(canvas: Canvas, palette: Palette, left: int, top: int, color: str) -> None:
    right = left + 190
    canvas.draw_box(left + 26, top - 62, 18, 30, darken_color(color, 0.2))
    canvas.draw_polygon(
        [(left, top), (left + 16, top - 46), (right - 16, top - 46), (right, top)], palette.roof
    )
    canvas.draw_arch(left + 79, top - 38, 32, 36, WHITE)
    canvas.draw_arch(left + 84, top - 33, 22, 28, palette.glass)
    canvas.draw_box(left, top, 190, GROUND_Y - top, color)
    canvas.draw_box(left, top + 6, 190, 7, SHADOW)
    canvas.draw_box(left - 4, top - 3, 198, 10, WHITE)
    floor_height = (348 - top) / 2
    for floor_index in range(2):
        window_top = top + 24 + floor_index * (floor_height - 6)
        for window_left in (left + 22, left + 78, left + 134):
            draw_sash_window(canvas, window_left, window_top, 34, floor_height - 38, palette.glass)
    canvas.draw_box(left, 346, 190, 5, lighten_color(color, 0.5))
    draw_door(canvas, left + 22, 464, palette.accent)
    canvas.draw_box(left + 12, 464, 68, 9, darken_color(STONE, 0.2))
    draw_sash_window(canvas, left + 102, 372, 66, 60, palette.glass)
    draw_shrub(canvas, left + 136, 478, palette.foliage, WHITE)


def draw_apartment_building(canvas: Canvas, palette: Palette) -> None:
    draw_sky(canvas, palette, sun=(690, 96))
    draw_city(canvas, palette)
    canvas.draw_box(500, 150, 130, 320, palette.accent)
    canvas.draw_box(500, 150, 24, 320, SHADOW)
    canvas.draw_box(500, 143, 136, 8, palette.roof)
    canvas.draw_box(180, 84, 330, 386, palette.facade)
    canvas.draw_box(172, 76, 346, 10, palette.roof)
    for top in range(106, 380, 72):
        for left in (206, 362):
            _draw_balcony(canvas, palette, left, top)
    for top in range(178, 420, 72):
        draw_glazing(canvas, (546, top, 58, 42), 2, palette.glass, WHITE)
    draw_glazing(canvas, (275, 410, 140, 58), 4, LAMPLIGHT, palette.roof)
    canvas.draw_box(258, 400, 174, 9, palette.accent)
    for x in (215, 475, 580):
        draw_shrub(canvas, x, 478, palette.foliage, WHITE)
    draw_tree(canvas, 92, 505, 240, palette.foliage)
    draw_tree(canvas, 712, 505, 205, lighten_color(palette.foliage, 0.15))


def _draw_balcony(canvas: Canvas, palette: Palette, left: int, top: int) -> None:
    draw_glazing(canvas, (left, top, 122, 48), 3, palette.glass, palette.roof)
    canvas.draw_circle(left + 6, top + 32, 11, palette.foliage)
    canvas.draw_box(left - 10, top + 28, 142, 22, "#FFFFFF70")
    canvas.draw_box(left - 10, top + 27, 142, 2, palette.roof)
    canvas.draw_box(left - 8, top + 56, 138, 6, SHADOW)
    canvas.draw_box(left - 12, top + 49, 146, 7, palette.wood)


def draw_shop(canvas: Canvas, palette: Palette) -> None:
    draw_sky(canvas, palette, sun=(730, 90))
    draw_city(canvas, palette)
    draw_tree(canvas, 50, 490, 290, palette.foliage)
    draw_tree(canvas, 760, 490, 250, lighten_color(palette.foliage, 0.15))
    canvas.draw_box(130, 50, 540, 430, palette.facade)
    canvas.draw_box(130, 54, 540, 8, SHADOW)
    canvas.draw_box(120, 40, 560, 15, WHITE)
    for left in (190, 370, 550):
        canvas.draw_box(left - 24, 82, 108, 78, lighten_color(palette.roof, 0.3))
        draw_sash_window(canvas, left, 84, 60, 74, palette.glass)
    canvas.draw_box(150, 196, 500, 286, palette.roof)
    canvas.draw_box(142, 190, 516, 9, darken_color(palette.roof, 0.3))
    canvas.draw_text(400, 223, "C O R N E R   C A F E", 25, LAMPLIGHT)
    _draw_shop_windows(canvas, palette)
    _draw_awning(canvas, palette)
    _draw_bistro_table(canvas, palette, 250)
    _draw_bistro_table(canvas, palette, 550)
    draw_potted_plant(canvas, 128, 500, 120, palette.foliage)
    draw_potted_plant(canvas, 672, 500, 120, palette.foliage)


def _draw_shop_windows(canvas: Canvas, palette: Palette) -> None:
    frame_color = darken_color(palette.roof, 0.3)
    for left in (172, 462):
        draw_glazing(canvas, (left, 270, 166, 160), 1, LAMPLIGHT, frame_color)
        draw_pendant_lamp(canvas, left + 83, 270, 330, palette.roof)
        canvas.draw_box(left, 404, 166, 5, palette.wood)
        for index, color in enumerate([palette.accent, palette.wood, WHITE, palette.fabric]):
            canvas.draw_arch(left + 14 + index * 37, 384, 27, 20, color)
    draw_glazing(canvas, (366, 270, 68, 180), 1, LAMPLIGHT, frame_color)
    canvas.draw_box(366, 392, 68, 5, BRASS)
    canvas.draw_box(354, 478, 92, 8, darken_color(STONE, 0.2))


def _draw_awning(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_box(150, 300, 500, 28, SHADOW)
    for index in range(15):
        color = WHITE if index % 2 else palette.accent
        top_x, bottom_x = 152.5 + index * 33, 130 + index * 36
        canvas.draw_ellipse(bottom_x + 18, 300, 18, 15, darken_color(color, 0.08))
        canvas.draw_polygon(
            [(top_x, 246), (top_x + 33, 246), (bottom_x + 36, 300), (bottom_x, 300)], color
        )


def _draw_bistro_table(canvas: Canvas, palette: Palette, x: int) -> None:
    canvas.draw_ellipse(x, 514, 76, 6, SHADOW)
    canvas.draw_line([(x, 458), (x, 512)], 4, CHARCOAL)
    canvas.draw_box(x - 15, 510, 30, 4, CHARCOAL)
    canvas.draw_box(x - 30, 453, 60, 7, WHITE, radius=3)
    for side in (-1, 1):
        back_x, front_x = x + side * 64, x + side * 36
        canvas.draw_line([(back_x + side * 5, 446), (back_x, 482), (front_x, 514)], 3.5, BRASS)
        canvas.draw_line([(front_x, 482), (back_x, 514)], 3.5, BRASS)
        canvas.draw_line([(back_x, 481), (front_x - side * 3, 481)], 6, palette.accent)

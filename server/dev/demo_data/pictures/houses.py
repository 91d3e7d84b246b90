"""Facades of detached houses."""

from dev.demo_data.pictures.canvas import Canvas, Point
from dev.demo_data.pictures.landscape import (
    draw_countryside,
    draw_cypress,
    draw_picket_fence,
    draw_shrub,
    draw_sky,
    draw_tree,
)
from dev.demo_data.pictures.openings import draw_door, draw_glazing, draw_sash_window
from dev.demo_data.pictures.palettes import (
    HIGHLIGHT,
    LAMPLIGHT,
    SHADOW,
    STONE,
    TERRACOTTA,
    WHITE,
    Palette,
    darken_color,
    lighten_color,
)


def draw_family_house(canvas: Canvas, palette: Palette) -> None:
    draw_sky(canvas, palette, sun=(660, 110))
    draw_countryside(canvas, palette)
    draw_tree(canvas, 92, 472, 290, palette.foliage)
    draw_tree(canvas, 722, 468, 215, lighten_color(palette.foliage, 0.14))
    canvas.draw_ellipse(410, 472, 280, 12, SHADOW)
    canvas.draw_polygon([(425, 470), (495, 470), (545, 600), (375, 600)], STONE)
    _draw_porch_wing(canvas, palette)
    _draw_gable_wing(canvas, palette)
    for x, flower_color in [(205, WHITE), (345, "#F7B6C2"), (600, palette.accent)]:
        draw_shrub(canvas, x, 480, palette.foliage, flower_color)
    draw_picket_fence(canvas, 0, 370, 556)
    draw_picket_fence(canvas, 550, 800, 556)


def _draw_porch_wing(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_box(548, 172, 32, 70, TERRACOTTA)
    canvas.draw_box(543, 165, 42, 10, darken_color(TERRACOTTA, 0.25))
    canvas.draw_box(390, 320, 240, 136, darken_color(palette.facade, 0.12))
    canvas.draw_polygon([(340, 212), (596, 212), (656, 322), (340, 322)], palette.roof)
    for y in range(230, 320, 18):
        canvas.draw_line([(340, y), (596 + (y - 212) * 0.54, y)], 1.5, "#FFFFFF18")
    canvas.draw_box(390, 330, 240, 14, SHADOW)
    canvas.draw_box(390, 320, 264, 10, WHITE)
    draw_door(canvas, 436, 454, palette.accent)
    draw_sash_window(canvas, 540, 358, 60, 58, palette.glass)
    canvas.draw_box(412, 372, 9, 15, LAMPLIGHT, radius=3)
    canvas.draw_box(510, 420, 120, 4, WHITE)
    for left in range(520, 625, 11):
        canvas.draw_box(left, 422, 3, 32, WHITE)
    for left in (503, 624):
        canvas.draw_box(left, 328, 10, 128, WHITE)
    canvas.draw_box(390, 454, 250, 16, darken_color(STONE, 0.18))
    canvas.draw_box(424, 454, 72, 8, WHITE)


def _draw_gable_wing(canvas: Canvas, palette: Palette) -> None:
    outline: list[Point] = [(170, 470), (170, 250), (282, 140), (394, 250), (394, 470)]
    canvas.draw_polygon(outline, palette.facade)
    for y in range(166, 455, 13):
        half_width = min(112, y - 140)
        canvas.draw_line([(282 - half_width, y), (282 + half_width, y)], 1.2, SHADOW)
    for left in (168, 388):
        canvas.draw_box(left, 245, 8, 210, WHITE)
    canvas.draw_box(170, 322, 224, 7, WHITE)
    canvas.draw_box(166, 454, 232, 16, darken_color(STONE, 0.1))
    canvas.draw_line([(154, 268), (282, 142), (410, 268)], 12, WHITE)
    canvas.draw_line([(146, 262), (282, 128), (418, 262)], 13, darken_color(palette.roof, 0.2))
    canvas.draw_circle(282, 196, 15, WHITE)
    canvas.draw_circle(282, 196, 10, palette.glass)
    for left in (234, 290):
        draw_sash_window(canvas, left, 240, 40, 60, palette.glass)
    for left in (204, 260, 316):
        draw_sash_window(canvas, left, 354, 44, 72, palette.glass)


def draw_villa(canvas: Canvas, palette: Palette) -> None:
    draw_sky(canvas, palette, sun=(672, 268))
    draw_countryside(canvas, palette)
    for x, height in [(40, 190), (84, 250), (735, 210), (775, 160)]:
        draw_cypress(canvas, x, 462, height, palette.foliage)
    canvas.draw_polygon([(95, 440), (715, 440), (830, 600), (-20, 600)], "#DDC7B4")
    _draw_villa_floors(canvas, palette)
    _draw_pool(canvas, palette)
    draw_shrub(canvas, 112, 458, palette.foliage, palette.accent)
    draw_shrub(canvas, 690, 458, palette.foliage, palette.accent)


def _draw_villa_floors(canvas: Canvas, palette: Palette) -> None:
    furniture_color = darken_color(palette.accent, 0.12)
    canvas.draw_box(140, 305, 530, 137, darken_color(palette.facade, 0.08))
    draw_glazing(canvas, (165, 330, 300, 110), 4, palette.glass, palette.roof)
    canvas.draw_box(252, 404, 52, 34, furniture_color, radius=7)
    canvas.draw_box(326, 404, 52, 34, furniture_color, radius=7)
    canvas.draw_box(500, 312, 170, 130, darken_color(palette.wood, 0.1))
    for left in range(506, 670, 10):
        canvas.draw_box(left, 312, 2, 130, SHADOW)
    canvas.draw_box(545, 340, 50, 102, palette.roof)
    canvas.draw_box(585, 376, 2.5, 32, LAMPLIGHT)
    canvas.draw_box(599, 340, 14, 102, palette.glass)

    canvas.draw_box(250, 172, 350, 132, palette.facade)
    canvas.draw_box(250, 172, 350, 12, SHADOW)
    canvas.draw_box(272, 200, 84, 96, palette.wood)
    for left in range(278, 356, 10):
        canvas.draw_box(left, 200, 2, 96, SHADOW)
    draw_glazing(canvas, (358, 202, 220, 94), 3, palette.glass, palette.roof)
    canvas.draw_box(226, 160, 400, 13, palette.roof)
    canvas.draw_box(132, 262, 118, 38, HIGHLIGHT)
    canvas.draw_line([(132, 300), (132, 262), (250, 262)], 2, palette.roof)
    canvas.draw_box(140, 312, 530, 10, SHADOW)
    canvas.draw_box(118, 298, 574, 14, palette.roof)
    for x, top in [(202, 330), (428, 330), (468, 202)]:
        canvas.draw_line([(x, top), (x, top + 24)], 1.2, palette.roof)
        canvas.draw_circle(x, top + 30, 17, HIGHLIGHT)
        canvas.draw_circle(x, top + 30, 8, WHITE)


def _draw_pool(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_polygon([(168, 468), (642, 468), (716, 574), (94, 574)], palette.facade)
    canvas.draw_polygon([(176, 475), (634, 475), (696, 565), (114, 565)], "#3FB0C4")
    canvas.draw_polygon([(176, 475), (634, 475), (642, 487), (168, 487)], "#2C8FAB")
    for left, top, width in [(200, 496, 250), (225, 510, 190), (260, 524, 130), (295, 538, 60)]:
        canvas.draw_box(left, top, width, 5, f"{LAMPLIGHT}A0", radius=2)
    for left, top, width in [(520, 505, 70), (560, 530, 80), (160, 545, 60), (450, 548, 70)]:
        canvas.draw_box(left, top, width, 3, HIGHLIGHT, radius=1)

"""Interior pictures."""

from dev.demo_data.pictures.canvas import Canvas
from dev.demo_data.pictures.furniture import (
    draw_arched_window,
    draw_empty_room,
    draw_legs,
    draw_pendant_lamp,
    draw_potted_plant,
    draw_rug,
    draw_shaded_lamp,
    draw_wall_art,
)
from dev.demo_data.pictures.palettes import (
    BRASS,
    CHARCOAL,
    HIGHLIGHT,
    SHADOW,
    STONE,
    WHITE,
    Palette,
    darken_color,
    lighten_color,
)


def draw_living_room(canvas: Canvas, palette: Palette) -> None:
    draw_empty_room(canvas, palette)
    draw_arched_window(canvas, palette, left=70, height=270)
    draw_rug(canvas, 450, palette.accent)
    canvas.draw_polygon([(70, 462), (220, 462), (330, 590), (110, 590)], HIGHLIGHT)
    draw_wall_art(canvas, palette, x=465, top=135)
    draw_shaded_lamp(canvas, 712, 205, 484)
    _draw_sofa(canvas, palette)
    _draw_coffee_table(canvas, palette)
    draw_potted_plant(canvas, 190, 492, 200, palette.foliage)


def _draw_sofa(canvas: Canvas, palette: Palette) -> None:
    frame_color = darken_color(palette.fabric, 0.14)
    draw_legs(canvas, 305, 625, 455, 486)
    canvas.draw_box(290, 335, 350, 128, frame_color, radius=18)
    for left in (304, 466):
        canvas.draw_box(left, 318, 160, 95, palette.fabric, radius=20)
        canvas.draw_box(left, 402, 160, 38, lighten_color(palette.fabric, 0.14), radius=13)
    for left in (270, 622):
        canvas.draw_box(left, 372, 38, 91, frame_color, radius=17)
    canvas.draw_box(322, 346, 62, 60, palette.accent, radius=14)
    canvas.draw_box(368, 362, 54, 44, WHITE, radius=12)
    canvas.draw_box(546, 346, 62, 60, lighten_color(palette.accent, 0.5), radius=14)


def _draw_coffee_table(canvas: Canvas, palette: Palette) -> None:
    draw_legs(canvas, 400, 520, 495, 544)
    canvas.draw_ellipse(460, 495, 96, 17, darken_color(palette.wood, 0.35))
    canvas.draw_ellipse(460, 489, 96, 16, darken_color(palette.wood, 0.12))
    canvas.draw_box(405, 482, 54, 8, WHITE, radius=2)
    canvas.draw_box(410, 474, 46, 8, palette.accent, radius=2)
    draw_potted_plant(canvas, 500, 490, 62, palette.foliage)


def draw_kitchen(canvas: Canvas, palette: Palette) -> None:
    draw_empty_room(canvas, palette)
    _draw_backsplash(canvas)
    draw_arched_window(canvas, palette, left=290, height=190)
    _draw_shelves(canvas, palette)
    _draw_cabinets(canvas, palette)
    _draw_appliances(canvas, palette)
    _draw_island(canvas, palette)
    for x in (238, 492):
        draw_pendant_lamp(canvas, x, 0, 128, palette.accent)


def _draw_backsplash(canvas: Canvas) -> None:
    canvas.draw_box(40, 250, 600, 80, WHITE)
    for row_index, top in enumerate(range(250, 330, 16)):
        canvas.draw_box(40, top, 600, 0.8, SHADOW)
        for left in range(40 + 20 * (row_index % 2), 640, 40):
            canvas.draw_box(left, top, 0.8, 16, SHADOW)


def _draw_shelves(canvas: Canvas, palette: Palette) -> None:
    for top in (150, 215):
        canvas.draw_box(50, top + 7, 136, 4, SHADOW)
        canvas.draw_box(46, top, 144, 8, palette.wood, radius=2)
    for left, height, color in [
        (58, 36, WHITE),
        (90, 28, palette.fabric),
        (122, 22, palette.accent),
    ]:
        canvas.draw_box(left, 215 - height, 24, height, color, radius=4)
        canvas.draw_box(left + 2, 210 - height, 20, 5, BRASS)
    for top in (143, 135, 127):
        canvas.draw_box(60, top, 48, 6, WHITE, radius=2.5)
    draw_potted_plant(canvas, 152, 150, 62, palette.foliage)


def _draw_cabinets(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_box(40, 335, 600, 130, darken_color(palette.fabric, 0.25))
    for left in range(42, 640, 75):
        canvas.draw_box(left, 342, 71, 112, palette.fabric, radius=2)
        canvas.draw_box(left + 9, 364, 53, 80, darken_color(palette.fabric, 0.07))
        canvas.draw_box(left + 23, 351, 25, 3.5, BRASS)
    canvas.draw_box(34, 326, 608, 12, STONE, radius=2)
    canvas.draw_line(
        [(365, 326), (365, 294), (372, 287), (384, 287), (390, 294), (390, 302)], 4, BRASS
    )
    canvas.draw_arch(70, 270, 38, 56, palette.wood)
    canvas.draw_arch(96, 288, 30, 38, darken_color(palette.wood, 0.2))


def _draw_appliances(canvas: Canvas, palette: Palette) -> None:
    steel = "#D5DADF"
    canvas.draw_box(648, 170, 116, 296, steel, radius=10)
    canvas.draw_box(656, 178, 20, 280, HIGHLIGHT, radius=6)
    canvas.draw_box(648, 350, 116, 3, darken_color(steel, 0.25))
    for top in (280, 368):
        canvas.draw_box(662, top, 5, 54, darken_color(steel, 0.45), radius=2)
    canvas.draw_box(530, 321, 90, 5, CHARCOAL)
    canvas.draw_box(550, 295, 50, 26, palette.accent, radius=6)
    canvas.draw_box(545, 293, 60, 5, darken_color(palette.accent, 0.2), radius=2)
    canvas.draw_circle(575, 290, 4, CHARCOAL)


def _draw_island(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_ellipse(380, 530, 220, 12, SHADOW)
    canvas.draw_box(195, 405, 370, 124, darken_color(palette.wood, 0.12))
    for left in range(203, 565, 12):
        canvas.draw_box(left, 405, 2, 124, SHADOW)
    canvas.draw_box(195, 408, 370, 12, SHADOW)
    canvas.draw_box(178, 394, 404, 16, WHITE, radius=3)
    for x, y, color in [(468, 373, "#F2B63C"), (494, 373, "#8DB255"), (481, 367, "#EE8A3C")]:
        canvas.draw_circle(x, y, 10, color)
    canvas.draw_polygon([(450, 376), (512, 376), (498, 394), (464, 394)], STONE)
    for x in (270, 380, 490):
        draw_legs(canvas, x - 17, x + 17, 470, 560)
        canvas.draw_box(x - 21, 522, 42, 3, BRASS)
        canvas.draw_box(x - 32, 458, 64, 17, palette.accent, radius=8)


def draw_bedroom(canvas: Canvas, palette: Palette) -> None:
    draw_empty_room(canvas, palette)
    draw_arched_window(canvas, palette, left=610, height=250)
    draw_rug(canvas, 345, palette.fabric)
    draw_wall_art(canvas, palette, x=335, top=98)
    for x in (118, 552):
        draw_legs(canvas, x - 26, x + 26, 440, 474)
        canvas.draw_box(x - 42, 390, 84, 56, darken_color(palette.wood, 0.2), radius=6)
        canvas.draw_box(x - 35, 398, 70, 40, palette.wood, radius=3)
        canvas.draw_circle(x, 418, 3.5, WHITE)
        draw_shaded_lamp(canvas, x, 305, 390)
    _draw_bed(canvas, palette)
    draw_potted_plant(canvas, 708, 510, 185, palette.foliage)


def _draw_bed(canvas: Canvas, palette: Palette) -> None:
    for index in range(7):
        color = darken_color(palette.fabric, 0.16 if index % 2 else 0.08)
        canvas.draw_arch(181 + index * 44, 258, 44, 160, color)
    for left in (204, 342):
        canvas.draw_box(left, 326, 124, 66, WHITE, radius=20)
    draw_legs(canvas, 175, 495, 520, 550)
    canvas.draw_box(146, 495, 378, 34, darken_color(palette.wood, 0.25), radius=8)
    canvas.draw_polygon([(188, 380), (482, 380), (530, 462), (140, 462)], "#F4EFE6")
    canvas.draw_box(138, 450, 394, 62, "#E9E2D6", radius=14)
    canvas.draw_box(292, 350, 86, 46, palette.accent, radius=15)
    throw_color = lighten_color(palette.fabric, 0.14)
    canvas.draw_polygon([(162, 420), (508, 420), (534, 460), (136, 460)], throw_color)
    canvas.draw_box(136, 460, 398, 34, palette.fabric)
    canvas.draw_box(136, 482, 398, 3, HIGHLIGHT)

"""The demo agent's portrait, centered so that it can be cropped to a circle."""

from dev.demo_data.pictures.canvas import HEIGHT, Canvas
from dev.demo_data.pictures.palettes import BRASS, CHARCOAL, WHITE, Palette, darken_color

SKIN = "#DDA17B"
HAIR = "#3D2A28"


def draw_portrait(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_gradient(0, HEIGHT, palette.sky, palette.horizon)
    canvas.draw_box(258, 92, 284, 380, HAIR, radius=135)
    _draw_jacket(canvas, palette)
    canvas.draw_ellipse(400, 268, 98, 118, SKIN)
    canvas.draw_ellipse(352, 166, 82, 52, HAIR)
    canvas.draw_ellipse(468, 178, 48, 50, HAIR)
    _draw_face(canvas)


def _draw_jacket(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_ellipse(400, 620, 215, 196, palette.roof)
    canvas.draw_polygon([(344, 428), (456, 428), (440, 600), (360, 600)], WHITE)
    canvas.draw_box(364, 340, 72, 130, darken_color(SKIN, 0.1), radius=34)
    for side in (-1, 1):
        lapel = [(48, 420), (108, 474), (84, 500), (96, 524), (22, 600)]
        canvas.draw_polygon(
            [(400 + side * x, y) for x, y in lapel], darken_color(palette.roof, 0.25)
        )


def _draw_face(canvas: Canvas) -> None:
    canvas.draw_ellipse(400, 320, 36, 27, "#B8504A")
    canvas.draw_ellipse(400, 319, 29, 17, WHITE)
    canvas.draw_box(360, 290, 80, 29, SKIN)
    canvas.draw_ellipse(400, 295, 13, 8, darken_color(SKIN, 0.14))
    canvas.draw_ellipse(400, 290, 13, 8, SKIN)
    for side in (-1, 1):
        eye_x = 400 + side * 40
        canvas.draw_ellipse(eye_x, 260, 8, 10, CHARCOAL)
        canvas.draw_circle(eye_x + 2.5, 256, 2.5, WHITE)
        canvas.draw_line([(eye_x - 16, 238), (eye_x, 233), (eye_x + 16, 238)], 4.5, HAIR)
        canvas.draw_circle(400 + side * 62, 298, 17, "#E2705A40")
        canvas.draw_circle(400 + side * 101, 312, 10, BRASS)

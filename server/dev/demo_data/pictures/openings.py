"""Windows and doors, as seen from outside."""

from dev.demo_data.pictures.canvas import Canvas
from dev.demo_data.pictures.palettes import BRASS, HIGHLIGHT, LAMPLIGHT, SHADOW, WHITE

# Left, top, width and height.
Bounds = tuple[float, float, float, float]


def draw_glazing(
    canvas: Canvas, bounds: Bounds, pane_count: int, glass_color: str, frame_color: str
) -> None:
    left, top, width, height = bounds
    canvas.draw_box(left - 3, top - 3, width + 6, height + 6, frame_color)
    canvas.draw_box(left, top, width, height, glass_color)
    canvas.draw_polygon([(left, top), (left + width * 0.7, top), (left, top + height)], HIGHLIGHT)
    for index in range(1, pane_count):
        x = left + width * index / pane_count
        canvas.draw_line([(x, top), (x, top + height)], 2.5, frame_color)


def draw_sash_window(
    canvas: Canvas, left: float, top: float, width: float, height: float, glass_color: str
) -> None:
    draw_glazing(canvas, (left, top, width, height), 2, glass_color, WHITE)
    canvas.draw_box(left, top + height * 0.45, width, 2.5, WHITE)
    canvas.draw_box(left - 5, top + height + 6, width + 10, 4, SHADOW)
    canvas.draw_box(left - 7, top + height + 1, width + 14, 5, WHITE)


def draw_door(canvas: Canvas, left: float, base_y: float, color: str) -> None:
    top = base_y - 100
    canvas.draw_arch(left - 5, top - 5, 58, 105, WHITE)
    canvas.draw_arch(left, top, 48, 24, LAMPLIGHT)
    canvas.draw_box(left, top + 27, 48, 73, color)
    for panel_left in (left + 8, left + 27):
        canvas.draw_box(panel_left, top + 35, 13, 24, SHADOW)
        canvas.draw_box(panel_left, top + 69, 13, 23, SHADOW)
    canvas.draw_circle(left + 42, top + 64, 2.5, BRASS)

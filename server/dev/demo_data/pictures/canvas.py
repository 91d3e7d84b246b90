"""Antialiased drawing in a fixed 800 x 600 coordinate space, with the origin at the top left."""

from PIL import Image, ImageDraw

from dev.demo_data.pictures.palettes import mix_colors

WIDTH = 800
HEIGHT = 600

OUTPUT_PIXELS_PER_UNIT = 1.5
# ImageDraw does not antialias, so shapes are drawn larger and the result is reduced.
SUPERSAMPLING = 3
SCALE = OUTPUT_PIXELS_PER_UNIT * SUPERSAMPLING

Point = tuple[float, float]


class Canvas:
    """Colors are `#RRGGBB`, or `#RRGGBBAA` to blend with what is already drawn."""

    def __init__(self) -> None:
        self._image = Image.new("RGB", (round(WIDTH * SCALE), round(HEIGHT * SCALE)))
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def draw_box(
        self, left: float, top: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        corners = _scale_points([(left, top), (left + width, top + height)])
        self._draw.rounded_rectangle(corners, radius * SCALE, fill=color)

    def draw_arch(self, left: float, top: float, width: float, height: float, color: str) -> None:
        """Draw a box with a semicircular top. `color` must be opaque, as the parts overlap."""
        radius = width / 2
        corners = _scale_points([(left, top), (left + width, top + width)])
        self._draw.pieslice(corners, 180, 360, fill=color)
        self.draw_box(left, top + radius, width, height - radius, color)

    def draw_ellipse(
        self, x: float, y: float, x_radius: float, y_radius: float, color: str
    ) -> None:
        corners = _scale_points([(x - x_radius, y - y_radius), (x + x_radius, y + y_radius)])
        self._draw.ellipse(corners, fill=color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.draw_ellipse(x, y, radius, radius, color)

    def draw_polygon(self, points: list[Point], color: str) -> None:
        self._draw.polygon(_scale_points(points), fill=color)

    def draw_line(self, points: list[Point], width: float, color: str) -> None:
        self._draw.line(_scale_points(points), color, round(width * SCALE), joint="curve")

    def draw_text(self, x: float, y: float, text: str, size: float, color: str) -> None:
        """Draw `text` centered on the point."""
        self._draw.text((x * SCALE, y * SCALE), text, color, anchor="mm", font_size=size * SCALE)

    def draw_gradient(self, top: int, bottom: int, top_color: str, bottom_color: str) -> None:
        """Fill the full width between `top` and `bottom`."""
        for y in range(top, bottom):
            color = mix_colors(top_color, bottom_color, (y - top) / (bottom - top))
            row = (0, round(y * SCALE), self._image.width, round((y + 1) * SCALE))
            self._image.paste(color, row)

    def render_image(self) -> Image.Image:
        return self._image.reduce(SUPERSAMPLING)


def _scale_points(points: list[Point]) -> list[Point]:
    return [(round(x * SCALE), round(y * SCALE)) for x, y in points]

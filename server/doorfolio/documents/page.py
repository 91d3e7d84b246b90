"""Drawing on one A4 page. Lengths are millimetres, font sizes are points, colors are #RRGGBB."""

from dataclasses import dataclass, replace
from io import BytesIO
from typing import Literal, NamedTuple, cast

from fpdf import FPDF
from fpdf.enums import MethodReturnValue
from PIL import Image, ImageOps

from doorfolio.documents.fonts import (
    BOLD_FONT_PATH,
    FONT_FAMILY,
    REGULAR_FONT_PATH,
    remove_unsupported_characters,
)
from doorfolio.i18n import get_current_locale
from doorfolio.photos.encoding import encode_jpeg
from doorfolio.public_pages.palette import WHITE

MARGIN = 12
CONTENT_WIDTH = 210 - 2 * MARGIN
CORNER_RADIUS = 3
GUTTER = 3
LINE_HEIGHT_PER_POINT = 0.46
# About 200 dots per inch.
PIXELS_PER_MILLIMETRE = 8

Alignment = Literal["L", "C", "R"]


class Box(NamedTuple):
    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True)
class Text:
    """Text that wraps at `width`, and ends with an ellipsis if it exceeds `max_lines`."""

    content: str
    size: float
    color: str
    is_bold: bool = False
    width: float = CONTENT_WIDTH
    max_lines: int = 1
    align: Alignment = "L"

    @property
    def line_height(self) -> float:
        return self.size * LINE_HEIGHT_PER_POINT


class PdfPage(FPDF):
    def __init__(self, title: str) -> None:
        super().__init__(format="A4")
        self.set_title(title)
        self.set_lang(get_current_locale())
        self.set_auto_page_break(False)
        # By default fpdf2 replaces "{nb}" in any text with the page count.
        self.alias_nb_pages("")
        self.c_margin = 0
        self.add_font(FONT_FAMILY, "", REGULAR_FONT_PATH)
        self.add_font(FONT_FAMILY, "B", BOLD_FONT_PATH)
        self.add_page()

    def draw_text(self, text: Text, x: float, y: float) -> float:
        """Draw `text` with its top left corner at the point, and return the y below it."""
        for line in self._wrap_text(text):
            self.set_text_color(text.color)
            self.set_xy(x, y)
            self.cell(text.width, text.line_height, line, align=text.align)
            y += text.line_height
        return y

    def measure_height(self, text: Text) -> float:
        return len(self._wrap_text(text)) * text.line_height

    def measure_width(self, text: Text) -> float:
        """Return the width of `text` on a single line."""
        self._select_font(text)
        return self.get_string_width(remove_unsupported_characters(text.content))

    def shrink_to_fit(self, text: Text) -> Text:
        """Reduce the font size until `text` fits one line, for values that must stay complete."""
        while self.measure_width(text) > text.width:
            text = replace(text, size=text.size * 0.95)
        return text

    def draw_panel(self, box: Box, fill: str, outline: str | None = None) -> None:
        with self.local_context(fill_color=fill, draw_color=outline or fill, line_width=0.25):
            self.rect(*box, style="DF", round_corners=True, corner_radius=CORNER_RADIUS)

    def draw_image(self, content: bytes, box: Box) -> None:
        """Fill `box` with the centre of the image."""
        size = (round(box.width * PIXELS_PER_MILLIMETRE), round(box.height * PIXELS_PER_MILLIMETRE))
        with Image.open(BytesIO(content)) as image:
            self.image(encode_jpeg(ImageOps.fit(image, size)), *box)

    def draw_photo(self, content: bytes, box: Box) -> None:
        self.draw_image(content, box)
        # fpdf2 cannot clip to a rounded rectangle, so a white frame covers the corners.
        frame_width = GUTTER / 2
        offset = frame_width / 2
        frame = Box(
            box.x - offset, box.y - offset, box.width + frame_width, box.height + frame_width
        )
        with self.local_context(draw_color=WHITE, line_width=frame_width):
            self.rect(*frame, round_corners=True, corner_radius=CORNER_RADIUS + offset)

    def _select_font(self, text: Text) -> None:
        self.set_font(FONT_FAMILY, "B" if text.is_bold else "", text.size)

    def _wrap_text(self, text: Text) -> list[str]:
        content = remove_unsupported_characters(text.content)
        if not content:
            return []
        self._select_font(text)
        output = self.multi_cell(
            text.width, text=content, dry_run=True, output=MethodReturnValue.LINES
        )
        # multi_cell is annotated with the union of all its output modes.
        lines = cast(list[str], output)
        if len(lines) <= text.max_lines:
            return lines
        *full_lines, last_line = lines[: text.max_lines]
        # The last word makes room for the ellipsis.
        return [*full_lines, last_line[:-2].rsplit(" ", 1)[0].rstrip(".,;:") + "…"]

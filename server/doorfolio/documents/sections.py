"""Sections that the flyer and the owner report share."""

from collections.abc import Sequence
from io import BytesIO
from typing import NamedTuple

import segno

from doorfolio.documents.content import Listing
from doorfolio.documents.fonts import remove_unsupported_characters
from doorfolio.documents.page import CONTENT_WIDTH, GUTTER, MARGIN, Box, PdfPage, Text
from doorfolio.i18n import translate
from doorfolio.phones import format_phone
from doorfolio.public_pages.palette import WHITE

TILE_HEIGHT = 18
AGENT_CARD = Box(MARGIN, 247, CONTENT_WIDTH, 38)
AGENT_CARD_PADDING = 7
AVATAR_SIZE = 24
QR_CODE_SIZE = 32
QR_CAPTION_WIDTH = 28


class Tile(NamedTuple):
    value: str
    label: str


def get_printable_title(listing: Listing) -> str:
    """Return the title, or the property type if the font has none of the title's characters."""
    title = remove_unsupported_characters(listing.property.title)
    return title or listing.property.type_label


def format_prices(listing: Listing) -> str:
    return " · ".join(price.text + price.period for price in listing.property.prices)


def draw_tiles(page: PdfPage, listing: Listing, tiles: Sequence[Tile], y: float) -> None:
    palette = listing.palette
    for tile, box in zip(tiles, split_row(len(tiles), y, TILE_HEIGHT), strict=True):
        page.draw_panel(box, palette.tint)
        width = box.width - 4
        value = Text(tile.value, 16, palette.neutral.text, is_bold=True, width=width, align="C")
        label = Text(tile.label, 9, palette.neutral.secondary_text, width=width, align="C")
        page.draw_text(page.shrink_to_fit(value), box.x + 2, y + 3)
        page.draw_text(page.shrink_to_fit(label), box.x + 2, y + 10.6)


def split_row(column_count: int, y: float, height: float) -> list[Box]:
    """Return boxes of equal width that span the page, separated by GUTTER."""
    step = (CONTENT_WIDTH + GUTTER) / column_count
    return [Box(MARGIN + index * step, y, step - GUTTER, height) for index in range(column_count)]


def draw_agent_card(page: PdfPage, listing: Listing) -> None:
    """Draw the agent's contact details, the QR code and its URL at the bottom of the page."""
    page.draw_panel(AGENT_CARD, listing.palette.primary, listing.palette.primary_outline)
    x = AGENT_CARD.x + AGENT_CARD_PADDING
    if listing.agent_photo:
        _draw_avatar(page, listing.agent_photo, x)
        x += AVATAR_SIZE + 6
    qr_code_x = AGENT_CARD.x + AGENT_CARD.width - QR_CODE_SIZE - GUTTER
    caption_x = qr_code_x - QR_CAPTION_WIDTH - 4
    _draw_contact_details(page, listing, x, width=caption_x - x - 4)
    _draw_qr_caption(page, listing, caption_x)
    _draw_qr_code(page, listing.public_url, qr_code_x)
    url = Text(listing.public_url, 8, listing.palette.neutral.secondary_text, align="C")
    page.draw_text(page.shrink_to_fit(url), MARGIN, AGENT_CARD.y + AGENT_CARD.height + 2)


def _get_centred_y(height: float) -> float:
    return AGENT_CARD.y + (AGENT_CARD.height - height) / 2


def _draw_avatar(page: PdfPage, photo: bytes, x: float) -> None:
    y, radius = _get_centred_y(AVATAR_SIZE), AVATAR_SIZE / 2
    with page.elliptic_clip(x, y, AVATAR_SIZE, AVATAR_SIZE):
        page.draw_image(photo, Box(x, y, AVATAR_SIZE, AVATAR_SIZE))
    with page.local_context(draw_color=WHITE, line_width=0.7):
        page.circle(x + radius, y + radius, radius)


def _draw_contact_details(page: PdfPage, listing: Listing, x: float, width: float) -> None:
    agent, color = listing.agent, listing.palette.on_primary
    texts = [
        Text(agent.name, 16, color, is_bold=True, width=width, max_lines=3),
        Text(format_phone(agent.phone) if agent.phone else "", 14, color, width=width),
        page.shrink_to_fit(Text(agent.licence, 10, color, width=width)),
    ]
    y = _get_centred_y(sum(map(page.measure_height, texts)))
    for text in texts:
        y = page.draw_text(text, x, y)


def _draw_qr_caption(page: PdfPage, listing: Listing, x: float) -> None:
    caption = Text(
        translate("Scan for all photos and details"),
        9.5,
        listing.palette.on_primary,
        width=QR_CAPTION_WIDTH,
        max_lines=4,
        align="R",
    )
    page.draw_text(caption, x, _get_centred_y(page.measure_height(caption)))


def _draw_qr_code(page: PdfPage, url: str, x: float) -> None:
    box = Box(x, _get_centred_y(QR_CODE_SIZE), QR_CODE_SIZE, QR_CODE_SIZE)
    image = BytesIO()
    segno.make_qr(url, error="M").save(image, kind="png", scale=12, light=None)
    page.draw_panel(box, WHITE)
    page.image(image, *box, link=url)

"""The one-page flyer of a property."""

from doorfolio.documents.content import Listing
from doorfolio.documents.fonts import remove_unsupported_characters
from doorfolio.documents.page import CONTENT_WIDTH, GUTTER, MARGIN, Box, PdfPage, Text
from doorfolio.documents.sections import (
    AGENT_CARD,
    TILE_HEIGHT,
    Tile,
    draw_agent_card,
    draw_tiles,
    format_prices,
    get_printable_title,
    split_row,
)
from doorfolio.i18n import translate

MAX_FLYER_PHOTOS = 4
SECTION_GAP = 6
TEXT_GAP = 1.5
THUMBNAIL_HEIGHT = 40
INSET_WIDTH = 56


def render_flyer(listing: Listing) -> bytes:
    page = PdfPage(listing.property.title)
    heading = _build_heading(page, listing)
    description = Text(
        _join_lines(listing.property.description), 10.5, listing.palette.neutral.text, max_lines=5
    )

    # The layout runs from the bottom up, so that the photos fill whatever the text leaves.
    description_y = AGENT_CARD.y
    if description_height := page.measure_height(description):
        description_y -= description_height + SECTION_GAP
    tiles_y = description_y - SECTION_GAP - TILE_HEIGHT
    heading_y = tiles_y - GUTTER - sum(page.measure_height(text) + TEXT_GAP for text in heading)

    _draw_gallery(page, listing, bottom=heading_y - SECTION_GAP)
    _draw_transaction_badge(page, listing)
    for text in heading:
        heading_y = page.draw_text(text, MARGIN, heading_y) + TEXT_GAP
    draw_tiles(page, listing, _build_fact_tiles(listing), tiles_y)
    page.draw_text(description, MARGIN, description_y)
    draw_agent_card(page, listing)
    return bytes(page.output())


def _join_lines(description: str) -> str:
    """Return one paragraph, in which the items of a list stay visibly separate."""
    lines = filter(None, map(remove_unsupported_characters, description.splitlines()))
    terminated_lines = (line if line[-1] in ".,:;!?" else f"{line} ·" for line in lines)
    return " ".join(terminated_lines).removesuffix(" ·")


def _build_heading(page: PdfPage, listing: Listing) -> list[Text]:
    palette = listing.palette
    return [
        Text(get_printable_title(listing), 23, palette.neutral.text, is_bold=True, max_lines=3),
        Text(listing.property.address, 12, palette.neutral.secondary_text, max_lines=2),
        page.shrink_to_fit(Text(format_prices(listing), 26, palette.primary_text, is_bold=True)),
    ]


def _build_fact_tiles(listing: Listing) -> list[Tile]:
    facts = [Tile(fact.value, fact.label) for fact in listing.property.facts]
    return [Tile(listing.property.type_label, translate("Type")), *facts]


def _draw_gallery(page: PdfPage, listing: Listing, bottom: float) -> None:
    gallery = Box(MARGIN, MARGIN, CONTENT_WIDTH, bottom - MARGIN)
    match listing.photos:
        case []:
            page.draw_panel(gallery, listing.palette.tint)
        case [cover]:
            page.draw_photo(cover, gallery)
        case [cover, second_photo]:
            page.draw_photo(cover, gallery)
            inset_x = MARGIN + CONTENT_WIDTH - SECTION_GAP - INSET_WIDTH
            inset_y = bottom - SECTION_GAP - THUMBNAIL_HEIGHT
            page.draw_photo(second_photo, Box(inset_x, inset_y, INSET_WIDTH, THUMBNAIL_HEIGHT))
        case [cover, *thumbnails]:
            cover_height = gallery.height - THUMBNAIL_HEIGHT - GUTTER
            page.draw_photo(cover, gallery._replace(height=cover_height))
            boxes = split_row(len(thumbnails), bottom - THUMBNAIL_HEIGHT, THUMBNAIL_HEIGHT)
            for thumbnail, box in zip(thumbnails, boxes, strict=True):
                page.draw_photo(thumbnail, box)


def _draw_transaction_badge(page: PdfPage, listing: Listing) -> None:
    label = listing.property.transaction_label.upper()
    if not label:
        return
    text = Text(label, 12, listing.palette.on_accent, is_bold=True)
    corner = MARGIN + SECTION_GAP
    page.draw_panel(Box(corner, corner, page.measure_width(text) + 10, 10), listing.palette.accent)
    page.draw_text(text, corner + 5, corner + 2.4)

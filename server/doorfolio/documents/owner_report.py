"""The one-page report that tells an owner how their property performed in the last 30 days."""

from babel.dates import format_date, format_skeleton, format_time
from babel.numbers import format_decimal

from doorfolio.documents.content import Listing, PropertyActivity, ReportedVisit
from doorfolio.documents.page import CONTENT_WIDTH, MARGIN, Box, PdfPage, Text
from doorfolio.documents.sections import (
    TILE_HEIGHT,
    Tile,
    draw_agent_card,
    draw_tiles,
    format_prices,
    get_printable_title,
)
from doorfolio.documents.views_chart import draw_views_chart
from doorfolio.i18n import translate, translate_plural
from doorfolio.labels import get_visit_status_label
from doorfolio.models import VisitStatus

COVER = Box(MARGIN, 31, 54, 38)
TILES_Y = 76
CHART_Y = 108
VISITS_Y = 188
VISIT_ROW_HEIGHT = 8
MAX_LISTED_VISITS = 5


def render_owner_report(listing: Listing, activity: PropertyActivity) -> bytes:
    page = PdfPage(translate("Owner report"))
    _draw_header(page, listing, activity)
    _draw_property_summary(page, listing)
    _draw_metrics(page, listing, activity)
    _draw_views(page, listing, activity)
    _draw_visits(page, listing, activity)
    draw_agent_card(page, listing)
    return bytes(page.output())


def _draw_header(page: PdfPage, listing: Listing, activity: PropertyActivity) -> None:
    palette, days = listing.palette, activity.stats.daily
    period = translate(
        "{start} to {end}",
        start=format_date(days[0].date, locale=listing.locale),
        end=format_date(days[-1].date, locale=listing.locale),
    )
    title = Text(translate("Owner report"), 24, palette.primary_text, is_bold=True)
    page.draw_text(title, MARGIN, MARGIN)
    page.draw_text(
        Text(period, 10.5, palette.neutral.secondary_text, align="R"), MARGIN, MARGIN + 4.5
    )
    with page.local_context(fill_color=palette.accent):
        page.rect(MARGIN, MARGIN + 12.5, 18, 1.2, "F")


def _draw_property_summary(page: PdfPage, listing: Listing) -> None:
    indent = 0.0
    if listing.photos:
        page.draw_photo(listing.photos[0], COVER)
        indent = COVER.width + 7
    palette, width = listing.palette, CONTENT_WIDTH - indent
    title = get_printable_title(listing)
    prices = Text(format_prices(listing), 14, palette.primary_text, is_bold=True, width=width)
    texts = [
        Text(title, 15, palette.neutral.text, is_bold=True, width=width, max_lines=3),
        Text(
            listing.property.address, 10.5, palette.neutral.secondary_text, width=width, max_lines=2
        ),
        page.shrink_to_fit(prices),
    ]
    y = COVER.y + (COVER.height - sum(page.measure_height(text) + 1 for text in texts)) / 2
    for text in texts:
        y = page.draw_text(text, MARGIN + indent, y) + 1


def _draw_metrics(page: PdfPage, listing: Listing, activity: PropertyActivity) -> None:
    tiles = [
        Tile(format_decimal(count, locale=listing.locale), label)
        for count, label in _list_metrics(activity)
    ]
    draw_tiles(page, listing, tiles, TILES_Y)
    legend = translate("Contacts are taps on WhatsApp or Call. Enquiries are written messages.")
    color = listing.palette.neutral.secondary_text
    page.draw_text(Text(legend, 8.5, color), MARGIN, TILES_Y + TILE_HEIGHT + 2.5)


def _list_metrics(activity: PropertyActivity) -> list[tuple[int, str]]:
    views = sum(day.views for day in activity.stats.daily)
    clicks = sum(day.clicks for day in activity.stats.daily)
    shares = sum(day.shares for day in activity.stats.daily)
    visits = sum(visit.status is VisitStatus.DONE for visit in activity.visits)
    return [
        (views, translate_plural("Page view", "Page views", views)),
        (clicks, translate_plural("Contact", "Contacts", clicks)),
        (shares, translate_plural("Time shared", "Times shared", shares)),
        (activity.enquiry_count, translate_plural("Enquiry", "Enquiries", activity.enquiry_count)),
        (visits, translate_plural("Visit done", "Visits done", visits)),
    ]


def _draw_section_title(page: PdfPage, listing: Listing, y: float, title: str, note: str) -> None:
    neutral = listing.palette.neutral
    page.draw_text(Text(title, 14, neutral.text, is_bold=True), MARGIN, y)
    page.draw_text(Text(note, 10, neutral.secondary_text, align="R"), MARGIN, y + 1.3)


def _draw_views(page: PdfPage, listing: Listing, activity: PropertyActivity) -> None:
    total_views = format_decimal(activity.stats.totals.views, locale=listing.locale)
    note = translate("Total since publication: {total}", total=total_views)
    _draw_section_title(page, listing, CHART_Y, translate("Views per day"), note)
    draw_views_chart(page, listing, activity.stats, Box(MARGIN, CHART_Y + 12, CONTENT_WIDTH, 62))


def _draw_visits(page: PdfPage, listing: Listing, activity: PropertyActivity) -> None:
    note = ""
    if count := activity.upcoming_visit_count:
        note = translate_plural("{count} upcoming visit", "{count} upcoming visits", count)
    _draw_section_title(page, listing, VISITS_Y, translate("Visits"), note)

    y = VISITS_Y + 10
    for visit in activity.visits[:MAX_LISTED_VISITS]:
        _draw_visit_row(page, listing, visit, y)
        y += VISIT_ROW_HEIGHT
    footnote = _describe_unlisted_visits(len(activity.visits))
    page.draw_text(Text(footnote, 10, listing.palette.neutral.secondary_text), MARGIN, y)


def _describe_unlisted_visits(visit_count: int) -> str:
    if visit_count == 0:
        return translate("No visits in this period.")
    if visit_count <= MAX_LISTED_VISITS:
        return ""
    return translate_plural(
        "And {count} earlier visit", "And {count} earlier visits", visit_count - MAX_LISTED_VISITS
    )


def _draw_visit_row(page: PdfPage, listing: Listing, visit: ReportedVisit, y: float) -> None:
    palette = listing.palette
    date = format_skeleton("MMMEd", visit.local_start_at, locale=listing.locale)
    time = format_time(visit.local_start_at, "short", locale=listing.locale)
    is_done = visit.status is VisitStatus.DONE
    status = Text(
        get_visit_status_label(visit.status),
        10,
        palette.primary_text if is_done else palette.neutral.secondary_text,
        is_bold=is_done,
        align="R",
    )
    page.draw_text(Text(f"{date} · {time}", 10, palette.neutral.text), MARGIN, y)
    page.draw_text(status, MARGIN, y)
    with page.local_context(draw_color=palette.neutral.border):
        page.line(MARGIN, y + 6.3, MARGIN + CONTENT_WIDTH, y + 6.3)

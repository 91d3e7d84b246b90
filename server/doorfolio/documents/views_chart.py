"""The owner report's bar chart of daily views."""

import math

from babel.dates import format_skeleton
from babel.numbers import format_decimal

from doorfolio.documents.content import Listing
from doorfolio.documents.page import Box, PdfPage, Text
from doorfolio.stats.schemas import PropertyStatsResponse

GRID_INTERVAL_COUNT = 4
DAYS_PER_DATE_LABEL = 7
VALUE_LABEL_WIDTH = 11
DATE_LABEL_WIDTH = 20
DATE_LABEL_HEIGHT = 6
BAR_GAP = 1.6


def draw_views_chart(
    page: PdfPage, listing: Listing, stats: PropertyStatsResponse, box: Box
) -> None:
    plot = Box(
        box.x + VALUE_LABEL_WIDTH,
        box.y,
        box.width - VALUE_LABEL_WIDTH,
        box.height - DATE_LABEL_HEIGHT,
    )
    grid_step = get_grid_step(max(day.views for day in stats.daily))
    _draw_grid(page, listing, plot, grid_step)

    baseline_y = plot.y + plot.height
    slot_width = plot.width / len(stats.daily)
    for index, day in enumerate(stats.daily):
        x = plot.x + index * slot_width
        height = plot.height * day.views / (grid_step * GRID_INTERVAL_COUNT)
        if day.views:
            with page.local_context(fill_color=listing.palette.primary_outline):
                page.rect(x + BAR_GAP / 2, baseline_y - height, slot_width - BAR_GAP, height, "F")
        if index % DAYS_PER_DATE_LABEL == 0:
            date = format_skeleton("MMMd", day.date, locale=listing.locale)
            color = listing.palette.neutral.secondary_text
            label = Text(date, 8, color, width=DATE_LABEL_WIDTH, align="C")
            page.draw_text(label, x + (slot_width - DATE_LABEL_WIDTH) / 2, baseline_y + 1.5)


def get_grid_step(max_views: int) -> int:
    """Return a round number of views per grid interval, such that the grid holds max_views."""
    min_step = max(1, math.ceil(max_views / GRID_INTERVAL_COUNT))
    magnitude: int = 10 ** math.floor(math.log10(min_step))
    return math.ceil(min_step / magnitude) * magnitude


def _draw_grid(page: PdfPage, listing: Listing, plot: Box, grid_step: int) -> None:
    neutral = listing.palette.neutral
    for index in range(GRID_INTERVAL_COUNT + 1):
        y = plot.y + plot.height * (1 - index / GRID_INTERVAL_COUNT)
        with page.local_context(draw_color=neutral.border):
            page.line(plot.x, y, plot.x + plot.width, y)
        value = format_decimal(index * grid_step, locale=listing.locale)
        label = Text(value, 8, neutral.secondary_text, width=VALUE_LABEL_WIDTH - 2, align="R")
        page.draw_text(page.shrink_to_fit(label), plot.x - VALUE_LABEL_WIDTH, y - 1.8)

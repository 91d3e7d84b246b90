"""The data that the PDFs show. It holds no model, so a PDF cannot print a private field."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from babel import Locale

from doorfolio.models import VisitStatus
from doorfolio.public_pages.palette import Palette
from doorfolio.public_pages.presenters import PublicAgent, PublicProperty
from doorfolio.stats.schemas import PropertyStatsResponse


@dataclass(frozen=True)
class Listing:
    agent: PublicAgent
    property: PublicProperty
    public_url: str
    palette: Palette
    locale: Locale
    # JPEG files, the cover first.
    photos: Sequence[bytes]
    agent_photo: bytes | None


@dataclass(frozen=True)
class ReportedVisit:
    local_start_at: datetime
    status: VisitStatus


@dataclass(frozen=True)
class PropertyActivity:
    """Activity during the days of `stats.daily`."""

    stats: PropertyStatsResponse
    enquiry_count: int
    # Newest first.
    visits: Sequence[ReportedVisit]
    upcoming_visit_count: int

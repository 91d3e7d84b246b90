"""Demo visits, enquiries and shortlist, dated relative to the time of seeding."""

from datetime import datetime, timedelta
from typing import NamedTuple

from doorfolio.models import (
    Enquiry,
    Lead,
    Property,
    Shortlist,
    ShortlistChoice,
    Visit,
    VisitStatus,
)
from doorfolio.models.shortlist import StoredAnswer


class DemoVisit(NamedTuple):
    day_offset: int
    hour: int
    property_key: str
    lead_key: str | None
    status: VisitStatus
    notes: str = ""


class DemoEnquiry(NamedTuple):
    age: timedelta
    property_key: str
    lead_key: str
    message: str
    is_read: bool = False


VISITS = [
    DemoVisit(-12, 16, "apartment", "grace", VisitStatus.DONE, "Asked for the lease."),
    DemoVisit(-9, 11, "family_house", "owen", VisitStatus.DONE),
    DemoVisit(-6, 17, "villa", "sofia", VisitStatus.DONE, "Loved the terrace at sunset."),
    DemoVisit(-5, 10, "family_house", "owen", VisitStatus.CANCELLED),
    DemoVisit(-3, 15, "shop", "tom", VisitStatus.NO_SHOW),
    DemoVisit(-2, 10, "family_house", "daniel", VisitStatus.DONE),
    # Still scheduled after its end, so the app shows it as needing an update.
    DemoVisit(-1, 14, "townhouse", "daniel", VisitStatus.SCHEDULED),
    DemoVisit(0, 11, "loft", "hannah", VisitStatus.SCHEDULED, "Keys are with the concierge."),
    DemoVisit(0, 16, "family_house", "daniel", VisitStatus.SCHEDULED, "Bringing the family."),
    DemoVisit(1, 10, "villa", "sofia", VisitStatus.SCHEDULED, "Her architect is coming too."),
    DemoVisit(3, 15, "shop", "tom", VisitStatus.SCHEDULED),
    DemoVisit(8, 13, "family_house", None, VisitStatus.SCHEDULED, "Open house."),
]
ENQUIRIES = [
    DemoEnquiry(
        timedelta(hours=2),
        "loft",
        "priya",
        "Hi Maya, is the loft free from next month? I could see it any day after 5 pm.",
    ),
    DemoEnquiry(
        timedelta(hours=20),
        "plot",
        "marcus",
        "Could you send me the survey? I'd like to know how high we can build.",
    ),
    DemoEnquiry(
        timedelta(days=6),
        "family_house",
        "daniel",
        "We love the look of the garden. Could we come and see the house this week?",
        is_read=True,
    ),
]


def build_visits(
    properties: dict[str, Property], leads: dict[str, Lead], now: datetime
) -> list[Visit]:
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    return [
        Visit(
            property_id=properties[visit.property_key].id,
            lead_id=leads[visit.lead_key].id if visit.lead_key else None,
            start_at=midnight + timedelta(days=visit.day_offset, hours=visit.hour),
            duration_min=60,
            status=visit.status,
            notes=visit.notes,
        )
        for visit in VISITS
    ]


def build_enquiries(
    properties: dict[str, Property], leads: dict[str, Lead], now: datetime
) -> list[Enquiry]:
    return [
        Enquiry(
            property_id=properties[enquiry.property_key].id,
            property_title=properties[enquiry.property_key].title,
            lead_id=leads[enquiry.lead_key].id,
            name=leads[enquiry.lead_key].name,
            phone=leads[enquiry.lead_key].phone,
            email=leads[enquiry.lead_key].email,
            message=enquiry.message,
            is_read=enquiry.is_read,
            created_at=now - enquiry.age,
        )
        for enquiry in ENQUIRIES
    ]


def build_shortlist(
    properties: dict[str, Property], leads: dict[str, Lead], now: datetime
) -> Shortlist:
    choices = {"family_house": ShortlistChoice.INTERESTED, "plot": ShortlistChoice.NOT_INTERESTED}
    answered_at = (now - timedelta(days=3)).isoformat()
    return Shortlist(
        lead_id=leads["daniel"].id,
        property_ids=[properties[key].id for key in ("family_house", "townhouse", "plot")],
        answers=[
            StoredAnswer(
                property_id=str(properties[key].id), answer=choice, answered_at=answered_at
            )
            for key, choice in choices.items()
        ],
        created_at=now - timedelta(days=4),
    )

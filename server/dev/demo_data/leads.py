"""Demo leads. The 555-01xx phone numbers and the example.com domain are reserved for fiction."""

from datetime import datetime, timedelta
from decimal import Decimal

from doorfolio.models import Lead, LeadInterest, LeadStatus, Property, PropertyType


def build_leads(properties: dict[str, Property], now: datetime) -> dict[str, Lead]:
    """Return the leads, newest first, under the keys that the other demo records use."""
    today = now.date()
    return {
        "priya": Lead(
            name="Priya Raman",
            created_at=now - timedelta(hours=2),
            phone="+15125550117",
            email="priya.raman@example.com",
            interest=LeadInterest.RENT,
            status=LeadStatus.NEW,
            property_ids=[properties["loft"].id],
        ),
        "marcus": Lead(
            name="Marcus Webb",
            created_at=now - timedelta(hours=20),
            email="marcus.webb@example.com",
            interest=LeadInterest.BUY,
            status=LeadStatus.NEW,
            property_ids=[properties["plot"].id],
        ),
        "daniel": Lead(
            name="Daniel Okafor",
            created_at=now - timedelta(days=6),
            phone="+15125550134",
            email="daniel.okafor@example.com",
            interest=LeadInterest.BUY,
            status=LeadStatus.VISITING,
            property_ids=[properties["family_house"].id, properties["townhouse"].id],
            notes="Mortgage approved. Two children, and wants to move before the school year.",
            follow_up_on=today + timedelta(days=1),
            purchase_budget=Decimal(720_000),
            property_types=[PropertyType.HOUSE],
            min_bedrooms=3,
            neighbourhoods=["Hyde Park", "Clarksville"],
        ),
        "sofia": Lead(
            name="Sofía Herrera",
            created_at=now - timedelta(days=8),
            phone="+15125550158",
            email="sofia.herrera@example.com",
            interest=LeadInterest.BOTH,
            status=LeadStatus.NEGOTIATING,
            property_ids=[properties["villa"].id],
            notes="Offered $1,420,000. Would rent for a year first if the owner won't move.",
            follow_up_on=today,
            purchase_budget=Decimal(1_500_000),
            rent_budget=Decimal(7_500),
            property_types=[PropertyType.HOUSE],
            min_bedrooms=4,
        ),
        "tom": Lead(
            name="Tom Lindqvist",
            created_at=now - timedelta(days=9),
            phone="+15125550163",
            interest=LeadInterest.RENT,
            status=LeadStatus.CONTACTED,
            property_ids=[properties["shop"].id],
            notes="Opening a second bakery. Send him the terrace permit. Call after 2 pm.",
            follow_up_on=today - timedelta(days=2),
            rent_budget=Decimal(4_200),
            property_types=[PropertyType.COMMERCIAL],
        ),
        "hannah": Lead(
            name="Hannah Cole",
            created_at=now - timedelta(days=11),
            phone="+15125550171",
            email="hannah.cole@example.com",
            interest=LeadInterest.RENT,
            status=LeadStatus.VISITING,
            property_ids=[properties["loft"].id],
            notes="Works from home and has a small dog.",
            follow_up_on=today + timedelta(days=5),
            rent_budget=Decimal(2_500),
            property_types=[PropertyType.APARTMENT],
            min_bedrooms=2,
            neighbourhoods=["Downtown", "Mueller"],
        ),
        "grace": Lead(
            name="Grace Kim",
            created_at=now - timedelta(days=16),
            phone="+15125550186",
            email="grace.kim@example.com",
            interest=LeadInterest.RENT,
            status=LeadStatus.WON,
            property_ids=[properties["apartment"].id],
            notes="Signed for 12 months. May want to buy next year.",
        ),
        "owen": Lead(
            name="Owen Pryce",
            created_at=now - timedelta(days=21),
            phone="+15125550192",
            interest=LeadInterest.BUY,
            status=LeadStatus.LOST,
            property_ids=[properties["family_house"].id],
            notes="Took a job in Denver.",
        ),
    }

"""The demo portfolio. Its eight properties leave room for two more on the free plan."""

from decimal import Decimal

from doorfolio.models import Property, PropertyStatus, PropertyType, TransactionType


def build_properties() -> dict[str, Property]:
    """Return the properties, newest first, under the keys that the other demo records use."""
    return {
        "family_house": Property(
            title="Family home with a porch and garden",
            status=PropertyStatus.ACTIVE,
            property_type=PropertyType.HOUSE,
            transaction=TransactionType.SALE,
            sale_price=Decimal(685_000),
            area_m2=Decimal(186),
            bedrooms=4,
            bathrooms=3,
            parking=2,
            address_street="Bluebell Lane",
            address_number="412",
            address_neighbourhood="Hyde Park",
            address_postal_code="78751",
            description=(
                "A 1930s house, restored from the roof down, on a quiet street lined with "
                "pecan trees. The living room gets the morning sun, and the kitchen opens "
                "onto a fenced garden with room for a long table.\n\n"
                "Upstairs are three bedrooms; a fourth, on the ground floor, works well as "
                "a study. The school, the park and the bakery are a five-minute walk away."
            ),
        ),
        "villa": Property(
            title="Modern hillside villa with a heated pool",
            status=PropertyStatus.ACTIVE,
            property_type=PropertyType.HOUSE,
            transaction=TransactionType.BOTH,
            sale_price=Decimal(1_480_000),
            rent_price=Decimal(7_200),
            area_m2=Decimal(342),
            bedrooms=5,
            bathrooms=4,
            parking=3,
            address_street="Juniper Ridge",
            address_number="9",
            address_neighbourhood="Barton Hills",
            address_postal_code="78704",
            description=(
                "Glass walls slide back to join the living room, the terrace and a "
                "12-metre heated pool. Every bedroom faces the sunset.\n\n"
                "Built in 2021 with solar panels, a walnut kitchen and a separate guest "
                "suite. Available to buy, or to rent furnished for a year or more."
            ),
        ),
        "loft": Property(
            title="Bright loft with arched windows",
            status=PropertyStatus.ACTIVE,
            property_type=PropertyType.APARTMENT,
            transaction=TransactionType.RENT,
            rent_price=Decimal(2_350),
            area_m2=Decimal("84.5"),
            bedrooms=2,
            bathrooms=1,
            parking=1,
            address_street="Printworks Street",
            address_number="58",
            address_neighbourhood="Downtown",
            address_postal_code="78701",
            description=(
                "The top floor of a converted print works, with high ceilings, oak floors "
                "and a kitchen island that seats three. Furnished, and pets are welcome."
            ),
        ),
        "townhouse": Property(
            title="Red-brick townhouse near the park",
            status=PropertyStatus.ACTIVE,
            property_type=PropertyType.HOUSE,
            transaction=TransactionType.SALE,
            sale_price=Decimal(549_000),
            area_m2=Decimal(142),
            bedrooms=3,
            bathrooms=2,
            parking=1,
            address_street="Marigold Row",
            address_number="27",
            address_neighbourhood="Clarksville",
            address_postal_code="78703",
            description=(
                "Three floors of warm, light rooms, with a new kitchen and a courtyard at "
                "the back. Cafés, the farmers' market and the river trail are close by."
            ),
        ),
        "shop": Property(
            title="Corner café with a street terrace",
            status=PropertyStatus.ACTIVE,
            property_type=PropertyType.COMMERCIAL,
            transaction=TransactionType.RENT,
            rent_price=Decimal(3_900),
            area_m2=Decimal(96),
            bathrooms=2,
            address_street="Lantern Avenue",
            address_number="1201",
            address_neighbourhood="South Congress",
            address_postal_code="78704",
            show_full_address=True,
            description=(
                "A fitted café on a busy shopping street, with 34 seats inside and a "
                "terrace permit. The counter, ovens and cold room are included."
            ),
        ),
        "plot": Property(
            title="Level building plot with lake views",
            status=PropertyStatus.ACTIVE,
            property_type=PropertyType.LAND,
            transaction=TransactionType.SALE,
            sale_price=Decimal(215_000),
            area_m2=Decimal(1_850),
            address_street="Heron Cove",
            address_number="6",
            address_neighbourhood="Hudson Bend",
            address_postal_code="78734",
            description="Surveyed and ready to build on, with water and power at the boundary.",
        ),
        "apartment": Property(
            title="Two-bedroom apartment with a balcony",
            status=PropertyStatus.INACTIVE,
            property_type=PropertyType.APARTMENT,
            transaction=TransactionType.RENT,
            rent_price=Decimal(1_890),
            area_m2=Decimal(72),
            bedrooms=2,
            bathrooms=1,
            parking=1,
            address_street="Kite Field Road",
            address_number="330",
            address_neighbourhood="Mueller",
            address_postal_code="78723",
            description="A third-floor apartment facing the park, with a lift and bicycle storage.",
        ),
        "studio": Property(
            title="Garden studio close to campus",
            status=PropertyStatus.DRAFT,
            property_type=PropertyType.APARTMENT,
            transaction=TransactionType.RENT,
            area_m2=Decimal(38),
            bedrooms=1,
            bathrooms=1,
            address_neighbourhood="North Loop",
        ),
    }

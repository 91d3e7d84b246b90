from decimal import Decimal

import pytest
from babel import Locale

from doorfolio.models import Property
from doorfolio.public_pages.formatting import format_licence, format_price, format_street


@pytest.mark.parametrize(
    ("amount", "currency", "locale", "expected"),
    [
        ("150000.00", "USD", "en_US", "$150,000"),
        ("2500.50", "BRL", "pt_BR", "R$\N{NO-BREAK SPACE}2.500,50"),
        ("150000.00", "EUR", "es_ES", "150.000\N{NO-BREAK SPACE}€"),
        ("150000.00", "USD", "es_AR", "US$150.000"),
        ("12500000.00", "INR", "en_IN", "₹1,25,00,000"),
    ],
)
def test_price_follows_the_region(amount, currency, locale, expected):
    assert format_price(Decimal(amount), currency, Locale.parse(locale)) == expected


@pytest.mark.parametrize(("country_code", "expected"), [("US", "12 Palma"), ("MX", "Palma, 12")])
def test_street_number_position_follows_the_country(country_code, expected):
    property_ = Property(address_street="Palma", address_number="12")

    assert format_street(property_, country_code) == expected


@pytest.mark.parametrize(
    ("licence_number", "expected"),
    [("", ""), ("4821", "Licence 4821"), ("licence 4821", "licence 4821")],
)
def test_licence_has_its_label_once(licence_number, expected):
    assert format_licence(licence_number) == expected

from decimal import Decimal
from uuid import uuid4

import pytest

from tests.support.records import (
    create_draft_property,
    get_invalid_fields,
    patch_record,
    post_record,
)
from tests.support.sync import get_ids


def test_draft_needs_only_title(agent_client):
    draft = post_record(agent_client, "/properties", {"title": "Loft"})

    assert (draft["status"], draft["publishedAt"], draft["photos"]) == ("draft", None, [])


def test_create_property_stores_every_field(agent_client):
    fields = {
        "title": 'Casa <b>"Azul"</b>',
        "description": "First line\nSecond line",
        "propertyType": "house",
        "status": "draft",
        "transaction": "both",
        "salePrice": 150000,
        "rentPrice": 2500.5,
        "currency": "USD",
        "areaM2": 72.5,
        "bedrooms": 99,
        "bathrooms": 2,
        "parking": 0,
        "showFullAddress": True,
        "address": {
            "street": "Rua do Sol",
            "number": "12A",
            "neighbourhood": "Carmo",
            "city": "Olinda",
            "state": "PE",
            "postalCode": "53120-010",
        },
    }

    assert create_draft_property(agent_client, **fields).items() >= fields.items()


@pytest.mark.parametrize("price_text", ["0.07", "2500.10", "999999999999.99"])
def test_price_is_exact(agent_client, database, price_text):
    draft = create_draft_property(agent_client, salePrice=float(price_text))

    assert draft["salePrice"] == float(price_text)
    assert database.fetch_value("SELECT sale_price FROM properties") == Decimal(price_text)


def test_currency_defaults_to_agent_currency(agent_client):
    patch_record(agent_client, "/agent", {"currency": "MXN"})

    assert create_draft_property(agent_client)["currency"] == "MXN"


def test_agent_currency_change_leaves_property_unchanged(agent_client):
    draft = create_draft_property(agent_client)

    patch_record(agent_client, "/agent", {"currency": "MXN"})

    assert agent_client.get(f"/properties/{draft['id']}").json() == draft


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("title", " "),
        pytest.param("title", "x" * 81, id="long-title"),
        ("title", "Loft\x00"),
        pytest.param("description", "x" * 2001, id="long-description"),
        ("propertyType", "castle"),
        ("status", "inactive"),
        ("salePrice", -5),
        ("salePrice", 1.234),
        ("salePrice", 1e13),
        ("salePrice", "150.000"),
        ("areaM2", 1e10),
        ("bedrooms", 100),
        ("bathrooms", -1),
        ("parking", 1.5),
        ("parking", True),
    ],
)
def test_create_property_rejects_invalid_field(agent_client, name, value):
    response = agent_client.post("/properties", json={"title": "Loft", name: value})

    assert get_invalid_fields(response) == {name}


def test_photo_order_is_stored(agent_client):
    draft = create_draft_property(agent_client, photo_count=2)
    first, second = get_ids(draft["photos"])

    patch_record(agent_client, f"/properties/{draft['id']}", {"photoOrder": [second, first]})

    photos = agent_client.get(f"/properties/{draft['id']}").json()["photos"]
    assert [(photo["id"], photo["order"]) for photo in photos] == [(second, 0), (first, 1)]


def test_photo_order_ignores_unknown_id(agent_client):
    draft = create_draft_property(agent_client, photo_count=1)
    body = {"photoOrder": [str(uuid4()), *get_ids(draft["photos"])]}

    property_ = patch_record(agent_client, f"/properties/{draft['id']}", body)

    assert property_["photos"] == draft["photos"]


def test_photo_order_appends_omitted_photos(agent_client):
    draft = create_draft_property(agent_client, photo_count=3)
    first, second, third = get_ids(draft["photos"])

    property_ = patch_record(agent_client, f"/properties/{draft['id']}", {"photoOrder": [third]})

    assert get_ids(property_["photos"]) == [third, first, second]

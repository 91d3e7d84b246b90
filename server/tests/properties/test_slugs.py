import re
from unittest.mock import Mock

import pytest

from doorfolio.properties import slugs
from tests.support.records import (
    create_active_property,
    create_draft_property,
    create_inactive_property,
    patch_record,
)


@pytest.mark.parametrize(
    ("title", "expected_stem"),
    [
        ("Ático 80 m²", "atico-80-m2"),
        ("🏠🔑", "property"),
        ('<script>"Loft"\n=1+1', "script-loft-1-1"),
        ("a" * 80, "a" * 35),
        ("a" * 34 + " house", "a" * 34),
    ],
)
def test_slug_is_title_stem_and_four_characters(agent_client, title, expected_stem):
    draft = create_draft_property(agent_client, title=title)

    assert re.fullmatch(expected_stem + "-[a-z0-9]{4}", draft["slug"])


def test_slug_collision_generates_another_suffix(agent_client, monkeypatch):
    monkeypatch.setattr(slugs, "generate_slug_suffix", Mock(side_effect=["k3f9", "k3f9", "x7b2"]))
    create_draft_property(agent_client, title="Loft")

    assert create_draft_property(agent_client, title="Loft")["slug"] == "loft-x7b2"


def test_slug_follows_title_up_to_first_publication(agent_client):
    draft = create_draft_property(agent_client, photo_count=1, title="Untitled")
    body = {"title": "Beach house", "status": "active"}

    property_ = patch_record(agent_client, f"/properties/{draft['id']}", body)

    assert property_["slug"].startswith("beach-house-")


def test_slug_survives_edit_that_keeps_title(agent_client):
    draft = create_draft_property(agent_client, title="Loft")

    property_ = patch_record(agent_client, f"/properties/{draft['id']}", {"title": "Loft"})

    assert property_["slug"] == draft["slug"]


@pytest.mark.parametrize("create_property", [create_active_property, create_inactive_property])
def test_slug_never_changes_after_first_publication(agent_client, create_property):
    original = create_property(agent_client)

    property_ = patch_record(agent_client, f"/properties/{original['id']}", {"title": "Renamed"})

    assert property_["slug"] == original["slug"]

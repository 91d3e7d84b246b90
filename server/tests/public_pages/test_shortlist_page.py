import pytest

from doorfolio.rate_limits.limits import SHORTLIST_ANSWER_BY_ADDRESS
from tests.support.pages import fetch_page, get_card_titles, get_texts, parse_page
from tests.support.rate_limits import exhaust_rate_limit
from tests.support.records import (
    create_active_property,
    create_lead,
    create_shortlist,
    patch_record,
)


@pytest.fixture
def shortlist(agent_client):
    return create_shortlist(agent_client)


def get_path(shortlist):
    return f"/s/{shortlist['token']}"


def post_answer(client, shortlist, answer="interested"):
    form = {"propertyId": shortlist["propertyIds"][0], "answer": answer}
    return client.post(f"{get_path(shortlist)}/answers", data=form)


def fetch_answers(agent_client, shortlist):
    answers = agent_client.get(f"/shortlists/{shortlist['id']}").json()["answers"]
    return [answer["answer"] for answer in answers]


def deactivate_property(agent_client, shortlist):
    patch_record(agent_client, f"/properties/{shortlist['propertyIds'][0]}", {"status": "inactive"})


def test_page_lists_the_properties_in_the_picked_order(client, agent_client):
    ids = {title: create_active_property(agent_client, title=title)["id"] for title in "ABCD"}
    shortlist = create_shortlist(agent_client, propertyIds=[ids["B"], ids["C"], ids["A"]])

    assert get_card_titles(fetch_page(client, get_path(shortlist))) == ["B", "C", "A"]


def test_page_drops_a_property_that_is_no_longer_active(client, agent_client, shortlist):
    deactivate_property(agent_client, shortlist)

    page = fetch_page(client, get_path(shortlist))

    assert get_texts(page, "h2, h3") == ["These properties are no longer available"]


def test_page_shows_no_personal_data_of_the_lead(client, agent_client):
    lead = create_lead(agent_client, name="Joaquim", email="jq@example.com", notes="Divorcing")
    shortlist = create_shortlist(agent_client, leadId=lead["id"])

    html = client.get(get_path(shortlist)).text

    assert [name for name in ("id", "name", "phone", "email", "notes") if lead[name] in html] == []


def test_page_is_not_indexed(client, shortlist):
    response = client.get(get_path(shortlist))

    assert response.headers["X-Robots-Tag"] == "noindex"
    assert parse_page(response).select_one("meta[name=robots]")["content"] == "noindex"


def test_page_sends_its_address_to_no_other_site(client, shortlist):
    assert client.get(get_path(shortlist)).headers["Referrer-Policy"] == "same-origin"


def test_revoked_link_is_indistinguishable_from_an_unknown_one(client, agent_client, shortlist):
    patch_record(agent_client, f"/shortlists/{shortlist['id']}", {"isRevoked": True})

    response = client.get(get_path(shortlist))

    assert response.status_code == 404
    assert response.text == client.get("/s/unknown").text


def test_cached_page_is_not_served_after_revocation(client, agent_client, shortlist):
    fetch_page(client, get_path(shortlist))

    patch_record(agent_client, f"/shortlists/{shortlist['id']}", {"isRevoked": True})

    assert client.get(get_path(shortlist)).status_code == 404


def test_shortlists_of_one_agent_are_cached_separately(client, agent_client, shortlist):
    property_id = create_active_property(agent_client, title="Loft")["id"]
    other_shortlist = create_shortlist(agent_client, propertyIds=[property_id])
    fetch_page(client, get_path(shortlist))

    assert get_card_titles(fetch_page(client, get_path(other_shortlist))) == ["Loft"]


def test_page_marks_the_latest_answer(client, shortlist):
    post_answer(client, shortlist, "interested")

    page = parse_page(post_answer(client, shortlist, "not_interested"))

    assert get_texts(page, "[aria-pressed=true]") == ["Not for me"]


def test_page_counts_the_answers(client, agent_client):
    property_ids = [create_active_property(agent_client)["id"] for _ in range(2)]
    shortlist = create_shortlist(agent_client, propertyIds=property_ids)

    page = parse_page(post_answer(client, shortlist))

    assert get_texts(page, ".section-header p") == ["1 of 2 answered"]


def test_answer_after_revocation_shows_the_not_found_page(client, agent_client, shortlist):
    patch_record(agent_client, f"/shortlists/{shortlist['id']}", {"isRevoked": True})

    page = parse_page(post_answer(client, shortlist))

    assert get_texts(page, "h1") == ["This page is no longer available"]


def test_answer_after_deactivation_returns_to_the_page(client, agent_client, shortlist):
    deactivate_property(agent_client, shortlist)

    response = post_answer(client, shortlist)

    assert response.status_code == 200
    assert fetch_answers(agent_client, shortlist) == []


def test_answer_past_the_rate_limit_is_not_saved(client, agent_client, database, shortlist):
    post_answer(client, shortlist, "interested")
    exhaust_rate_limit(database, SHORTLIST_ANSWER_BY_ADDRESS)

    response = post_answer(client, shortlist, "not_interested")

    assert response.status_code == 429
    assert fetch_answers(agent_client, shortlist) == ["interested"]

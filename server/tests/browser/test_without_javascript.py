import pytest
from playwright.sync_api import expect

from tests.support.pages import PROFILE_PATH
from tests.support.records import create_active_property, create_shortlist


@pytest.fixture
def page(create_page):
    return create_page(java_script_enabled=False)


def send_enquiry(page, phone):
    page.get_by_label("Name").fill("Márcia Araújo")
    page.get_by_label("Phone").fill(phone)
    page.get_by_label("Message").fill("Can I visit on Saturday?")
    page.get_by_role("button", name="Send message").click()


def test_property_page_shows_its_content_and_contact_links(page, property_url):
    page.goto(property_url)

    expect(page.get_by_role("img", name="Photo 1 of 2")).to_be_visible()
    expect(page.get_by_text("R$450,000")).to_be_visible()
    expect(page.get_by_role("link", name="WhatsApp")).to_be_visible()
    expect(page.get_by_role("link", name="Call")).to_be_visible()


def test_share_button_is_hidden(page, property_url):
    page.goto(property_url)

    expect(page.get_by_role("button", name="Share")).to_be_hidden()


def test_visitor_filters_the_profile(page, agent_client, property_):
    create_active_property(agent_client, title="Studio", transaction="rent", rentPrice=2500)
    page.goto(PROFILE_PATH)

    page.get_by_role("link", name="For rent").click()

    expect(page.get_by_role("heading", level=3)).to_have_text(["Studio"])


def test_visitor_sends_an_enquiry(page, agent_client, property_, property_url):
    page.goto(property_url)

    send_enquiry(page, phone="(21) 97777-6666")

    expect(page.get_by_role("heading", name="Message sent")).to_be_in_viewport()
    [lead] = agent_client.get("/leads").json()["items"]
    assert (lead["name"], lead["propertyIds"]) == ("Márcia Araújo", [property_["id"]])


def test_refused_enquiry_returns_to_the_filled_form(page, property_url):
    page.goto(property_url)

    send_enquiry(page, phone="97777-6666")

    expect(page.get_by_role("alert")).to_be_in_viewport()
    expect(page.get_by_label("Message")).to_have_value("Can I visit on Saturday?")


def test_client_answers_a_shortlist(page, agent_client):
    shortlist = create_shortlist(agent_client)
    page.goto(f"/s/{shortlist['token']}")

    page.get_by_role("button", name="Interested").click()

    expect(page.get_by_role("button", name="Interested", pressed=True)).to_be_in_viewport()
    [answer] = agent_client.get(f"/shortlists/{shortlist['id']}").json()["answers"]
    assert answer["answer"] == "interested"

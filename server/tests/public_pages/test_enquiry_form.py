import pytest

from doorfolio.rate_limits.limits import ENQUIRY_BY_ADDRESS
from tests.support.accounts import EMAIL
from tests.support.pages import PROFILE_PATH, fetch_page, get_texts, parse_page
from tests.support.rate_limits import exhaust_rate_limit
from tests.support.records import create_active_property, create_inactive_property, patch_record

VALID_FORM = {
    "name": "Márcia Araújo",
    "phone": "(21) 97777-6666",
    "email": "marcia@example.com",
    "message": "Can I visit on Saturday?",
}
INVALID_PHONE = "97777-6666"


def post_enquiry(client, **fields):
    return client.post(f"{PROFILE_PATH}/enquiries", data=VALID_FORM | fields)


def list_enquiries(agent_client):
    return agent_client.get("/enquiries").json()["items"]


def get_form_values(page):
    values = {field["name"]: field["value"] for field in page.select(".field input")}
    return values | {"message": page.textarea.text}


def test_form_says_who_receives_the_data(client, agent_client):
    assert get_texts(fetch_page(client, PROFILE_PATH), "#enquiry .caption") == [
        "Your details go only to Ana Souza, who uses them to reply."
    ]


def test_enquiry_is_saved_with_its_property(client, agent_client):
    property_ = create_active_property(agent_client)

    post_enquiry(client, propertyId=property_["id"])

    [enquiry] = list_enquiries(agent_client)
    expected_fields = VALID_FORM | {"phone": "+5521977776666", "propertyId": property_["id"]}
    assert expected_fields.items() <= enquiry.items()


def test_enquiry_redirects_to_a_confirmation_on_the_property_page(client, agent_client):
    property_ = create_active_property(agent_client)
    fetch_page(client, property_["publicUrl"])

    response = post_enquiry(client, propertyId=property_["id"])

    assert response.url == f"{property_['publicUrl']}?enquiry=sent#enquiry"
    assert get_texts(parse_page(response), "#enquiry h2") == ["Message sent"]


def test_enquiry_without_a_property_is_confirmed_on_the_profile(client, agent_client):
    response = post_enquiry(client, propertyId="")

    assert response.url.path == PROFILE_PATH
    assert get_texts(parse_page(response), "#enquiry h2") == ["Message sent"]


def test_enquiry_without_a_message_is_saved(client, agent_client):
    post_enquiry(client, message="")

    assert [enquiry["message"] for enquiry in list_enquiries(agent_client)] == [""]


def test_browser_line_breaks_are_stored_as_line_feeds(client, agent_client):
    post_enquiry(client, message="First\r\nSecond")

    assert list_enquiries(agent_client)[0]["message"] == "First\nSecond"


def test_enquiry_is_mailed_to_the_agent(client, agent_client, sent_mail):
    property_ = create_active_property(agent_client, title="Loft")

    post_enquiry(client, propertyId=property_["id"])

    [mail] = sent_mail
    assert (mail.recipient, mail.reply_to) == (EMAIL, "marcia@example.com")
    assert mail.subject == "New enquiry from Márcia Araújo"
    expected_lines = {"Property: Loft", "Phone: +55 21 97777-6666", "Can I visit on Saturday?"}
    assert expected_lines <= set(mail.body.splitlines())


def test_mail_is_in_the_agents_language(client, agent_client, sent_mail):
    patch_record(agent_client, "/agent", {"locale": "pt-BR"})
    client.headers["Accept-Language"] = "es"

    post_enquiry(client)

    assert sent_mail[0].subject == "Nova mensagem de Márcia Araújo"


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"name": " "}, "name"),
        ({"phone": INVALID_PHONE}, "phone"),
        ({"phone": "", "email": ""}, "phone"),
        ({"email": "marcia@"}, "email"),
        ({"message": "x" * 5001}, "message"),
    ],
)
def test_invalid_field_shows_its_error(client, agent_client, fields, invalid_field):
    response = post_enquiry(client, **fields)

    page = parse_page(response)
    error_id = page.select_one(f".field [name={invalid_field}]")["aria-describedby"]
    assert response.status_code == 422
    assert page.find(id=error_id).text


def test_invalid_enquiry_keeps_the_typed_values(client, agent_client):
    typed_values = {"name": 'Márcia "M"', "phone": INVALID_PHONE, "message": "</textarea><b>"}

    page = parse_page(post_enquiry(client, **typed_values))

    assert get_form_values(page) == VALID_FORM | typed_values


def test_invalid_enquiry_is_neither_saved_nor_mailed(client, agent_client, sent_mail):
    post_enquiry(client, phone=INVALID_PHONE)

    assert list_enquiries(agent_client) == []
    assert not sent_mail


def test_typed_values_survive_the_propertys_deactivation(client, agent_client):
    property_ = create_inactive_property(agent_client)

    page = parse_page(post_enquiry(client, propertyId=property_["id"], phone=INVALID_PHONE))

    assert get_form_values(page) == VALID_FORM | {"phone": INVALID_PHONE}


def test_typed_values_are_not_shown_to_the_next_visitor(client, agent_client):
    post_enquiry(client, phone=INVALID_PHONE)

    assert not any(get_form_values(fetch_page(client, PROFILE_PATH)).values())


def test_filled_honeypot_is_confirmed_but_discarded(client, agent_client, sent_mail):
    response = post_enquiry(client, website="https://example.com")

    assert get_texts(parse_page(response), "#enquiry h2") == ["Message sent"]
    assert list_enquiries(agent_client) == []
    assert not sent_mail


def test_enquiry_past_the_rate_limit_returns_the_filled_form(client, agent_client, database):
    post_enquiry(client)
    exhaust_rate_limit(database, ENQUIRY_BY_ADDRESS)

    response = post_enquiry(client)

    page = parse_page(response)
    assert response.status_code == 429
    assert get_texts(page, "[role=alert]") == ["Too many attempts. Try again later."]
    assert get_form_values(page) == VALID_FORM


def test_enquiry_to_an_unknown_agent_is_not_found(client):
    assert post_enquiry(client).status_code == 404


def test_form_address_redirects_to_the_profile(client, agent_client):
    assert client.get(f"{PROFILE_PATH}/enquiries").url.path == PROFILE_PATH

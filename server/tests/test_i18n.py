from string import Formatter

import pytest

from dev.catalogs import TRANSLATED_LOCALES, extract_messages
from doorfolio.i18n import read_catalog, translate, translate_plural, use_locale
from doorfolio.models import Language
from tests.support.accounts import EMAIL, build_sign_up_body, sign_up_agent


def list_translations(locale):
    """Return (English, translated) pairs, with one pair for each form of a plural."""
    pairs = []
    for message in read_catalog(locale):
        if message.pluralizable:
            pairs.extend(zip(message.id, message.string, strict=True))
        elif message.id:
            pairs.append((message.id, message.string))
    return pairs


def get_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name is not None}


@pytest.mark.parametrize("locale", TRANSLATED_LOCALES)
def test_catalog_has_the_messages_of_the_source(locale):
    catalog_ids = {message.id for message in read_catalog(locale)}
    source_ids = {message.id for message in extract_messages()}

    assert catalog_ids == source_ids, "Run `python -m dev.catalogs`"


@pytest.mark.parametrize("locale", TRANSLATED_LOCALES)
def test_every_message_is_translated(locale):
    assert [english for english, translated in list_translations(locale) if not translated] == []


@pytest.mark.parametrize("locale", TRANSLATED_LOCALES)
def test_translations_keep_their_placeholders(locale):
    for english, translated in list_translations(locale):
        assert get_placeholders(translated) == get_placeholders(english), english


@pytest.mark.parametrize(("count", "expected"), [(0, "Quartos"), (1, "Quarto"), (2, "Quartos")])
def test_count_selects_the_plural_form(count, expected):
    with use_locale(Language.PORTUGUESE):
        assert translate_plural("Bedroom", "Bedrooms", count) == expected


def test_braces_in_a_value_stay_text():
    assert translate("Hello {name},", name="{name.__class__}") == "Hello {name.__class__},"


@pytest.mark.parametrize(
    ("accept_language", "expected_message"),
    [
        ("pt-BR", "Use pelo menos 8 caracteres."),
        ("es-MX,en;q=0.8", "Usa al menos 8 caracteres."),
        ("de", "Use at least 8 characters."),
    ],
)
def test_error_follows_the_request_language(client, accept_language, expected_message):
    headers = {"Accept-Language": accept_language}

    response = client.post("/auth/signup", json=build_sign_up_body(password="a"), headers=headers)

    assert response.json()["fieldErrors"] == {"password": expected_message}


def test_recovery_mail_follows_the_language_of_the_agent(client, sent_mail):
    sign_up_agent(client, locale="pt-BR")

    client.post("/auth/forgot", json={"email": EMAIL}, headers={"Accept-Language": "es"})

    assert sent_mail[0].subject == "Seu código de recuperação do Doorfolio"

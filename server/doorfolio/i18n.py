"""Translation of user-visible text. The English text is the key into locales/<locale>.po."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from contextvars import ContextVar
from functools import cache
from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path

from babel import Locale, localedata
from babel.messages import Catalog
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po

from doorfolio.models import Agent, Language

DEFAULT_LOCALE = Language.ENGLISH
LOCALES_BY_LANGUAGE = {"en": Language.ENGLISH, "pt": Language.PORTUGUESE, "es": Language.SPANISH}
CATALOG_DIRECTORY = Path(__file__).parent / "locales"

_current_locale: ContextVar[Language] = ContextVar("locale", default=DEFAULT_LOCALE)


def match_locale(*language_tags: str) -> Language:
    """Return the locale of the first BCP 47 tag whose language is supported, else English."""
    for language_tag in language_tags:
        if locale := LOCALES_BY_LANGUAGE.get(_get_language_subtag(language_tag)):
            return locale
    return DEFAULT_LOCALE


def get_current_locale() -> Language:
    return _current_locale.get()


@contextmanager
def use_locale(locale: Language) -> Iterator[None]:
    reset_token = _current_locale.set(locale)
    try:
        yield
    finally:
        _current_locale.reset(reset_token)


def translate(message: str, /, **values: object) -> str:
    """Translate message into the current locale and fill its {name} placeholders."""
    return _load_translations(get_current_locale()).gettext(message).format(**values)


def translate_plural(singular: str, plural: str, count: int) -> str:
    """Translate the form that count selects. Both forms may use the {count} placeholder."""
    translations = _load_translations(get_current_locale())
    return translations.ngettext(singular, plural, count).format(count=count)


def select_translation(texts_by_locale: Mapping[str, str]) -> str:
    """Return the current locale's version of operator-supplied text, else the English one."""
    return texts_by_locale.get(get_current_locale(), texts_by_locale[DEFAULT_LOCALE])


def get_format_locale(agent: Agent) -> Locale:
    """Return the Babel locale that formats money, numbers and dates for agent."""
    return _load_format_locale(_get_language_subtag(agent.locale), agent.country_code)


def get_catalog_path(locale: Language) -> Path:
    return CATALOG_DIRECTORY / f"{locale}.po"


def read_catalog(locale: Language) -> Catalog:
    with get_catalog_path(locale).open("rb") as catalog_file:
        return read_po(catalog_file)


def _get_language_subtag(language_tag: str) -> str:
    return language_tag.strip().lower().replace("_", "-").partition("-")[0]


@cache
def _load_format_locale(language: str, country_code: str) -> Locale:
    has_regional_data = localedata.exists(f"{language}_{country_code}")
    return Locale(language, country_code if has_regional_data else None)


@cache
def _load_translations(locale: Language) -> NullTranslations:
    """Compile the .po file in memory, so that no compiled catalogue can go stale."""
    if locale == DEFAULT_LOCALE:
        return NullTranslations()
    compiled_catalog = BytesIO()
    write_mo(compiled_catalog, read_catalog(locale))
    compiled_catalog.seek(0)
    return GNUTranslations(compiled_catalog)

"""`python -m dev.catalogs` adds new messages to the .po files and removes unused ones."""

from babel.messages import Catalog
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import write_po

from doorfolio.i18n import CATALOG_DIRECTORY, DEFAULT_LOCALE, get_catalog_path, read_catalog
from doorfolio.models import Language

TRANSLATED_LOCALES = [locale for locale in Language if locale != DEFAULT_LOCALE]


def extract_messages() -> Catalog:
    """Return every message that the package's code and templates translate."""
    template = Catalog()
    for path, line_number, message, _, _ in extract_from_dir(
        CATALOG_DIRECTORY.parent,
        method_map=[("**.py", "python"), ("**.html", "jinja2")],
        options_map={"**.html": {"silent": "false"}},
        keywords={"translate": None, "translate_plural": (1, 2)},
    ):
        template.add(message, locations=[(path, line_number)])
    return template


def update_catalog(locale: Language, template: Catalog) -> None:
    catalog = read_catalog(locale)
    catalog.update(template, no_fuzzy_matching=True, update_creation_date=False)
    with get_catalog_path(locale).open("wb") as catalog_file:
        write_po(catalog_file, catalog, width=100, ignore_obsolete=True, include_lineno=False)


if __name__ == "__main__":
    source_messages = extract_messages()
    for translated_locale in TRANSLATED_LOCALES:
        update_catalog(translated_locale, source_messages)

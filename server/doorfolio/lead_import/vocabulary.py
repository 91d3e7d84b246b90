"""Recognises column headers and cell values in English, Portuguese and Spanish."""

import re
from collections.abc import Mapping, Sequence
from functools import lru_cache
from typing import TypeVar

from slugify import slugify

from doorfolio.lead_import.schemas import LeadImportField
from doorfolio.models import LeadInterest, LeadStatus

MeaningT = TypeVar("MeaningT")

MAX_LABEL_LENGTH = 60
NAME_FIELDS = {LeadImportField.NAME, LeadImportField.FIRST_NAME, LeadImportField.LAST_NAME}
CONTACT_FIELDS = {LeadImportField.PHONE, LeadImportField.EMAIL}

# These leave a header's meaning unchanged: "Nome do cliente", "Phone 1 - Value", "Home phone".
HEADER_QUALIFIER_PATTERN = re.compile(
    r"\b(?:of|do|da|de|del|para|or|ou|o|s|n|no|your|seu|tu|su"
    r"|client|cliente|customer|lead|contact|contato|contacto"
    r"|interessado|interesado|value|number|numero|address|endereco|direccion|primary|principal"
    r"|secondary|secundario|other|outro|otro|home|residencial|particular|personal|pessoal|work"
    r"|business|comercial|trabalho|trabajo|fixo|fijo|full|completo|electronico|eletronico)\b"
)
PHONE_WORD = (
    r"(?:phones?|telephone|tel|mobile|cell|telefones?|fone|cel|celular|telefonos?|movil|whats ?app)"
)
HEADER_PATTERNS = {
    LeadImportField.IGNORE: r"(?:business|other) name|(?:nome|nombre) comercial",
    LeadImportField.NAME: (
        r"(?:full|display )?names?|nomes?|nombres?|nome e sobrenome|nombres? y apellidos?"
    ),
    LeadImportField.FIRST_NAME: r"(?:first|given) ?name|primeiro nome|primer nombre|nombre pila",
    LeadImportField.MIDDLE_NAME: r"(?:middle|additional) ?name|nome meio|segundo (?:nome|nombre)",
    LeadImportField.LAST_NAME: (
        r"(?:last|family) ?name|surname|sobrenome|ultimo nome|(?:primer |segundo )?apellidos?"
    ),
    LeadImportField.PHONE: rf"(?:ddd )?{PHONE_WORD}(?:number| ?{PHONE_WORD})?(?: com ddd)?",
    LeadImportField.AREA_CODE: r"area code|ddd|codigo area|lada",
    LeadImportField.EMAIL: r"(?:e ?)?mails?|correo|correio",
    LeadImportField.INTEREST: r"interest|interesse|interes",
    LeadImportField.STATUS: r"status|situacao|situacion|estatus|etapa|stage|estado del cliente",
    LeadImportField.NOTES: (
        r"notes?|comments?|message|notas?|obs|observac(?:ao|oes|ion|iones)|anotacoes"
        r"|comentarios?|mensagem|mensaje"
    ),
}
# These can also head an id or a company, so they count only if no other column has the field.
AMBIGUOUS_NAME_PATTERN = re.compile(r"cliente?|customer|lead|interess?ado|contact|contac?to")
AMBIGUOUS_PHONE_PATTERN = re.compile(r"contact|contac?to|(?:contact )?number|numero")
INTEREST_PATTERNS = {
    LeadInterest.BUY: r"buy|buyer|buying|sale|compra|comprar|comprador|venda|venta",
    LeadInterest.RENT: r"rent|renting|rental|aluguel|alugar|locacao|alquiler|alquilar|renta",
    LeadInterest.BOTH: r"both|ambos|buy \w+ rent|comprar? \w+ (?:alug|alquil)\w+",
}
STATUS_PATTERNS = {
    LeadStatus.NEW: r"new|nov[oa]|nuev[oa]",
    LeadStatus.CONTACTED: r"contacted|contac?tad[oa]",
    LeadStatus.VISITING: r"visiting|visitando|e[mn] visitas?",
    LeadStatus.NEGOTIATING: r"negotiating|negociando|em negociacao|en negociacion",
    LeadStatus.WON: r"won|ganho|fechado|ganado|cerrado",
    LeadStatus.LOST: r"lost|perdid[oa]",
}


def recognize_headers(headers: Sequence[str]) -> list[LeadImportField]:
    labels = [_normalize_label(header) for header in headers]
    fields = [_match_header(label) for label in labels]
    for index, label in enumerate(labels):
        if NAME_FIELDS.isdisjoint(fields) and AMBIGUOUS_NAME_PATTERN.fullmatch(label):
            fields[index] = LeadImportField.NAME
        elif CONTACT_FIELDS.isdisjoint(fields) and AMBIGUOUS_PHONE_PATTERN.fullmatch(label):
            fields[index] = LeadImportField.PHONE
    return fields


def recognize_interest(text: str) -> LeadInterest | None:
    return _match_label(_normalize_label(text), INTEREST_PATTERNS)


def recognize_status(text: str) -> LeadStatus | None:
    return _match_label(_normalize_label(text), STATUS_PATTERNS)


def _match_header(label: str) -> LeadImportField:
    unqualified_label = " ".join(HEADER_QUALIFIER_PATTERN.sub(" ", label).split())
    return (
        _match_label(label, HEADER_PATTERNS)
        or _match_label(unqualified_label, HEADER_PATTERNS)
        or LeadImportField.IGNORE
    )


def _normalize_label(text: str) -> str:
    """Return the words of text in lower-case ASCII, without digits or punctuation."""
    if not text or len(text) > MAX_LABEL_LENGTH:
        return ""
    return _extract_ascii_words(text)


# The interest and status columns repeat a few values on every row.
@lru_cache(maxsize=256)
def _extract_ascii_words(text: str) -> str:
    return " ".join(re.findall(r"[a-z]+", slugify(text)))


def _match_label(label: str, patterns: Mapping[MeaningT, str]) -> MeaningT | None:
    for meaning, pattern in patterns.items():
        if re.fullmatch(pattern, label):
            return meaning
    return None

import pytest

from doorfolio.lead_import.vocabulary import recognize_headers
from tests.support.lead_import import import_leads, post_lead_file

UNKNOWN_HEADERS_CSV = "Who,Reach at\nAna Lima,31988887777\n"


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("NOME DO CLIENTE", "name"),
        ("Nombre completo", "name"),
        ("Apellidos", "lastName"),
        ("Teléfono móvil", "phone"),
        ("Celular / WhatsApp", "phone"),
        ("Phone 2 - Value", "phone"),
        ("Telefone para contato", "phone"),
        ("Correo electrónico", "email"),
        ("Observações", "notes"),
        ("Phone 1 - Label", "ignore"),
        ("Business Name", "ignore"),
        ("Home Fax", "ignore"),
        ("campaign_name", "ignore"),
    ],
)
def test_header_is_recognized(header, expected_field):
    assert recognize_headers([header]) == [expected_field]


@pytest.mark.parametrize(
    ("headers", "expected_fields"),
    [
        (["Cliente", "Fone"], ["name", "phone"]),
        (["Lead #", "Name"], ["ignore", "name"]),
        (["Contato", "Telefone"], ["name", "phone"]),
        (["Nome", "Contato"], ["name", "phone"]),
        (["Número", "Celular"], ["ignore", "phone"]),
    ],
)
def test_ambiguous_header_fills_only_a_missing_field(headers, expected_fields):
    assert recognize_headers(headers) == expected_fields


@pytest.mark.parametrize(
    ("headers", "cells"),
    [
        ("Last Name,First Name", "Lima,Ana"),
        ("Nome,Sobrenome", "Ana,Lima"),
        ("Name,Given Name,Family Name", "Ana Lima,Ana,Lima"),
        ("Full name,Surname", "Ana Lima,Lima"),
    ],
)
def test_import_joins_name_columns(agent_client, headers, cells):
    [lead] = import_leads(agent_client, f"{headers},Phone\n{cells},31988887777")

    assert lead["name"] == "Ana Lima"


def test_dry_run_lists_unknown_columns_with_samples(agent_client):
    report = post_lead_file(agent_client, UNKNOWN_HEADERS_CSV, dryRun=True).json()

    assert report["columns"] == [
        {"header": "Who", "sampleValue": "Ana Lima", "field": "ignore"},
        {"header": "Reach at", "sampleValue": "31988887777", "field": "ignore"},
    ]


def test_import_rejects_mapping_without_name(agent_client):
    response = post_lead_file(agent_client, UNKNOWN_HEADERS_CSV)

    assert response.status_code == 422
    assert response.json()["message"] == "Choose the column that holds the names."


def test_import_follows_column_fields(agent_client):
    [lead] = import_leads(agent_client, UNKNOWN_HEADERS_CSV, columnFields=["name", "phone"])

    assert (lead["name"], lead["phone"]) == ("Ana Lima", "+5531988887777")


def test_import_keeps_first_row_of_file_without_header(agent_client):
    content = "Ana,(31) 98888-7777\nBia,(31) 97777-6666\n"

    leads = import_leads(agent_client, content, columnFields=["name", "phone"])

    assert [lead["name"] for lead in leads] == ["Ana", "Bia"]


def test_import_rejects_column_fields_of_wrong_length(agent_client):
    response = post_lead_file(agent_client, UNKNOWN_HEADERS_CSV, columnFields=["name"])

    assert response.json()["fieldErrors"] == {"columnFields": "Choose what each column holds."}

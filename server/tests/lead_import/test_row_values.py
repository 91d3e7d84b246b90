import pytest

from tests.support.lead_import import build_workbook, import_leads, post_lead_file


@pytest.mark.parametrize(
    "cell",
    [
        "5531988887777.0",
        "31988887777,00",
        "31,988,887,777",
        "'+5531988887777",
        '="+5531988887777"',
        "31 8888-7777",
        "(31) 3333-4444 / (31) 98888-7777",
        "(31) 98888-7777 (WhatsApp)",
    ],
)
def test_import_reads_phone_as_saved(agent_client, cell):
    [lead] = import_leads(agent_client, f"Name;Phone\nAna;{cell}")

    assert lead["phone"] == "+5531988887777"


def test_import_joins_area_code_column(agent_client):
    [lead] = import_leads(agent_client, "Nome;DDD;Telefone\nAna;31;98888-7777")

    assert lead["phone"] == "+5531988887777"


def test_import_keeps_other_contact_details_in_notes(agent_client):
    content = "Name;Phone;Mobile;E-mail;Notes\nAna;3133334444;31988887777;ana@example;Has a dog"

    [lead] = import_leads(agent_client, content)

    assert lead["notes"] == "Has a dog\n3133334444\nana@example"


def test_import_treats_placeholder_as_missing_phone(agent_client):
    [lead] = import_leads(agent_client, "Name;Phone;E-mail\nAna;n/a; Ana@Example.com")

    assert (lead["phone"], lead["email"]) == (None, "ana@example.com")


def test_import_reads_translated_interest_and_status(agent_client):
    [lead] = import_leads(
        agent_client, "Nome;Cel;Interesse;Status\nAna;31988887777;Aluguel;Perdido"
    )

    assert (lead["interest"], lead["status"]) == ("rent", "lost")


def test_import_keeps_unknown_status_in_notes(agent_client):
    [lead] = import_leads(agent_client, "Name;Phone;Status\nAna;31988887777;Very keen")

    assert (lead["status"], lead["notes"]) == ("new", "Very keen")


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("Ana;5,53199E+12;ana@example.com", "shortened this phone number to 5,53199E+12"),
        ("Ana;98888-7777", "98888-7777 is not a valid phone number"),
        ("Ana;;ana.example.com", "ana.example.com is not a valid e-mail address"),
        ("Ana", "A phone number or an e-mail address is missing"),
        (";31988887777", "The name is missing"),
        ("Ana " * 31 + ";31988887777", "longer than 120 characters"),
        ("Ana;31988887777;;" + "Call. " * 900, "longer than 5000 characters"),
    ],
    ids=["scientific", "phone", "email", "no contact", "no name", "long name", "long notes"],
)
def test_import_reports_reason_for_invalid_row(agent_client, row, expected_reason):
    report = post_lead_file(agent_client, f"Name;Phone;E-mail;Notes\n{row}").json()

    assert expected_reason in report["invalidRows"][0]["reason"]


def test_import_reports_rounded_phone_in_workbook(agent_client):
    workbook = build_workbook(Leads=[["Name", "Phone"], ["Ana", 5531990000000]])

    report = post_lead_file(agent_client, workbook).json()

    assert "5.53199E+12" in report["invalidRows"][0]["reason"]


def test_import_numbers_rows_as_spreadsheet_does(agent_client):
    content = 'My clients\n\nName;Phone;Notes\nAna;31988887777;"two\nlines"\n\nBia;123'

    report = post_lead_file(agent_client, content).json()

    assert [(row["rowNumber"], row["name"]) for row in report["invalidRows"]] == [(6, "Bia")]


@pytest.mark.parametrize(
    "name",
    [
        "João".encode("mac_roman"),
        "José".encode("mac_roman"),
        "João".encode("cp850"),
        "María".encode("cp850"),
        "JosÃ©".encode(),
    ],
)
def test_import_reports_name_with_damaged_accents(agent_client, name):
    response = post_lead_file(agent_client, b"Name;Phone\n" + name + b";31988887777")

    [invalid_row] = response.json()["invalidRows"]
    assert "accents are damaged" in invalid_row["reason"]


@pytest.mark.parametrize("name", ["Mª JOÃO", "Žofia Ærø", "Ana D\u2019Ávila", "Casa® Imóveis 🏠"])
def test_import_keeps_name_with_unusual_characters(agent_client, name):
    [lead] = import_leads(agent_client, f"Name;Phone\n{name};31988887777")

    assert lead["name"] == name

from pathlib import Path

import pytest

from tests.support.lead_import import build_workbook, import_leads, post_lead_file

SAMPLE_PATHS = sorted((Path(__file__).parents[1] / "fixtures" / "lead_files").iterdir())
EXPECTED_CONTACTS = [("João Conceição", "+5531988887777"), ("Márcia Araújo", "+5521977776666")]
CLEAN_CSV = "Nome,Telefone\nJoão Conceição,(31) 98888-7777\nMárcia Araújo,(21) 97777-6666\n"


def import_contacts(agent_client, content):
    return [(lead["name"], lead["phone"]) for lead in import_leads(agent_client, content)]


@pytest.mark.parametrize("sample_path", SAMPLE_PATHS, ids=lambda path: path.name)
def test_import_reads_exported_contacts(agent_client, sample_path):
    assert import_contacts(agent_client, sample_path.read_bytes()) == EXPECTED_CONTACTS


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|", ", "])
def test_import_reads_any_usual_delimiter(agent_client, delimiter):
    assert import_contacts(agent_client, CLEAN_CSV.replace(",", delimiter)) == EXPECTED_CONTACTS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_import_reads_any_usual_encoding(agent_client, encoding):
    assert import_contacts(agent_client, CLEAN_CSV.encode(encoding)) == EXPECTED_CONTACTS


@pytest.mark.parametrize(
    ("name", "encoding"),
    [("ÂNGELA NÚÑEZ", "utf-8"), ("ÍRIS CONCEIÇÃO ASSUNÇÃO", "cp1252")],
)
def test_import_keeps_the_accents_of_a_short_file(agent_client, name, encoding):
    content = f"NOME;TELEFONE;OBS\r\n{name};(31) 988887777;\r\n".encode(encoding)

    assert import_contacts(agent_client, content) == [(name, "+5531988887777")]


@pytest.mark.parametrize("line_ending", ["\r\n", "\r", "\n\n", "\n,\n"])
def test_import_reads_any_row_separator(agent_client, line_ending):
    assert import_contacts(agent_client, CLEAN_CSV.replace("\n", line_ending)) == EXPECTED_CONTACTS


@pytest.mark.parametrize("title", ["sep=,", "Clientes; janeiro; 2027", "Lista,(31) 3333-4444"])
def test_import_skips_title_above_header(agent_client, title):
    assert import_contacts(agent_client, f"{title}\n{CLEAN_CSV}") == EXPECTED_CONTACTS


def test_import_skips_repeated_header(agent_client):
    assert post_lead_file(agent_client, CLEAN_CSV * 2).json()["invalidRows"] == []


def test_import_reads_numeric_phone_cells_of_workbook(agent_client):
    rows = [
        ["Nome", "Celular"],
        ["João Conceição", 5531988887777],
        ["Márcia Araújo", 21977776666.0],
    ]

    assert import_contacts(agent_client, build_workbook(Clientes=rows)) == EXPECTED_CONTACTS


def test_import_reads_escaped_line_break_of_workbook(agent_client):
    rows = [["Name", "Phone", "Notes"], ["Ana", "31988887777", "Sunny_x000D_\nQuiet"]]

    [lead] = import_leads(agent_client, build_workbook(Clients=rows))

    assert lead["notes"] == "Sunny\nQuiet"


def test_import_reports_skipped_worksheets(agent_client):
    workbook = build_workbook(
        Summary=[["Total", 1]], Clients=[["Name", "Phone"], ["Ana", "31988887777"]], Empty=[]
    )

    report = post_lead_file(agent_client, workbook).json()

    assert (report["newCount"], report["skippedSheetNames"]) == (1, ["Summary"])


@pytest.mark.parametrize("line_ending", ["\n", "\r", "\r\n  \r\n"])
def test_import_reads_vcard_with_any_line_ending(agent_client, line_ending):
    vcard = line_ending.join(["BEGIN:VCARD", "FN:Ana Lima", "TEL:31988887777", "END:VCARD"])

    assert import_contacts(agent_client, vcard) == [("Ana Lima", "+5531988887777")]


def test_import_reads_android_vcard_with_photo(agent_client):
    vcard = (
        "BEGIN:VCARD\r\nVERSION:2.1\r\nN:Lima;Ana;;;\r\n"
        "PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQSkZJ\r\n RgABAQ==\r\n\r\n"
        "TEL;CELL:31988887777\r\nEND:VCARD\r\n"
    )

    assert import_contacts(agent_client, vcard) == [("Ana Lima", "+5531988887777")]


def test_import_unescapes_vcard_text(agent_client):
    vcard = "BEGIN:VCARD\nFN:Lima\\, Ana\nTEL:31988887777\nNOTE:Sunny\\nQu\n iet\nEND:VCARD\n"

    [lead] = import_leads(agent_client, vcard)

    assert (lead["name"], lead["notes"]) == ("Lima, Ana", "Sunny\nQuiet")


def test_import_drops_nul_from_quoted_printable_text(agent_client):
    vcard = "BEGIN:VCARD\nFN;QUOTED-PRINTABLE:Ana=00\nTEL:31988887777\nEND:VCARD\n"

    assert import_contacts(agent_client, vcard) == [("Ana", "+5531988887777")]


def test_import_ignores_nested_vcard(agent_client):
    assistant = "BEGIN:VCARD\nFN:Bia\nTEL:21977776666\nEND:VCARD"
    vcard = f"BEGIN:VCARD\nFN:Ana\nAGENT:\n{assistant}\nTEL:31988887777\nEND:VCARD\n"

    assert import_contacts(agent_client, vcard) == [("Ana", "+5531988887777")]


def test_import_refuses_long_worksheet_before_loading_the_workbook(agent_client, monkeypatch):
    monkeypatch.delattr("doorfolio.lead_import.workbooks.load_workbook")

    response = post_lead_file(agent_client, build_workbook(Clients=[["Ana"]] * 21_000))

    assert "up to 20,000 rows" in response.json()["fieldErrors"]["file"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "There are no leads"),
        (b"Name,Phone\n", "There are no leads"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(range(256)), "Save it as XLSX, CSV UTF-8"),
        (b"PK\x03\x04truncated", "This spreadsheet can't be opened"),
        (b'Name,Phone\n"Ana,31988887777\nBia,31977776666\n', "Row 2 has a quotation mark"),
        (b"BEGIN:VCARD\nVERSION:3.0\nFN:Ana\n", "Contact 1 in this file is damaged"),
        (b"Name,Phone\n" + b"Ana,31988887777\n" * 20_001, "up to 20,000 rows"),
        (b"Name,Phone" + b",Extra" * 199, "up to 200 columns"),
    ],
    ids=["empty", "header", "xls", "xlsx", "quote", "vcard", "rows", "columns"],
)
def test_import_names_cause_of_unreadable_file(agent_client, content, expected_message):
    response = post_lead_file(agent_client, content)

    assert response.status_code == 422
    assert expected_message in response.json()["fieldErrors"]["file"]

import pytest

from tests.support.exports import download_export, read_sheet_rows
from tests.support.records import (
    create_draft_property,
    create_lead,
    create_visit,
    delete_record,
    patch_record,
)


def export_single_row(client, sheet_name):
    [row] = read_sheet_rows(download_export(client), sheet_name)
    return row


@pytest.mark.parametrize(
    "text",
    [
        "=1+1",
        "{=SUM(A1)}",
        "007",
        "https://example.com",
        '<script>"&',
        "<r>a & b</r>",
        "First line\nSecond line",
        "João 🏠",
    ],
)
def test_text_stays_text(agent_client, text):
    create_lead(agent_client, notes=text)

    cell = export_single_row(agent_client, "leads")["Notes"]

    assert (cell.data_type, cell.value, cell.hyperlink) == ("s", text, None)


def test_control_character_leaves_the_file_readable(agent_client):
    create_lead(agent_client, notes="Pasted\x0btext")

    assert export_single_row(agent_client, "leads")["Notes"].value.endswith("text")


def test_phone_is_text_with_the_text_format(agent_client):
    create_lead(agent_client, phone="+5531988887777")

    cell = export_single_row(agent_client, "leads")["Phone"]

    assert (cell.value, cell.number_format) == ("+5531988887777", "@")


def test_price_is_a_number(agent_client):
    create_draft_property(agent_client, salePrice=2500.5)

    assert export_single_row(agent_client, "properties")["Sale price"].value == 2500.5


def test_follow_up_is_a_date(agent_client):
    create_lead(agent_client, followUpOn="2040-03-10")

    cell = export_single_row(agent_client, "leads")["Next follow-up"]

    assert cell.value.date().isoformat() == "2040-03-10"


def test_lead_lists_the_titles_of_its_properties(agent_client):
    properties = [create_draft_property(agent_client, title=title) for title in ("Loft", "Villa")]
    create_lead(agent_client, propertyIds=[property_["id"] for property_ in properties])

    assert export_single_row(agent_client, "leads")["Properties of interest"].value == "Loft; Villa"


@pytest.mark.parametrize("locale", ["pt-BR", "es"])
@pytest.mark.parametrize("sheet_name", ["properties", "leads", "visits"])
def test_translated_headers_keep_every_column(agent_client, sheet_name, locale):
    create_visit(agent_client, leadId=create_lead(agent_client)["id"])
    expected_column_count = len(export_single_row(agent_client, sheet_name))

    patch_record(agent_client, "/agent", {"locale": locale})

    assert len(export_single_row(agent_client, sheet_name)) == expected_column_count


def test_spreadsheet_is_in_the_language_of_the_agent(agent_client):
    patch_record(agent_client, "/agent", {"locale": "pt-BR"})
    create_draft_property(agent_client, propertyType="house")

    assert export_single_row(agent_client, "properties")["Tipo"].value == "Casa"


@pytest.mark.parametrize("locale", ["en", "pt-BR", "es"])
def test_exported_leads_can_be_imported_again(agent_client, other_agent_client, locale):
    patch_record(agent_client, "/agent", {"locale": locale})
    fields = {"name": "João", "phone": "+5531988887777", "interest": "both", "status": "won"}
    create_lead(agent_client, **fields)
    content = download_export(agent_client).read("leads.xlsx")

    other_agent_client.post("/leads/import", files={"file": ("leads.xlsx", content)})

    [lead] = other_agent_client.get("/leads").json()["items"]
    assert {name: lead[name] for name in fields} == fields


def test_visit_time_is_in_the_time_zone_of_the_agent(agent_client):
    create_visit(agent_client, startAt="2040-03-11T00:30:00Z")

    cell = export_single_row(agent_client, "visits")["Date and time"]

    assert cell.value.isoformat() == "2040-03-10T21:30:00"


def test_visit_names_its_property_and_lead(agent_client):
    property_ = create_draft_property(agent_client, title="Loft")
    lead = create_lead(agent_client, name="João")
    create_visit(agent_client, propertyId=property_["id"], leadId=lead["id"])

    row = export_single_row(agent_client, "visits")

    assert (row["Property"].value, row["Lead"].value) == ("Loft", "João")


def test_visit_keeps_the_title_of_a_deleted_property(agent_client):
    property_ = create_draft_property(agent_client, title="Loft")
    create_visit(agent_client, propertyId=property_["id"])
    delete_record(agent_client, f"/properties/{property_['id']}")

    assert export_single_row(agent_client, "visits")["Property"].value == "Loft"

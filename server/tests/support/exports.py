import json
from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook


def download_export(client, **query):
    response = client.get("/export", params=query)
    assert response.headers["content-type"] == "application/zip", response.text
    return ZipFile(BytesIO(response.content))


def read_json(archive, name):
    return json.loads(archive.read(f"json/{name}.json"))


def read_sheet_rows(archive, name):
    """Return each row below the header as a dictionary of cells by header."""
    header_row, *rows = load_workbook(BytesIO(archive.read(f"{name}.xlsx"))).active.rows
    headers = [cell.value for cell in header_row]
    return [dict(zip(headers, row, strict=True)) for row in rows]

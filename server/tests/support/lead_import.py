from io import BytesIO

from openpyxl import Workbook


def post_lead_file(agent_client, content, **params):
    file_bytes = content.encode() if isinstance(content, str) else content
    return agent_client.post("/leads/import", params=params, files={"file": ("leads", file_bytes)})


def list_leads(agent_client):
    return sorted(agent_client.get("/leads").json()["items"], key=lambda lead: lead["name"])


def import_leads(agent_client, content, **params):
    """Import content and return all of the agent's leads, sorted by name."""
    response = post_lead_file(agent_client, content, **params)
    assert response.status_code == 200, response.text
    return list_leads(agent_client)


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()

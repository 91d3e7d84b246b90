from uuid import uuid4

from tests.support.records import format_time_from_now


def build_operation_headers(**edit_time_offset):
    """Return the headers of a new operation, edited at now + timedelta(**edit_time_offset)."""
    return {
        "Idempotency-Key": str(uuid4()),
        "X-Edited-At": format_time_from_now(**edit_time_offset),
    }


def pull_page(client, cursor=None):
    response = client.get("/sync", params={"cursor": cursor} if cursor else {})
    assert response.status_code == 200, response.text
    return response.json()


def pull_all_pages(client, cursor=None):
    pages = [pull_page(client, cursor)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(client, pages[-1]["nextCursor"]))
    return pages


def get_latest_cursor(client):
    return pull_all_pages(client)[-1]["nextCursor"]


def get_ids(records):
    return [record["id"] for record in records]

"""No route lets an agent read, change or reference another agent's records.

The cases come from the route table, so a new route is checked without being listed here.
"""

import re
from collections import defaultdict
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from tests.support import records
from tests.support.photos import build_photo_files
from tests.support.route_table import list_routes, select_path_parameters

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "GET /offers",
    "GET /plan-limits",
    "GET /slugs/{slug}",
    "POST /auth/forgot",
    "POST /auth/login",
    "POST /auth/reset",
    "POST /auth/signup",
    "POST /stats/events",
}
REFERENCE_FIELD_PATTERN = re.compile(r"(?P<record_type>property|lead)Ids?")
COLLECTIONS_BY_RECORD_TYPE = {"property": "properties", "lead": "leads"}

ROUTES = list(list_routes())
PRIVATE_ROUTES = [route for route in ROUTES if str(route) not in PUBLIC_ROUTES]
RECORD_ROUTES = [route for route in PRIVATE_ROUTES if "{" in route.path]
ACCOUNT_READ_ROUTES = [
    route for route in PRIVATE_ROUTES if route.method == "GET" and route not in RECORD_ROUTES
]
CREATE_ROUTES = [route for route in PRIVATE_ROUTES if "id" in route.body_fields]
REFERENCE_CASES = [
    (route, field)
    for route in ROUTES
    for field in route.body_fields
    if REFERENCE_FIELD_PATTERN.fullmatch(field)
]


@pytest.fixture
def own_ids(agent_client, database):
    return records.create_record_of_each_type(agent_client, database)


@pytest.fixture
def other_ids(other_agent_client, database):
    return records.create_record_of_each_type(other_agent_client, database)


@pytest.fixture
def unknown_ids(other_ids):
    return {collection: str(uuid4()) for collection in other_ids}


def build_reference(field, ids):
    record_type = REFERENCE_FIELD_PATTERN.fullmatch(field)["record_type"]
    record_id = ids[COLLECTIONS_BY_RECORD_TYPE[record_type]]
    return {field: [record_id] if field.endswith("Ids") else record_id}


def build_valid_body(route, ids):
    bodies_by_route = {
        "POST /properties": records.PUBLISHABLE_PROPERTY_FIELDS,
        "POST /leads": records.LEAD_FIELDS,
        "POST /visits": {
            "propertyId": ids["properties"],
            "startAt": records.format_time_from_now(days=1),
            "durationMin": 60,
        },
        "POST /shortlists": {"leadId": ids["leads"], "propertyIds": [ids["properties"]]},
        "POST /stats/events": {"propertyId": ids["properties"], "type": "share", "source": "app"},
    }
    return bodies_by_route.get(str(route), {})


def send_request(client, route, ids, **body_overrides):
    """Call route with a valid body on the records that ids names."""
    path = route.path.format(**select_path_parameters(route.path, ids))
    if route.is_upload:
        return client.request(route.method, path, files=build_photo_files())
    body = build_valid_body(route, ids) | body_overrides if route.body_fields else None
    return client.request(route.method, path, json=body)


def read_content(response):
    if response.headers["content-type"] != "application/zip":
        return response.content
    with ZipFile(BytesIO(response.content)) as archive:
        return b"".join(archive.read(name) for name in archive.namelist())


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
def test_private_route_needs_token(client, route):
    path = route.path.format_map(defaultdict(uuid4))

    assert client.request(route.method, path).status_code == 401


@pytest.mark.parametrize("route", RECORD_ROUTES, ids=str)
def test_record_of_another_agent_is_answered_as_unknown(
    agent_client, other_agent_client, other_ids, unknown_ids, route
):
    unknown_response = send_request(agent_client, route, unknown_ids)

    response = send_request(agent_client, route, other_ids)

    assert (response.status_code, response.json()) == (404, unknown_response.json())
    assert send_request(other_agent_client, route, other_ids).is_success


@pytest.mark.parametrize(("route", "field"), REFERENCE_CASES, ids=str)
def test_reference_to_record_of_another_agent_is_answered_as_unknown(
    agent_client, own_ids, other_ids, unknown_ids, route, field
):
    def send_reference(ids):
        return send_request(agent_client, route, own_ids, **build_reference(field, ids))

    response = send_reference(other_ids)

    assert response.is_client_error
    assert response.json() == send_reference(unknown_ids).json()
    assert send_reference(own_ids).is_success


@pytest.mark.parametrize("route", CREATE_ROUTES, ids=str)
def test_create_cannot_take_id_of_another_agent(agent_client, own_ids, other_ids, route):
    response = send_request(agent_client, route, own_ids, id=other_ids[route.path.lstrip("/")])

    assert response.status_code == 409


@pytest.mark.usefixtures("own_ids")
@pytest.mark.parametrize("route", ACCOUNT_READ_ROUTES, ids=str)
def test_account_read_omits_records_of_another_agent(
    agent_client, other_agent_client, other_ids, route
):
    response = agent_client.get(route.path)

    assert response.status_code == 200
    content = read_content(response)
    private_values = [*other_ids.values(), other_agent_client.agent["email"]]
    assert [value for value in private_values if value.encode() in content] == []


def test_sync_omits_deletions_of_another_agent(agent_client, other_agent_client):
    lead = records.create_lead(other_agent_client)
    records.delete_record(other_agent_client, f"/leads/{lead['id']}")
    for _ in range(2):
        records.create_lead(agent_client)

    assert agent_client.get("/sync").json()["deletions"] == []


def test_photo_of_another_agent_is_unknown_under_own_property(agent_client, own_ids, other_ids):
    path = f"/properties/{own_ids['properties']}/photos/{other_ids['photos']}"

    assert agent_client.delete(path).status_code == 404

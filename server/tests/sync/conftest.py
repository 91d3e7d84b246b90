from dataclasses import dataclass

import pytest

from tests.support import records


@dataclass(frozen=True)
class StoredRecord:
    """A record of any type, and an edit that changes it."""

    record_type: str
    collection: str
    id: str
    edit: dict

    @property
    def path(self):
        return f"/{self.collection}/{self.id}"


@dataclass(frozen=True)
class CreateRequest:
    path: str
    body: dict


@pytest.fixture(params=["property", "lead", "visit", "enquiry", "shortlist"])
def stored_record(request, agent_client, database):
    match request.param:
        case "property":
            record = records.create_draft_property(agent_client)
            collection, edit = "properties", {"description": "Edited"}
        case "lead":
            record = records.create_lead(agent_client)
            collection, edit = "leads", {"notes": "Edited"}
        case "visit":
            record = records.create_visit(agent_client)
            collection, edit = "visits", {"notes": "Edited"}
        case "enquiry":
            record = records.create_enquiry(agent_client, database)
            collection, edit = "enquiries", {"isRead": True}
        case "shortlist":
            record = records.create_shortlist(agent_client)
            collection, edit = "shortlists", {"isRevoked": True}
    return StoredRecord(request.param, collection, record["id"], edit)


@pytest.fixture(params=["/properties", "/leads", "/visits", "/shortlists"])
def create_request(request, agent_client):
    match request.param:
        case "/properties":
            body = records.PUBLISHABLE_PROPERTY_FIELDS
        case "/leads":
            body = records.LEAD_FIELDS
        case "/visits":
            body = records.build_visit_body(agent_client)
        case "/shortlists":
            body = records.build_shortlist_body(agent_client)
    return CreateRequest(request.param, body)

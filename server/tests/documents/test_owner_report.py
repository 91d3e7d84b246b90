from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import insert, update

from doorfolio.documents.views_chart import get_grid_step
from doorfolio.models import Enquiry, StatDaily, Visit
from tests.support.documents import download_pdf
from tests.support.records import (
    create_active_property,
    create_enquiry,
    create_lead,
    create_visit,
    patch_record,
    post_record,
)


@pytest.fixture
def property_id(agent_client):
    return create_active_property(agent_client)["id"]


def read_report_text(client, property_id):
    return download_pdf(client, f"/properties/{property_id}/owner-report").text


def get_past_time(days):
    return datetime.now(UTC) - timedelta(days=days)


def create_past_visit(client, database, start_at, status="done", **fields):
    visit = create_visit(client, **fields)
    database.execute(
        update(Visit).filter_by(id=visit["id"]).values(start_at=start_at, status=status)
    )


def test_report_sums_the_statistics_of_the_last_30_days(agent_client, database, property_id):
    for age_in_days in (2, 20, 40):
        date = get_past_time(age_in_days).date()
        database.execute(
            insert(StatDaily).values(
                property_id=property_id, date=date, views=600, clicks=7, shares=2
            )
        )

    assert "1,200 Page views 14 Contacts 4 Times shared" in read_report_text(
        agent_client, property_id
    )


def test_report_counts_the_enquiries_of_the_last_30_days(agent_client, database, property_id):
    create_enquiry(agent_client, database, property_id=property_id, message="Old")
    database.execute(update(Enquiry).values(created_at=get_past_time(40)))
    create_enquiry(agent_client, database, property_id=property_id, message="Recent")

    assert " 1 Enquiry" in read_report_text(agent_client, property_id)


def test_report_counts_the_completed_visits_of_the_last_30_days(
    agent_client, database, property_id
):
    for age_in_days, status in [(2, "done"), (3, "cancelled"), (4, "no_show"), (40, "done")]:
        start_at = get_past_time(age_in_days)
        create_past_visit(agent_client, database, start_at, status, propertyId=property_id)

    assert " 1 Visit done" in read_report_text(agent_client, property_id)


def test_report_counts_upcoming_visits(agent_client, property_id):
    create_visit(agent_client, propertyId=property_id)

    assert "1 upcoming visit" in read_report_text(agent_client, property_id)


def test_report_omits_visits_to_other_properties(agent_client, database, property_id):
    create_past_visit(agent_client, database, get_past_time(2))

    assert "No visits in this period." in read_report_text(agent_client, property_id)


def test_report_lists_visits_in_the_time_zone_of_the_agent(agent_client, database, property_id):
    start_at = get_past_time(3).replace(hour=17, minute=30)
    create_past_visit(agent_client, database, start_at, propertyId=property_id)

    assert "2:30 PM Done" in read_report_text(agent_client, property_id)


def test_report_counts_the_visits_that_do_not_fit(agent_client, database, property_id):
    for age_in_days in range(1, 8):
        create_past_visit(
            agent_client, database, get_past_time(age_in_days), propertyId=property_id
        )

    assert "And 2 earlier visits" in read_report_text(agent_client, property_id)


def test_report_has_no_name_notes_or_message_of_a_lead(agent_client, database, property_id):
    lead = create_lead(agent_client, name="Private", notes="Private", propertyIds=[property_id])
    visit_fields = {"propertyId": property_id, "leadId": lead["id"], "notes": "Private"}
    create_past_visit(agent_client, database, get_past_time(2), **visit_fields)
    create_enquiry(
        agent_client, database, property_id=property_id, name="Private", message="Private"
    )

    assert "Private" not in read_report_text(agent_client, property_id)


def test_report_is_in_the_language_of_the_agent(agent_client, property_id):
    patch_record(agent_client, "/agent", {"locale": "es"})

    assert "propietario" in read_report_text(agent_client, property_id)


def test_draft_with_only_a_title_has_a_report(agent_client):
    draft = post_record(agent_client, "/properties", {"title": "Unfinished"})

    assert "Unfinished" in read_report_text(agent_client, draft["id"])


@pytest.mark.parametrize(
    ("max_views", "expected_step"), [(0, 1), (4, 1), (5, 2), (38, 10), (41, 20), (1234, 400)]
)
def test_chart_grid_uses_a_round_step_that_holds_the_highest_bar(max_views, expected_step):
    assert get_grid_step(max_views) == expected_step

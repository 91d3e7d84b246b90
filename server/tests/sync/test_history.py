"""Cursors and idempotency keys across a database restore and the clean-up job."""

from tests.support.records import LEAD_FIELDS, create_lead, post_record
from tests.support.sync import build_operation_headers, get_latest_cursor, pull_page


def test_cursor_from_after_backup_reloads_restored_records(agent_client, database):
    restored_lead = create_lead(agent_client)
    backup = database.create_snapshot()
    create_lead(agent_client)
    cursor = get_latest_cursor(agent_client)
    database.restore_snapshot(backup)

    page = pull_page(agent_client, cursor)

    assert page["reset"] is True
    assert (page["agent"], page["leads"]) == (agent_client.agent, [restored_lead])


def test_restore_is_detected_after_versions_pass_cursor(agent_client, database):
    backup = database.create_snapshot()
    create_lead(agent_client)
    cursor = get_latest_cursor(agent_client)
    database.restore_snapshot(backup)
    for _ in range(3):
        create_lead(agent_client)

    page = pull_page(agent_client, cursor)

    assert (page["reset"], len(page["leads"])) == (True, 3)


def test_cursor_from_before_backup_stays_valid(agent_client, database):
    create_lead(agent_client)
    cursor = get_latest_cursor(agent_client)
    later_lead = create_lead(agent_client)
    database.restore_snapshot(database.create_snapshot())

    page = pull_page(agent_client, cursor)

    assert (page["reset"], page["leads"]) == (False, [later_lead])


def test_cursor_of_another_agent_causes_reload(agent_client, other_agent_client):
    lead = create_lead(agent_client)
    create_lead(other_agent_client)

    page = pull_page(agent_client, get_latest_cursor(other_agent_client))

    assert (page["reset"], page["leads"]) == (True, [lead])


def test_cursor_with_expired_checkpoint_causes_reload(agent_client, database, run_jobs):
    create_lead(agent_client)
    cursor = get_latest_cursor(agent_client)
    database.execute("UPDATE sync_checkpoints SET created_at = now() - interval '91 days'")
    create_lead(agent_client)

    run_jobs()

    assert pull_page(agent_client, cursor)["reset"] is True


def test_job_deletes_only_expired_idempotency_keys(agent_client, database, run_jobs):
    post_record(agent_client, "/leads", LEAD_FIELDS, build_operation_headers())
    database.execute("UPDATE applied_operations SET created_at = now() - interval '91 days'")
    recent_lead = post_record(agent_client, "/leads", LEAD_FIELDS, build_operation_headers())

    run_jobs()

    assert (
        database.fetch_value("SELECT record_id::text FROM applied_operations") == recent_lead["id"]
    )

"""Compares CHECK constraints, which Alembic ignores in dev/check_migrations.py."""

from sqlalchemy import text

from doorfolio.models import Base

CHECK_CONSTRAINTS_QUERY = text(
    "SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint "
    "WHERE contype = 'c' AND connamespace = current_schema()::regnamespace"
)


def list_model_check_constraints(session):
    """Create the models' tables in a schema that is rolled back, and read their constraints."""
    session.execute(text("CREATE SCHEMA models"))
    session.execute(text("SET LOCAL search_path TO models"))
    Base.metadata.create_all(session.connection())
    constraints = session.execute(CHECK_CONSTRAINTS_QUERY).all()
    session.rollback()
    return constraints


def test_migrations_create_check_constraints_of_models(database):
    expected = database.run(lambda session: session.run_sync(list_model_check_constraints))

    assert sorted(database.fetch_rows(CHECK_CONSTRAINTS_QUERY)) == sorted(expected)

"""Synchronous access to the test database, for arranging and inspecting rows."""

from contextlib import contextmanager

from anyio.from_thread import start_blocking_portal
from sqlalchemy import Engine, event, make_url, text

from doorfolio.database import create_database_engine, create_session_factory, open_transaction
from doorfolio.models import Base


class Database:
    """Each call is one committed transaction. A statement is SQL text or a SQLAlchemy construct."""

    def __init__(self, portal, session_factory):
        self._portal = portal
        self._session_factory = session_factory

    def run(self, operation):
        """Await operation(session) and return its result."""

        async def run_in_transaction():
            async with open_transaction(self._session_factory) as session:
                return await operation(session)

        return self._portal.call(run_in_transaction)

    def execute(self, statement, **parameters):
        executable = text(statement) if isinstance(statement, str) else statement
        return self.run(lambda session: session.execute(executable, parameters or None))

    def fetch_rows(self, statement, **parameters):
        return self.execute(statement, **parameters).all()

    def fetch_value(self, statement, **parameters):
        return self.execute(statement, **parameters).scalar_one()

    def terminate_connections(self, application_name):
        """End the connections opened under application_name, and wait for them to close."""
        terminated_rows = self.fetch_rows(
            "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = :name",
            name=application_name,
        )
        assert terminated_rows, f"No connection has application_name {application_name!r}"

    def create_snapshot(self):
        """Return the rows of every table, by table name."""
        return {
            table.name: [row._asdict() for row in self.fetch_rows(table.select())]
            for table in Base.metadata.sorted_tables
        }

    def restore_snapshot(self, snapshot):
        async def replace_rows(session):
            for table in reversed(Base.metadata.sorted_tables):
                await session.execute(table.delete())
            for table in Base.metadata.sorted_tables:
                if rows := snapshot[table.name]:
                    await session.execute(table.insert(), rows)

        self.run(replace_rows)


def add_url_parameters(database_url, **parameters):
    url = make_url(database_url).update_query_dict(parameters)
    return url.render_as_string(hide_password=False)


@contextmanager
def connect_database(database_url):
    engine = create_database_engine(database_url, pool_size=2)
    with start_blocking_portal() as portal:
        try:
            yield Database(portal, create_session_factory(engine))
        finally:
            portal.call(engine.dispose)


@contextmanager
def record_queries():
    """Yield a list that collects the SQL of every statement that this process executes."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)

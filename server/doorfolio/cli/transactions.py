import asyncio
import sys
from collections.abc import Awaitable, Callable
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.config import DatabaseSettings
from doorfolio.database import open_standalone_transaction
from doorfolio.migrate import has_pending_migrations

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def require_migrated_database(database_url: str) -> None:
    if asyncio.run(has_pending_migrations(database_url)):
        sys.exit("The database at DATABASE_URL has pending migrations. Run `doorfolio migrate`.")


def run_in_transaction(
    operation: Callable[Concatenate[AsyncSession, Parameters], Awaitable[Result]],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Call the service function `operation` from a synchronous command, and commit."""
    database_url = DatabaseSettings().database_url
    require_migrated_database(database_url)

    async def run_operation() -> Result:
        async with open_standalone_transaction(database_url) as session:
            return await operation(session, *args, **kwargs)

    return asyncio.run(run_operation())

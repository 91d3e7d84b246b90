"""Development entry. Prepares a database and serves the API with its stand-ins."""

import asyncio
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError

from dev.app import create_dev_app
from dev.databases import create_temporary_database, prepare_database
from dev.demo_data.seed import DEMO_EMAIL, DEMO_PASSWORD, DEMO_SLUG, seed_demo_data
from dev.settings import load_dev_settings
from doorfolio.config import Settings, describe_settings_error
from doorfolio.database import DatabaseConnectionError, open_standalone_transaction
from doorfolio.storage import create_media_storage
from doorfolio.urls import build_profile_url


def run_dev_server(
    port: int = 8000,
    host: str = "127.0.0.1",
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database and media directory, removed on exit.")
    ] = False,
    demo_data: Annotated[bool, typer.Option(help="Seed the demo agent if it is missing.")] = True,
) -> None:
    with _prepare_storage(load_dev_settings(port), is_temporary=temporary_database) as settings:
        if demo_data:
            asyncio.run(_seed_demo_agent(settings))
        uvicorn.run(
            create_dev_app(settings),
            host=host,
            port=port,
            log_level="warning",
            timeout_keep_alive=75,
            timeout_graceful_shutdown=5,
        )


@contextmanager
def _prepare_storage(settings: Settings, *, is_temporary: bool) -> Iterator[Settings]:
    """Yield settings whose database exists and is migrated."""
    if not is_temporary:
        asyncio.run(prepare_database(settings.database_url))
        yield settings
        return
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        media_storage_url = Path(media_directory).as_uri()
        yield settings.model_copy(
            update={"database_url": database_url, "media_storage_url": media_storage_url}
        )


async def _seed_demo_agent(settings: Settings) -> None:
    async with open_standalone_transaction(settings.database_url) as session:
        await seed_demo_data(session, create_media_storage(settings.media_storage_url))
    print(f"Demo login: {DEMO_EMAIL} / {DEMO_PASSWORD}")
    print(f"Mini-site:  {build_profile_url(settings.public_base_url, DEMO_SLUG)}", flush=True)


if __name__ == "__main__":
    # SIGTERM raises KeyboardInterrupt as Ctrl-C does, so a temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        typer.run(run_dev_server)
    except DatabaseConnectionError as error:
        sys.exit(str(error))
    except ValidationError as error:
        sys.exit(describe_settings_error(error))

import asyncio
import os
import sys
from typing import Annotated

import typer
import uvicorn
from obstore.exceptions import BaseError as ObjectStoreError

from doorfolio.cli.transactions import require_migrated_database
from doorfolio.config import DatabaseSettings, Settings
from doorfolio.jobs import JobResult, run_all_jobs
from doorfolio.logs import LOGGING_CONFIG
from doorfolio.mail import SmtpMailSender
from doorfolio.migrate import upgrade_database
from doorfolio.resources import open_resources
from doorfolio.storage import create_media_storage

# Longer than the idle timeout of common proxies, so the proxy closes a connection first.
KEEP_ALIVE_TIMEOUT_SECONDS = 125
# Shorter than the 30 seconds after which Kubernetes and ECS kill a process.
SHUTDOWN_TIMEOUT_SECONDS = 25
# Uvicorn kills a worker that misses this deadline, and a busy machine can miss its default.
WORKER_HEALTH_TIMEOUT_SECONDS = 30

app = typer.Typer()


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    asyncio.run(upgrade_database(DatabaseSettings().database_url))
    typer.echo("The database is up to date.")


@app.command("serve")
def run_server(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Serve the API and the public pages, and run the maintenance jobs on a timer."""
    settings = _load_usable_settings()
    # Read by glibc in each new worker, which would otherwise keep freed memory for every thread.
    os.environ.setdefault("MALLOC_ARENA_MAX", "1")
    uvicorn.run(
        "doorfolio.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        lifespan="on",
        ws="none",
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=LOGGING_CONFIG,
        # Uvicorn's access log holds addresses and paths. AccessLogMiddleware replaces it.
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_SECONDS,
    )


@app.command()
def run_jobs() -> None:
    """Run every maintenance job once."""
    settings = _load_usable_settings()
    results = asyncio.run(_open_resources_and_run_jobs(settings))
    for name, result in results.items():
        typer.echo(f"{name}: {result}")
    if JobResult.FAILED in results.values():
        raise typer.Exit(code=1)


def _load_usable_settings() -> Settings:
    """Return the settings, or exit with one line if the database or the storage is unusable."""
    settings = Settings()
    require_migrated_database(settings.database_url)
    try:
        create_media_storage(settings.media_storage_url)
    except (ObjectStoreError, OSError) as error:
        sys.exit(f"Cannot open MEDIA_STORAGE_URL: {str(error).splitlines()[0]}")
    return settings


async def _open_resources_and_run_jobs(settings: Settings) -> dict[str, JobResult]:
    mail_sender = SmtpMailSender(settings.smtp_url, settings.mail_from)
    async with open_resources(settings, mail_sender) as resources:
        return await run_all_jobs(resources)

from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer

from doorfolio.cli.transactions import run_in_transaction
from doorfolio.errors import NotFoundError
from doorfolio.i18n import DEFAULT_LOCALE
from doorfolio.models import Language, PlanTier
from doorfolio.models.base import get_current_time
from doorfolio.plans.service import update_plan_limits
from doorfolio.plans.subscriptions import set_agent_plan

MAX_LIMIT = 100_000

app = typer.Typer()


def parse_timestamp(text: str) -> datetime:
    try:
        timestamp = datetime.fromisoformat(text)
    except ValueError as error:
        raise typer.BadParameter(f"{text!r} is not an ISO 8601 date or time.") from error
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)


def read_terms_file(path: str) -> str:
    try:
        terms_text = Path(path).read_text(encoding="utf-8-sig").strip()
    except (OSError, UnicodeDecodeError) as error:
        raise typer.BadParameter(f"Cannot read {path} as UTF-8 text: {error}") from error
    if not terms_text:
        raise typer.BadParameter(f"{path} is empty.")
    return terms_text


@app.command()
def set_plan(
    email: str,
    plan: PlanTier,
    expires_at: Annotated[
        datetime | None,
        typer.Option(
            parser=parse_timestamp,
            metavar="ISO",
            help="When premium ends; UTC unless an offset is given. By default it never ends.",
        ),
    ] = None,
) -> None:
    """Set an agent's plan. Setting `free` applies the downgrade rule at once."""
    if plan is PlanTier.FREE and expires_at is not None:
        raise typer.BadParameter("The free plan does not expire.", param_hint="--expires-at")
    try:
        run_in_transaction(set_agent_plan, email.strip().lower(), plan, expires_at)
    except NotFoundError as error:
        raise typer.BadParameter(f"No agent has {email!r}.", param_hint="EMAIL") from error
    typer.echo(f"{email}: {plan}, expires {expires_at.isoformat() if expires_at else 'never'}")
    if expires_at is not None and expires_at <= get_current_time():
        typer.echo("Warning: --expires-at is in the past, so premium has already ended.", err=True)


@app.command()
def set_plan_limits(
    tier: PlanTier,
    max_properties: Annotated[int | None, typer.Option(min=1, max=MAX_LIMIT)] = None,
    max_photos_per_property: Annotated[int | None, typer.Option(min=1, max=MAX_LIMIT)] = None,
    terms_text: Annotated[
        str | None,
        typer.Option(
            "--terms-file", parser=read_terms_file, metavar="PATH", help="The terms, as UTF-8 text."
        ),
    ] = None,
    language: Annotated[Language, typer.Option(help="The language of the terms.")] = DEFAULT_LOCALE,
) -> None:
    """Change a tier's limits or terms. An omitted value stays as it is."""
    limits = run_in_transaction(
        update_plan_limits,
        tier,
        max_properties=max_properties,
        max_photos_per_property=max_photos_per_property,
        terms_text_by_language={language: terms_text} if terms_text else {},
    )
    typer.echo(
        f"{tier}: {limits.max_properties} properties, "
        f"{limits.max_photos_per_property} photos per property"
    )

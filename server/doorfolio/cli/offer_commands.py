import re
from decimal import Decimal
from typing import Annotated

import typer
from babel.numbers import is_currency

from doorfolio.cli.transactions import run_in_transaction
from doorfolio.errors import NotFoundError
from doorfolio.i18n import DEFAULT_LOCALE
from doorfolio.models import Language, Offer
from doorfolio.plans import offers

PRICE_PATTERN = re.compile(r"[0-9]{1,13}(\.[0-9]{1,2})?")

app = typer.Typer()


def parse_price(text: str) -> Decimal:
    if not PRICE_PATTERN.fullmatch(text) or Decimal(text) == 0:
        raise typer.BadParameter(f"{text!r} is not a positive amount such as 49.90.")
    return Decimal(text)


def parse_currency(text: str) -> str:
    if not is_currency(text.upper()):
        raise typer.BadParameter(f"{text!r} is not an ISO 4217 code such as BRL.")
    return text.upper()


@app.command()
def set_offer(
    offer_id: str,
    price: Annotated[Decimal, typer.Option(parser=parse_price, metavar="AMOUNT")],
    currency: Annotated[str, typer.Option(parser=parse_currency, metavar="CODE")],
    period_months: Annotated[int, typer.Option(min=1, max=120)],
    title: Annotated[str, typer.Option(help="The English title.")],
    title_pt_br: Annotated[str | None, typer.Option(help="Defaults to --title.")] = None,
    title_es: Annotated[str | None, typer.Option(help="Defaults to --title.")] = None,
) -> None:
    """Add a premium offer, or replace the one that has this id."""
    offer = Offer(
        id=offer_id,
        price=price,
        currency=currency,
        period_months=period_months,
        title_by_language={
            Language.ENGLISH: title,
            Language.PORTUGUESE: title_pt_br or title,
            Language.SPANISH: title_es or title,
        },
    )
    run_in_transaction(offers.save_offer, offer)
    typer.echo(_format_offer(offer))


@app.command()
def delete_offer(offer_id: str) -> None:
    """Withdraw an offer. Agents who have bought it keep their plan."""
    try:
        run_in_transaction(offers.delete_offer, offer_id)
    except NotFoundError as error:
        raise typer.BadParameter(f"No offer has {offer_id!r}.", param_hint="OFFER_ID") from error
    typer.echo(f"Deleted {offer_id}.")


@app.command()
def list_offers() -> None:
    """Print the premium offers."""
    for offer in run_in_transaction(offers.list_offers):
        typer.echo(_format_offer(offer))


@app.command()
def list_upgrade_requests() -> None:
    """Print the agents who are waiting for an upgrade, oldest request first."""
    for agent in run_in_transaction(offers.list_agents_awaiting_upgrade):
        typer.echo(f"{agent.upgrade_requested_at:%Y-%m-%d %H:%M} UTC  {agent.email}")


def _format_offer(offer: Offer) -> str:
    title = offer.title_by_language[DEFAULT_LOCALE]
    return f"{offer.id}: {title}, {offer.price} {offer.currency}, {offer.period_months} month(s)"

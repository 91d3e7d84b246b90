import logging.config
import sys

import typer
from pydantic import ValidationError

from doorfolio.cli import offer_commands, plan_commands, server_commands
from doorfolio.config import describe_settings_error
from doorfolio.database import DatabaseConnectionError
from doorfolio.logs import LOGGING_CONFIG

app = typer.Typer(
    help="Operate a Doorfolio server. Settings come from the environment or from .env.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
    rich_markup_mode=None,
)
app.add_typer(server_commands.app)
app.add_typer(plan_commands.app)
app.add_typer(offer_commands.app)


def main() -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
    try:
        app()
    except DatabaseConnectionError as error:
        sys.exit(str(error))
    except ValidationError as error:
        sys.exit(describe_settings_error(error))

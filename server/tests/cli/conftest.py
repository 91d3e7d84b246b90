import shlex

import pytest
from typer.testing import CliRunner

from doorfolio.cli.main import app


@pytest.fixture(autouse=True)
def production_environment(settings, monkeypatch, tmp_path):
    """Export the test settings, and leave the checkout so that no `.env` file is read."""
    variables = settings.model_dump() | {"secret_key": settings.secret_key.get_secret_value()}
    for name, value in variables.items():
        monkeypatch.setenv(name.upper(), str(value))
    monkeypatch.chdir(tmp_path)


@pytest.fixture
def run_command():
    return lambda command_line: CliRunner().invoke(
        app, shlex.split(command_line), catch_exceptions=False
    )

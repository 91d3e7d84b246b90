from datetime import datetime

import pytest

from doorfolio.stats import service
from tests.support.records import create_active_property


@pytest.fixture
def property_(agent_client):
    return create_active_property(agent_client)


@pytest.fixture
def set_time(monkeypatch):
    """Return a function that fixes the time at which events are counted and read."""
    return lambda iso_time: monkeypatch.setattr(
        service, "get_current_time", lambda: datetime.fromisoformat(iso_time)
    )

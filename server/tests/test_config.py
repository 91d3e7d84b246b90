import pytest
from pydantic import ValidationError

from doorfolio.config import DatabaseSettings, Settings, describe_settings_error


@pytest.mark.parametrize("password", ["top#secret", "top/secret", "top?secret", "top@secret"])
def test_unencoded_database_password_is_explained_but_not_shown(password):
    with pytest.raises(ValidationError) as error_info:
        DatabaseSettings(database_url=f"postgresql://user:{password}@127.0.0.1/doorfolio")

    description = describe_settings_error(error_info.value)

    assert "percent-encoded" in description
    assert "secret" not in description


def test_public_base_url_loses_its_trailing_slash(settings):
    values = settings.model_dump() | {"public_base_url": "https://doorfolio.test/"}

    assert Settings(**values).public_base_url == "https://doorfolio.test"

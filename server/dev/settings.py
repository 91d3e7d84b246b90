"""A default for every setting, so that development needs no `.env`."""

from pathlib import Path

from pydantic import AnyUrl, SecretStr

from dev.databases import DevDatabaseSettings
from doorfolio.config import Origin, Settings, SmtpUrl

MEDIA_DIRECTORY = Path(__file__).resolve().parents[1] / ".media"


class DevSettings(DevDatabaseSettings, Settings):
    public_base_url: Origin = "http://127.0.0.1"
    secret_key: SecretStr = SecretStr("development-only-secret-key")
    media_storage_url: str = MEDIA_DIRECTORY.as_uri()
    # Never contacted: the dev entry passes ConsoleMailSender to create_app.
    smtp_url: SmtpUrl = AnyUrl("smtp://mail.invalid")
    mail_from: str = "Doorfolio <no-reply@example.com>"
    billing_email: str = "billing@example.com"
    database_pool_size: int = 4
    # Test suites send every request from one address.
    rate_limit_multiplier: int = 1000


def load_dev_settings(port: int) -> DevSettings:
    settings = DevSettings()
    if "public_base_url" not in settings.model_fields_set:
        settings.public_base_url += f":{port}"
    return settings

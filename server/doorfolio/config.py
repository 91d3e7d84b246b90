"""Settings, read from the environment or from `.env` in the working directory."""

import re
from typing import Annotated

from pydantic import AfterValidator, AnyUrl, Field, SecretStr, UrlConstraints, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

DATABASE_URL_PATTERN = re.compile(r"postgres(ql)?://([^/?#@\[\]]*@)?[^@#]*")


def _validate_database_url(url: str) -> str:
    """Refuse an unencoded password, whose tail would be parsed, and logged, as the address."""
    if not DATABASE_URL_PATTERN.fullmatch(url):
        raise ValueError(
            "expected postgresql://user:password@host:port/name, with the password percent-encoded"
        )
    return url


DatabaseUrl = Annotated[str, Field(repr=False), AfterValidator(_validate_database_url)]
Origin = Annotated[
    str, Field(pattern=r"^https?://[^/?#\s]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The settings of commands that use only the database."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: DatabaseUrl
    database_pool_size: int = Field(default=8, ge=2)


class Settings(DatabaseSettings):
    """The settings of a running server. docs/deployment.md describes each one."""

    public_base_url: Origin
    secret_key: SecretStr = Field(min_length=16)
    media_storage_url: str = Field(pattern=r"^(file|s3)://", repr=False)
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str = Field(pattern=r"^.+@.+$")
    billing_email: str = Field(pattern=r"^[^@\s]+@[^@\s]+$")
    trusted_proxies: str = "127.0.0.1,::1"
    rate_limit_multiplier: int = Field(default=1, ge=1)


def describe_settings_error(error: ValidationError) -> str:
    """Name each missing or invalid variable, but never its value, which may be a secret."""
    lines = ["Set these variables in the environment or in .env:"]
    for problem in error.errors():
        reason = "missing" if problem["type"] == "missing" else problem["msg"]
        lines.append(f"  {str(problem['loc'][0]).upper()}: {reason}")
    return "\n".join(lines)

"""Errors that the API reports as `{code, message, fieldErrors}`. The app shows `message`."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Literal

from doorfolio.i18n import translate

PlanLimitCode = Literal["property_limit", "photo_limit", "activation_limit"]


class ApiError(Exception):
    status_code: int = HTTPStatus.BAD_REQUEST

    def __init__(
        self, code: str, message: str, field_errors: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.field_errors = dict(field_errors or {})
        self.headers: dict[str, str] = {}


class AuthenticationError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, code: str = "unauthenticated", message: str | None = None) -> None:
        super().__init__(code, message or translate("Sign in again to continue."))
        self.headers["WWW-Authenticate"] = "Bearer"


class PlanLimitError(ApiError):
    status_code = HTTPStatus.PAYMENT_REQUIRED

    def __init__(self, code: PlanLimitCode, limit: int) -> None:
        super().__init__(code, _describe_plan_limit(code, limit))


class NotFoundError(ApiError):
    """The record does not exist, or it belongs to another agent."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(self) -> None:
        super().__init__("not_found", translate("We couldn't find that. It may have been deleted."))


class ConflictError(ApiError):
    """A unique value is taken. field_errors maps camelCase field paths to messages."""

    status_code = HTTPStatus.CONFLICT

    def __init__(self, field_errors: Mapping[str, str], *, code: str = "conflict") -> None:
        super().__init__(code, _join_messages(field_errors), field_errors)


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, max_megabytes: int) -> None:
        message = translate("That is too large. The limit is {limit} MB.", limit=max_megabytes)
        super().__init__("payload_too_large", message)


class InvalidInputError(ApiError):
    """A value breaks a rule. field_errors maps camelCase field paths to messages."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, field_errors: Mapping[str, str], *, code: str = "invalid_input") -> None:
        super().__init__(code, _join_messages(field_errors), field_errors)


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", translate("Too many attempts. Try again later."))
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(ApiError):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(self) -> None:
        super().__init__("internal_error", translate("Something went wrong. Please try again."))


class ServiceUnavailableError(ApiError):
    """The database or the media storage failed, and a retry may succeed."""

    status_code = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self) -> None:
        message = translate("Doorfolio is unavailable right now. Try again in a moment.")
        super().__init__("service_unavailable", message)


def _join_messages(field_errors: Mapping[str, str]) -> str:
    distinct_messages = dict.fromkeys(field_errors.values())
    return " ".join(distinct_messages)


def _describe_plan_limit(code: PlanLimitCode, limit: int) -> str:
    match code:
        case "property_limit":
            return translate("Your plan allows up to {limit} properties.", limit=limit)
        case "photo_limit":
            return translate("Your plan allows up to {limit} photos per property.", limit=limit)
        case "activation_limit":
            return translate(
                "Your plan allows up to {limit} properties. "
                "Delete some or upgrade to activate this one.",
                limit=limit,
            )

"""Reports every failure in the error envelope."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from obstore.exceptions import BaseError as ObjectStoreError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from doorfolio.database import DatabaseConnectionError
from doorfolio.errors import (
    ApiError,
    InternalError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
)
from doorfolio.i18n import translate, use_locale
from doorfolio.middleware.body_limit import BodyLimitError
from doorfolio.middleware.locale import get_request_locale
from doorfolio.schemas import ErrorResponse
from doorfolio.validation_messages import build_field_errors

OUTAGE_ERRORS = (ConnectionError, DatabaseConnectionError, ObjectStoreError, PoolTimeoutError)

logger = logging.getLogger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(DBAPIError)(_handle_database_error)
    for error_class in OUTAGE_ERRORS:
        app.exception_handler(error_class)(_handle_outage)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_: Request, error: ApiError) -> JSONResponse:
    return _build_response(error)


async def _handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    return _build_response(InvalidInputError(build_field_errors(error.errors())))


async def _handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
    """Report the framework's own refusals: an unknown route or method, or an unreadable body."""
    if isinstance(error, BodyLimitError):
        return _build_response(error.api_error)
    if error.status_code == HTTPStatus.NOT_FOUND:
        return _build_response(NotFoundError())
    api_error = ApiError("bad_request", translate("We couldn't understand that request."))
    api_error.status_code = error.status_code
    return _build_response(api_error, error.headers)


async def _handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
    if not error.connection_invalidated:
        raise error
    return await _handle_outage(request, error)


async def _handle_outage(_: Request, error: Exception) -> JSONResponse:
    logger.error("The database or the media storage is unavailable", exc_info=error)
    return _build_response(ServiceUnavailableError())


async def _handle_unexpected_error(request: Request, _: Exception) -> JSONResponse:
    """Runs outside LocaleMiddleware. Uvicorn then logs the error and closes the connection."""
    with use_locale(get_request_locale(request.headers)):
        return _build_response(InternalError(), {"Connection": "close"})


def _build_response(error: ApiError, headers: Mapping[str, str] | None = None) -> JSONResponse:
    body = ErrorResponse.model_validate(error).model_dump()
    return JSONResponse(body, error.status_code, headers or error.headers)

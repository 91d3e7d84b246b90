"""Reports every failure: to the app in the error envelope, and to a visitor as a page."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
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
from doorfolio.public_pages.responses import build_error_response, is_page_request
from doorfolio.public_pages.service import render_error_page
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


async def _handle_api_error(request: Request, error: ApiError) -> Response:
    return _build_response(request, error)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    return _build_response(request, InvalidInputError(build_field_errors(error.errors())))


async def _handle_http_exception(request: Request, error: HTTPException) -> Response:
    """Report the framework's own refusals: an unknown route or method, or an unreadable body."""
    if isinstance(error, BodyLimitError):
        return _build_response(request, error.api_error)
    if error.status_code == HTTPStatus.NOT_FOUND:
        return _build_response(request, NotFoundError())
    api_error = ApiError("bad_request", translate("We couldn't understand that request."))
    api_error.status_code = error.status_code
    api_error.headers.update(error.headers or {})
    return _build_response(request, api_error)


async def _handle_database_error(request: Request, error: DBAPIError) -> Response:
    if not error.connection_invalidated:
        raise error
    return await _handle_outage(request, error)


async def _handle_outage(request: Request, error: Exception) -> Response:
    logger.error("The database or the media storage is unavailable", exc_info=error)
    return _build_response(request, ServiceUnavailableError())


async def _handle_unexpected_error(request: Request, _: Exception) -> Response:
    """Runs outside LocaleMiddleware. Uvicorn then logs the error and closes the connection."""
    with use_locale(get_request_locale(request.headers)):
        error = InternalError()
        error.headers["Connection"] = "close"
        return _build_response(request, error)


def _build_response(request: Request, error: ApiError) -> Response:
    if is_page_request(request):
        return build_error_response(request, render_error_page(error), error)
    body = ErrorResponse.model_validate(error).model_dump()
    return JSONResponse(body, error.status_code, error.headers)

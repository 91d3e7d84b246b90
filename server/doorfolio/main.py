"""Builds the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware
from starlette.types import Lifespan

from doorfolio.config import Settings
from doorfolio.error_handlers import register_error_handlers
from doorfolio.jobs import run_job_timer
from doorfolio.mail import MailSender, SmtpMailSender
from doorfolio.middleware.access_log import AccessLogMiddleware
from doorfolio.middleware.body_limit import BodyLimitMiddleware
from doorfolio.middleware.cache_control import CacheControlMiddleware
from doorfolio.middleware.locale import LocaleMiddleware
from doorfolio.resources import open_resources
from doorfolio.routes import router

GZIP_EXCLUDED_CONTENT_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf")


def create_production_app() -> FastAPI:
    """The factory that each worker of `doorfolio serve` calls."""
    settings = Settings()
    mail_sender = SmtpMailSender(settings.smtp_url, settings.mail_from)
    app = create_app(settings, mail_sender, with_job_timer=True)
    # Otherwise every full collection scans the imported modules and stalls all requests.
    gc.freeze()
    return app


def create_app(
    settings: Settings, mail_sender: MailSender, *, with_job_timer: bool = False
) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            resources = await stack.enter_async_context(open_resources(settings, mail_sender))
            app.state.resources = resources
            if with_job_timer:
                await stack.enter_async_context(run_job_timer(resources))
            yield

    return create_api(lifespan=manage_resources)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes, middleware and error handlers, none of which needs settings."""
    app = FastAPI(
        title="Doorfolio",
        version=version("doorfolio"),
        lifespan=lifespan,
        # The interactive documentation pages load scripts from other hosts.
        docs_url=None,
        redoc_url=None,
        middleware=[
            Middleware(AccessLogMiddleware),
            Middleware(
                GZipMiddleware, compresslevel=5, exclude_content_types=GZIP_EXCLUDED_CONTENT_TYPES
            ),
            Middleware(CacheControlMiddleware),
            Middleware(LocaleMiddleware),
            Middleware(BodyLimitMiddleware),
        ],
    )
    register_error_handlers(app)
    app.include_router(router)
    return app

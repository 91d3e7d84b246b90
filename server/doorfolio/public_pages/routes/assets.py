from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Response

from doorfolio.public_pages.assets import ICON, build_web_font
from doorfolio.public_pages.responses import READ_METHODS

ASSET_MAX_AGE_SECONDS = 30 * 24 * 60 * 60
ASSET_HEADERS = {"Cache-Control": f"public, max-age={ASSET_MAX_AGE_SECONDS}"}


@asynccontextmanager
async def prepare_assets(_: FastAPI) -> AsyncIterator[None]:
    """Build the font at start-up, so that no request waits for it."""
    build_web_font()
    yield


router = APIRouter(prefix="/assets", lifespan=prepare_assets)


@router.api_route("/nunito.woff2", methods=READ_METHODS)
async def get_web_font() -> Response:
    return Response(build_web_font(), media_type="font/woff2", headers=ASSET_HEADERS)


@router.api_route("/icon.svg", methods=READ_METHODS)
async def get_icon() -> Response:
    return Response(ICON, media_type="image/svg+xml", headers=ASSET_HEADERS)

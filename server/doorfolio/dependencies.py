"""Route parameters that provide the application's shared resources.

Every getter is async, because FastAPI runs a synchronous dependency in a worker thread.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from doorfolio.config import Settings
from doorfolio.database import open_transaction
from doorfolio.resources import Resources
from doorfolio.storage import MediaStorage


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


async def get_settings(request: Request) -> Settings:
    return (await get_resources(request)).settings


async def get_storage(request: Request) -> MediaStorage:
    return (await get_resources(request)).storage


async def get_autocommit_engine(request: Request) -> AsyncEngine:
    return (await get_resources(request)).autocommit_engine


async def open_request_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    resources = await get_resources(request)
    async with open_transaction(resources.session_factory) as session:
        yield session


AppResources = Annotated[Resources, Depends(get_resources)]
AppSettings = Annotated[Settings, Depends(get_settings)]
AppStorage = Annotated[MediaStorage, Depends(get_storage)]
AutocommitEngine = Annotated[AsyncEngine, Depends(get_autocommit_engine)]
# scope="function" commits before the response is sent, so a failed commit never answers 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_transaction, scope="function")]

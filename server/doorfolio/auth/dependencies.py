from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.auth.tokens import authenticate_token
from doorfolio.dependencies import AutocommitEngine
from doorfolio.errors import AuthenticationError
from doorfolio.models import Agent

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_optional_agent(
    credentials: BearerCredentials, engine: AutocommitEngine
) -> Agent | None:
    """Return None for a request with no token. An invalid token raises AuthenticationError."""
    return await get_current_agent(credentials, engine) if credentials else None


async def get_current_agent(credentials: BearerCredentials, engine: AutocommitEngine) -> Agent:
    """Return a detached, read-only copy of the caller. A write starts with lock_agent.

    The look-up runs outside the request's transaction, so a route holds no connection while it
    processes an upload.
    """
    if credentials is None:
        raise AuthenticationError
    async with AsyncSession(engine) as session:
        return await authenticate_token(session, credentials.credentials)


CurrentAgent = Annotated[Agent, Depends(get_current_agent)]
OptionalAgent = Annotated[Agent | None, Depends(get_optional_agent)]

"""Session tokens: random, stored hashed, revocable, and expired after IDLE_TIMEOUT."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import AuthenticationError
from doorfolio.models import Agent, SessionToken
from doorfolio.models.base import get_current_time

TOKEN_BYTE_COUNT = 32
IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is rewritten at most this often, so authentication is normally a single read.
RENEWAL_INTERVAL = timedelta(hours=1)

# Built once, because every authenticated request runs it.
TOKEN_OWNER_QUERY = (
    select(Agent, SessionToken.last_used_at)
    .join(SessionToken)
    .where(SessionToken.token_hash == bindparam("token_hash"))
    .where(Agent.deletion_requested_at.is_(None))
)


def create_token(session: AsyncSession, agent_id: UUID) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    session.add(SessionToken(token_hash=_hash_token(token), agent_id=agent_id))
    return token


async def authenticate_token(session: AsyncSession, token: str) -> Agent:
    """Return the agent who owns token and renew it, or raise AuthenticationError."""
    token_hash = _hash_token(token)
    row = (await session.execute(TOKEN_OWNER_QUERY, {"token_hash": token_hash})).one_or_none()
    if row is None:
        raise AuthenticationError
    agent, last_used_at = row
    now = get_current_time()
    if now - last_used_at > IDLE_TIMEOUT:
        raise AuthenticationError
    if now - last_used_at > RENEWAL_INTERVAL:
        await session.execute(
            update(SessionToken).filter_by(token_hash=token_hash).values(last_used_at=now)
        )
    return agent


async def revoke_token(session: AsyncSession, token: str) -> None:
    await session.execute(delete(SessionToken).filter_by(token_hash=_hash_token(token)))


async def revoke_all_tokens(session: AsyncSession, agent_id: UUID) -> None:
    await session.execute(delete(SessionToken).filter_by(agent_id=agent_id))


async def delete_expired_tokens(session: AsyncSession) -> None:
    await session.execute(
        delete(SessionToken).where(SessionToken.last_used_at < get_current_time() - IDLE_TIMEOUT)
    )


def _hash_token(token: str) -> str:
    # A token is too random to guess, so its hash needs no key and survives a new SECRET_KEY.
    return hashlib.sha256(token.encode()).hexdigest()

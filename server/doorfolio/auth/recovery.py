"""Password recovery with a short-lived, single-use code that is sent by mail."""

import hmac
import secrets
import string
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.auth.passwords import hash_password
from doorfolio.auth.schemas import PasswordResetRequest
from doorfolio.auth.service import find_agent_by_email
from doorfolio.auth.tokens import revoke_all_tokens
from doorfolio.database import open_transaction
from doorfolio.errors import InvalidInputError, RateLimitError
from doorfolio.hashing import compute_keyed_hash
from doorfolio.i18n import translate, use_locale
from doorfolio.mail import Mail, try_send_mail
from doorfolio.models import Agent, RecoveryCode
from doorfolio.models.base import get_current_time
from doorfolio.rate_limits import limits
from doorfolio.rate_limits.service import enforce_rate_limit
from doorfolio.resources import Resources
from doorfolio.sync.versions import lock_agent

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


class InvalidRecoveryCodeError(InvalidInputError):
    """The one answer for a wrong, expired, used or exhausted code, and for an unknown e-mail."""

    def __init__(self) -> None:
        message = translate("This code is wrong or has expired. Check it, or ask for a new one.")
        super().__init__({"code": message}, code="invalid_recovery_code")


async def send_recovery_code(resources: Resources, email: str, client_address: str) -> None:
    """Mail a new code, unless the request is throttled or email has no account.

    This runs after the response, so the response time does not reveal which case applied.
    """
    try:
        await enforce_rate_limit(resources, limits.RECOVERY_BY_ADDRESS, client_address)
        await enforce_rate_limit(resources, limits.RECOVERY_BY_EMAIL, email)
    except RateLimitError:
        return
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))
    async with open_transaction(resources.session_factory) as session:
        agent = await find_agent_by_email(session, email)
        if agent is None:
            return
        await _replace_code(session, agent.id, _hash_code(resources, email, code))
    await try_send_mail(resources.mail_sender, _build_recovery_mail(agent, code))


async def reset_password(
    session: AsyncSession, resources: Resources, request: PasswordResetRequest
) -> None:
    """Set the new password and revoke every token, or raise InvalidRecoveryCodeError."""
    code_hash = _hash_code(resources, request.email, request.code)
    agent_id = await _verify_code(resources, request.email, code_hash)
    password_hash = await hash_password(request.password)

    agent = await lock_agent(session, agent_id)
    await _consume_code(session, agent_id, code_hash)
    agent.password_hash = password_hash
    await revoke_all_tokens(session, agent_id)


async def delete_expired_codes(session: AsyncSession) -> None:
    await session.execute(delete(RecoveryCode).where(RecoveryCode.expires_at <= get_current_time()))


def _hash_code(resources: Resources, email: str, code: str) -> str:
    return compute_keyed_hash(resources.settings.secret_key, f"recovery_code:{email}:{code}")


async def _replace_code(session: AsyncSession, agent_id: UUID, code_hash: str) -> None:
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {"code_hash": code_hash, "attempt_count": 0, "expires_at": expires_at}
    await session.execute(
        insert(RecoveryCode)
        .values(agent_id=agent_id, **values)
        .on_conflict_do_update(index_elements=[RecoveryCode.agent_id], set_=values)
    )


async def _verify_code(resources: Resources, email: str, code_hash: str) -> UUID:
    """Count an attempt and return the agent's id. The count commits even if the request fails."""
    count_attempt = (
        update(RecoveryCode)
        .where(
            RecoveryCode.agent_id == Agent.id,
            Agent.email == email,
            Agent.deletion_requested_at.is_(None),
            RecoveryCode.expires_at > get_current_time(),
            RecoveryCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=RecoveryCode.attempt_count + 1)
        .returning(RecoveryCode.agent_id, RecoveryCode.code_hash)
    )
    async with resources.autocommit_engine.connect() as connection:
        row = (await connection.execute(count_attempt)).one_or_none()
    if row is None:
        raise InvalidRecoveryCodeError
    agent_id, stored_hash = row
    if not hmac.compare_digest(stored_hash, code_hash):
        raise InvalidRecoveryCodeError
    return agent_id


async def _consume_code(session: AsyncSession, agent_id: UUID, code_hash: str) -> None:
    """Of several concurrent resets with the right code, only the first finds a row to delete."""
    statement = delete(RecoveryCode).filter_by(agent_id=agent_id, code_hash=code_hash)
    if await session.scalar(statement.returning(RecoveryCode.agent_id)) is None:
        raise InvalidRecoveryCodeError


def _build_recovery_mail(agent: Agent, code: str) -> Mail:
    with use_locale(agent.locale):
        subject = translate("Your Doorfolio recovery code")
        paragraphs = [
            translate("Hello {name},", name=agent.name),
            translate("Enter this code in the Doorfolio app to choose a new password:"),
            code,
            translate(
                "The code works once and expires in {minutes} minutes. "
                "If you didn't ask for it, you can ignore this message.",
                minutes=CODE_LIFETIME_MINUTES,
            ),
        ]
    return Mail(recipient=agent.email, subject=subject, body="\n\n".join(paragraphs))

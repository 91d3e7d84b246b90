"""Account creation and sign-in."""

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from doorfolio.agents.slugs import SlugTakenError, reserve_slug
from doorfolio.auth.passwords import hash_password, verify_password
from doorfolio.auth.schemas import SignInRequest, SignUpRequest
from doorfolio.errors import AuthenticationError, ConflictError
from doorfolio.i18n import translate
from doorfolio.models import Agent
from doorfolio.sync.versions import lock_agent, mark_changed


class InvalidCredentialsError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", translate("Wrong e-mail or password."))


async def create_agent(session: AsyncSession, request: SignUpRequest) -> Agent:
    """Raise ConflictError if the e-mail or the slug is taken."""
    values = request.model_dump(exclude={"password"}, exclude_none=True)
    values["password_hash"] = await hash_password(request.password)
    # The unique constraints decide between concurrent sign-ups.
    statement = insert(Agent).values(values).on_conflict_do_nothing().returning(Agent)
    agent = await session.scalar(statement)
    if agent is None:
        raise await _identify_conflict(session, request.email)
    await reserve_slug(session, agent.id, agent.slug)
    mark_changed(session, agent, agent)
    return agent


async def verify_credentials(
    session: AsyncSession, autocommit_engine: AsyncEngine, request: SignInRequest
) -> Agent:
    """Return the agent with its row locked, or raise InvalidCredentialsError."""
    # The look-up runs outside the transaction, so that hashing holds no connection.
    async with AsyncSession(autocommit_engine) as lookup_session:
        candidate = await find_agent_by_email(lookup_session, request.email)
    password_hash = candidate.password_hash if candidate else None
    if not await verify_password(request.password, password_hash) or candidate is None:
        raise InvalidCredentialsError

    # A reset or a deletion request may have committed while the password was being verified.
    agent = await lock_agent(session, candidate.id)
    if agent.password_hash != password_hash or agent.deletion_requested_at is not None:
        raise InvalidCredentialsError
    return agent


async def find_agent_by_email(session: AsyncSession, email: str) -> Agent | None:
    """Ignore an account whose deletion was requested. email must be in lower case."""
    return await session.scalar(select(Agent).filter_by(email=email, deletion_requested_at=None))


async def _identify_conflict(session: AsyncSession, email: str) -> ConflictError:
    if await session.scalar(select(exists().where(Agent.email == email))):
        message = translate("An account with this e-mail already exists.")
        return ConflictError({"email": message}, code="email_taken")
    return SlugTakenError()

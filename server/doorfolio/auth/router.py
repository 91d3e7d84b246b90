from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from doorfolio.agents.schemas import build_agent_response
from doorfolio.agents.slugs import is_slug_available
from doorfolio.auth import recovery, service, tokens
from doorfolio.auth.dependencies import BearerCredentials, OptionalAgent
from doorfolio.auth.schemas import (
    PasswordResetRequest,
    RecoveryRequest,
    RecoveryResponse,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    SlugAvailabilityResponse,
)
from doorfolio.dependencies import AppResources, DatabaseSession
from doorfolio.errors import AuthenticationError
from doorfolio.fields import AgentSlug
from doorfolio.i18n import translate
from doorfolio.rate_limits import limits
from doorfolio.rate_limits.dependencies import ClientAddress
from doorfolio.rate_limits.service import enforce_rate_limit, reset_rate_limit

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=HTTPStatus.CREATED)
async def sign_up(
    body: SignUpRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    resources: AppResources,
) -> SessionResponse:
    await enforce_rate_limit(resources, limits.SIGN_UP_BY_ADDRESS, client_address)
    agent = await service.create_agent(session, body)
    return SessionResponse(
        token=tokens.create_token(session, agent.id),
        agent=build_agent_response(agent, resources.settings.public_base_url),
    )


@router.post("/auth/login")
async def sign_in(
    body: SignInRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    resources: AppResources,
) -> SessionResponse:
    await enforce_rate_limit(resources, limits.SIGN_IN_BY_ADDRESS, client_address)
    await enforce_rate_limit(resources, limits.SIGN_IN_BY_EMAIL, body.email)
    agent = await service.verify_credentials(session, resources.autocommit_engine, body)
    await reset_rate_limit(resources, limits.SIGN_IN_BY_EMAIL, body.email)
    return SessionResponse(
        token=tokens.create_token(session, agent.id),
        agent=build_agent_response(agent, resources.settings.public_base_url),
    )


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(credentials: BearerCredentials, session: DatabaseSession) -> None:
    """Revoke the caller's token. A token that is already revoked is accepted."""
    if credentials is None:
        raise AuthenticationError
    await tokens.revoke_token(session, credentials.credentials)


@router.post("/auth/forgot")
async def request_password_recovery(
    body: RecoveryRequest,
    client_address: ClientAddress,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> RecoveryResponse:
    """Answer the same whether or not the account exists or the request is throttled."""
    background_tasks.add_task(recovery.send_recovery_code, resources, body.email, client_address)
    return RecoveryResponse(message=translate("If the account exists, a message was sent."))


@router.post("/auth/reset", status_code=HTTPStatus.NO_CONTENT)
async def reset_password(
    body: PasswordResetRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    resources: AppResources,
) -> None:
    await enforce_rate_limit(resources, limits.RESET_BY_ADDRESS, client_address)
    await recovery.reset_password(session, resources, body)
    # The failed sign-ins that led to the reset must not block the new password.
    await reset_rate_limit(resources, limits.SIGN_IN_BY_EMAIL, body.email)


@router.get("/slugs/{slug}")
async def check_slug(
    slug: AgentSlug,
    agent: OptionalAgent,
    client_address: ClientAddress,
    session: DatabaseSession,
    resources: AppResources,
) -> SlugAvailabilityResponse:
    """With a token, the caller's own current and earlier slugs count as available."""
    await enforce_rate_limit(resources, limits.SLUG_CHECK_BY_ADDRESS, client_address)
    is_available = await is_slug_available(session, slug, agent.id if agent else None)
    return SlugAvailabilityResponse(slug=slug, available=is_available)

import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, StringConstraints, WithJsonSchema

from doorfolio.fields import (
    AgentSlug,
    CountryCode,
    CurrencyCode,
    LocaleTag,
    OptionalText,
    PersonName,
    PhoneText,
    ShortText,
    TimeZoneName,
)
from doorfolio.i18n import translate
from doorfolio.media.keys import build_media_url
from doorfolio.models import Agent, Language, PlanTier, ThemeMode
from doorfolio.plans.service import get_effective_plan
from doorfolio.schemas import RequestModel, ResponseModel
from doorfolio.urls import build_profile_url

HEX_COLOR_PATTERN = r"^#[0-9A-Fa-f]{6}$"


def _normalize_hex_color(color: str) -> str:
    if not re.fullmatch(HEX_COLOR_PATTERN, color):
        raise ValueError(translate("Enter a colour as #RRGGBB, such as #1E6B52."))
    return color.upper()


Bio = OptionalText[Annotated[str, StringConstraints(max_length=500)]]
HexColor = Annotated[
    str,
    AfterValidator(_normalize_hex_color),
    WithJsonSchema({"type": "string", "pattern": HEX_COLOR_PATTERN}),
]


class ThemeUpdate(RequestModel):
    primary: HexColor | MISSING = MISSING
    accent: HexColor | MISSING = MISSING
    mode: ThemeMode | MISSING = MISSING


class AgentUpdate(RequestModel):
    name: PersonName | MISSING = MISSING
    slug: AgentSlug | MISSING = MISSING
    bio: Bio | MISSING = MISSING
    phone: PhoneText | MISSING | None = MISSING
    licence_number: ShortText | MISSING = MISSING
    theme: ThemeUpdate | MISSING = MISSING
    country_code: CountryCode | MISSING = MISSING
    currency: CurrencyCode | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    locale: LocaleTag | MISSING = MISSING


class Theme(ResponseModel):
    primary: str
    accent: str
    mode: ThemeMode


class AgentResponse(ResponseModel):
    id: UUID
    name: str
    email: str
    slug: str
    public_url: str
    photo_storage_key: str | None
    photo_url: str | None
    bio: str
    phone: str | None
    licence_number: str
    theme: Theme
    country_code: str
    currency: str
    time_zone: str
    locale: Language
    plan: PlanTier
    plan_expires_at: datetime | None
    upgrade_requested_at: datetime | None
    deletion_requested_at: datetime | None
    created_at: datetime
    updated_at: datetime


def build_agent_response(agent: Agent, base_url: str) -> AgentResponse:
    storage_key = agent.photo_storage_key
    return AgentResponse(
        id=agent.id,
        name=agent.name,
        email=agent.email,
        slug=agent.slug,
        public_url=build_profile_url(base_url, agent.slug),
        photo_storage_key=storage_key,
        photo_url=build_media_url(base_url, storage_key) if storage_key else None,
        bio=agent.bio,
        phone=agent.phone,
        licence_number=agent.licence_number,
        theme=Theme(primary=agent.theme_primary, accent=agent.theme_accent, mode=agent.theme_mode),
        country_code=agent.country_code,
        currency=agent.currency,
        time_zone=agent.time_zone,
        locale=agent.locale,
        plan=get_effective_plan(agent),
        plan_expires_at=agent.plan_expires_at,
        upgrade_requested_at=agent.upgrade_requested_at,
        deletion_requested_at=agent.deletion_requested_at,
        created_at=agent.created_at,
        updated_at=agent.updated_at,
    )

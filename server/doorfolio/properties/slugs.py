import secrets
import string
from uuid import UUID

from slugify import slugify
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.models import Property

MAX_STEM_LENGTH = 35
DEFAULT_STEM = "property"
SUFFIX_LENGTH = 4
SUFFIX_ALPHABET = string.ascii_lowercase + string.digits


async def generate_property_slug(session: AsyncSession, agent_id: UUID, title: str) -> str:
    """Return a slug that the agent does not use yet. The caller must hold the agent row lock."""
    stem = slugify(title, max_length=MAX_STEM_LENGTH) or DEFAULT_STEM
    while True:
        slug = f"{stem}-{generate_slug_suffix()}"
        is_used = exists().where(Property.agent_id == agent_id, Property.slug == slug)
        if not await session.scalar(select(is_used)):
            return slug


def generate_slug_suffix() -> str:
    return "".join(secrets.choice(SUFFIX_ALPHABET) for _ in range(SUFFIX_LENGTH))

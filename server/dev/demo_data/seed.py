"""Creates the demo agent and all of her records."""

import asyncio
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_data.activity import build_enquiries, build_shortlist, build_visits
from dev.demo_data.leads import build_leads
from dev.demo_data.photos import store_agent_photo, store_property_photos
from dev.demo_data.properties import build_properties
from dev.demo_data.stats import build_stats
from doorfolio.agents.slugs import is_slug_available, reserve_slug
from doorfolio.auth.passwords import hash_password
from doorfolio.models import Agent, Property, PropertyStatus, Record
from doorfolio.properties.slugs import generate_property_slug
from doorfolio.stats.service import REPORTED_DAY_COUNT
from doorfolio.storage import MediaStorage
from doorfolio.sync.quotas import reserve_lead_quota, reserve_visit_quota
from doorfolio.sync.versions import mark_changed

DEMO_EMAIL = "demo@doorfolio.example"
DEMO_PASSWORD = "doorfolio-demo"
DEMO_SLUG = "maya-bennett"


async def seed_demo_data(session: AsyncSession, storage: MediaStorage) -> None:
    """Add the demo account to the caller's transaction, unless it was seeded before."""
    if not await is_slug_available(session, DEMO_SLUG, None):
        return
    # Local time, so that the visits fall in working hours on the developer's phone.
    now = datetime.now().astimezone()
    agent = await _create_agent(session, storage)
    properties = await _create_properties(session, storage, agent, now)

    leads = build_leads(properties, now)
    reserve_lead_quota(agent, len(leads))
    await _insert_records(session, agent, *leads.values())

    visits = build_visits(properties, leads, now)
    reserve_visit_quota(agent, len(visits))
    await _insert_records(session, agent, *visits)
    await _insert_records(session, agent, *build_enquiries(properties, leads, now))
    await _insert_records(session, agent, build_shortlist(properties, leads, now))

    agent_today = now.astimezone(ZoneInfo(agent.time_zone)).date()
    for property_ in properties.values():
        if property_.status is PropertyStatus.ACTIVE:
            session.add_all(build_stats(property_, agent_today))


async def _create_agent(session: AsyncSession, storage: MediaStorage) -> Agent:
    agent = Agent(
        email=DEMO_EMAIL,
        password_hash=await hash_password(DEMO_PASSWORD),
        slug=DEMO_SLUG,
        name="Maya Bennett",
        bio=(
            "I have helped people buy, sell and rent in central Austin for twelve years. "
            "Tell me how you like to live, and I will show you only the homes that fit."
        ),
        phone="+15125550142",
        licence_number="TX-0123456",
        photo_storage_key=await store_agent_photo(storage),
        time_zone="America/Chicago",
    )
    session.add(agent)
    await session.flush()
    await reserve_slug(session, agent.id, agent.slug)
    mark_changed(session, agent, agent)
    return agent


async def _create_properties(
    session: AsyncSession, storage: MediaStorage, agent: Agent, now: datetime
) -> dict[str, Property]:
    properties = build_properties()
    photo_lists = await asyncio.gather(*(store_property_photos(storage, key) for key in properties))
    for index, property_ in enumerate(properties.values()):
        property_.photos = photo_lists[index]
        property_.slug = await generate_property_slug(session, agent.id, property_.title)
        property_.currency = agent.currency
        property_.address_city = "Austin"
        property_.address_state = "TX"
        property_.created_at = now - timedelta(days=REPORTED_DAY_COUNT + 3 * index)
        if property_.status is not PropertyStatus.DRAFT:
            property_.published_at = property_.created_at
    await _insert_records(session, agent, *properties.values())
    return properties


async def _insert_records(session: AsyncSession, agent: Agent, *records: Record) -> None:
    for record in records:
        record.agent_id = agent.id
    mark_changed(session, agent, *records)
    session.add_all(records)
    await session.flush()

"""The sitemap: every active property and its agent's profile, split into parts by agent slug."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.models import Agent, Property
from doorfolio.public_pages.queries import IS_AGENT_PUBLIC, IS_PROPERTY_ACTIVE
from doorfolio.public_pages.rendering import templates
from doorfolio.urls import build_profile_url, build_property_url

# With 200 properties each, a part stays well below the protocol's limit of 50,000 URLs.
AGENTS_PER_PART = 100


async def render_root_sitemap(session: AsyncSession, base_url: str) -> str:
    """Return an index of the parts, or the part itself if there is only one."""
    row_index = func.row_number().over(order_by=Agent.slug) - 1
    agents = select(Agent.slug, row_index.label("row_index")).where(IS_AGENT_PUBLIC).subquery()
    query = select(agents.c.slug).where(agents.c.row_index % AGENTS_PER_PART == 0)
    first_slugs = (await session.scalars(query)).all()
    if len(first_slugs) <= 1:
        return await render_sitemap_part(session, base_url, first_agent_slug="")
    part_urls = [f"{base_url}/sitemap-{slug}.xml" for slug in first_slugs]
    return templates.get_template("sitemap_index.xml").render(urls=part_urls)


async def render_sitemap_part(session: AsyncSession, base_url: str, first_agent_slug: str) -> str:
    agents = (
        select(Agent.id, Agent.slug)
        .where(IS_AGENT_PUBLIC, Agent.slug >= first_agent_slug)
        .order_by(Agent.slug)
        .limit(AGENTS_PER_PART)
        .subquery()
    )
    query = select(agents.c.slug, Property.slug).join_from(agents, Property)
    slug_pairs = (await session.execute(query.where(IS_PROPERTY_ACTIVE))).all()
    profile_urls = {build_profile_url(base_url, agent_slug) for agent_slug, _ in slug_pairs}
    property_urls = {build_property_url(base_url, *slug_pair) for slug_pair in slug_pairs}
    return templates.get_template("sitemap.xml").render(urls=sorted(profile_urls | property_urls))

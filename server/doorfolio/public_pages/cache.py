"""An in-process cache of rendered pages.

Every key contains the account's version, read from the database on each request. An edit
therefore shows at once in every process, and nothing is ever invalidated.
"""

from collections.abc import Awaitable, Callable, Hashable
from http import HTTPStatus

from cachetools import LRUCache
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.public_pages.queries import SiteVersion
from doorfolio.public_pages.rendering import RenderedPage
from doorfolio.resources import Resources

MAX_CACHE_BYTES = 24 * 1024 * 1024

page_cache: LRUCache[Hashable, RenderedPage] = LRUCache(
    MAX_CACHE_BYTES, getsizeof=lambda page: len(page.html) + len(page.gzipped_html)
)


async def get_or_render_page(
    resources: Resources,
    site_version: SiteVersion | None,
    render_inputs: Hashable,
    render: Callable[[AsyncSession], Awaitable[RenderedPage]],
) -> RenderedPage:
    """Return the page from the cache or from `render`.

    render_inputs must identify the page within the account, and hold every other request value
    that `render` uses.
    """
    key = (site_version, resources.settings.public_base_url, render_inputs)
    if cached_page := page_cache.get(key):
        return cached_page
    async with resources.session_factory() as session:
        page = await render(session)
    if site_version is not None and page.status_code == HTTPStatus.OK:
        page_cache[key] = page
    return page

from fastapi import APIRouter, Response
from fastapi.responses import PlainTextResponse

from doorfolio.dependencies import AppSettings, DatabaseSession
from doorfolio.public_pages.responses import READ_METHODS
from doorfolio.public_pages.schemas import PathSegment
from doorfolio.public_pages.sitemap import render_root_sitemap, render_sitemap_part

router = APIRouter()


@router.api_route("/robots.txt", methods=READ_METHODS)
async def get_robots_file(settings: AppSettings) -> Response:
    lines = [
        "User-agent: *",
        # A crawler that runs the page's script would otherwise post a view.
        "Disallow: /stats/",
        f"Sitemap: {settings.public_base_url}/sitemap.xml",
    ]
    return PlainTextResponse("\n".join(lines) + "\n")


@router.api_route("/sitemap.xml", methods=READ_METHODS)
async def get_root_sitemap(session: DatabaseSession, settings: AppSettings) -> Response:
    xml = await render_root_sitemap(session, settings.public_base_url)
    return Response(xml, media_type="application/xml")


@router.api_route("/sitemap-{first_agent_slug}.xml", methods=READ_METHODS)
async def get_sitemap_part(
    first_agent_slug: PathSegment, session: DatabaseSession, settings: AppSettings
) -> Response:
    xml = await render_sitemap_part(session, settings.public_base_url, first_agent_slug)
    return Response(xml, media_type="application/xml")

"""Rendering of a template into a complete page in the agent's colors."""

import gzip
from base64 import b64encode
from dataclasses import asdict, dataclass
from hashlib import sha256
from http import HTTPStatus

from jinja2 import Environment, PackageLoader, StrictUndefined

from doorfolio.i18n import get_current_locale, translate
from doorfolio.media.keys import PREVIEW_SIZE
from doorfolio.models import Agent, ThemeMode
from doorfolio.phones import format_phone
from doorfolio.public_pages.assets import SCRIPT, STYLESHEET
from doorfolio.public_pages.metadata import PageMetadata
from doorfolio.public_pages.palette import Palette, build_palette
from doorfolio.public_pages.presenters import build_public_agent, build_whatsapp_url
from doorfolio.public_pages.schemas import ProfileFilter

BRAND_PALETTE = build_palette("#0A6FB0", "#01E8AD", ThemeMode.LIGHT)

templates = Environment(
    loader=PackageLoader("doorfolio.public_pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
templates.globals.update(
    PREVIEW_SIZE=PREVIEW_SIZE,
    ProfileFilter=ProfileFilter,
    build_whatsapp_url=build_whatsapp_url,
    format_phone=format_phone,
    translate=translate,
)


@dataclass(frozen=True)
class RenderedPage:
    status_code: int
    html: bytes
    # Kept with the page, so that a cache hit compresses nothing.
    gzipped_html: bytes
    content_security_policy: str


def render_page(
    template_name: str,
    agent: Agent | None,
    metadata: PageMetadata,
    *,
    status_code: int = HTTPStatus.OK,
    **context: object,
) -> RenderedPage:
    """Render template_name in the current locale. A page with no agent has the brand colors."""
    palette = BRAND_PALETTE
    if agent:
        palette = build_palette(agent.theme_primary, agent.theme_accent, agent.theme_mode)
    stylesheet = _build_theme_rule(palette) + STYLESHEET
    html = templates.get_template(template_name).render(
        agent=build_public_agent(agent) if agent else None,
        metadata=metadata,
        language=get_current_locale(),
        theme_color=palette.primary,
        stylesheet=stylesheet,
        script=SCRIPT,
        **context,
    )
    body = html.encode()
    return RenderedPage(
        status_code, body, gzip.compress(body), _build_content_security_policy(stylesheet)
    )


def _build_theme_rule(palette: Palette) -> str:
    colors = asdict(palette)
    colors.update(colors.pop("neutral"))
    variables = "".join(f"--{name.replace('_', '-')}: {value};" for name, value in colors.items())
    return f":root {{{variables}}}\n"


def _build_content_security_policy(stylesheet: str) -> str:
    directives = [
        "default-src 'none'",
        f"script-src {_build_hash_source(SCRIPT)}",
        f"style-src {_build_hash_source(stylesheet)}",
        "img-src 'self'",
        "font-src 'self'",
        "connect-src 'self'",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
    return "; ".join(directives)


def _build_hash_source(inline_content: str) -> str:
    digest = sha256(inline_content.encode()).digest()
    return f"'sha256-{b64encode(digest).decode()}'"

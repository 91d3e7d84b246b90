"""Addresses of the public pages. The database stores only their slugs."""


def build_profile_url(base_url: str, agent_slug: str) -> str:
    return f"{base_url}/@{agent_slug}"


def build_property_url(base_url: str, agent_slug: str, property_slug: str) -> str:
    return f"{build_profile_url(base_url, agent_slug)}/{property_slug}"

from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_address(request: Request) -> str:
    """Return the caller's IP address or, for IPv6, the network that one subscriber controls."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        # A proxy may forward a name such as "unknown" in place of an address.
        return host
    if isinstance(address, IPv6Address) and address.ipv4_mapped is None:
        return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
    return host


ClientAddress = Annotated[str, Depends(get_client_address)]

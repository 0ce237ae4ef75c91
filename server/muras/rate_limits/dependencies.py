from contextlib import suppress
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from fastapi import Request

from muras.database import DatabaseSession
from muras.rate_limits.limits import RateLimit
from muras.rate_limits.service import count_attempt
from muras.settings import CurrentSettings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(host: str) -> str:
    """An IPv6 subscriber can pick any address of a /64, so the network counts as one client."""
    with suppress(ValueError):
        address = IPv6Address(host)
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return host


async def limit_client_ip(
    request: Request, session: DatabaseSession, settings: CurrentSettings
) -> None:
    """Limit the requests from one IP address to this path.

    Uvicorn takes the address from X-Forwarded-For only when the peer is in TRUSTED_PROXIES.
    """
    limit = RateLimit(request.scope["path"], settings.ip_rate_limit_per_hour, timedelta(hours=1))
    host = request.client.host if request.client else ""
    await count_attempt(session, limit, get_client_network(host))

from contextlib import contextmanager

import httpx2
import pytest

from muras.rate_limits.dependencies import get_client_network
from tests.processes import find_free_port, run_api


@contextmanager
def run_limited_api(environment, **variables):
    port = find_free_port()
    with run_api(port, {**environment, "IP_RATE_LIMIT_PER_HOUR": "1", **variables}):
        yield port


def send_forwarded_request(port, forwarded_for):
    return httpx2.post(
        f"http://127.0.0.1:{port}/auth/code/verify",
        headers={"X-Forwarded-For": forwarded_for},
        json={"email": "visitor@example.org", "code": "000000"},
        timeout=60,
        trust_env=False,
    ).status_code


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_is_its_ipv4_address_or_ipv6_network(host, expected):
    assert get_client_network(host) == expected


def test_limit_holds_across_processes(db, environment):
    with run_limited_api(environment) as first_port, run_limited_api(environment) as second_port:
        assert send_forwarded_request(first_port, "203.0.113.1") == 401
        assert send_forwarded_request(second_port, "203.0.113.1") == 429


def test_client_is_the_address_that_the_trusted_proxy_appended(db, environment):
    with run_limited_api(environment) as port:
        assert send_forwarded_request(port, "203.0.113.1") == 401
        assert send_forwarded_request(port, "203.0.113.2") == 401
        assert send_forwarded_request(port, "203.0.113.3, 203.0.113.1") == 429


def test_forwarded_address_from_an_untrusted_peer_is_ignored(db, environment):
    with run_limited_api(environment, TRUSTED_PROXIES="192.0.2.1") as port:
        assert send_forwarded_request(port, "203.0.113.1") == 401
        assert send_forwarded_request(port, "203.0.113.2") == 429

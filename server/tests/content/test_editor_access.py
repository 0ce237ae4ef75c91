import re
from uuid import UUID

import pytest
from fastapi.routing import iter_route_contexts

from muras.app import create_api
from tests.responses import get_error

EDITOR_ROUTES = [
    (method, route.path)
    for route in iter_route_contexts(create_api().routes)
    if route.path.startswith("/editor")
    for method in route.methods
]


def fill_path(path):
    return re.sub(r"\{.+?\}", str(UUID(int=0)), path)


def test_route_table_includes_the_editor_routes():
    assert ("PUT", "/editor/venues/{id}") in EDITOR_ROUTES


@pytest.mark.parametrize(("method", "path"), EDITOR_ROUTES)
def test_editor_route_refuses_a_guest(client, method, path):
    assert get_error(client.request(method, fill_path(path))) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), EDITOR_ROUTES)
def test_editor_route_refuses_a_visitor(client, visitor_headers, method, path):
    response = client.request(method, fill_path(path), headers=visitor_headers)

    assert get_error(response) == (403, "forbidden")

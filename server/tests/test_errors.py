import json

import pytest
from fastapi.testclient import TestClient

from muras.app import create_app
from muras.database import DatabaseSession
from muras.error_handling import STATUS_CODES
from muras.errors import ErrorCode
from muras.tours.models import Tour
from tests.factories.venues import build_venue_body
from tests.processes import find_free_port
from tests.responses import get_error, list_field_errors

OVERSIZED_BODY = b" " * (1024 * 1024 + 1)


@pytest.fixture
def post_content(client, editor_headers):
    headers = {**editor_headers, "Content-Type": "application/json"}
    return lambda content: client.post("/editor/venues", content=content, headers=headers)


def test_every_error_code_has_a_status():
    assert set(STATUS_CODES) == set(ErrorCode)


def test_unknown_path_is_not_found(client):
    assert get_error(client.get("/nowhere")) == (404, "not_found")


def test_wrong_method_is_not_allowed(client):
    assert get_error(client.delete("/venues")) == (405, "method_not_allowed")


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[]", b"", b"[" * 5000], ids=range(5))
def test_malformed_body_is_invalid_input(post_content, content):
    assert get_error(post_content(content)) == (422, "invalid_input")


def test_lone_surrogate_is_refused(post_content):
    content = json.dumps(build_venue_body(name={"ru": "\ud800"}))

    assert list_field_errors(post_content(content)) == [("name.ru", "invalid_format")]


def test_body_with_a_declared_length_over_the_limit_is_refused(post_content):
    assert get_error(post_content(OVERSIZED_BODY)) == (413, "payload_too_large")


def test_chunked_body_over_the_limit_is_refused(post_content):
    assert get_error(post_content(iter([OVERSIZED_BODY]))) == (413, "payload_too_large")


@pytest.mark.parametrize("path", ["/health", "/venues", "/events"])
def test_unreachable_database_answers_503(settings, path):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/muras"

    with TestClient(
        create_app(settings.model_copy(update={"database_url": database_url}))
    ) as client:
        assert get_error(client.get(path)) == (503, "service_unavailable")


def test_failed_commit_is_reported_instead_of_success(settings):
    app = create_app(settings)

    @app.post("/incomplete-tour")
    async def add_incomplete_tour(session: DatabaseSession):
        session.add(Tour())

    with TestClient(app) as client:
        assert get_error(client.post("/incomplete-tour")) == (500, "internal_error")

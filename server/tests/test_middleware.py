from fastapi.testclient import TestClient
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from muras.app import create_app

ORIGIN_HEADERS = {"Origin": "https://a.example"}


def test_request_log_has_the_response_id_and_no_query_or_token(client):
    with capture_logs([merge_contextvars]) as entries:
        response = client.get(
            "/events?lat=42.878&lon=74.604", headers={"Authorization": "Bearer x"}
        )

    [entry] = [entry for entry in entries if entry["event"] == "request"]
    del entry["duration_ms"]
    assert entry == {
        "event": "request",
        "log_level": "info",
        "request_id": response.headers["x-request-id"],
        "method": "GET",
        "path": "/events",
        "status": 200,
    }


def test_no_origin_is_allowed_by_default(client):
    response = client.get("/health", headers=ORIGIN_HEADERS)

    assert "access-control-allow-origin" not in response.headers


def test_configured_origin_can_read_an_error(settings):
    app = create_app(settings.model_copy(update={"cors_origins": ["https://a.example"]}))

    response = TestClient(app).get("/nowhere", headers=ORIGIN_HEADERS)

    assert response.headers["access-control-allow-origin"] == "https://a.example"

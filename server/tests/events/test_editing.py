from uuid import uuid4

import pytest

from tests.factories.events import build_event_body
from tests.responses import list_field_errors


@pytest.fixture
def post_event(client, venue, editor_headers):
    return lambda **fields: client.post(
        "/editor/events", json=build_event_body(venue, **fields), headers=editor_headers
    )


@pytest.fixture
def copy_event(client, editor_headers):
    return lambda source, *start_times: client.post(
        f"/editor/events/{source.json()['id']}/copies",
        json={"startTimes": start_times},
        headers=editor_headers,
    )


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"title": {"en": "Concert"}}, ("title.ru", "required")),
        ({"title": {"en": "Concert"}, "status": "cancelled"}, ("title.ru", "required")),
        ({"startsAt": "2099-01-16T18:30:00"}, ("startsAt", "invalid_format")),
        ({"startsAt": "20990116"}, ("startsAt", "invalid_format")),
        ({"startsAt": 2099}, ("startsAt", "invalid_format")),
        ({"startsAt": "0001-01-01T00:00:00+06:00"}, ("startsAt", "out_of_range")),
        ({"endsAt": "2099-01-16T12:30:00Z"}, ("endsAt", "ends_before_start")),
        ({"priceKgs": 300}, ("priceKgs", "invalid_value")),
        ({"isFree": False, "priceKgs": -1}, ("priceKgs", "out_of_range")),
        ({"ticketUrl": "ftp://example.org"}, ("ticketUrl", "invalid_format")),
        ({"venueId": str(uuid4())}, ("venueId", "not_found")),
        ({"posterKey": "f" * 32}, ("posterKey", "not_found")),
    ],
)
def test_invalid_event_is_refused_naming_the_field(post_event, fields, expected):
    assert list_field_errors(post_event(**fields)) == [expected]


def test_paid_event_needs_no_price(post_event):
    assert post_event(isFree=False).json()["priceKgs"] is None


def test_copies_keep_the_duration_and_status(post_event, copy_event):
    response = copy_event(post_event(), "2099-01-30T10:00:00Z", "2099-01-23T18:30:00+06:00")

    copies = [
        (item["startsAt"], item["endsAt"], item["status"]) for item in response.json()["items"]
    ]
    assert copies == [
        ("2099-01-23T12:30:00Z", "2099-01-23T14:00:00Z", "published"),
        ("2099-01-30T10:00:00Z", "2099-01-30T11:30:00Z", "published"),
    ]


def test_repeated_copy_request_adds_nothing(post_event, copy_event):
    source = post_event()
    copy_event(source, "2099-01-30T10:00:00Z")

    assert copy_event(source, "2099-01-30T16:00:00+06:00").json()["items"] == []


def test_copy_of_a_cancelled_event_is_a_draft(post_event, copy_event):
    response = copy_event(post_event(status="cancelled"), "2099-01-30T10:00:00Z")

    assert response.json()["items"][0]["status"] == "draft"


def test_copy_that_would_end_after_the_last_year_is_refused(post_event, copy_event):
    response = copy_event(post_event(), "2200-12-31T23:30:00Z")

    assert list_field_errors(response) == [("startTimes", "out_of_range")]

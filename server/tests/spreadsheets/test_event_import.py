from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select

from muras.events.models import Event
from tests.factories.venues import create_venue
from tests.spreadsheets.files import EVENT_HEADER, build_csv, build_xlsx, get_counts, list_errors

pytestmark = pytest.mark.usefixtures("venue")

START = datetime(2027, 1, 16, 12, 30, tzinfo=UTC)


def build_row(venue="Исторический музей", start="2027-01-16 18:30", end="2027-12-31", price="да,"):
    return f"{venue},Вечер комуза,concert,{start},{end},{price}"


def test_times_are_read_as_bishkek_time(import_file, db):
    import_file("events", build_csv(EVENT_HEADER, build_row()))

    assert db.scalars(select(Event)).one().starts_at == START


def test_csv_from_russian_excel_gives_the_same_event_as_the_clean_file(import_file):
    import_file("events", build_csv(EVENT_HEADER, build_row(price="false,1500")))
    row = "Исторический музей;Вечер комуза;Концерт;16.01.2027 18:30;31.12.2027;ЛОЖЬ;1 500,00"

    report = import_file(
        "events", build_csv(EVENT_HEADER.replace(",", ";"), row, encoding="cp1251")
    )

    assert get_counts(report) == (0, 0, 1)


def test_xlsx_date_cells_give_the_same_event_as_the_clean_file(import_file):
    import_file("events", build_csv(EVENT_HEADER, build_row()))
    start = datetime.fromisoformat("2027-01-16 18:29:59.999")
    row = ["Исторический музей", "Вечер комуза", "concert", start, date(2027, 12, 31), True]

    assert get_counts(import_file("events", build_xlsx(EVENT_HEADER.split(","), row))) == (0, 0, 1)


def test_same_title_at_another_start_is_a_new_event(import_file):
    import_file("events", build_csv(EVENT_HEADER, build_row()))

    report = import_file("events", build_csv(EVENT_HEADER, build_row(start="2027-01-17 18:30")))

    assert get_counts(report) == (1, 0, 0)


@pytest.mark.parametrize("reference", ["{id}", "History Museum", "тарых музейи"])
def test_venue_is_found_by_id_or_by_a_name_in_any_language(import_file, db, venue, reference):
    import_file("events", build_csv(EVENT_HEADER, build_row(venue=reference.format(id=venue.id))))

    assert db.scalars(select(Event)).one().venue_id == venue.id


def test_unknown_venue_is_refused(import_file):
    report = import_file("events", build_csv(EVENT_HEADER, build_row(venue="Исторический")))

    assert list_errors(report) == [(2, "venue", "unknown_venue")]


def test_venue_name_that_two_venues_share_is_refused(import_file, db):
    create_venue(db, region="talas")

    report = import_file("events", build_csv(EVENT_HEADER, build_row()))

    assert list_errors(report) == [(2, "venue", "ambiguous_venue")]


def test_end_before_the_start_is_refused(import_file):
    report = import_file("events", build_csv(EVENT_HEADER, build_row(end="2027-01-16 17:00")))

    assert list_errors(report) == [(2, "ends_at", "ends_before_start")]


@pytest.mark.parametrize(("start", "end"), [("2/3/2027", "12/31/2027"), ("3/2/27", "31/12/27")])
def test_dates_with_slashes_follow_the_order_that_the_file_shows(import_file, db, start, end):
    import_file("events", build_csv(EVENT_HEADER, build_row(start=f"{start} 12:00", end=end)))

    assert db.scalars(select(Event)).one().starts_at == datetime(2027, 2, 3, 6, tzinfo=UTC)


def test_date_whose_order_the_file_does_not_show_is_refused(import_file):
    report = import_file("events", build_csv(EVENT_HEADER, build_row(start="02/03/2027 12:00")))

    assert list_errors(report) == [(2, "starts_at", "ambiguous_date")]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [(",500", (False, 500)), (",0", (True, None)), ("да,0", (True, None)), ("нет,", (False, None))],
)
def test_price_and_is_free_complete_each_other(import_file, db, cells, expected):
    import_file("events", build_csv(EVENT_HEADER, build_row(price=cells)))

    event = db.scalars(select(Event)).one()
    assert (event.is_free, event.price_kgs) == expected


def test_event_with_neither_is_free_nor_a_price_is_refused(import_file):
    report = import_file("events", build_csv(EVENT_HEADER, build_row(price=",")))

    assert list_errors(report) == [(2, "is_free", "required")]


def test_free_event_with_a_price_is_refused(import_file):
    report = import_file("events", build_csv(EVENT_HEADER, build_row(price="да,500")))

    assert list_errors(report) == [(2, "price_kgs", "invalid_value")]

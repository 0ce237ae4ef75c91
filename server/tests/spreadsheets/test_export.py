import csv
import io
from datetime import UTC, datetime

import pytest
from openpyxl import load_workbook

from tests.factories.events import create_event
from tests.factories.rows import build_text
from tests.factories.venues import build_venue_body, create_venue
from tests.spreadsheets.files import build_xlsx, get_counts, list_errors, save_workbook

FORMATS = ["xlsx", "csv"]


def read_csv_rows(response):
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


def read_first_xlsx_row(response):
    header, row = load_workbook(io.BytesIO(response.content)).active[1:2]
    return {title.value: cell for title, cell in zip(header, row, strict=True)}


@pytest.mark.parametrize("file_format", FORMATS)
def test_importing_a_venue_export_changes_nothing(download_file, import_file, db, file_format):
    create_venue(db, name=build_text("=1+1", "'=A1", "@home"), phone="+996 312 000000")
    create_venue(db, name=build_text("Кто?где", "#N/A", "007"), search_aliases=["a|b", "c; d"])
    create_venue(db, lat=42.877723456789126, hours=build_text('1; "2",\r\n3\x0b', "и\u0306"))
    create_venue(db, name=build_text(en="_x000D_ _x005F_"), status="draft")
    create_venue(db)

    report = import_file("venues", download_file("venues/export", file_format).content)

    assert (get_counts(report), report["errors"], report["ignoredColumns"]) == ((0, 0, 5), [], [])


@pytest.mark.parametrize("file_format", FORMATS)
def test_importing_an_event_export_changes_nothing(download_file, import_file, db, file_format):
    same_name_venue, _ = create_venue(db), create_venue(db)
    theater = create_venue(db, name=build_text("-Театр-"))
    create_event(db, same_name_venue, starts_at=datetime(2027, 1, 16, 16, tzinfo=UTC), age_limit=0)
    create_event(db, theater, starts_at=datetime(2027, 1, 16, 9, 5, 7, 800_000, tzinfo=UTC))
    create_event(db, theater, is_free=False, price_kgs=1500, status="cancelled")

    report = import_file("events", download_file("events/export", file_format).content)

    assert (get_counts(report), report["errors"]) == ((0, 0, 3), [])


def test_export_is_stale_after_someone_else_edits_a_venue(
    download_file, import_file, client, editor_headers, db
):
    venue = create_venue(db)
    content = download_file("venues/export", "xlsx").content
    body = build_venue_body(phone="0312 626105", version=1)
    client.put(f"/editor/venues/{venue.id}", json=body, headers=editor_headers)

    report = import_file("venues", content)

    assert list_errors(report) == [(2, "version", "stale_version")]
    assert venue.phone == "0312 626105"


def test_xlsx_stores_text_that_resembles_a_formula_as_text(download_file, db):
    create_venue(db, name=build_text("=1+1"), phone="+996 312 000000")

    cells = read_first_xlsx_row(download_file("venues/export", "xlsx"))

    assert (cells["name_ru"].value, cells["name_ru"].data_type) == ("=1+1", "s")
    assert (cells["phone"].value, cells["phone"].number_format) == ("+996 312 000000", "@")


def test_csv_escapes_text_that_resembles_a_formula(download_file, db):
    create_venue(db, name=build_text("=1+1", "-1", "@SUM(A1)"), phone="+996 312 000000")

    [row] = read_csv_rows(download_file("venues/export", "csv"))

    assert (row["name_ru"], row["name_ky"], row["name_en"]) == ("'=1+1", "'-1", "'@SUM(A1)")
    assert row["phone"] == "'+996 312 000000"


def test_csv_escapes_text_that_resembles_a_number_or_date(download_file, db):
    create_venue(db, phone="0312626105", hours=build_text("9-18", "9:00", "9 to 6"))
    [row] = read_csv_rows(download_file("venues/export", "csv"))
    assert (row["hours_ru"], row["hours_ky"], row["hours_en"]) == ("'9-18", "'9:00", "9 to 6")
    assert (row["phone"], row["lat"], row["version"]) == ("'0312626105", "42.8777", "1")


def test_csv_export_saved_as_xlsx_changes_nothing(download_file, import_file, db):
    create_venue(db, name=build_text("=1+1", "'=A1", "007"), phone="+996 312 000000")
    [row] = read_csv_rows(download_file("venues/export", "csv"))
    report = import_file("venues", build_xlsx(list(row), list(row.values())))
    assert (get_counts(report), report["errors"]) == ((0, 0, 1), [])


def test_event_export_shows_the_venue_name_and_bishkek_time(download_file, db):
    create_event(db, create_venue(db), starts_at=datetime(2027, 1, 16, 12, 30, tzinfo=UTC))

    cells = read_first_xlsx_row(download_file("events/export", "xlsx"))

    assert cells["venue"].value == "Исторический музей"
    assert cells["starts_at"].value.isoformat() == "2027-01-16T18:30:00"


def test_export_is_sent_as_a_named_file(download_file):
    headers = download_file("venues/export", "csv").headers

    assert headers["content-type"] == "text/csv; charset=utf-8"
    assert headers["content-disposition"] == 'attachment; filename="muras-venues.csv"'


def test_template_holds_the_header_alone(download_file, db):
    create_event(db, create_venue(db))

    assert download_file("events/template", "csv").content.decode("utf-8-sig") == (
        "id,version,venue,title_ru,title_ky,title_en,category,starts_at,ends_at,is_free,price_kgs,"
        "age_limit,ticket_url,description_ru,description_ky,description_en,status\r\n"
    )


def test_filled_in_template_imports(download_file, import_file):
    workbook = load_workbook(io.BytesIO(download_file("venues/template", "xlsx").content))
    workbook.active.append([None, None, "Музей", None, None, "museum", "talas", 42.52, 72.24])

    assert get_counts(import_file("venues", save_workbook(workbook))) == (1, 0, 0)

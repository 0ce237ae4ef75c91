import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from sqlalchemy import select

from muras.venues.models import Venue
from tests.factories.venues import create_venue
from tests.responses import get_error
from tests.spreadsheets.files import (
    VENUE_HEADER,
    build_csv,
    build_workbook,
    build_xlsx,
    get_counts,
    list_errors,
    save_workbook,
)

ROW = "Музей,museum,bishkek,42.8777,74.6038"
HEADER_CELLS = ["name_ru", "type", "region", "lat", "lon"]
ROW_CELLS = ["Музей", "museum", "bishkek", 42.8777, 74.6038]
RUSSIAN_EXCEL_LINES = ["name_ru;type;region;lat;lon", "Музей;Музей;Бишкек;42,8777;74,6038"]

EQUIVALENT_FILES = {
    "Russian Excel": build_csv(*RUSSIAN_EXCEL_LINES, encoding="cp1251"),
    "byte order mark": build_csv(VENUE_HEADER, ROW, encoding="utf-8-sig"),
    "UTF-16 with tabs": f"{VENUE_HEADER}\n{ROW}".replace(",", "\t").encode("utf-16"),
    "separator line": build_csv("sep=;", *RUSSIAN_EXCEL_LINES),
    "title and empty rows": build_csv("Музеи, 2027", "", VENUE_HEADER, ",,,,", " ", ROW, ""),
    "header spelling": build_csv('"Name RU", TYPE, Region ,Lat,Lon,', f"{ROW},"),
    "decomposed letters": build_csv(VENUE_HEADER, ROW.replace("й", "и\u0306")),
    "XLSX": build_xlsx(HEADER_CELLS, ROW_CELLS),
    "XLSX with margins": build_xlsx(["Музеи"], [], [None, *HEADER_CELLS], [], [None, *ROW_CELLS]),
}


def build_zip(name, content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return output.getvalue()


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_variant_gives_the_same_record_as_the_clean_file(import_file, variant):
    import_file("venues", build_csv(VENUE_HEADER, ROW))

    report = import_file("venues", EQUIVALENT_FILES[variant])

    assert (get_counts(report), report["ignoredColumns"]) == ((0, 0, 1), [])


def test_kyrgyz_letters_lost_in_windows_1251_are_refused_with_advice(import_file):
    text = f"{VENUE_HEADER},name_ky\nУзген,monument,osh_region,40.77,73.3,Өзгөн"

    report = import_file("venues", text.encode("cp1251", errors="replace"))

    assert list_errors(report) == [(2, "name_ky", "lost_characters")]
    assert report["errors"][0]["value"] == "?зг?н"
    assert "XLSX or UTF-8" in report["errors"][0]["message"]


def test_question_marks_in_a_windows_1251_title_are_accepted(import_file, db):
    row = "Что? Где? Когда?,creative_space,bishkek,42.87,74.6"

    import_file("venues", build_csv(VENUE_HEADER, row, encoding="cp1251"))

    assert db.scalars(select(Venue)).one().name["ru"] == "Что? Где? Когда?"


@pytest.mark.parametrize("name", ["№1", "Я", "ө", "«»", "🏛"])
def test_short_utf_8_file_keeps_its_text(import_file, db, name):
    venue = create_venue(db)
    import_file("venues", build_csv("id,name_ru", f"{venue.id},{name}"))
    assert venue.name["ru"] == name


@pytest.mark.parametrize("encoding", ["utf-8", "cp1251"])
def test_cyrillic_text_after_a_long_ascii_prefix_is_kept(import_file, db, encoding):
    empty_rows = ["," * 100] * 3000
    import_file("venues", build_csv(VENUE_HEADER, *empty_rows, ROW, encoding=encoding))
    assert db.scalars(select(Venue)).one().name["ru"] == "Музей"


@pytest.mark.parametrize(
    "content",
    [
        build_csv(VENUE_HEADER, ROW, encoding="cp866"),
        build_csv(VENUE_HEADER, ROW, encoding="mac-cyrillic"),
        build_csv(VENUE_HEADER, ROW).decode("cp1251").encode(),
    ],
    ids=["MS-DOS", "Macintosh", "UTF-8 opened as Windows-1251"],
)
def test_text_in_the_wrong_encoding_is_refused(import_file, content):
    assert list_errors(import_file("venues", content)) == [(2, "name_ru", "lost_characters")]


def test_unquoted_separator_in_a_value_is_refused(import_file):
    report = import_file("venues", build_csv(VENUE_HEADER, "Музей,museum,bishkek,42,87,74,6"))

    assert list_errors(report) == [(2, None, "extra_cells")]


def test_values_under_no_header_are_reported_by_column_letter(import_file):
    report = import_file("venues", build_xlsx(HEADER_CELLS, [*ROW_CELLS, None, "проверить"]))

    assert report["ignoredColumns"] == ["G"]


def test_sheet_of_notes_before_the_table_is_skipped(import_file):
    workbook = build_workbook(HEADER_CELLS, ROW_CELLS)
    workbook.create_sheet("Примечания", 0).append(["Заполнить до пятницы"])

    assert get_counts(import_file("venues", save_workbook(workbook))) == (1, 0, 0)


def test_workbook_with_records_on_two_sheets_is_refused(upload_file):
    workbook = build_workbook(HEADER_CELLS, ROW_CELLS)
    workbook.copy_worksheet(workbook.active)

    response = upload_file("venues", save_workbook(workbook))

    assert get_error(response) == (422, "invalid_spreadsheet")


UNREADABLE_FILES = {
    "empty": b"",
    "no header": build_csv(ROW),
    "repeated column": build_csv(f"{VENUE_HEADER},LAT", f"{ROW},41"),
    "unclosed quote": build_csv(VENUE_HEADER, f'"{ROW}', ROW),
    "truncated UTF-8": build_csv("id,name_ru", "1,Музей")[:-1],
    "truncated XLSX": build_xlsx(HEADER_CELLS, ROW_CELLS)[:2000],
    "other archive": build_zip("word/document.xml", "<document/>"),
}


@pytest.mark.parametrize("fault", UNREADABLE_FILES)
def test_unreadable_file_is_refused(upload_file, fault):
    response = upload_file("venues", UNREADABLE_FILES[fault])

    assert get_error(response) == (422, "invalid_spreadsheet")


def test_legacy_xls_is_refused_as_an_unsupported_type(upload_file):
    response = upload_file("venues", b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(512))

    assert get_error(response) == (415, "unsupported_media_type")


def test_file_over_ten_megabytes_is_refused(upload_file):
    response = upload_file("venues", b"a" * (10 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_file_with_twenty_thousand_rows_is_read(import_file):
    report = import_file("venues", build_csv("id,type", *["1,museum"] * 20_000))

    assert report["errorCount"] == 20_000


def test_file_over_twenty_thousand_rows_is_refused(upload_file):
    response = upload_file("venues", build_csv(VENUE_HEADER, *[ROW] * 20_001))

    assert get_error(response) == (413, "payload_too_large")


def test_workbook_that_unpacks_beyond_the_limit_is_refused(upload_file):
    response = upload_file("venues", build_zip("xl/sharedStrings.xml", bytes(65 * 1024 * 1024)))

    assert get_error(response) == (413, "payload_too_large")

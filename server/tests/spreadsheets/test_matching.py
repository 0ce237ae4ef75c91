import pytest

from tests.factories.rows import build_text
from tests.factories.venues import create_venue
from tests.spreadsheets.files import VENUE_HEADER, build_csv, get_counts, list_errors

MUSEUM = "Исторический музей,museum,bishkek,42.8777,74.6038"


def test_second_import_of_a_file_changes_nothing(import_file):
    content = build_csv(VENUE_HEADER, MUSEUM)
    import_file("venues", content)

    assert get_counts(import_file("venues", content)) == (0, 0, 1)


def test_row_with_an_id_can_rename_its_venue(import_file, db):
    venue = create_venue(db)

    report = import_file("venues", build_csv("id,name_ru", f"{venue.id},Музей истории"))

    assert (get_counts(report), venue.name["ru"]) == ((0, 1, 0), "Музей истории")


def test_name_matches_whatever_its_case_and_spacing(import_file, db):
    create_venue(db)

    report = import_file("venues", build_csv("name_ru,region", "исторический\xa0 МУЗЕЙ,Бишкек"))

    assert get_counts(report) == (0, 1, 0)


def test_same_name_in_another_region_is_a_new_venue(import_file, db):
    create_venue(db, region="talas")

    assert get_counts(import_file("venues", build_csv(VENUE_HEADER, MUSEUM))) == (1, 0, 0)


@pytest.mark.parametrize("record_id", ["17", "6f1c2d3e-0000-4000-8000-000000000001"])
def test_unknown_id_is_refused(import_file, record_id):
    report = import_file("venues", build_csv(f"id,{VENUE_HEADER}", f"{record_id},{MUSEUM}"))

    assert list_errors(report) == [(2, "id", "unknown_id")]


def test_name_that_two_venues_share_is_refused(import_file, db):
    create_venue(db)
    create_venue(db)

    report = import_file("venues", build_csv(VENUE_HEADER, MUSEUM))

    assert list_errors(report) == [(2, "name_ru", "ambiguous_match")]


def test_repeated_new_row_is_refused(import_file):
    report = import_file("venues", build_csv(VENUE_HEADER, MUSEUM, MUSEUM))

    assert list_errors(report) == [(3, "name_ru", "duplicate_row")]


def test_repeated_id_is_refused(import_file, db):
    venue = create_venue(db)

    report = import_file("venues", build_csv("id,type", f"{venue.id},gallery", f"{venue.id},театр"))

    assert list_errors(report) == [(3, "id", "duplicate_row")]


def test_new_row_cannot_take_the_name_that_another_row_gives_its_venue(import_file, db):
    venue = create_venue(db, name=build_text("Старое название"))

    report = import_file(
        "venues", build_csv(f"id,{VENUE_HEADER}", f",{MUSEUM}", f"{venue.id},{MUSEUM}")
    )

    assert list_errors(report) == [(2, "name_ru", "duplicate_row")]


def test_second_import_of_an_edited_export_is_not_stale(import_file, db):
    content = build_csv("id,version,type", f"{create_venue(db).id},1,gallery")
    import_file("venues", content)

    assert get_counts(import_file("venues", content)) == (0, 0, 1)


def test_file_with_neither_id_nor_the_key_columns_is_refused(upload_file):
    response = upload_file("venues", build_csv("name_ru,type", "Музей,museum"))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_spreadsheet")
    assert response.json()["message"] == "The header needs id, or name_ru, region; it lacks region"

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, text

from muras.content.models import AuditEntry
from muras.venues.models import Venue
from tests.factories.events import create_event
from tests.factories.rows import build_text, count_rows
from tests.factories.venues import create_venue
from tests.spreadsheets.files import VENUE_HEADER, build_csv, get_counts, list_errors

MINARET = "Минарет,monument,osh_region,40.7686,73.2986"


def build_numbered_venues(count):
    return build_csv(VENUE_HEADER, *(f"Музей {index},museum,chuy,42,74" for index in range(count)))


def test_new_row_becomes_a_draft(import_file, db):
    report = import_file("venues", build_csv(VENUE_HEADER, MINARET))

    venue = db.scalars(select(Venue)).one()
    assert report["isApplied"] is True
    assert (venue.name["ru"], venue.type, venue.region) == ("Минарет", "monument", "osh_region")
    assert (venue.lat, venue.lon, venue.status) == (40.7686, 73.2986, "draft")


def test_published_row_is_found_by_visitors(import_file, client):
    import_file("venues", build_csv(f"{VENUE_HEADER},status", f"{MINARET},Опубликовано"))

    items = client.get("/venues/search", params={"q": "minaret"}).json()["items"]
    assert [item["name"]["ru"] for item in items] == ["Минарет"]


def test_dry_run_reports_the_changes_and_saves_nothing(import_file, db):
    venue = create_venue(db)
    content = build_csv(VENUE_HEADER, MINARET, "Исторический музей,gallery,bishkek,42.8777,74.6038")

    report = import_file("venues", content, dryRun=True)

    assert report["isApplied"] is False
    assert report["changes"] == [
        {"row": 2, "action": "create", "title": "Минарет", "columns": []},
        {"row": 3, "action": "update", "title": "Исторический музей", "columns": ["type"]},
    ]
    assert (count_rows(db, Venue), venue.type) == (1, "museum")


def test_one_bad_row_keeps_every_row_from_being_saved(import_file, db):
    report = import_file("venues", build_csv(VENUE_HEADER, MINARET, "Театр,цирк,chuy,42,74"))

    assert report["isApplied"] is False
    assert count_rows(db, Venue) == 0


def test_database_failure_in_a_late_batch_undoes_the_earlier_batches(upload_file, db):
    db.execute(text("ALTER TABLE venues ADD CONSTRAINT fault CHECK (name->>'ru' <> 'Музей 599')"))
    db.commit()
    try:
        response = upload_file("venues", build_numbered_venues(600))
    finally:
        db.execute(text("ALTER TABLE venues DROP CONSTRAINT fault"))
        db.commit()

    assert (response.status_code, count_rows(db, Venue)) == (500, 0)


def test_error_names_its_row_column_and_value(import_file):
    report = import_file("venues", build_csv("Список", VENUE_HEADER, "", "Музей,museum,chuy,4x,74"))

    assert report["errors"] == [
        {
            "row": 4,
            "column": "lat",
            "code": "invalid_number",
            "message": "Expected a number without units",
            "value": "4x",
        }
    ]


def test_every_error_of_a_row_is_reported(import_file):
    report = import_file(
        "venues", build_csv(f"{VENUE_HEADER},website", ",цирк,chuy,50,,ftp://a.kg")
    )

    assert sorted(list_errors(report)) == [
        (2, "lat", "out_of_range"),
        (2, "lon", "required"),
        (2, "name_ru", "required"),
        (2, "type", "unknown_choice"),
        (2, "website", "invalid_format"),
    ]


def test_overlong_translation_is_reported_in_its_own_column(import_file):
    report = import_file("venues", build_csv(f"{VENUE_HEADER},name_ky", f"{MINARET},{'ы' * 201}"))

    assert list_errors(report) == [(2, "name_ky", "too_long")]


def test_swapped_coordinates_are_refused(import_file):
    report = import_file("venues", build_csv(VENUE_HEADER, "Музей,museum,bishkek,74.6,42.9"))

    assert list_errors(report) == [(2, "lat", "swapped_coordinates")]


def test_absent_columns_keep_their_fields(import_file, db):
    venue = create_venue(db, phone="0312 626105", photo_keys=["a" * 32])

    import_file("venues", build_csv("id,name_en", f"{venue.id},State Museum"))

    assert venue.name == build_text("Исторический музей", "Тарых музейи", "State Museum")
    assert (venue.phone, venue.photo_keys, venue.status) == ("0312 626105", ["a" * 32], "published")


def test_blank_cells_clear_optional_fields(import_file, db):
    venue = create_venue(db, phone="0312 626105", search_aliases=["ГИМ"])

    import_file("venues", build_csv("id,name_en,phone,search_aliases", f"{venue.id},,,"))

    assert (venue.name["en"], venue.phone, venue.search_aliases) == ("", None, [])


def test_cells_missing_from_a_truncated_row_clear_nothing(import_file, db):
    venue = create_venue(db, phone="0312 626105")

    import_file("venues", build_csv("id,type,phone", f"{venue.id},gallery"))

    assert (venue.type, venue.phone) == ("gallery", "0312 626105")


def test_blank_status_keeps_a_venue_published(import_file, db):
    venue = create_venue(db)

    import_file("venues", build_csv("id,type,status", f"{venue.id},gallery,"))

    assert (venue.type, venue.status) == ("gallery", "published")


@pytest.mark.parametrize("column", ["lat", "type", "name_ru"])
def test_required_field_cannot_be_cleared(import_file, db, column):
    venue = create_venue(db)

    report = import_file("venues", build_csv(f"id,{column}", f"{venue.id},"))

    assert list_errors(report) == [(2, column, "required")]


def test_unknown_column_is_reported_and_ignored(import_file):
    report = import_file("venues", build_csv(f"{VENUE_HEADER},Директор", f"{MINARET},Асанов"))

    assert (report["isApplied"], report["ignoredColumns"]) == (True, ["Директор"])


def test_update_advances_the_version_and_names_the_editor(import_file, db, editor):
    venue = create_venue(db)

    import_file("venues", build_csv("id,version,type", f"{venue.id},1,gallery"))

    entry = db.scalars(select(AuditEntry)).one()
    assert (venue.version, entry.editor_id, entry.changed_fields) == (2, editor.id, ["type"])


def test_unpublishing_a_venue_with_upcoming_events_is_refused(import_file, db):
    venue = create_venue(db)
    create_event(db, venue)

    report = import_file("venues", build_csv("id,status", f"{venue.id},unpublished"))

    assert list_errors(report) == [(2, "status", "venue_has_events")]
    assert (get_counts(report), venue.status) == ((0, 0, 0), "published")


def test_confirmation_unpublishes_a_venue_with_upcoming_events(import_file, db):
    venue = create_venue(db)
    create_event(db, venue)

    import_file("venues", build_csv("id,status", f"{venue.id},unpublished"), confirmUnpublish=True)

    assert venue.status == "unpublished"


def test_simultaneous_imports_of_one_file_create_each_venue_once(upload_file, db):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(upload_file, ["venues"] * 2, [build_numbered_venues(300)] * 2)

    assert sorted(response.json()["createdCount"] for response in responses) == [0, 300]
    assert count_rows(db, Venue) == 300


def test_query_count_does_not_grow_with_each_row(import_file, record_queries):
    with record_queries() as queries:
        import_file("venues", build_numbered_venues(600))

    assert len(queries) < 25


def test_report_lists_a_thousand_changes_and_counts_them_all(import_file):
    report = import_file("venues", build_numbered_venues(1001), dryRun=True)

    assert (len(report["changes"]), report["createdCount"]) == (1000, 1001)

from muras.venues.models import Venue
from tests.factories.rows import count_rows
from tests.factories.venues import create_venue
from tests.processes import find_free_port, run_command
from tests.spreadsheets.files import VENUE_HEADER, build_csv


def write_venue_file(directory, row="Музей,museum,talas,42.52,72.24"):
    path = directory / "venues.csv"
    path.write_bytes(build_csv(VENUE_HEADER, row))
    return path


def test_import_saves_the_rows_while_redis_is_down(environment, db, tmp_path):
    without_redis = {**environment, "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}"}
    path = tmp_path / "venues.csv"
    path.write_bytes(build_csv(f"{VENUE_HEADER},status", "Музей,museum,talas,42.5,72.2,published"))

    result = run_command(without_redis, "import", "venues", path)

    assert (result.returncode, count_rows(db, Venue)) == (0, 1)


def test_dry_run_prints_the_report_and_saves_nothing(environment, db, tmp_path):
    result = run_command(environment, "import", "venues", write_venue_file(tmp_path), "--dry-run")

    assert result.stdout.splitlines() == [
        "Row 2: create 'Музей'",
        "New: 1, changed: 0, unchanged: 0, errors: 0. Nothing was saved.",
    ]
    assert (result.returncode, count_rows(db, Venue)) == (0, 0)


def test_failed_import_names_the_cell_and_exits_with_one(environment, db, tmp_path):
    path = write_venue_file(tmp_path, "Музей,museum,talas,74.6,42.9")

    result = run_command(environment, "import", "venues", path)

    assert result.returncode == 1
    assert "Error in row 2, column lat, value '74.6': lat and lon are swapped" in result.stdout


def test_exported_file_imports_as_unchanged(environment, db, tmp_path):
    create_venue(db)
    run_command(environment, "export", "venues", tmp_path / "venues.XLSX")

    result = run_command(environment, "import", "venues", tmp_path / "venues.XLSX")

    assert result.stdout == "New: 0, changed: 0, unchanged: 1, errors: 0. Saved.\n"


def test_export_to_an_unknown_extension_is_refused(environment, tmp_path):
    result = run_command(environment, "export", "venues", tmp_path / "venues.pdf")

    assert result.returncode == 1
    assert result.stderr.startswith("The file name must end in .xlsx or .csv")

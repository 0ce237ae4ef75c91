import io
from zipfile import ZipFile

import pytest

from tests.spreadsheets.files import build_xlsx, list_errors

UNCALCULATED_CELL = b'<c r="B3"><f>C3</f><v /></c>'


def build_formula_file(venue):
    """openpyxl saves a formula without calculating it."""
    return build_xlsx(["id", "name_en"], [], [str(venue.id), "=C3"])


def add_formula_result(content, result):
    calculated_cell = f'<c r="B3" t="str"><f>C3</f><v>{result}</v></c>'.encode()
    output = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w") as target:
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(UNCALCULATED_CELL, calculated_cell))
    return output.getvalue()


@pytest.mark.parametrize("result", ["State Museum", ""])
def test_formula_is_read_as_its_saved_result(import_file, venue, result):
    import_file("venues", add_formula_result(build_formula_file(venue), result))
    assert venue.name["en"] == result


def test_formula_without_a_saved_result_is_refused(import_file, venue):
    report = import_file("venues", build_formula_file(venue))
    assert list_errors(report) == [(3, "name_en", "formula_error")]

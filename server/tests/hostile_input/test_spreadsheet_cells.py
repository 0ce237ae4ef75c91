import csv
import io

import pytest

from tests.factories.events import create_event
from tests.factories.venues import create_venue
from tests.hostile_input.operations import encode_value
from tests.hostile_input.values import HOSTILE_VALUES


def build_file(header, row):
    output = io.StringIO()
    csv.writer(output).writerows([header, row])
    return encode_value(output.getvalue())


@pytest.mark.parametrize("kind", ["venues", "events"])
def test_no_hostile_value_in_any_column_causes_a_server_error(client, db, editor_headers, kind):
    create_event(db, create_venue(db))
    path = f"/editor/spreadsheets/{kind}"
    export = client.get(f"{path}/export?format=csv", headers=editor_headers)
    lines = export.content.decode("utf-8-sig").splitlines()
    [row] = csv.DictReader(lines, dialect=csv.Sniffer().sniff(lines[0]))
    # With no version, a saved change does not make the next file stale.
    del row["version"]

    def import_cell(column, value):
        cells = {**row, column: value}
        files = {"file": build_file(cells.keys(), cells.values())}
        return client.post(f"{path}/import", files=files, headers=editor_headers)

    assert import_cell("status", "published").json()["unchangedCount"] == 1
    failures = [
        (column, ascii(value)[:60])
        for column in [*row, "version"]
        for value in HOSTILE_VALUES
        if import_cell(column, value).is_server_error
    ]
    assert failures == []

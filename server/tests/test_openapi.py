import json

from muras.app import create_api
from muras.cli import OPENAPI_PATH


def test_openapi_file_is_current():
    committed = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))

    assert committed == create_api().openapi(), "Run `npm run generate:api`"


def test_schema_names_are_plain_identifiers():
    names = create_api().openapi()["components"]["schemas"]

    assert [name for name in names if "-" in name or "__" in name or name.endswith("_")] == []

"""Builds a request for any operation of the OpenAPI file, and replaces any part of it."""

import json
import re
from dataclasses import dataclass
from urllib.parse import quote

from muras.cli import OPENAPI_PATH
from tests.factories.media import build_jpeg

DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return self.definition["operationId"]


OPERATIONS = [
    Operation(method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


def build_request(operation, headers, values):
    """Give every parameter and field its valid value. An `id` is named by its collection."""

    def get_value(name):
        key = re.search(r"(\w+)/{id}", operation.path)[1] if name == "id" else name
        return values.get(f"{operation}.{name}") or values[key]

    request = {"headers": {"Authorization": headers.get("Authorization")}, "path": {}, "query": {}}
    for parameter in operation.definition.get("parameters", []):
        request[parameter["in"]][parameter["name"]] = get_value(parameter["name"])
    for media_type, body in operation.definition.get("requestBody", {}).get("content", {}).items():
        schema = DOCUMENT["components"]["schemas"][body["schema"]["$ref"].split("/")[-1]]
        fields = {name: get_value(name) for name in schema["properties"] if name != "file"}
        request["json" if media_type == "application/json" else "form"] = fields
    if "form" in request:
        csv = b"name_ru,type,region,lat,lon\nBurana,monument,chuy,42.7,75.2"
        request["form"]["file"] = build_jpeg() if operation.path == "/media" else csv
    return request


def list_locations(value, location=()):
    """Yield the path to each parameter, to the body, and to everything nested in the body."""
    if len(location) > 1 or location == ("json",):
        yield location
    if isinstance(value, dict | list | tuple):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            yield from list_locations(child, (*location, key))


def replace_value(container, location, value):
    if not location:
        return value
    copy = dict(container) if isinstance(container, dict) else list(container)
    copy[location[0]] = replace_value(container[location[0]], location[1:], value)
    return copy


def encode_value(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def encode_url_part(value):
    # The HTTP client refuses a URL of more than 64 KB.
    return quote(encode_value(value)[:5000], safe="")


def send_request(client, operation, request):
    path = operation.path.format_map({k: encode_url_part(v) for k, v in request["path"].items()})
    query = [f"{k}={encode_url_part(v)}" for k, v in request["query"].items() if v is not None]
    options = {"headers": {"Content-Type": "application/json"}, "follow_redirects": False}
    if "json" in request:
        options["content"] = json.dumps(request["json"])
    if "form" in request:
        options["headers"] = {}
        options["files"] = {
            name: ("upload" if name == "file" else None, encode_value(value))
            for name, value in request["form"].items()
        }
    if authorization := request["headers"]["Authorization"]:
        token = encode_url_part(authorization).removeprefix("Bearer%20")
        options["headers"]["Authorization"] = f"Bearer {token}"
    return client.request(operation.method, f"{path}?{'&'.join(query)}", **options)

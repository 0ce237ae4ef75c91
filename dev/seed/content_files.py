from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

CONTENT_DIRECTORY = Path(__file__).parent / "content"

ItemT = TypeVar("ItemT")


def read_items(pattern: str, list_type: type[list[ItemT]]) -> list[ItemT]:
    """Validate and concatenate the JSON arrays of the content files that match `pattern`."""
    adapter = TypeAdapter(list_type)
    paths = sorted(CONTENT_DIRECTORY.glob(pattern))
    return [item for path in paths for item in adapter.validate_json(path.read_bytes())]

from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

# The `{id}` of a route's path, whatever the function calls it.
PathId = Annotated[UUID, Path(alias="id")]

NewRecordId = Annotated[
    UUID | None,
    Query(
        alias="recordId",
        description="The new record's id. Repeating it answers 409 instead of creating a copy.",
    ),
]

from typing import Annotated
from uuid import UUID

from fastapi import Path

# The `{id}` of a route's path, whatever the function calls it.
PathId = Annotated[UUID, Path(alias="id")]

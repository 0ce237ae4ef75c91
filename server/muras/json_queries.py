"""Queries for the busiest reads. PostgreSQL returns JSON text, which Pydantic validates.

That takes far less Python time than decoding the columns one by one.
"""

from collections.abc import Mapping
from typing import Generic, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import Select, SelectBase, Text, cast, func, make_url, select

from muras.database import DRIVER_URL
from muras.reader import Reader

DIALECT = make_url(DRIVER_URL).get_dialect()()

ResultT = TypeVar("ResultT")


def select_as_json(statement: SelectBase) -> Select[str]:
    """Return each row as a JSON object."""
    return select(cast(func.to_json(statement.subquery().table_valued()), Text))


def select_as_json_array(statement: SelectBase) -> Select[str]:
    """Return the rows, in their order, as one JSON array, or null if there are none."""
    return select(cast(func.json_agg(statement.subquery().table_valued()), Text))


class JsonQuery(Generic[ResultT]):
    """A statement that selects one JSON value, compiled once.

    Its parameters go straight to psycopg, so it cannot have an expanding `IN` or a JSONB parameter.
    """

    def __init__(self, statement: Select[str], result_type: type[ResultT]) -> None:
        compiled = statement.compile(dialect=DIALECT)
        self._sql = compiled.string
        self._constants = {
            name: value for name, value in compiled.params.items() if value is not None
        }
        self._adapter = TypeAdapter(result_type)

    async def fetch(self, reader: Reader, parameters: Mapping[str, object]) -> ResultT | None:
        values = {**self._constants, **parameters}
        result = await reader.run(lambda connection: connection.exec_driver_sql(self._sql, values))
        json_text = result.scalar()
        return None if json_text is None else self._adapter.validate_json(json_text)

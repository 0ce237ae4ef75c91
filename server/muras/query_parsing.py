"""Query parameters for the busiest routes.

With `Annotated[Model, Query()]`, FastAPI inspects the type of every field on every request, which
takes a third of the time of an events page. These routes hand the parameters to Pydantic instead.
"""

from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic import ValidationError

from muras.schemas import Schema

QueryT = TypeVar("QueryT", bound=Schema)


def parse_query(request: Request, query_type: type[QueryT]) -> QueryT:
    try:
        return query_type.model_validate(dict(request.query_params))
    except ValidationError as error:
        errors = [{**item, "loc": ("query", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from None


def describe_query(query_type: type[Schema]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls `parse_query`."""
    model_schema = query_type.model_json_schema(ref_template=REF_TEMPLATE)
    required_names = model_schema.get("required", [])
    return {
        "parameters": [
            {
                "name": name,
                "in": "query",
                "required": name in required_names,
                "description": schema.get("description"),
                "schema": schema,
            }
            for name, schema in model_schema["properties"].items()
        ]
    }

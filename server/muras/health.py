from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select

from muras.database import ReadConnection
from muras.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(connection: ReadConnection, response: Response) -> Health:
    """Answer 200 while PostgreSQL does. Visitors can use the API without Redis."""
    await connection.execute(select(1))
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")

from typing import Literal

from fastapi import APIRouter, Request, Response
from sqlalchemy import select

from muras.database import get_reader
from muras.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(request: Request, response: Response) -> Health:
    """Answer 200 while PostgreSQL does. Visitors can use the API without Redis."""
    await get_reader(request).execute(select(1))
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")

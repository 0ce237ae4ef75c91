from fastapi import APIRouter, Request

from muras.database import get_reader
from muras.parameters import PathId
from muras.tours.queries import fetch_tour
from muras.tours.schemas import Tour

router = APIRouter(prefix="/tours", tags=["tours"])


@router.get("/{id}")
async def get_tour(tour_id: PathId, request: Request) -> Tour:
    return await fetch_tour(get_reader(request), tour_id)

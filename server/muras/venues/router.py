from fastapi import APIRouter, Request, Response

from muras.database import get_reader
from muras.parameters import PathId
from muras.query_parsing import describe_query, parse_query
from muras.venues.catalog import Catalog
from muras.venues.catalog_cache import CatalogCache
from muras.venues.queries import fetch_venue
from muras.venues.schemas import Venue, VenuePage, VenueSearchQuery

router = APIRouter(prefix="/venues", tags=["venues"])


async def get_catalog(request: Request) -> Catalog:
    cache: CatalogCache = request.app.state.catalog_cache
    return await cache.get_catalog()


@router.get("", response_model=VenuePage)
async def list_venues(request: Request) -> Response:
    """The whole published catalog. Answers 304 when If-None-Match holds its ETag."""
    body = (await get_catalog(request)).body
    headers = {"ETag": body.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(body.gzip, headers=headers, media_type="application/json")
    return Response(body.build_json(), headers=headers, media_type="application/json")


@router.get("/search", openapi_extra=describe_query(VenueSearchQuery))
async def search_venues(request: Request) -> VenuePage:
    """Published venues whose names or aliases match every word of `q`, best match first."""
    query = parse_query(request, VenueSearchQuery)
    catalog = await get_catalog(request)
    return VenuePage(items=catalog.search_venues(query), next_cursor=None)


@router.get("/{id}")
async def get_venue(venue_id: PathId, request: Request) -> Venue:
    return await fetch_venue(get_reader(request), venue_id)

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.types import ASGIApp

from muras.body_limit import BodyLimitMiddleware
from muras.database import open_database
from muras.error_handling import add_error_handler
from muras.errors import ErrorResponse
from muras.logs import RequestLogMiddleware, configure_logging
from muras.realtime.endpoint import ChangeStreamMiddleware
from muras.realtime.lifespan import run_realtime
from muras.routers import ROUTERS
from muras.settings import Settings, load_settings
from muras.venues.catalog_cache import CatalogCache

# At the default of 700, the objects of concurrent requests reach the oldest generation, whose
# collections then stop the process for 0.1 s every few seconds.
GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with open_database(settings) as database, run_realtime(app, settings.redis_url):
        app.state.database = database
        app.state.catalog_cache = CatalogCache(database.reader)
        yield


def create_api() -> FastAPI:
    """Return the routes alone, which is enough to describe them in OpenAPI."""
    app = FastAPI(
        title="Muras",
        version="1.0.0",
        lifespan=run_services,
        docs_url=None,
        redoc_url=None,
        # Spans and exception events would carry query strings and field values.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The server failed"},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    add_error_handler(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Content-Disposition", "ETag", "Retry-After", "X-Request-Id"],
        )
    return app


def create_app_from_environment() -> ASGIApp:
    """Build the app in each of Uvicorn's processes."""
    configure_logging()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return ChangeStreamMiddleware(create_app(load_settings(Settings)))

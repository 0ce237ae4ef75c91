from muras import health
from muras.accounts.auth_router import router as auth_router
from muras.media.router import router as media_router
from muras.realtime.router import router as realtime_router

# Routes are matched in order, so the most requested come first.
ROUTERS = [
    health.router,
    media_router,
    auth_router,
    realtime_router,
]

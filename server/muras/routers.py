from muras import health
from muras.realtime.router import router as realtime_router

# Routes are matched in order, so the most requested come first.
ROUTERS = [
    health.router,
    realtime_router,
]

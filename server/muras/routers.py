from muras import health
from muras.accounts.auth_router import router as auth_router
from muras.accounts.router import router as account_router
from muras.articles.router import router as articles_router
from muras.content.router import router as content_router
from muras.downloads.router import router as downloads_router
from muras.events.router import router as events_router
from muras.favorites.router import router as favorites_router
from muras.media.router import router as media_router
from muras.pages.router import router as pages_router
from muras.reviews.moderation_router import router as moderation_router
from muras.reviews.router import router as reviews_router
from muras.spreadsheets.router import router as spreadsheets_router
from muras.tours.router import router as tours_router
from muras.venues.router import router as venues_router

# Routes are matched in order, so the most requested come first.
ROUTERS = [
    venues_router,
    events_router,
    reviews_router,
    health.router,
    media_router,
    auth_router,
    account_router,
    favorites_router,
    tours_router,
    articles_router,
    downloads_router,
    moderation_router,
    content_router,
    spreadsheets_router,
    pages_router,
]

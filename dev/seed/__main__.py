"""Adds the demo content that the database lacks. Settings come from the environment."""

import asyncio
import sys

from dev.seed.accounts import add_accounts
from dev.seed.articles import add_articles
from dev.seed.events import add_events, reschedule_past_events
from dev.seed.images import ImageLoader
from dev.seed.reviews import add_reviews
from dev.seed.tours import add_tours
from dev.seed.venues import add_venues
from muras.clock import get_current_time
from muras.command_transaction import begin_transaction
from muras.errors import ApplicationError, StartupError
from muras.settings import Settings, load_settings


async def seed_database() -> None:
    settings = load_settings(Settings)
    now = get_current_time()
    async with begin_transaction(settings) as session:
        images = ImageLoader(session, settings.media_directory)
        await add_venues(session, images)
        await add_tours(session, images)
        await add_articles(session, images)
        await reschedule_past_events(session, now)
        await add_events(session, images, now)
        users_by_email = await add_accounts(session, now)
        await add_reviews(session, images, users_by_email, now)


if __name__ == "__main__":
    try:
        asyncio.run(seed_database())
    except (StartupError, ApplicationError) as error:
        sys.exit(str(error))

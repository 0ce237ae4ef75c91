from importlib import import_module

from alembic import context

from muras.migration import SERVER_DIRECTORY, open_connection
from muras.orm import Base
from muras.settings import DatabaseSettings, load_settings

for models_path in SERVER_DIRECTORY.glob("muras/*/models.py"):
    import_module(f"muras.{models_path.parent.name}.models")

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with open_connection(database_url) as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

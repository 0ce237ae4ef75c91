"""An index for the editor's counts and filters of events"""

from alembic import op

revision = "0004"
down_revision = "0003"

INDEX_NAME = "ix_events_missing_languages_status"


def upgrade() -> None:
    op.create_index(op.f(INDEX_NAME), "events", ["missing_languages", "status"])


def downgrade() -> None:
    op.drop_index(op.f(INDEX_NAME), "events")

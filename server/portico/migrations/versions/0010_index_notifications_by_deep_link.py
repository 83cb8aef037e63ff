"""Index notifications by deep link"""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(op.f("ix_notifications_deep_link"), "notifications", ["deep_link"], unique=False)

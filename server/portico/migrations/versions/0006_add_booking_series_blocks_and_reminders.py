"""Add booking series, blocks and reminders"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "booking_reminders",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_reminders_booking_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("booking_id", "room_id", "start", name=op.f("pk_booking_reminders")),
    )
    op.add_column("bookings", sa.Column("series_id", sa.Uuid(), nullable=True))
    op.add_column(
        "rooms", sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False)
    )
    op.drop_constraint("ex_bookings_no_overlap", "bookings")
    op.execute(
        """
        ALTER TABLE bookings ADD CONSTRAINT ex_bookings_no_overlap
        EXCLUDE USING gist (tstzrange(start, "end") WITH &&, room_id WITH =) WHERE (status <> 'cancelled')
        """
    )

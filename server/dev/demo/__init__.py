"""A fictional center, dated from the day on which it is created."""

from sqlalchemy import delete

from dev.demo.activity import seed_activity
from dev.demo.billing import seed_invoices
from dev.demo.bookings import load_photo, seed_bookings
from dev.demo.center import create_center
from dev.demo.chats import seed_chats
from dev.demo.companies import seed_companies
from dev.demo.context import DemoContext
from dev.demo.credit import seed_credit
from dev.demo.guests import seed_guests
from dev.demo.help import seed_help
from dev.demo.mail import seed_mail
from dev.demo.members import seed_members
from dev.demo.payments import seed_stalled_payment
from dev.demo.phone_messages import seed_phone_messages
from dev.demo.usage import seed_usage
from portico.models.center import CENTER_ID, Center
from portico.models.notification import Notification
from portico.services.common import photos
from portico.services.common.runtime import Runtime

SEED_STEPS = (
    seed_members,
    seed_companies,
    seed_bookings,
    seed_phone_messages,
    seed_mail,
    seed_guests,
    seed_invoices,
    seed_credit,
    seed_stalled_payment,
    seed_usage,
    seed_activity,
    seed_chats,
    seed_help,
)


async def seed_demo_center(runtime: Runtime) -> None:
    """Do nothing if the database already has a center."""
    async with runtime.begin_transaction() as db:
        if await db.get(Center, CENTER_ID):
            return
        context = DemoContext(db=db, center=await create_center(db), now=runtime.adapters.clock())
        await photos.replace_photo(db, owner=context.center, renditions=await load_photo("logo.png"))
        for seed_step in SEED_STEPS:
            await seed_step(context)
        # The steps replay history through the services; nobody should be notified of it now.
        await db.execute(delete(Notification))

from dev.demo.context import DemoContext
from dev.demo.mail import seed_mail
from dev.demo.phone_messages import seed_calls


async def seed_inbox(context: DemoContext) -> None:
    await seed_calls(context)
    await seed_mail(context)

from dev.demo.calls import seed_calls
from dev.demo.context import DemoContext
from dev.demo.mail import seed_mail


async def seed_inbox(context: DemoContext) -> None:
    await seed_calls(context)
    await seed_mail(context)

from dev.demo.context import DemoContext


async def seed_chats(context: DemoContext) -> None:
    """The demo center has no chats."""

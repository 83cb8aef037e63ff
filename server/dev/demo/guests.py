from dev.demo.context import DemoContext


async def seed_guests(context: DemoContext) -> None:
    """The demo center has no guests."""

from tests.support.responses import fetch_items


async def list_actions(client, path):
    return [event["action"] for event in await fetch_items(client, path)]

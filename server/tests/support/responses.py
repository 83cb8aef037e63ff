import logging


async def fetch_items(client, path):
    return (await client.get(path)).json()["items"]


def get_error(response):
    return response.status_code, response.json()["code"]


def list_logged_errors(caplog):
    """A task that fails after the commit shows only in the log."""
    return [record.getMessage() for record in caplog.records if record.levelno >= logging.ERROR]

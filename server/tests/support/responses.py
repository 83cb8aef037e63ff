import logging

import httpx


async def fetch_items(client, path):
    return (await client.get(path)).json()["items"]


async def fetch_all_items(client, path):
    page = (await client.get(path)).raise_for_status().json()
    if page["nextCursor"] is None:
        return page["items"]
    next_path = httpx.URL(path).copy_set_param("cursor", page["nextCursor"])
    return page["items"] + await fetch_all_items(client, next_path)


def get_error(response):
    return response.status_code, response.json()["code"]


def list_logged_errors(caplog):
    """A task that fails after the commit shows only in the log."""
    return [record.getMessage() for record in caplog.records if record.levelno >= logging.ERROR]

import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter for the `uvicorn.access` logger. A query string can hold search text, and a cursor a name."""
    if isinstance(record.args, tuple):
        client_address, method, target, *other_arguments = record.args
        record.args = (client_address, method, str(target).partition("?")[0], *other_arguments)
    return True

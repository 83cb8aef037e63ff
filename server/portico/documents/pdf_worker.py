"""Renders PDFs in a child process. In a thread, rendering holds the GIL and slows every request.

A pipe replaces ProcessPoolExecutor, whose workers outlive a server that a signal terminates.
"""

import asyncio
import multiprocessing
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from functools import cache
from multiprocessing.connection import Connection

from portico.core.errors import UnavailableError
from portico.documents.invoice_pdf import render_invoice_pdf
from portico.documents.invoice_sections import InvoiceDocument

PROCESS_NAME = "pdf_worker"
# One thread uses the pipe, so each response belongs to the preceding request.
PIPE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix=PROCESS_NAME)


class PdfUnavailableError(UnavailableError):
    code = "pdf_unavailable"


async def render_document(document: InvoiceDocument) -> bytes:
    """Raises PdfUnavailableError if the worker exits. The next call starts another."""
    return await asyncio.get_running_loop().run_in_executor(PIPE_EXECUTOR, send_render_request, document)


def send_render_request(document: InvoiceDocument) -> bytes:
    connection = connect_worker()
    try:
        connection.send(document)
        return connection.recv_bytes()
    except (EOFError, OSError) as error:
        connect_worker.cache_clear()
        raise PdfUnavailableError(f"the worker exited before it rendered {document.file_name}") from error


@cache
def connect_worker() -> Connection:
    """Start the worker on the first call."""
    context = multiprocessing.get_context("spawn")
    connection, worker_connection = context.Pipe()
    with worker_connection:
        context.Process(
            name=PROCESS_NAME, target=serve_requests, args=[worker_connection], daemon=True
        ).start()
    return connection


def serve_requests(connection: Connection) -> None:
    """Runs in the worker until the server's end of `connection` closes."""
    # A terminal sends SIGINT to the whole process group, while the server is still finishing its tasks.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    with suppress(EOFError, ConnectionError):
        while True:
            connection.send_bytes(render_invoice_pdf(connection.recv()))

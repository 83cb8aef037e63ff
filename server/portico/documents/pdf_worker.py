"""Renders PDFs in a child process. In a thread, rendering holds the GIL and slows every request.

A pipe replaces ProcessPoolExecutor, whose workers outlive a server that a signal terminates.
"""

import asyncio
import multiprocessing
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from multiprocessing.connection import Connection

from portico.core.contract import ErrorCode
from portico.core.errors import UnavailableError
from portico.documents.pdf_pages import render_pdf
from portico.documents.shared_sections import PdfDocument

PROCESS_NAME = "pdf_worker"


class PdfUnavailableError(UnavailableError):
    code = ErrorCode.PDF_UNAVAILABLE


class PdfWorker:
    """The server's end of the child process, which starts with the first document."""

    def __init__(self) -> None:
        # One thread uses the pipe, so each response belongs to the preceding request.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix=PROCESS_NAME)
        self._connection: Connection | None = None

    async def render_document(self, document: PdfDocument) -> bytes:
        """Raise PdfUnavailableError if the process exits. The next call starts another."""
        return await asyncio.get_running_loop().run_in_executor(self._executor, self._send_request, document)

    def _send_request(self, document: PdfDocument) -> bytes:
        if self._connection is None:
            self._connection = start_process()
        try:
            self._connection.send(document)
            return self._connection.recv_bytes()
        except (EOFError, OSError) as error:
            self._connection = None
            raise PdfUnavailableError(f"the worker exited before it rendered {document.file_name}") from error


def start_process() -> Connection:
    context = multiprocessing.get_context("spawn")
    connection, worker_connection = context.Pipe()
    with worker_connection:
        context.Process(
            name=PROCESS_NAME, target=serve_requests, args=[worker_connection], daemon=True
        ).start()
    return connection


def serve_requests(connection: Connection) -> None:
    """Run in the worker until the server's end of `connection` closes."""
    # A terminal sends SIGINT to the whole process group, while the server is still finishing its tasks.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    with suppress(EOFError, ConnectionError):
        while True:
            connection.send_bytes(render_pdf(connection.recv()))

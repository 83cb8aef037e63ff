from collections.abc import Callable, Coroutine, Mapping
from contextlib import AbstractAsyncContextManager
from datetime import datetime
from typing import Any, Protocol

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from portico.adapters import Adapters
from portico.adapters.events import EventPublisher
from portico.core import database
from portico.core.settings import Settings
from portico.core.tasks import TaskRunner
from portico.documents.pdf_worker import PdfWorker
from portico.models.notification import Medium

RUNTIME_KEY = "runtime"


class OutboxConsumer(Protocol):
    def start_draining(self, runtime: "Runtime") -> None:
        """Deliver the due notifications of one medium in the background."""


class Runtime:
    """The resources of one worker. A function that opens its own transactions takes it in place of `db`."""

    def __init__(
        self,
        settings: Settings,
        adapters: Adapters,
        publisher: EventPublisher,
        outbox_consumers: Mapping[Medium, OutboxConsumer],
    ) -> None:
        self.settings = settings
        self.adapters = adapters
        self.publisher = publisher
        self.tasks = TaskRunner()
        self.email_failed_at: datetime | None = None
        self.pdf_worker = PdfWorker()
        self.engine = database.create_engine(settings.database_url)
        self._outbox_consumers = outbox_consumers
        self._session_factory = async_sessionmaker(self.engine, info={RUNTIME_KEY: self})
        self._autocommit_session_factory = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT"), info={RUNTIME_KEY: self}
        )

    def begin_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        return database.begin_transaction(self._session_factory)

    def begin_reading(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Omit BEGIN and COMMIT. Under READ COMMITTED, each statement has its own snapshot either way."""
        return database.begin_transaction(self._autocommit_session_factory)

    def start_delivery(self, medium: Medium) -> None:
        self._outbox_consumers[medium].start_draining(self)

    async def close(self) -> None:
        await self.tasks.stop_tasks()
        await self.engine.dispose()


def get_runtime(db: AsyncSession) -> Runtime:
    runtime: Runtime = db.info[RUNTIME_KEY]
    return runtime


def start_after_commit(db: AsyncSession, task: Callable[[Runtime], Coroutine[Any, Any, None]]) -> None:
    """Start `task` in the background once `db` commits; the response does not wait for it."""
    runtime = get_runtime(db)
    database.call_after_commit(db, lambda: runtime.tasks.start_task(task(runtime)))


def start_delivery_after_commit(db: AsyncSession, medium: Medium) -> None:
    runtime = get_runtime(db)
    database.call_after_commit(db, lambda: runtime.start_delivery(medium))

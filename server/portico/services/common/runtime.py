from collections.abc import Callable, Coroutine
from contextlib import AbstractAsyncContextManager
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from portico.adapters import Adapters
from portico.adapters.events import EventPublisher
from portico.core import database
from portico.core.settings import Settings
from portico.core.tasks import TaskRunner

RUNTIME_KEY = "runtime"


class Runtime:
    """The resources of one worker. Services that manage their own transactions take it in place of `db`."""

    def __init__(self, settings: Settings, adapters: Adapters, publisher: EventPublisher) -> None:
        self.settings = settings
        self.adapters = adapters
        self.publisher = publisher
        self.tasks = TaskRunner()
        self.engine = database.create_engine(settings.database_url)
        self._session_factory = async_sessionmaker(
            self.engine, expire_on_commit=False, info={RUNTIME_KEY: self}
        )

    def begin_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        return database.begin_transaction(self._session_factory)

    async def close(self) -> None:
        await self.tasks.stop_tasks()
        await self.engine.dispose()


def start_after_commit(db: AsyncSession, task: Callable[[Runtime], Coroutine[Any, Any, None]]) -> None:
    """Start `task` in the background once `db` commits; the response does not wait for it."""
    runtime: Runtime = db.info[RUNTIME_KEY]
    database.call_after_commit(db, lambda: runtime.tasks.start_task(task(runtime)))

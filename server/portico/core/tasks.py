import asyncio
import logging
from collections.abc import Coroutine
from typing import Any

SHUTDOWN_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


class TaskRunner:
    """Runs work that outlives a request. A failed task is logged and affects nothing else."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start_task(self, coroutine: Coroutine[Any, Any, None], *, name: str | None = None) -> None:
        task = asyncio.create_task(coroutine, name=name)
        self._tasks.add(task)
        task.add_done_callback(self._remove_task)

    def get_task_names(self) -> set[str]:
        return {task.get_name() for task in self._tasks}

    async def wait_until_idle(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)

    async def stop_tasks(self) -> None:
        """Wait up to SHUTDOWN_TIMEOUT_SECONDS, then cancel the remaining tasks."""
        try:
            await asyncio.wait_for(self.wait_until_idle(), SHUTDOWN_TIMEOUT_SECONDS)
        except TimeoutError:
            for task in self._tasks:
                task.cancel()
            await self.wait_until_idle()

    def _remove_task(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and task.exception():
            logger.error("Background task failed: %s", task.get_name(), exc_info=task.exception())

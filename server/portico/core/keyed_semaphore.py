import asyncio
from collections.abc import Hashable
from weakref import WeakValueDictionary


class KeyedSemaphore:
    """One semaphore per key, which exists only while a task holds it or waits for it."""

    def __init__(self, limit: int) -> None:
        self._limit = limit
        self._semaphores: WeakValueDictionary[Hashable, asyncio.Semaphore] = WeakValueDictionary()

    def get_semaphore(self, key: Hashable) -> asyncio.Semaphore:
        return self._semaphores.setdefault(key, asyncio.Semaphore(self._limit))

from datetime import datetime

from portico.core.clock import Clock, get_system_time


def create_shifted_clock(start_time: datetime) -> Clock:
    """Create a clock that starts at `start_time` and advances in real time."""
    offset = start_time - get_system_time()
    return lambda: get_system_time() + offset

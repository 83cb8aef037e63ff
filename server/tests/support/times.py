from datetime import datetime
from zoneinfo import ZoneInfo

CENTER_ZONE = ZoneInfo("America/New_York")
START_TIME = datetime(2027, 1, 20, 12, tzinfo=CENTER_ZONE)
TOMORROW = "2027-01-21"


def build_instant(day, wall_time):
    return datetime.fromisoformat(f"{day}T{wall_time}").replace(tzinfo=CENTER_ZONE)

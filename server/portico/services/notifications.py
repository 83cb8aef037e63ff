from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.member import Member
from portico.models.notification import Notification
from portico.services.notification_delivery import deliver_due_notifications
from portico.services.runtime import start_after_commit


def queue_email(db: AsyncSession, *, member: Member, subject: str, body: str, now: datetime) -> None:
    db.add(Notification(member_id=member.id, title=subject, body=body, next_attempt_at=now))
    start_after_commit(db, deliver_due_notifications)

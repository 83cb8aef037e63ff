from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.mail_notice import MailNotice
from portico.models.phone_message import PhoneMessage
from portico.services.common import events, photos
from portico.services.inbox import call_instructions


async def erase_member_notices(db: AsyncSession, *, member_id: UUID) -> None:
    """Delete the member's calls, call instructions, mail and its photos. Usage entries stay for billing."""
    await call_instructions.delete_instructions(db, member_id=member_id)
    await db.execute(delete(PhoneMessage).where(PhoneMessage.member_id == member_id))
    notices = await db.execute(
        delete(MailNotice)
        .where(MailNotice.member_id == member_id)
        .returning(MailNotice.photo_id, MailNotice.scan_photo_ids)
    )
    photo_ids = [photo_id for notice in notices for photo_id in (notice.photo_id, *notice.scan_photo_ids)]
    await photos.delete_photos(db, photo_ids=photo_ids)
    events.publish_change(db, "phone-message", member_id=member_id)
    events.publish_change(db, "mail-notice", member_id=member_id)

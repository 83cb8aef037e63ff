from dataclasses import replace
from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters import Adapters
from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent
from portico.core.images import Renditions
from portico.models.center import Center
from portico.schemas.accounts.center import CenterResponse
from portico.services.audit import audit_log
from portico.services.common import events, locks, photos
from portico.services.common.actor import Actor
from portico.services.common.center import build_center_response


async def set_logo(
    db: AsyncSession, *, actor: Actor, renditions: Renditions | None, adapters: Adapters
) -> CenterResponse:
    """Replace the logo, or remove it if `renditions` is None."""
    center = await locks.lock_center(db)
    await photos.replace_photo(db, owner=center, renditions=renditions)
    action = AuditAction.CENTER_LOGO_CHANGED if renditions else AuditAction.CENTER_LOGO_REMOVED
    await audit_log.add_event(db, actor, action, center)
    events.publish_event(db, ChangeEvent.CENTER, channels=[events.CENTER_CHANNEL])
    return build_center_response(actor=replace(actor, center=center), adapters=adapters)


async def get_logo(db: AsyncSession, *, photo_id: UUID, size: photos.PhotoSize) -> bytes:
    access_rule = exists().where(Center.photo_id == photo_id)
    return await photos.get_photo_content(db, photo_id=photo_id, size=size, access_rule=access_rule)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.idempotency import Idempotency
from portico.api.common.photos import PhotoId, PhotoResponse
from portico.models.mail_notice import MailNotice
from portico.schemas.inbox.mail_notices import MailActionRequest, MailNoticePage, MailNoticeResponse
from portico.services.common.photos import PhotoSize
from portico.services.inbox import mail_actions, mail_notices, mail_photos, mail_queries

router = APIRouter(prefix="/mail-notices", tags=["Inbox"])

MailNoticeId = Annotated[UUID, Path(alias="mailNoticeId")]


async def lock_own_notice(notice_id: MailNoticeId, db: Database, actor: CurrentActor) -> MailNotice:
    return await mail_queries.get_notice(db, notice_id=notice_id, owner_id=actor.member.id, for_update=True)


LockedOwnNotice = Annotated[MailNotice, Depends(lock_own_notice)]


@router.get("")
async def list_mail_notices(db: Database, actor: CurrentActor, cursor: Cursor = None) -> MailNoticePage:
    return await mail_queries.list_own_notices(db, member_id=actor.member.id, cursor=cursor)


@router.get("/{mailNoticeId}")
async def get_mail_notice(notice_id: MailNoticeId, db: Database, actor: CurrentActor) -> MailNoticeResponse:
    notice = await mail_queries.get_notice(db, notice_id=notice_id, owner_id=actor.member.id)
    return MailNoticeResponse.model_validate(notice)


@router.post("/{mailNoticeId}/read")
async def mark_mail_notice_read(notice: LockedOwnNotice, db: Database) -> MailNoticeResponse:
    mail_notices.mark_read(db, notice=notice)
    return MailNoticeResponse.model_validate(notice)


@router.get("/{mailNoticeId}/photos/{photoId}", response_class=PhotoResponse)
async def get_mail_photo(
    notice_id: MailNoticeId, photo_id: PhotoId, db: Database, actor: CurrentActor, size: PhotoSize = "full"
) -> PhotoResponse:
    content = await mail_photos.get_photo(db, actor=actor, notice_id=notice_id, photo_id=photo_id, size=size)
    return PhotoResponse(content)


@router.post("/{mailNoticeId}/request", status_code=201)
async def create_mail_request(
    notice: LockedOwnNotice,
    body: MailActionRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> MailNoticeResponse:
    mail_actions.create_request(db, actor=actor, notice=notice, request=body)
    return idempotency.store_response(MailNoticeResponse.model_validate(notice))


@router.delete("/{mailNoticeId}/request")
async def withdraw_mail_request(notice: LockedOwnNotice, db: Database) -> MailNoticeResponse:
    await mail_actions.withdraw_request(db, notice=notice)
    return MailNoticeResponse.model_validate(notice)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from portico.api.common.dependencies import CurrentActor, Cursor, Database, SearchQuery
from portico.api.common.idempotency import Idempotency
from portico.api.common.photos import MAX_PHOTO_BYTES, PhotoId, PhotoUpload
from portico.api.inbox.mail_notices import MailNoticeId
from portico.models.mail_notice import MailNotice, MailStatus
from portico.schemas.inbox.mail_notices import (
    DeskMailNotice,
    DeskMailNoticePage,
    MailCompletionRequest,
    MailNoticeRequest,
    MailNoticeResponse,
)
from portico.services.inbox import mail_actions, mail_notices, mail_photos, mail_queries
from portico.services.inbox.mail_queries import MailFilter

router = APIRouter(prefix="/mail-notices")


async def lock_notice(notice_id: MailNoticeId, db: Database) -> MailNotice:
    return await mail_queries.get_notice(db, notice_id=notice_id, for_update=True)


LockedNotice = Annotated[MailNotice, Depends(lock_notice)]


@router.get("")
async def list_desk_mail_notices(
    db: Database,
    status: MailFilter = MailStatus.WAITING,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
    query: SearchQuery = "",
    cursor: Cursor = None,
) -> DeskMailNoticePage:
    return await mail_queries.list_desk_notices(
        db, status=status, member_id=member_id, query=query, cursor=cursor
    )


@router.post("", status_code=201)
async def log_mail(
    body: MailNoticeRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> MailNoticeResponse:
    notice = await mail_notices.log_mail(db, actor=actor, request=body)
    return idempotency.store_response(MailNoticeResponse.model_validate(notice))


@router.get("/{mailNoticeId}")
async def get_desk_mail_notice(notice_id: MailNoticeId, db: Database) -> DeskMailNotice:
    return await mail_queries.get_desk_notice(db, notice_id=notice_id)


@router.put("/{mailNoticeId}")
async def update_mail_notice(
    notice: LockedNotice, body: MailNoticeRequest, db: Database, actor: CurrentActor
) -> MailNoticeResponse:
    await mail_notices.update_notice(db, actor=actor, notice=notice, request=body)
    return MailNoticeResponse.model_validate(notice)


@router.delete("/{mailNoticeId}", status_code=204)
async def delete_mail_notice(notice: LockedNotice, db: Database) -> None:
    await mail_notices.delete_notice(db, notice=notice)


@router.post("/{mailNoticeId}/collect")
async def mark_mail_collected(notice: LockedNotice, db: Database, actor: CurrentActor) -> MailNoticeResponse:
    await mail_notices.mark_collected(db, actor=actor, notice=notice)
    return MailNoticeResponse.model_validate(notice)


@router.post("/{mailNoticeId}/reopen")
async def undo_mail_collection(notice: LockedNotice, db: Database) -> MailNoticeResponse:
    mail_notices.undo_collection(db, notice=notice)
    return MailNoticeResponse.model_validate(notice)


@router.post("/{mailNoticeId}/request/complete")
async def complete_mail_request(
    notice: LockedNotice,
    body: MailCompletionRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> MailNoticeResponse:
    await mail_actions.complete_request(db, actor=actor, notice=notice, request=body)
    return idempotency.store_response(MailNoticeResponse.model_validate(notice))


@router.put("/{mailNoticeId}/photo", max_body_size=MAX_PHOTO_BYTES)
async def set_mail_photo(file: PhotoUpload, notice: LockedNotice, db: Database) -> MailNoticeResponse:
    await mail_photos.set_photo(db, notice=notice, content=file)
    return MailNoticeResponse.model_validate(notice)


@router.post("/{mailNoticeId}/scan-pages", status_code=201, max_body_size=MAX_PHOTO_BYTES)
async def add_scan_page(file: PhotoUpload, notice: LockedNotice, db: Database) -> MailNoticeResponse:
    await mail_photos.add_scan_page(db, notice=notice, content=file)
    return MailNoticeResponse.model_validate(notice)


@router.delete("/{mailNoticeId}/photos/{photoId}")
async def delete_mail_photo(notice: LockedNotice, photo_id: PhotoId, db: Database) -> MailNoticeResponse:
    await mail_photos.delete_photo(db, notice=notice, photo_id=photo_id)
    return MailNoticeResponse.model_validate(notice)

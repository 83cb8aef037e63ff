from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.idempotency import Idempotency
from portico.api.common.photos import PhotoId, PhotoResponse
from portico.schemas.inbox.mail_notices import (
    LastForwardAddress,
    MailActionRequest,
    MailNoticePage,
    MailNoticeResponse,
)
from portico.services.common.photos import PhotoSize
from portico.services.inbox import mail_actions, mail_notices, mail_photos, mail_queries

router = APIRouter(prefix="/mail-notices", tags=["Inbox"])

MailNoticeId = Annotated[UUID, Path(alias="mailNoticeId")]


@router.get("")
async def list_mail_notices(db: Database, actor: CurrentActor, cursor: Cursor = None) -> MailNoticePage:
    return await mail_queries.list_own_notices(db, actor=actor, cursor=cursor)


@router.get("/last-forward-address")
async def get_last_forward_address(db: Database, actor: CurrentActor) -> LastForwardAddress:
    return await mail_queries.get_last_forward_address(db, actor=actor)


@router.get("/{mailNoticeId}")
async def get_mail_notice(notice_id: MailNoticeId, db: Database, actor: CurrentActor) -> MailNoticeResponse:
    return await mail_queries.get_own_notice(db, actor=actor, notice_id=notice_id)


@router.post("/{mailNoticeId}/read")
async def mark_mail_notice_read(
    notice_id: MailNoticeId, db: Database, actor: CurrentActor
) -> MailNoticeResponse:
    return await mail_notices.mark_read(db, actor=actor, notice_id=notice_id)


@router.get("/{mailNoticeId}/photos/{photoId}", response_class=PhotoResponse)
async def get_mail_photo(
    notice_id: MailNoticeId, photo_id: PhotoId, db: Database, actor: CurrentActor, size: PhotoSize = "full"
) -> PhotoResponse:
    content = await mail_photos.get_photo(db, actor=actor, notice_id=notice_id, photo_id=photo_id, size=size)
    return PhotoResponse(content)


@router.post("/{mailNoticeId}/request", status_code=201)
async def create_mail_request(
    notice_id: MailNoticeId,
    body: MailActionRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> MailNoticeResponse:
    notice = await mail_actions.request_action(db, actor=actor, notice_id=notice_id, request=body)
    return idempotency.store_response(notice)


@router.delete("/{mailNoticeId}/request")
async def withdraw_mail_request(
    notice_id: MailNoticeId, db: Database, actor: CurrentActor
) -> MailNoticeResponse:
    return await mail_actions.withdraw_action(db, actor=actor, notice_id=notice_id)

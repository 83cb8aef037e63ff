from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.dependencies import CurrentActor, Cursor, Database
from portico.schemas.mail_notices import MailNoticePage, MailNoticeResponse
from portico.services import mail_notices

router = APIRouter(prefix="/mail-notices", tags=["Inbox"])

MailNoticeId = Annotated[UUID, Path(alias="mailNoticeId")]


@router.get("")
async def list_mail_notices(db: Database, actor: CurrentActor, cursor: Cursor = None) -> MailNoticePage:
    return await mail_notices.list_own_notices(db, member_id=actor.member.id, cursor=cursor)


@router.get("/{mailNoticeId}")
async def get_mail_notice(notice_id: MailNoticeId, db: Database, actor: CurrentActor) -> MailNoticeResponse:
    notice = await mail_notices.get_own_notice(db, member_id=actor.member.id, notice_id=notice_id)
    return MailNoticeResponse.model_validate(notice)


@router.post("/{mailNoticeId}/read")
async def mark_mail_notice_read(
    notice_id: MailNoticeId, db: Database, actor: CurrentActor
) -> MailNoticeResponse:
    notice = await mail_notices.get_own_notice(db, member_id=actor.member.id, notice_id=notice_id)
    mail_notices.mark_read(db, notice=notice)
    return MailNoticeResponse.model_validate(notice)

from fastapi import APIRouter

from portico.api.dependencies import CurrentActor, Cursor, Database
from portico.api.idempotency import Idempotency
from portico.api.mail_notices import MailNoticeId
from portico.models.mail_notice import MailStatus
from portico.schemas.mail_notices import DeskMailNoticePage, MailNoticeRequest, MailNoticeResponse
from portico.services import mail_notices

router = APIRouter(prefix="/mail-notices")


@router.get("")
async def list_desk_mail_notices(
    db: Database, status: MailStatus = MailStatus.WAITING, cursor: Cursor = None
) -> DeskMailNoticePage:
    return await mail_notices.list_desk_notices(db, status=status, cursor=cursor)


@router.post("", status_code=201)
async def log_mail(
    body: MailNoticeRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> MailNoticeResponse:
    notice = await mail_notices.log_mail(db, actor=actor, request=body)
    return idempotency.store_response(MailNoticeResponse.model_validate(notice))


@router.post("/{mailNoticeId}/collect")
async def mark_mail_collected(
    notice_id: MailNoticeId, db: Database, actor: CurrentActor
) -> MailNoticeResponse:
    notice = await mail_notices.mark_collected(db, actor=actor, notice_id=notice_id)
    return MailNoticeResponse.model_validate(notice)

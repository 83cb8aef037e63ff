from portico.api.common.dependencies import (
    CurrentActor,
    CurrentRuntime,
    Cursor,
    Database,
    DetachedActor,
    MemberIdQuery,
    SearchQuery,
)
from portico.api.common.desk_routers import create_desk_router, create_desk_upload_router
from portico.api.common.idempotency import Idempotency
from portico.api.common.photos import PhotoFile, PhotoId
from portico.api.inbox.mail_notices import MailNoticeId
from portico.models.mail_notice import MailStatus
from portico.schemas.inbox.mail_notices import (
    DeskMailNotice,
    DeskMailNoticePage,
    MailBatch,
    MailBatchRequest,
    MailCompletionRequest,
    MailLogRequest,
    MailNoticeRequest,
    MailNoticeResponse,
    ParcelRequest,
    TrackingNumberRequest,
    WaitingMailPage,
)
from portico.schemas.inbox.mail_recipients import MailRecipients, RecentSenders
from portico.services.accounts import mail_recipients
from portico.services.common import photos
from portico.services.inbox import (
    mail_actions,
    mail_collection,
    mail_notices,
    mail_parcels,
    mail_photos,
    mail_queries,
)
from portico.services.inbox.mail_queries import MailFilter

router = create_desk_router("/mail-notices", permission=None)
upload_router = create_desk_upload_router("/mail-notices", permission=None)


@router.get("")
async def list_desk_mail_notices(
    db: Database,
    status: MailFilter = MailStatus.WAITING,
    member_id: MemberIdQuery = None,
    query: SearchQuery = "",
    cursor: Cursor = None,
) -> DeskMailNoticePage:
    return await mail_queries.list_desk_notices(
        db, status=status, member_id=member_id, query=query, cursor=cursor
    )


@router.post("", status_code=201)
async def log_mail(
    body: MailLogRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> MailNoticeResponse:
    """Return the first of the `count` notices."""
    notice = await mail_notices.create_notices(db, actor=actor, request=body)
    return idempotency.store_response(notice, subject_member_id=notice.member_id)


@router.get("/waiting")
async def list_waiting_mail(
    db: Database, member_id: MemberIdQuery = None, query: SearchQuery = "", cursor: Cursor = None
) -> WaitingMailPage:
    return await mail_queries.list_waiting_groups(db, member_id=member_id, query=query, cursor=cursor)


@router.get("/recipients")
async def list_mail_recipients(
    db: Database, actor: CurrentActor, member_id: MemberIdQuery = None, query: SearchQuery = ""
) -> MailRecipients:
    return await mail_recipients.list_recipients(db, actor=actor, query=query, member_id=member_id)


@router.get("/recent-senders")
async def list_recent_senders(db: Database) -> RecentSenders:
    return await mail_queries.list_recent_senders(db)


@router.post("/collect")
async def collect_mail_batch(
    body: MailBatchRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> MailBatch:
    batch = await mail_collection.collect_batch(db, actor=actor, request=body)
    return idempotency.store_response(batch, subject_member_id=body.recipient_id)


@router.post("/reopen")
async def reopen_mail_batch(body: MailBatchRequest, db: Database, actor: CurrentActor) -> MailBatch:
    return await mail_collection.reopen_batch(db, actor=actor, request=body)


@router.post("/forward")
async def forward_parcel(
    body: ParcelRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> MailBatch:
    parcel = await mail_parcels.forward_parcel(db, actor=actor, request=body)
    return idempotency.store_response(parcel, subject_member_id=body.recipient_id)


@router.get("/{mailNoticeId}")
async def get_desk_mail_notice(notice_id: MailNoticeId, db: Database, actor: CurrentActor) -> DeskMailNotice:
    return await mail_queries.get_desk_notice(db, actor=actor, notice_id=notice_id)


@router.put("/{mailNoticeId}")
async def update_mail_notice(
    notice_id: MailNoticeId, body: MailNoticeRequest, db: Database, actor: CurrentActor
) -> MailNoticeResponse:
    return await mail_notices.update_notice(db, actor=actor, notice_id=notice_id, request=body)


@router.delete("/{mailNoticeId}", status_code=204)
async def delete_mail_notice(notice_id: MailNoticeId, db: Database, actor: CurrentActor) -> None:
    await mail_notices.delete_notice(db, actor=actor, notice_id=notice_id)


@router.post("/{mailNoticeId}/collect")
async def mark_mail_collected(
    notice_id: MailNoticeId, db: Database, actor: CurrentActor
) -> MailNoticeResponse:
    return await mail_collection.collect_notice(db, actor=actor, notice_id=notice_id)


@router.post("/{mailNoticeId}/reopen")
async def undo_mail_collection(
    notice_id: MailNoticeId, db: Database, actor: CurrentActor
) -> MailNoticeResponse:
    return await mail_collection.reopen_notice(db, actor=actor, notice_id=notice_id)


@router.post("/{mailNoticeId}/request/complete")
async def complete_mail_request(
    notice_id: MailNoticeId,
    body: MailCompletionRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> MailNoticeResponse:
    notice = await mail_actions.complete_action(db, actor=actor, notice_id=notice_id, request=body)
    return idempotency.store_response(notice, subject_member_id=notice.member_id)


@router.put("/{mailNoticeId}/tracking-number")
async def set_tracking_number(
    notice_id: MailNoticeId, body: TrackingNumberRequest, db: Database, actor: CurrentActor
) -> MailNoticeResponse:
    return await mail_parcels.set_tracking_number(db, actor=actor, notice_id=notice_id, request=body)


@upload_router.put("/{mailNoticeId}/photo")
async def set_mail_photo(
    notice_id: MailNoticeId, file: PhotoFile, actor: DetachedActor, runtime: CurrentRuntime
) -> MailNoticeResponse:
    renditions = await photos.decode_photo(file)
    async with runtime.begin_transaction() as db:
        return await mail_photos.set_photo(db, actor=actor, notice_id=notice_id, renditions=renditions)


@upload_router.post("/{mailNoticeId}/scan-pages", status_code=201)
async def add_scan_page(
    notice_id: MailNoticeId, file: PhotoFile, actor: DetachedActor, runtime: CurrentRuntime
) -> MailNoticeResponse:
    renditions = await photos.decode_photo(file)
    async with runtime.begin_transaction() as db:
        return await mail_photos.add_scan_page(db, actor=actor, notice_id=notice_id, renditions=renditions)


@upload_router.put("/{mailNoticeId}/photos/{photoId}")
async def replace_scan_page(
    notice_id: MailNoticeId, photo_id: PhotoId, file: PhotoFile, actor: DetachedActor, runtime: CurrentRuntime
) -> MailNoticeResponse:
    renditions = await photos.decode_photo(file)
    async with runtime.begin_transaction() as db:
        return await mail_photos.replace_scan_page(
            db, actor=actor, notice_id=notice_id, photo_id=photo_id, renditions=renditions
        )


@router.delete("/{mailNoticeId}/photos/{photoId}")
async def delete_mail_photo(
    notice_id: MailNoticeId, photo_id: PhotoId, db: Database, actor: CurrentActor
) -> MailNoticeResponse:
    return await mail_photos.delete_photo(db, actor=actor, notice_id=notice_id, photo_id=photo_id)

from portico.api.common.dependencies import CurrentActor, Cursor, Database, MemberId, MemberIdQuery
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.api.inbox.phone_messages import PhoneMessageId
from portico.schemas.inbox.call_context import CallContext
from portico.schemas.inbox.phone_messages import (
    DeskPhoneMessage,
    DeskPhoneMessagePage,
    PhoneMessageRequest,
    PhoneMessageResponse,
    ReplyRequest,
)
from portico.services.inbox import call_context, phone_messages
from portico.services.inbox.phone_messages import PhoneMessageFilter

router = create_desk_router(permission=None)


@router.get("/phone-messages")
async def list_desk_phone_messages(
    db: Database, status: PhoneMessageFilter = "all", member_id: MemberIdQuery = None, cursor: Cursor = None
) -> DeskPhoneMessagePage:
    return await phone_messages.list_desk_messages(db, status=status, member_id=member_id, cursor=cursor)


@router.post("/phone-messages", status_code=201)
async def log_call(
    body: PhoneMessageRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> PhoneMessageResponse:
    message = await phone_messages.create_message(db, actor=actor, request=body)
    return idempotency.store_response(message, subject_member_id=message.member_id)


@router.get("/phone-messages/{phoneMessageId}")
async def get_desk_phone_message(message_id: PhoneMessageId, db: Database) -> DeskPhoneMessage:
    return await phone_messages.get_desk_message(db, message_id=message_id)


@router.put("/phone-messages/{phoneMessageId}")
async def update_phone_message(
    message_id: PhoneMessageId, body: PhoneMessageRequest, db: Database, actor: CurrentActor
) -> PhoneMessageResponse:
    return await phone_messages.update_message(db, actor=actor, message_id=message_id, request=body)


@router.delete("/phone-messages/{phoneMessageId}", status_code=204)
async def delete_phone_message(message_id: PhoneMessageId, db: Database, actor: CurrentActor) -> None:
    await phone_messages.delete_message(db, actor=actor, message_id=message_id)


@router.post("/phone-messages/{phoneMessageId}/reply/done")
async def mark_reply_done(
    message_id: PhoneMessageId, body: ReplyRequest, db: Database, actor: CurrentActor
) -> PhoneMessageResponse:
    return await phone_messages.mark_reply_done(db, actor=actor, message_id=message_id, request=body)


@router.post("/phone-messages/{phoneMessageId}/reply/reopen")
async def reopen_reply(message_id: PhoneMessageId, db: Database, actor: CurrentActor) -> PhoneMessageResponse:
    return await phone_messages.reopen_reply(db, actor=actor, message_id=message_id)


@router.get("/members/{memberId}/call-context")
async def get_call_context(member_id: MemberId, db: Database, actor: CurrentActor) -> CallContext:
    return await call_context.get_call_context(db, actor=actor, member_id=member_id)

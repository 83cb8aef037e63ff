from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.idempotency import Idempotency
from portico.api.inbox.phone_messages import PhoneMessageId
from portico.models.phone_message import PhoneMessage
from portico.schemas.inbox.call_instructions import CallContext
from portico.schemas.inbox.phone_messages import (
    DeskPhoneMessagePage,
    PhoneMessageRequest,
    PhoneMessageResponse,
    ReplyRequest,
)
from portico.services.inbox import call_instructions, phone_messages
from portico.services.inbox.phone_messages import CallFilter

router = APIRouter()


async def lock_message(message_id: PhoneMessageId, db: Database) -> PhoneMessage:
    return await phone_messages.get_message(db, message_id=message_id, for_update=True)


LockedMessage = Annotated[PhoneMessage, Depends(lock_message)]


@router.get("/phone-messages")
async def list_desk_phone_messages(
    db: Database,
    status: CallFilter = "all",
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
    cursor: Cursor = None,
) -> DeskPhoneMessagePage:
    return await phone_messages.list_desk_messages(db, status=status, member_id=member_id, cursor=cursor)


@router.post("/phone-messages", status_code=201)
async def log_call(
    body: PhoneMessageRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> PhoneMessageResponse:
    message = await phone_messages.log_call(db, actor=actor, request=body)
    return idempotency.store_response(PhoneMessageResponse.model_validate(message))


@router.put("/phone-messages/{phoneMessageId}")
async def update_phone_message(
    message: LockedMessage, body: PhoneMessageRequest, db: Database, actor: CurrentActor
) -> PhoneMessageResponse:
    await phone_messages.update_message(db, actor=actor, message=message, request=body)
    return PhoneMessageResponse.model_validate(message)


@router.delete("/phone-messages/{phoneMessageId}", status_code=204)
async def delete_phone_message(message: LockedMessage, db: Database) -> None:
    await phone_messages.delete_message(db, message=message)


@router.post("/phone-messages/{phoneMessageId}/reply/done")
async def mark_reply_done(
    message: LockedMessage, body: ReplyRequest, db: Database, actor: CurrentActor
) -> PhoneMessageResponse:
    phone_messages.mark_reply_done(db, actor=actor, message=message, text=body.text)
    return PhoneMessageResponse.model_validate(message)


@router.get("/members/{memberId}/call-context")
async def get_call_context(
    member_id: Annotated[UUID, Path(alias="memberId")], db: Database, actor: CurrentActor
) -> CallContext:
    return await call_instructions.get_call_context(db, actor=actor, member_id=member_id)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.schemas.inbox.call_instructions import CallInstructionsRequest, CallInstructionsResponse
from portico.schemas.inbox.phone_messages import PhoneMessagePage, PhoneMessageResponse, ReplyRequest
from portico.services.inbox import call_instructions, phone_messages

router = APIRouter(tags=["Inbox"])

PhoneMessageId = Annotated[UUID, Path(alias="phoneMessageId")]


@router.get("/phone-messages")
async def list_phone_messages(db: Database, actor: CurrentActor, cursor: Cursor = None) -> PhoneMessagePage:
    return await phone_messages.list_own_messages(db, actor=actor, cursor=cursor)


@router.get("/phone-messages/{phoneMessageId}")
async def get_phone_message(
    message_id: PhoneMessageId, db: Database, actor: CurrentActor
) -> PhoneMessageResponse:
    return await phone_messages.get_own_message(db, actor=actor, message_id=message_id)


@router.post("/phone-messages/{phoneMessageId}/read")
async def mark_phone_message_read(
    message_id: PhoneMessageId, db: Database, actor: CurrentActor
) -> PhoneMessageResponse:
    return await phone_messages.mark_read(db, actor=actor, message_id=message_id)


@router.put("/phone-messages/{phoneMessageId}/reply")
async def set_phone_message_reply(
    message_id: PhoneMessageId, body: ReplyRequest, db: Database, actor: CurrentActor
) -> PhoneMessageResponse:
    return await phone_messages.set_reply(db, actor=actor, message_id=message_id, request=body)


@router.get("/call-instructions")
async def get_call_instructions(db: Database, actor: CurrentActor) -> CallInstructionsResponse:
    return await call_instructions.get_instructions(db, actor=actor, member_id=actor.member.id)


@router.put("/call-instructions")
async def set_call_instructions(
    body: CallInstructionsRequest, db: Database, actor: CurrentActor
) -> CallInstructionsResponse:
    return await call_instructions.set_instructions(db, actor=actor, request=body)


@router.delete("/call-instructions", status_code=204)
async def delete_call_instructions(db: Database, actor: CurrentActor) -> None:
    await call_instructions.delete_instructions(db, actor=actor)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.dependencies import CurrentActor, Cursor, Database
from portico.schemas.phone_messages import PhoneMessagePage, PhoneMessageResponse
from portico.services import phone_messages

router = APIRouter(prefix="/phone-messages", tags=["Inbox"])

PhoneMessageId = Annotated[UUID, Path(alias="phoneMessageId")]


@router.get("")
async def list_phone_messages(db: Database, actor: CurrentActor, cursor: Cursor = None) -> PhoneMessagePage:
    return await phone_messages.list_own_messages(db, member_id=actor.member.id, cursor=cursor)


@router.get("/{phoneMessageId}")
async def get_phone_message(
    message_id: PhoneMessageId, db: Database, actor: CurrentActor
) -> PhoneMessageResponse:
    message = await phone_messages.get_own_message(db, member_id=actor.member.id, message_id=message_id)
    return PhoneMessageResponse.model_validate(message)


@router.post("/{phoneMessageId}/read")
async def mark_phone_message_read(
    message_id: PhoneMessageId, db: Database, actor: CurrentActor
) -> PhoneMessageResponse:
    message = await phone_messages.get_own_message(db, member_id=actor.member.id, message_id=message_id)
    phone_messages.mark_read(db, message=message)
    return PhoneMessageResponse.model_validate(message)

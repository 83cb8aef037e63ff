"""Messages are sent and marked read over the socket; see portico.realtime.chat."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Cursor, Database, MemberId
from portico.schemas.community.chat import ChatMessagePage, ChatMessageResponse, ConversationPage
from portico.schemas.community.directory import BlockedMemberPage
from portico.schemas.community.reports import ReportRequest, SubmittedReport
from portico.services.community import chat_messages, conversations, member_blocks, reports

router = APIRouter(tags=["Chat"])

ChatMessageId = Annotated[UUID, Path(alias="chatMessageId")]


@router.get("/conversations")
async def list_conversations(db: Database, actor: CurrentActor, cursor: Cursor = None) -> ConversationPage:
    return await conversations.list_conversations(db, actor=actor, cursor=cursor)


@router.get("/conversations/{memberId}/messages")
async def list_chat_messages(
    partner_id: MemberId, db: Database, actor: CurrentActor, cursor: Cursor = None
) -> ChatMessagePage:
    return await conversations.list_messages(db, actor=actor, partner_id=partner_id, cursor=cursor)


@router.delete("/chat-messages/{chatMessageId}")
async def delete_chat_message(
    message_id: ChatMessageId, db: Database, actor: CurrentActor
) -> ChatMessageResponse:
    return await chat_messages.delete_message(db, actor=actor, message_id=message_id)


@router.post("/chat-messages/{chatMessageId}/reports", status_code=201)
async def report_chat_message(
    message_id: ChatMessageId, body: ReportRequest, db: Database, actor: CurrentActor
) -> SubmittedReport:
    return await reports.report_message(db, actor=actor, message_id=message_id, request=body)


@router.get("/blocks")
async def list_blocked_members(db: Database, actor: CurrentActor, cursor: Cursor = None) -> BlockedMemberPage:
    return await member_blocks.list_blocked_members(db, actor=actor, cursor=cursor)


@router.put("/blocks/{memberId}", status_code=204)
async def block_member(member_id: MemberId, db: Database, actor: CurrentActor) -> None:
    await member_blocks.block_member(db, actor=actor, member_id=member_id)


@router.delete("/blocks/{memberId}", status_code=204)
async def unblock_member(member_id: MemberId, db: Database, actor: CurrentActor) -> None:
    await member_blocks.unblock_member(db, actor=actor, member_id=member_id)

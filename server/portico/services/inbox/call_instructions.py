from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import RuleError
from portico.models.call_instructions import CallInstructions
from portico.schemas.common.base import EditRequest
from portico.schemas.inbox.call_instructions import (
    CallInstructionsRequest,
    CallInstructionsResponse,
)
from portico.services.common import events, locks
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version


class UntilDateInPastError(RuleError):
    code = ErrorCode.UNTIL_DATE_IN_PAST
    field = "untilDate"


async def get_instructions(db: AsyncSession, *, actor: Actor, member_id: UUID) -> CallInstructionsResponse:
    instructions = await db.get(CallInstructions, member_id) or CallInstructions(version=0)
    if instructions.until_date and instructions.until_date < actor.today:
        return CallInstructionsResponse(version=instructions.version)
    return CallInstructionsResponse.model_validate(instructions)


async def set_instructions(
    db: AsyncSession, *, actor: Actor, request: CallInstructionsRequest
) -> CallInstructionsResponse:
    if request.until_date and request.until_date < actor.today:
        raise UntilDateInPastError(f"until_date={request.until_date} is before today={actor.today}")
    instructions = await lock_for_edit(db, actor=actor, request=request)
    instructions.text, instructions.until_date = request.text, request.until_date
    return CallInstructionsResponse.model_validate(instructions)


async def delete_instructions(db: AsyncSession, *, actor: Actor) -> None:
    instructions = await lock_for_edit(db, actor=actor, request=EditRequest())
    instructions.text = instructions.until_date = None


async def lock_for_edit(db: AsyncSession, *, actor: Actor, request: EditRequest) -> CallInstructions:
    """Return the actor's instructions at their next version."""
    member = await locks.lock_member(db, member_id=actor.member.id)
    instructions = await db.get(CallInstructions, member.id) or CallInstructions(
        member_id=member.id, version=0
    )
    db.add(instructions)
    advance_version(instructions, request)
    events.publish_change(db, ChangeEvent.CALL_INSTRUCTIONS, member_id=member.id)
    return instructions


async def erase_member_instructions(db: AsyncSession, *, member_id: UUID) -> None:
    await db.execute(delete(CallInstructions).where(CallInstructions.member_id == member_id))

"""A member's standing instruction, which opens a request on their new mail."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import RuleError
from portico.models.mail_instruction import MailInstruction, StandingAction
from portico.models.mail_notice import HAS_REQUESTED_ACTION, MailAction, MailNotice, MailStatus, MailType
from portico.schemas.inbox.mail_instructions import MailInstructionRequest, MailInstructionResponse
from portico.schemas.inbox.mail_notices import MailActionRequest
from portico.services.common import events, locks
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.inbox import cancelled_requests


class AddressRequiredError(RuleError):
    code = ErrorCode.FORWARD_ADDRESS_REQUIRED
    field = "forwardAddress"


async def get_instruction(db: AsyncSession, *, member_id: UUID) -> MailInstruction:
    """Return an unsaved instruction to hold if the member has set none."""
    instruction = await db.get(MailInstruction, member_id)
    return instruction or MailInstruction(member_id=member_id, action=StandingAction.HOLD, version=0)


async def get_own_instruction(db: AsyncSession, *, actor: Actor) -> MailInstructionResponse:
    return MailInstructionResponse.model_validate(await get_instruction(db, member_id=actor.member.id))


async def set_instruction(
    db: AsyncSession, *, actor: Actor, request: MailInstructionRequest
) -> MailInstructionResponse:
    member = await locks.lock_member(db, member_id=actor.member.id)
    instruction = await get_instruction(db, member_id=member.id)
    advance_version(instruction, request)
    instruction.action, instruction.forward_address = request.action, get_forward_address(request)
    db.add(instruction)
    await replace_standing_requests(db, instruction=instruction, now=actor.now)
    events.publish_change(db, ChangeEvent.MAIL_NOTICE, member_id=member.id)
    return MailInstructionResponse.model_validate(instruction)


def get_forward_address(request: MailInstructionRequest | MailActionRequest) -> str | None:
    """Return None unless the action is to forward. Raise AddressRequiredError."""
    if request.action not in (StandingAction.FORWARD, MailAction.FORWARD):
        return None
    if request.forward_address is None:
        raise AddressRequiredError("forward_address is required for action=forward")
    return request.forward_address


async def replace_standing_requests(db: AsyncSession, *, instruction: MailInstruction, now: datetime) -> None:
    """Keep waiting mail from going to a previous address. A scan that staff have started stays."""
    # Undoing a collection would restore its request.
    is_restorable = (MailNotice.status == MailStatus.COLLECTED) & MailNotice.cancelled_action.is_not(None)
    statement = select(MailNotice).where(
        MailNotice.member_id == instruction.member_id,
        MailNotice.is_standing_request,
        HAS_REQUESTED_ACTION | is_restorable,
    )
    for notice in await db.scalars(statement):
        if notice.requested_action == MailAction.SCAN and notice.scan_photo_ids:
            continue
        await cancelled_requests.erase_request(db, notice=notice)
        open_standing_request(notice, instruction, now=now)


async def apply_type_change(
    db: AsyncSession, *, notice: MailNotice, previous_type: MailType, now: datetime
) -> None:
    """Open or erase a standing scan request. A request that the member made themselves stays."""
    action = notice.requested_action or notice.cancelled_action
    if notice.is_standing_request and action == MailAction.SCAN:
        await cancelled_requests.erase_request(db, notice=notice)
    elif action is None:
        instruction = await get_instruction(db, member_id=notice.member_id)
        if get_applicable_action(instruction, previous_type) is None:
            open_standing_request(notice, instruction, now=now)


def open_standing_request(notice: MailNotice, instruction: MailInstruction, *, now: datetime) -> None:
    """`notice` must have no request. Do nothing if `instruction` does not apply to it."""
    action = get_applicable_action(instruction, notice.type)
    is_repeated_scan = action == MailAction.SCAN and notice.scanned_at is not None
    if action is None or is_repeated_scan or notice.status != MailStatus.WAITING:
        return
    notice.requested_action = action
    notice.requested_at = now
    notice.is_standing_request = True
    notice.forward_address = instruction.forward_address


def get_applicable_action(instruction: MailInstruction, mail_type: MailType) -> MailAction | None:
    """Certified mail and packages are opened only on a request for that item."""
    if instruction.action == StandingAction.FORWARD:
        return MailAction.FORWARD
    if instruction.action == StandingAction.SCAN and mail_type == MailType.LETTER:
        return MailAction.SCAN
    return None


async def erase_member_instruction(db: AsyncSession, *, member_id: UUID) -> None:
    await db.execute(delete(MailInstruction).where(MailInstruction.member_id == member_id))

from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, Database
from portico.schemas.inbox.mail_instructions import MailInstructionRequest, MailInstructionResponse
from portico.services.inbox import mail_instructions

router = APIRouter(prefix="/mail-instruction", tags=["Inbox"])


@router.get("")
async def get_mail_instruction(db: Database, actor: CurrentActor) -> MailInstructionResponse:
    return await mail_instructions.get_own_instruction(db, actor=actor)


@router.put("")
async def set_mail_instruction(
    body: MailInstructionRequest, db: Database, actor: CurrentActor
) -> MailInstructionResponse:
    return await mail_instructions.set_instruction(db, actor=actor, request=body)

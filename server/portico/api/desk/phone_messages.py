from fastapi import APIRouter

from portico.api.dependencies import CurrentActor, Database
from portico.api.idempotency import Idempotency
from portico.schemas.phone_messages import PhoneMessageRequest, PhoneMessageResponse
from portico.services import phone_messages

router = APIRouter(prefix="/phone-messages")


@router.post("", status_code=201)
async def log_call(
    body: PhoneMessageRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> PhoneMessageResponse:
    message = await phone_messages.log_call(db, actor=actor, request=body)
    return idempotency.store_response(PhoneMessageResponse.model_validate(message))

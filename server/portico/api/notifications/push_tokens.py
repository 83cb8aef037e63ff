from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, Database
from portico.schemas.accounts.profile import PushTokenRequest
from portico.services.notifications import push_tokens

router = APIRouter(prefix="/me/push-token", tags=["Profile"])


@router.put("", status_code=204)
async def register_push_token(body: PushTokenRequest, db: Database, actor: CurrentActor) -> None:
    await push_tokens.register_token(db, actor=actor, token=body.token)


@router.delete("", status_code=204)
async def unregister_push_token(db: Database, actor: CurrentActor) -> None:
    await push_tokens.unregister_token(db, actor=actor)

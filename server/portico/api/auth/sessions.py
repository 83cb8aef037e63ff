from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database
from portico.schemas.auth.sessions import (
    CodeRequest,
    CodeResponse,
    GoogleSignInRequest,
    SessionResponse,
    SignOutReasonRequest,
    SignOutReasonResponse,
    VerifyRequest,
)
from portico.schemas.common.fields import response_time_zone
from portico.services.auth import google_sign_in, sessions, sign_in_codes, sign_outs
from portico.services.common import center
from portico.services.common.runtime import Runtime

router = APIRouter(prefix="/auth", tags=["Session"])


@router.post("/code", status_code=202)
async def send_code(body: CodeRequest, db: Database, runtime: CurrentRuntime) -> CodeResponse:
    secret_key, now = runtime.settings.secret_key, runtime.adapters.clock()
    return await sign_in_codes.send_code(db, email=body.email, secret_key=secret_key, now=now)


@router.post("/verify")
async def verify_code(body: VerifyRequest, runtime: CurrentRuntime) -> SessionResponse:
    await sign_in_codes.redeem_code(runtime, email=body.email, code=body.code)
    return await sign_in(runtime, verified_email=body.email)


@router.post("/google")
async def verify_google_token(body: GoogleSignInRequest, runtime: CurrentRuntime) -> SessionResponse:
    email = await google_sign_in.get_verified_email(runtime.adapters.google_verifier, id_token=body.id_token)
    return await sign_in(runtime, verified_email=email)


@router.delete("/session", status_code=204)
async def revoke_session(db: Database, actor: CurrentActor) -> None:
    await sessions.revoke_session(db, actor=actor)


@router.delete("/sessions", status_code=204)
async def revoke_own_sessions(db: Database, actor: CurrentActor) -> None:
    await sign_outs.sign_out_actor_everywhere(db, actor=actor)


@router.post("/sign-out-reason")
async def get_sign_out_reason(
    body: SignOutReasonRequest, db: Database, runtime: CurrentRuntime
) -> SignOutReasonResponse:
    return await sign_outs.get_reason(db, token=body.token, secret_key=runtime.settings.secret_key)


async def sign_in(runtime: Runtime, *, verified_email: str) -> SessionResponse:
    secret_key, now = runtime.settings.secret_key, runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        response_time_zone.set((await center.get_center(db)).zone)
        return await sessions.create_session(db, email=verified_email, secret_key=secret_key, now=now)

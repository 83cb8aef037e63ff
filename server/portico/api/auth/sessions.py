from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database
from portico.schemas.auth.sessions import (
    CodeRequest,
    CodeResponse,
    GoogleSignInRequest,
    SessionResponse,
    VerifyRequest,
)
from portico.services.auth import google_sign_in, sessions, sign_in_codes

router = APIRouter(prefix="/auth", tags=["Session"])


@router.post("/code", status_code=202)
async def send_code(body: CodeRequest, db: Database, runtime: CurrentRuntime) -> CodeResponse:
    secret_key, now = runtime.settings.secret_key, runtime.adapters.clock()
    await sign_in_codes.send_code(db, email=body.email, secret_key=secret_key, now=now)
    return CodeResponse(resend_delay_seconds=sign_in_codes.RESEND_DELAY_SECONDS)


@router.post("/verify")
async def verify_code(body: VerifyRequest, db: Database, runtime: CurrentRuntime) -> SessionResponse:
    secret_key, now = runtime.settings.secret_key, runtime.adapters.clock()
    await sign_in_codes.redeem_code(db, email=body.email, code=body.code, secret_key=secret_key, now=now)
    return await sessions.create_session(db, email=body.email, secret_key=secret_key, now=now)


@router.post("/google")
async def verify_google_token(
    body: GoogleSignInRequest, db: Database, runtime: CurrentRuntime
) -> SessionResponse:
    secret_key, now = runtime.settings.secret_key, runtime.adapters.clock()
    email = await google_sign_in.get_verified_email(runtime.adapters.google_verifier, id_token=body.id_token)
    return await sessions.create_session(db, email=email, secret_key=secret_key, now=now)


@router.delete("/session", status_code=204)
async def revoke_session(db: Database, actor: CurrentActor) -> None:
    await sessions.revoke_session(db, session_id=actor.session_id)

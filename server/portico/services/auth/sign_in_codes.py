import asyncio
import hmac
import logging
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters.email import Email, EmailDeliveryError, EmailRejectedError
from portico.core.contract import ErrorCode
from portico.core.database import select_count
from portico.core.errors import RateLimitError, RuleError
from portico.documents.branding import Branding
from portico.documents.emails import render_email
from portico.models.member import Member
from portico.models.session import SignInCode
from portico.schemas.auth.sessions import CodeResponse
from portico.services.common import email_health, locks
from portico.services.common.center import get_branding
from portico.services.common.runtime import Runtime, start_after_commit

CODE_LIFETIME_MINUTES = 10
RESEND_DELAY_SECONDS = 30
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_HOUR = 5
MAX_FAILED_ATTEMPTS_PER_DAY = 20
MAX_UNREGISTERED_EMAILS_PER_HOUR = 100
HOUR = timedelta(hours=1)
# A code's last attempt can come at the end of its lifetime, and counts for a day from then.
RETENTION = timedelta(days=1, minutes=CODE_LIFETIME_MINUTES)
# Six minutes in all, which outlasts the usual five of greylisting.
EMAIL_RETRY_DELAYS_SECONDS = (5, 15, 40, 60, 120, 120)

logger = logging.getLogger(__name__)


class CodeRecentlySentError(RateLimitError):
    code = ErrorCode.CODE_RECENTLY_SENT


class TooManyCodesError(RateLimitError):
    code = ErrorCode.TOO_MANY_CODES


class SignInLockedError(RateLimitError):
    code = ErrorCode.SIGN_IN_LOCKED


class IncorrectCodeError(RuleError):
    code = ErrorCode.INCORRECT_CODE
    field = "code"


class ExpiredCodeError(RuleError):
    code = ErrorCode.EXPIRED_CODE
    field = "code"


async def send_code(db: AsyncSession, *, email: str, secret_key: SecretStr, now: datetime) -> CodeResponse:
    """Store a code and mail it after the commit, so that the response is alike for every address."""
    check_request_limits(await lock_recent_codes(db, email=email, now=now), now=now)
    is_registered = await db.scalar(select(exists().where(Member.email == email, Member.active)))
    await locks.lock_unregistered_email_quota(db)
    has_quota = await has_unregistered_quota(db, now=now)
    code = f"{secrets.randbelow(1_000_000):06d}"
    db.add(
        SignInCode(
            email=email,
            code_hash=hash_code(email, code, secret_key),
            created_at=now,
            is_mailed_to_unregistered=has_quota and not is_registered,
        )
    )
    if is_registered or has_quota:
        # Not through the notification outbox, which would store the code in plain text.
        start_after_commit(db, lambda runtime: deliver_code(runtime, email=email, code=code))
    return CodeResponse(resend_delay_seconds=RESEND_DELAY_SECONDS)


async def deliver_code(runtime: Runtime, *, email: str, code: str) -> None:
    """Mail `code`, and retry from memory while it can still be redeemed."""
    async with runtime.begin_transaction() as db:
        branding = await get_branding(db)
    for retry_delay_seconds in (*EMAIL_RETRY_DELAYS_SECONDS, None):
        try:
            await email_health.send_email(runtime, build_code_email(branding, email, code))
            return
        except EmailDeliveryError as error:
            if retry_delay_seconds is None or isinstance(error, EmailRejectedError):
                logger.error("A sign-in code was not delivered: %r", error)
                return
        await asyncio.sleep(retry_delay_seconds)
        if not await is_current_code(runtime, email=email, code=code):
            return


async def is_current_code(runtime: Runtime, *, email: str, code: str) -> bool:
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        recent_codes = await list_recent_codes(db, email=email, now=now)
    if not recent_codes or not is_redeemable(recent_codes[0], now=now):
        return False
    return recent_codes[0].code_hash == hash_code(email, code, runtime.settings.secret_key)


async def redeem_code(runtime: Runtime, *, email: str, code: str) -> None:
    """Check `code` against the latest code of `email`, in a transaction that a failed attempt commits too."""
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        recent_codes = await lock_recent_codes(db, email=email, now=now)
        if not recent_codes or not is_redeemable(recent_codes[0], now=now):
            raise ExpiredCodeError("email has no code that is unused, unexpired and within its attempt limit")
        latest_code = recent_codes[0]
        if hmac.compare_digest(latest_code.code_hash, hash_code(email, code, runtime.settings.secret_key)):
            latest_code.is_used = True
            return
        latest_code.failed_attempt_count += 1
    raise IncorrectCodeError("code does not match the latest code sent to email")


async def is_locked_out(db: AsyncSession, *, email: str, now: datetime) -> bool:
    recent_codes = await list_recent_codes(db, email=email, now=now)
    return has_reached_attempt_limit(recent_codes) or has_reached_code_limit(recent_codes, now=now)


async def delete_codes(db: AsyncSession, *, email: str) -> None:
    await locks.lock_sign_in_codes(db, email=email)
    await db.execute(delete(SignInCode).where(SignInCode.email == email))


async def delete_old_codes(db: AsyncSession, *, now: datetime) -> None:
    await db.execute(delete(SignInCode).where(SignInCode.created_at <= now - RETENTION))


async def lock_recent_codes(db: AsyncSession, *, email: str, now: datetime) -> Sequence[SignInCode]:
    """Raise SignInLockedError if `email` has reached the daily attempt limit."""
    await locks.lock_sign_in_codes(db, email=email)
    recent_codes = await list_recent_codes(db, email=email, now=now)
    if has_reached_attempt_limit(recent_codes):
        raise SignInLockedError(f"email reached {MAX_FAILED_ATTEMPTS_PER_DAY} failed attempts in a day")
    return recent_codes


async def list_recent_codes(db: AsyncSession, *, email: str, now: datetime) -> Sequence[SignInCode]:
    statement = (
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.created_at > now - RETENTION)
        .order_by(SignInCode.created_at.desc())
    )
    return (await db.scalars(statement)).all()


def has_reached_attempt_limit(recent_codes: Sequence[SignInCode]) -> bool:
    return sum(code.failed_attempt_count for code in recent_codes) >= MAX_FAILED_ATTEMPTS_PER_DAY


def has_reached_code_limit(recent_codes: Sequence[SignInCode], *, now: datetime) -> bool:
    return sum(code.created_at > now - HOUR for code in recent_codes) >= MAX_CODES_PER_HOUR


def check_request_limits(recent_codes: Sequence[SignInCode], *, now: datetime) -> None:
    if any(code.created_at > now - timedelta(seconds=RESEND_DELAY_SECONDS) for code in recent_codes):
        raise CodeRecentlySentError(f"email received a code less than {RESEND_DELAY_SECONDS} s ago")
    if has_reached_code_limit(recent_codes, now=now):
        raise TooManyCodesError(f"email reached {MAX_CODES_PER_HOUR} codes in an hour")


async def has_unregistered_quota(db: AsyncSession, *, now: datetime) -> bool:
    statement = select_count(SignInCode.is_mailed_to_unregistered, SignInCode.created_at > now - HOUR)
    return (await db.execute(statement)).scalar_one() < MAX_UNREGISTERED_EMAILS_PER_HOUR


def is_redeemable(code: SignInCode, *, now: datetime) -> bool:
    return (
        not code.is_used
        and code.failed_attempt_count < MAX_ATTEMPTS_PER_CODE
        and now < code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    )


def hash_code(email: str, code: str, secret_key: SecretStr) -> str:
    return hmac.new(secret_key.get_secret_value().encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


def build_code_email(branding: Branding, email: str, code: str) -> Email:
    return render_email(
        branding,
        recipient=email,
        subject="Your Portico sign-in code",
        sign_in_code=code,
        body=(
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, ignore this e-mail."
        ),
    )

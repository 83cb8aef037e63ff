import hmac
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters.email import Email
from portico.core.database import acquire_advisory_lock
from portico.core.errors import RateLimitError, RuleError
from portico.models.member import Member
from portico.models.session import SignInCode
from portico.services.common import events
from portico.services.common.runtime import start_after_commit

CODE_LIFETIME_MINUTES = 10
RESEND_DELAY_SECONDS = 30
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_HOUR = 5
MAX_FAILED_ATTEMPTS_PER_DAY = 20
MAX_UNREGISTERED_EMAILS_PER_HOUR = 100
HOUR = timedelta(hours=1)
# A code's last attempt can come at the end of its lifetime, and counts for a day from then.
RETENTION = timedelta(days=1, minutes=CODE_LIFETIME_MINUTES)


class CodeRecentlySentError(RateLimitError):
    code = "code_recently_sent"


class TooManyCodesError(RateLimitError):
    code = "too_many_codes"


class SignInLockedError(RateLimitError):
    code = "sign_in_locked"


class IncorrectCodeError(RuleError):
    code = "incorrect_code"
    field = "code"


class ExpiredCodeError(RuleError):
    code = "expired_code"
    field = "code"


async def send_code(db: AsyncSession, *, email: str, secret_key: SecretStr, now: datetime) -> None:
    """Store a code and mail it after the commit, so that the response is alike for every address."""
    check_request_limits(await lock_recent_codes(db, email=email, now=now), now=now)
    is_registered = await db.scalar(select(exists().where(Member.email == email, Member.active)))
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
        start_after_commit(
            db, lambda runtime: runtime.adapters.email_sender.send(build_code_email(email, code))
        )


async def redeem_code(
    db: AsyncSession, *, email: str, code: str, secret_key: SecretStr, now: datetime
) -> None:
    """Check `code` against the address's latest code. Commits, so that no error undoes the attempt."""
    recent_codes = await lock_recent_codes(db, email=email, now=now)
    if not recent_codes or not is_redeemable(recent_codes[0], now=now):
        raise ExpiredCodeError("email has no code that is unused, unexpired and within its attempt limit")
    latest_code = recent_codes[0]
    is_correct = hmac.compare_digest(latest_code.code_hash, hash_code(email, code, secret_key))
    if is_correct:
        latest_code.is_used = True
    else:
        latest_code.failed_attempt_count += 1
    await db.commit()
    if not is_correct:
        raise IncorrectCodeError("code does not match the latest code sent to email")


def match_locked_email(
    email: SQLColumnExpression[str], *, now: ColumnElement[datetime]
) -> ColumnElement[bool]:
    """Build the condition that `email` has reached the daily attempt limit or the hourly code limit."""
    failed_attempt_count = func.coalesce(func.sum(SignInCode.failed_attempt_count), 0)
    hourly_code_count = func.count().filter(SignInCode.created_at > now - HOUR)
    is_locked = (failed_attempt_count >= MAX_FAILED_ATTEMPTS_PER_DAY) | (
        hourly_code_count >= MAX_CODES_PER_HOUR
    )
    statement = select(is_locked).where(SignInCode.email == email, SignInCode.created_at > now - RETENTION)
    return statement.scalar_subquery()


async def clear_lock(db: AsyncSession, *, member: Member) -> None:
    """Delete the codes that the limits count. The member then requests a new one."""
    await acquire_advisory_lock(db, f"sign_in:{member.email}")
    await db.execute(delete(SignInCode).where(SignInCode.email == member.email))
    events.publish_change(db, "member", member_id=member.id)


async def delete_old_codes(db: AsyncSession, *, now: datetime) -> None:
    await db.execute(delete(SignInCode).where(SignInCode.created_at <= now - RETENTION))


async def lock_recent_codes(db: AsyncSession, *, email: str, now: datetime) -> Sequence[SignInCode]:
    """Lock the address and return its codes, newest first. Raises SignInLockedError."""
    await acquire_advisory_lock(db, f"sign_in:{email}")
    statement = (
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.created_at > now - RETENTION)
        .order_by(SignInCode.created_at.desc())
    )
    recent_codes = (await db.scalars(statement)).all()
    if sum(code.failed_attempt_count for code in recent_codes) >= MAX_FAILED_ATTEMPTS_PER_DAY:
        raise SignInLockedError(f"email reached {MAX_FAILED_ATTEMPTS_PER_DAY} failed attempts in a day")
    return recent_codes


def check_request_limits(recent_codes: Sequence[SignInCode], *, now: datetime) -> None:
    ages = [now - code.created_at for code in recent_codes]
    if any(age < timedelta(seconds=RESEND_DELAY_SECONDS) for age in ages):
        raise CodeRecentlySentError(f"email received a code less than {RESEND_DELAY_SECONDS} s ago")
    if sum(age < HOUR for age in ages) >= MAX_CODES_PER_HOUR:
        raise TooManyCodesError(f"email reached {MAX_CODES_PER_HOUR} codes in an hour")


async def has_unregistered_quota(db: AsyncSession, *, now: datetime) -> bool:
    await acquire_advisory_lock(db, "unregistered_sign_in_quota")
    statement = select(func.count()).where(
        SignInCode.is_mailed_to_unregistered, SignInCode.created_at > now - HOUR
    )
    return (await db.execute(statement)).scalar_one() < MAX_UNREGISTERED_EMAILS_PER_HOUR


def is_redeemable(code: SignInCode, *, now: datetime) -> bool:
    return (
        not code.is_used
        and code.failed_attempt_count < MAX_ATTEMPTS_PER_CODE
        and now < code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    )


def hash_code(email: str, code: str, secret_key: SecretStr) -> str:
    return hmac.new(secret_key.get_secret_value().encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


def build_code_email(email: str, code: str) -> Email:
    return Email(
        recipient=email,
        subject="Your Portico sign-in code",
        body=(
            f"Your sign-in code is {code}.\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, ignore this e-mail."
        ),
    )

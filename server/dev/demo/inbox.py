from datetime import timedelta

from dev.demo.context import DemoContext
from portico.models.mail_notice import MailType
from portico.models.member import Member
from portico.schemas.mail_notices import MailNoticeRequest
from portico.schemas.phone_messages import PhoneMessageRequest
from portico.services import mail_notices, phone_messages

# Each row starts with its age in minutes.
CALLS = (
    (9, "Marcus Webb", "0147", "The contract is signed. Please call before 15:00 to agree on a start date."),
    (54, "Alder Street Bank", "0119", "Your new cards are ready at the branch."),
    (1056, "Priya Raman", "0163", "Asks to move the workshop to next week."),
    (1341, "Fenwick Print", "0182", "The brochure proofs arrive on Thursday."),
    (7080, "Dana Whitfield", "0125", "Would like a quote for a two-day strategy retreat."),
)
MAIL = (
    (35, MailType.PACKAGE, "Fenwick Print"),
    (1380, MailType.CERTIFIED, "County Clerk's Office"),
    (8600, MailType.LETTER, "Alder Street Bank"),
    (17100, MailType.LETTER, None),
)
UNREAD_AGE = timedelta(hours=2)
WAITING_AGE = timedelta(days=3)


async def seed_inbox(context: DemoContext) -> None:
    for call in CALLS:
        for member in (context.busy_member, *context.random.sample(context.other_members, 2)):
            await create_call(context, member, *call)
    for mail in MAIL:
        for member in (context.busy_member, *context.random.sample(context.other_members, 2)):
            await create_mail(context, member, *mail)


def choose_age(context: DemoContext, member: Member, age_minutes: int) -> timedelta:
    extra_minutes = 0 if member is context.busy_member else context.random.randint(3, 40)
    return timedelta(minutes=age_minutes + extra_minutes)


async def create_call(
    context: DemoContext, member: Member, age_minutes: int, caller_name: str, line_number: str, text: str
) -> None:
    age = choose_age(context, member, age_minutes)
    actor = context.build_actor(context.staff_member, context.now - age)
    request = PhoneMessageRequest(
        member_id=member.id, caller_name=caller_name, caller_number=f"+1 202 555 {line_number}", text=text
    )
    message = await phone_messages.log_call(context.db, actor=actor, request=request)
    message.read = age > UNREAD_AGE


async def create_mail(
    context: DemoContext, member: Member, age_minutes: int, mail_type: MailType, sender: str | None
) -> None:
    age = choose_age(context, member, age_minutes)
    actor = context.build_actor(context.staff_member, context.now - age)
    request = MailNoticeRequest(member_id=member.id, type=mail_type, sender=sender)
    notice = await mail_notices.log_mail(context.db, actor=actor, request=request)
    notice.read = age > UNREAD_AGE
    if age > WAITING_AGE:
        collector = context.build_actor(context.staff_member, actor.now + timedelta(hours=3))
        await mail_notices.mark_collected(context.db, actor=collector, notice_id=notice.id)

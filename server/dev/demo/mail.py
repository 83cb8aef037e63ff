from datetime import timedelta

from dev.demo.bookings import load_photo
from dev.demo.context import DemoContext
from portico.models.mail_instruction import StandingAction
from portico.models.mail_notice import MailAction, MailNotice, MailType
from portico.models.member import Member
from portico.schemas.inbox.mail_instructions import MailInstructionRequest
from portico.schemas.inbox.mail_notices import MailActionRequest, MailCompletionRequest, MailLogRequest
from portico.services.inbox import (
    mail_actions,
    mail_collection,
    mail_instructions,
    mail_notices,
    mail_photos,
    mail_reminders,
)

SCAN_PAGES = ("mail-scan-1.png", "mail-scan-2.png")
UNREAD_AGE = timedelta(hours=2)
PHOTO_AGE = timedelta(days=1)
REQUEST_DELAY = timedelta(minutes=40)
HANDLING_DELAY = timedelta(hours=3)
SCAN = MailActionRequest(action=MailAction.SCAN)
FORWARD = MailActionRequest(
    action=MailAction.FORWARD, forward_address="48 Juniper Lane\nBurlington, VT 05401"
)
DISCARD = MailActionRequest(action=MailAction.DISCARD)
ALWAYS_SCAN = MailInstructionRequest(action=StandingAction.SCAN)
ALWAYS_FORWARD = MailInstructionRequest(
    action=StandingAction.FORWARD, forward_address="212 Larch Street\nPortsmouth, NH 03801"
)
TRACKING_NUMBER = "9400 1000 0000 0000 0142 07"


async def seed_mail(context: DemoContext) -> None:
    await create_main_member_mail(context)
    await create_other_mail(context)
    await mail_reminders.flag_unread_certified_mail(context.db, now=context.now)
    await mail_reminders.remind_of_waiting_mail(context.db, now=context.now)


async def create_main_member_mail(context: DemoContext) -> None:
    member = context.main_member
    await create_mail(context, member, 35, MailType.PACKAGE, "Fenwick Print")
    scanned = await create_mail(context, member, 1380, MailType.CERTIFIED, "County Clerk's Office", SCAN)
    for file_name in SCAN_PAGES:
        await mail_photos.add_scan_page(
            context.db,
            actor=context.build_actor(context.staff_member, scanned.received_at + HANDLING_DELAY),
            notice_id=scanned.id,
            renditions=await load_photo(file_name),
        )
    await complete_action(context, scanned, MailCompletionRequest(**dict(SCAN)))
    forwarded = await create_mail(context, member, 8600, MailType.LETTER, "Alder Street Bank", FORWARD)
    await complete_action(
        context, forwarded, MailCompletionRequest(**dict(FORWARD), tracking_number=TRACKING_NUMBER)
    )
    await collect_mail(context, await create_mail(context, member, 17100, MailType.LETTER, None))


async def create_other_mail(context: DemoContext) -> None:
    members = iter(context.other_members)
    await create_mail(context, next(members), 52, MailType.PACKAGE, "Northern Paper Co.")
    await create_mail(context, next(members), 75, MailType.LETTER, "State University", SCAN)
    unread = await create_mail(context, next(members), 1190, MailType.CERTIFIED, "Zoning Board")
    unread.read = False
    await create_mail(context, next(members), 1310, MailType.PACKAGE, "Circuit Supply", FORWARD)
    await create_mail(context, next(members), 2790, MailType.LETTER, "Office Furniture Outlet", DISCARD)
    await create_mail(context, next(members), 11400, MailType.LETTER, "Department of Revenue")
    await collect_mail(
        context, await create_mail(context, next(members), 2700, MailType.PACKAGE, "Bloom & Stem")
    )
    await collect_mail(
        context, await create_mail(context, next(members), 7100, MailType.LETTER, "Harbor Power")
    )
    await create_standing_requests(context, next(members), ALWAYS_SCAN, ["Tax Office", "Alder Street Bank"])
    await create_standing_requests(
        context, next(members), ALWAYS_FORWARD, ["Tax Office", "Coastal Mutual", "Harbor Power"]
    )


async def create_standing_requests(
    context: DemoContext, member: Member, instruction: MailInstructionRequest, senders: list[str]
) -> None:
    actor = context.build_actor(member, context.now)
    await mail_instructions.set_instruction(context.db, actor=actor, request=instruction)
    for index, sender in enumerate(senders):
        await create_mail(context, member, 1500 + 600 * index, MailType.LETTER, sender)


async def create_mail(
    context: DemoContext,
    member: Member,
    age_minutes: int,
    mail_type: MailType,
    sender: str | None,
    action_request: MailActionRequest | None = None,
) -> MailNotice:
    age = timedelta(minutes=age_minutes)
    staff_actor = context.build_actor(context.staff_member, context.now - age)
    request = MailLogRequest(member_id=member.id, type=mail_type, sender=sender)
    response = await mail_notices.create_notices(context.db, actor=staff_actor, request=request)
    notice = await context.db.get_one(MailNotice, response.id)
    notice.read = age > UNREAD_AGE
    if age < PHOTO_AGE:
        file_name = "mail-package.jpg" if mail_type == MailType.PACKAGE else "mail-letter.jpg"
        await mail_photos.set_photo(
            context.db, actor=staff_actor, notice_id=notice.id, renditions=await load_photo(file_name)
        )
    if action_request:
        member_actor = context.build_actor(member, staff_actor.now + REQUEST_DELAY)
        await mail_actions.request_action(
            context.db, actor=member_actor, notice_id=notice.id, request=action_request
        )
    return notice


async def complete_action(context: DemoContext, notice: MailNotice, request: MailCompletionRequest) -> None:
    actor = context.build_actor(context.staff_member, notice.received_at + HANDLING_DELAY)
    await mail_actions.complete_action(context.db, actor=actor, notice_id=notice.id, request=request)
    notice.read = True


async def collect_mail(context: DemoContext, notice: MailNotice) -> None:
    actor = context.build_actor(context.staff_member, notice.received_at + HANDLING_DELAY)
    await mail_collection.collect_notice(context.db, actor=actor, notice_id=notice.id)

from enum import StrEnum, auto


class AuditAction(StrEnum):
    """What staff did. The values are stored, so none may be renamed or removed."""

    # accounts
    CENTER_LOGO_CHANGED = auto()
    CENTER_LOGO_REMOVED = auto()
    CENTER_UPDATED = auto()
    COMPANY_REVIEWED = auto()
    COMPANY_UPDATED = auto()
    INVITATION_RESENT = auto()
    MEMBER_INVITED = auto()
    MEMBER_SIGNED_OUT = auto()
    MEMBER_UPDATED = auto()
    MEMBERS_IMPORTED = auto()
    SIGN_IN_UNLOCKED = auto()

    # billing
    BILLING_RUN_STARTED = auto()
    CREDIT_NOTE_ISSUED = auto()
    INVOICE_ISSUED = auto()
    INVOICE_RESENT = auto()
    INVOICE_VOIDED = auto()
    MOVEMENT_RECORDED = auto()
    MOVEMENT_REVERSED = auto()
    PAYMENT_RECORDED = auto()
    PAYMENT_RESOLVED = auto()
    REMINDER_SENT = auto()
    SUGGESTION_DISMISSED = auto()

    # bookings
    BOOKING_CANCELLED = auto()
    BOOKING_CREATED = auto()
    BOOKING_ENDED = auto()
    BOOKING_MOVED = auto()
    ROOM_BLOCKED = auto()
    ROOM_CREATED = auto()
    ROOM_DELETED = auto()
    ROOM_PHOTO_CHANGED = auto()
    ROOM_PHOTO_REMOVED = auto()
    ROOM_UNBLOCKED = auto()
    ROOM_UPDATED = auto()

    # community
    REPORT_REOPENED = auto()
    REPORT_RESOLVED = auto()

    # guests
    CHECK_IN_UNDONE = auto()
    GUEST_CHECKED_IN = auto()

    # help
    ANNOUNCEMENT_CREATED = auto()
    ANNOUNCEMENT_ENDED = auto()
    TICKET_ANSWERED = auto()
    TICKET_REOPENED = auto()
    TICKET_RESOLVED = auto()

    # inbox
    CALL_DELETED = auto()
    CALL_LOGGED = auto()
    CALL_UPDATED = auto()
    MAIL_COLLECTED = auto()
    MAIL_DELETED = auto()
    MAIL_LOGGED = auto()
    MAIL_PHOTOS_CHANGED = auto()
    MAIL_REOPENED = auto()
    MAIL_REQUEST_COMPLETED = auto()
    MAIL_UPDATED = auto()
    REPLY_COMPLETED = auto()
    REPLY_REOPENED = auto()
    TRACKING_NUMBER_CHANGED = auto()

    # usage
    MONTHLY_ITEM_CREATED = auto()
    PENDING_ITEM_CREATED = auto()
    PENDING_ITEM_DELETED = auto()
    PENDING_ITEM_UPDATED = auto()
    PLAN_CREATED = auto()
    PLAN_UPDATED = auto()
    SUBSCRIPTION_REMOVED = auto()
    SUBSCRIPTION_UPDATED = auto()
    USAGE_DELETED = auto()
    USAGE_RECORDED = auto()

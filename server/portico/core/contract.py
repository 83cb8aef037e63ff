"""The names that the server and the app share. Each enum is a schema of the OpenAPI document."""

from enum import StrEnum, auto

# The server's page at `<LINK_PAGE_PREFIX>/<deep link>` opens that deep link in the app.
LINK_PAGE_PREFIX = "/open"
PRIVACY_PAGE_PATH = "/privacy"
ACCOUNT_DELETION_PAGE_PATH = "/delete-account"


class ChangeEvent(StrEnum):
    """A socket event that names what the app should refetch."""

    ANNOUNCEMENT = "announcement:changed"
    AUDIT_EVENT = "audit-event:changed"
    AVAILABILITY = "availability:changed"
    BOOKING = "booking:changed"
    CALL_INSTRUCTIONS = "call-instructions:changed"
    CENTER = "center:changed"
    COMPANY = "company:changed"
    CONVERSATION = "conversation:changed"
    DIRECTORY = "directory:changed"
    GUEST = "guest:changed"
    INVOICE = "invoice:changed"
    MAIL_NOTICE = "mail-notice:changed"
    MEMBER = "member:changed"
    MEMBER_BLOCK = "block:changed"
    PHONE_MESSAGE = "phone-message:changed"
    PLAN = "plan:changed"
    PROFILE = "profile:changed"
    REPORT = "report:changed"
    ROOM = "room:changed"
    TICKET = "ticket:changed"
    USAGE = "usage:changed"


class DeepLink(StrEnum):
    """A path of the app that a push or an e-mail opens."""

    ANNOUNCEMENTS = "announcements"
    BOOKINGS = "bookings"
    CHAT = "chats/{id}"
    DESK_TICKET = "desk/tickets/{id}"
    GUESTS = "guests"
    CREDIT_NOTE = "credit-notes/{id}"
    INVOICE = "invoices/{id}"
    MAIL_NOTICE = "mail-notices/{id}"
    MAIL_NOTICES = "inbox/mail"
    MONEY_MOVEMENT = "money-movements/{id}"
    PAYMENT = "payments/{id}"
    PHONE_MESSAGE = "phone-messages/{id}"
    TICKET = "tickets/{id}"


class ErrorCode(StrEnum):
    """The `code` of an error response, a failed acknowledgement or a refused handshake."""

    # common
    BAD_REQUEST = auto()
    BODY_TOO_LARGE = auto()
    DATABASE_UNAVAILABLE = auto()
    FORBIDDEN = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    VERSION_CONFLICT = auto()
    AMOUNT_CHANGED = auto()
    INVALID_CURSOR = auto()
    INVALID_PHOTO = auto()
    MEMBER_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    PERMISSION_REQUIRED = auto()
    PHOTO_FILE_TOO_LARGE = auto()
    PHOTO_TOO_LARGE = auto()
    SERVER_ERROR = auto()
    TOO_MANY_SOCKETS = auto()
    UNAUTHENTICATED = auto()
    VALIDATION_FAILED = auto()

    # accounts
    CENTER_EXISTS = auto()
    CURRENCY_FIXED = auto()
    EMAIL_CODE_REQUIRED = auto()
    EMAIL_TAKEN = auto()
    IMPORT_HEADER_NOT_FOUND = auto()
    IMPORT_INVALID_ROWS = auto()
    IMPORT_NO_ROWS = auto()
    IMPORT_TOO_LARGE = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_UNREADABLE = auto()
    LAST_STAFF = auto()
    PERMISSIONS_WITHOUT_STAFF_ROLE = auto()
    PLAN_REQUIRED = auto()

    # auth
    CODE_RECENTLY_SENT = auto()
    EXPIRED_CODE = auto()
    GOOGLE_ACCOUNT_UNSUPPORTED = auto()
    GOOGLE_SIGN_IN_DISABLED = auto()
    GOOGLE_UNAVAILABLE = auto()
    INCORRECT_CODE = auto()
    INVALID_GOOGLE_TOKEN = auto()
    NOT_REGISTERED = auto()
    SESSION_CHANGED = auto()
    SIGN_IN_LOCKED = auto()
    TOO_MANY_CODES = auto()

    # billing
    ALREADY_REMINDED = auto()
    ALREADY_RESENT = auto()
    AMOUNT_EXCEEDS_BALANCE = auto()
    AMOUNT_EXCEEDS_CREDIT = auto()
    AMOUNT_EXCEEDS_DEPOSIT = auto()
    AMOUNT_NOT_WHOLE = auto()
    BALANCE_CHANGED = auto()
    CARD_FORM_UNAVAILABLE = auto()
    CARDS_NOT_ACCEPTED = auto()
    DUPLICATE_AMOUNT = auto()
    CREDIT_ALREADY_REFUNDED = auto()
    CREDIT_NOTE_TOO_LARGE = auto()
    DEPOSIT_ALREADY_RELEASED = auto()
    EMPTY_INVOICE = auto()
    FUTURE_PAYMENT_DATE = auto()
    INVALID_PERIOD = auto()
    INVOICE_NOT_CREDITABLE = auto()
    INVOICE_NOT_PAYABLE = auto()
    INVOICE_NOT_VOIDABLE = auto()
    INVOICE_VOID = auto()
    MONTH_TOO_FAR_AHEAD = auto()
    NEGATIVE_TOTAL = auto()
    NO_BILLING_RECIPIENT = auto()
    NOTHING_OVERDUE = auto()
    PAYMENT_DATE_TOO_EARLY = auto()
    PAYMENT_NOT_CANCELLED = auto()
    PAYMENT_NOT_REVERSIBLE = auto()
    PAYMENT_NOT_STALLED = auto()
    PAYMENT_PENDING = auto()
    PDF_UNAVAILABLE = auto()
    PLAN_FEE_NOT_DUE = auto()

    # bookings
    BOOKING_CANCELLED = auto()
    BOOKING_CONFLICT = auto()
    BOOKING_DURATION = auto()
    BOOKING_IN_PAST = auto()
    BOOKING_LIMIT_REACHED = auto()
    BOOKING_MISALIGNED = auto()
    BOOKING_NOT_RUNNING = auto()
    BOOKING_OUTSIDE_HOURS = auto()
    BOOKING_SERIES_EMPTY = auto()
    BOOKING_STARTED = auto()
    BOOKING_TOO_FAR_AHEAD = auto()
    CENTER_CLOSED = auto()
    ROOM_BLOCK_CONFLICT = auto()
    ROOM_BLOCK_ORDER = auto()
    ROOM_HAS_BOOKINGS = auto()
    ROOM_INACTIVE = auto()

    # community
    CLIENT_MESSAGE_ID_REUSED = auto()
    MESSAGE_DELETED = auto()
    QUERY_TOO_SHORT = auto()
    RECIPIENT_BLOCKED = auto()
    RECIPIENT_UNAVAILABLE = auto()
    SELF_BLOCK = auto()
    SELF_MESSAGE = auto()
    TOO_MANY_MESSAGES = auto()

    # guests
    CHECK_IN_NOT_TODAY = auto()
    GUEST_AFTER_END_DATE = auto()
    GUEST_ARRIVED = auto()
    GUEST_LIMIT_REACHED = auto()
    GUEST_NOT_EXPECTED = auto()
    GUEST_TIME_PASSED = auto()
    GUEST_TOO_FAR_AHEAD = auto()

    # help
    ANNOUNCEMENT_END_PASSED = auto()
    ANNOUNCEMENT_END_TOO_FAR = auto()
    TICKET_CHANGED = auto()
    TICKET_MEMBER_UNAVAILABLE = auto()

    # inbox
    FORWARD_ADDRESS_REQUIRED = auto()
    FORWARDED_MAIL_REASSIGNED = auto()
    MAIL_BATCH_CHANGED = auto()
    MAIL_CLOSED = auto()
    MAIL_NOT_FORWARDED = auto()
    MAIL_RECIPIENT_LEFT = auto()
    MAIL_REQUEST_CHANGED = auto()
    MAIL_REQUEST_EXISTS = auto()
    REPLY_CHANGED = auto()
    SCAN_EMPTY = auto()
    TOO_MANY_SCAN_PAGES = auto()
    UNTIL_DATE_IN_PAST = auto()

    # usage
    AUTOMATIC_USAGE_ENTRY = auto()
    FUTURE_USAGE = auto()
    PLAN_NAME_TAKEN = auto()
    PLAN_ARCHIVED = auto()
    PLAN_OVERLAP = auto()
    PENDING_ITEM_INVOICED = auto()
    SUGGESTION_ALREADY_ADDED = auto()
    BOOKING_AFTER_END_DATE = auto()
    DUE_DATE_IN_PAST = auto()

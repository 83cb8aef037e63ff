"""Who may call each route, stated apart from the routers. An unlisted route gets the stricter default."""

# A Desk route needs `billing` unless it matches one of these two lists.
ADMIN_PATTERNS = ["* /desk/audit-events*", "* /desk/center*"]
RECEPTION_PATTERNS = [
    # accounts
    "GET /desk/companies",
    "* /desk/companies/{companyId}",
    "GET /desk/companies/{companyId}/audit-events",
    "* /desk/members",
    "POST /desk/members/preview",
    "* /desk/members/{memberId}",
    "POST /desk/members/{memberId}/invitation",
    # bookings
    "* /desk/bookings*",
    "* /desk/members/{memberId}/bookings*",
    "* /desk/room-blocks*",
    "* /desk/rooms*",
    # community
    "* /desk/reports*",
    # dashboards
    "GET /desk/agenda",
    "GET /desk/search",
    "GET /desk/summary",
    "GET /desk/todos",
    # guests
    "* /desk/guests*",
    # help
    "* /desk/announcements*",
    "* /desk/tickets*",
    # inbox
    "* /desk/mail-notices*",
    "GET /desk/members/{memberId}/call-context",
    "* /desk/phone-messages*",
    # usage
    "* /desk/*pending-items*",
    "GET /desk/plans",
    "GET /desk/*/usage",
    "GET /desk/*/usage/entries",
    "* /desk/usage-entries*",
]
# The fields of an example request that need `billing` on one of those routes.
BILLING_FIELDS_BY_LABEL = {
    "PATCH /desk/companies/{companyId}": {"endDate", "name"},
    "PATCH /desk/members/{memberId}": {"code", "company", "email", "endDate", "planId"},
    "POST /desk/members": {"companyId"},
    "POST /desk/members/preview": {"companyId"},
}
# A record outside Desk is found only by its owner, and by those whose list it matches.
# These ids name a record of the center, or select among the caller's own records.
EVERYONE_PATTERNS = [
    "* /announcements/{announcementId}/dismissal",
    "GET /center/logos/{photoId}",
    "GET /rooms/{roomId}/photos/{photoId}",
    "GET /conversations/{memberId}/messages",
    "DELETE /blocks/{memberId}",
]
BILLING_CONTACT_PATTERNS = ["* /credit-notes/*", "* /invoices/*", "* /money-movements/*", "GET /payments/*"]
ANY_STAFF_PATTERNS = [
    "GET /mail-notices/*/photos/*",
    "GET /members/*",
    "GET /tickets/*/photos/*",
    "PUT /blocks/{memberId}",
]
BILLING_STAFF_PATTERNS = ["GET /credit-notes/*", "GET /money-movements/*", "GET /*/pdf"]

# The callers other than the owner. `colleague` and `billing_contact` are in the owner's company.
CALLER_NAMES = ["member", "colleague", "billing_contact", "receptionist", "bookkeeper", "admin"]
RECORD_PATTERNS_BY_CALLER = {
    "member": [],
    "colleague": [],
    "billing_contact": BILLING_CONTACT_PATTERNS,
    "receptionist": ANY_STAFF_PATTERNS,
    "bookkeeper": ANY_STAFF_PATTERNS + BILLING_STAFF_PATTERNS,
    "admin": ANY_STAFF_PATTERNS + BILLING_STAFF_PATTERNS,
}


def list_allowed_callers(operation):
    if operation.matches_any(ADMIN_PATTERNS):
        return ["admin"]
    if operation.matches_any(RECEPTION_PATTERNS):
        return ["receptionist", "bookkeeper", "admin"]
    if operation.is_desk:
        return ["bookkeeper", "admin"]
    if operation.label == "GET /usage/next-invoice":
        return [name for name in CALLER_NAMES if name != "colleague"]
    if not operation.path_parameter_names or operation.matches_any(EVERYONE_PATTERNS):
        return CALLER_NAMES
    return [
        "owner",
        *(name for name in CALLER_NAMES if operation.matches_any(RECORD_PATTERNS_BY_CALLER[name])),
    ]


def list_refused_callers(operation):
    return [name for name in CALLER_NAMES if name not in list_allowed_callers(operation)]

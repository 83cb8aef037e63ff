from fastapi import Depends, FastAPI

from portico.api.accounts import (
    center,
    desk_center,
    desk_companies,
    desk_effect_previews,
    desk_member_export,
    desk_member_import,
    desk_members,
    profile,
)
from portico.api.auth import sessions
from portico.api.billing import (
    credit_notes,
    desk_billing_runs,
    desk_exports,
    desk_invoices,
    invoices,
    payments,
)
from portico.api.bookings import bookings, desk_bookings, desk_rooms, rooms
from portico.api.common import health
from portico.api.common.dependencies import require_detached_staff, require_staff
from portico.api.community import chat, desk_reports, directory
from portico.api.dashboards import desk_summary, home
from portico.api.guests import desk_guests, guests
from portico.api.inbox import desk_mail_notices, desk_phone_messages, mail_notices, phone_messages
from portico.api.notifications import push_tokens
from portico.api.usage import desk_charges, desk_plans, desk_usage, usage

ROOT_ROUTERS = (
    home.router,
    profile.router,
    sessions.router,
    center.router,
    health.router,
    invoices.router,
    payments.router,
    credit_notes.router,
    usage.router,
    rooms.router,
    bookings.router,
    phone_messages.router,
    mail_notices.router,
    directory.router,
    chat.router,
    guests.router,
    push_tokens.router,
    profile.upload_router,
)
DESK_ROUTERS = (
    desk_summary.router,
    desk_phone_messages.router,
    desk_mail_notices.router,
    desk_member_import.router,
    desk_member_export.router,
    desk_members.router,
    desk_companies.router,
    desk_effect_previews.router,
    desk_charges.router,
    desk_plans.router,
    desk_usage.router,
    desk_invoices.router,
    desk_billing_runs.router,
    desk_exports.router,
    desk_rooms.router,
    desk_bookings.router,
    desk_guests.router,
    desk_reports.router,
    desk_center.router,
)
DESK_UPLOAD_ROUTERS = (desk_mail_notices.upload_router, desk_rooms.upload_router, desk_center.upload_router)


def register_routes(app: FastAPI) -> None:
    for router in ROOT_ROUTERS:
        app.include_router(router)
    for router in DESK_ROUTERS:
        app.include_router(router, prefix="/desk", tags=["Desk"], dependencies=[Depends(require_staff)])
    for router in DESK_UPLOAD_ROUTERS:
        app.include_router(
            router, prefix="/desk", tags=["Desk"], dependencies=[Depends(require_detached_staff)]
        )

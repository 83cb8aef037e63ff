from fastapi import FastAPI

from portico.api.accounts import (
    center,
    desk_center,
    desk_companies,
    desk_effect_previews,
    desk_member_export,
    desk_member_import,
    desk_members,
    profile,
    web_pages,
)
from portico.api.audit import desk_audit_events
from portico.api.auth import sessions
from portico.api.billing import (
    credit_entries,
    credit_notes,
    desk_billing_runs,
    desk_exports,
    desk_invoices,
    desk_money_movements,
    desk_reminders,
    invoices,
    money_movements,
    payments,
)
from portico.api.bookings import bookings, desk_bookings, desk_rooms, rooms
from portico.api.common import health
from portico.api.community import chat, desk_reports, directory
from portico.api.dashboards import desk_hub, desk_money, home
from portico.api.guests import desk_guests, guests
from portico.api.help import announcements, desk_announcements, desk_tickets, tickets
from portico.api.inbox import (
    desk_mail_notices,
    desk_phone_messages,
    mail_instructions,
    mail_notices,
    phone_messages,
)
from portico.api.notifications import push_tokens
from portico.api.usage import desk_charges, desk_plans, desk_usage, usage

ROUTERS = (
    # The busiest first, because FastAPI tries the routers in order.
    home.router,
    rooms.router,
    bookings.router,
    # accounts
    center.router,
    web_pages.router,
    profile.router,
    profile.upload_router,
    desk_center.router,
    desk_center.upload_router,
    desk_companies.router,
    desk_companies.billing_router,
    desk_member_export.router,
    # Before the routes in which a member id would match "import".
    desk_member_import.router,
    desk_members.router,
    desk_members.billing_router,
    desk_effect_previews.router,
    # audit
    desk_audit_events.router,
    desk_audit_events.billing_router,
    desk_audit_events.admin_router,
    # auth
    sessions.router,
    # billing
    credit_entries.router,
    credit_notes.router,
    invoices.router,
    money_movements.router,
    payments.router,
    desk_billing_runs.router,
    desk_exports.router,
    desk_invoices.router,
    desk_money_movements.router,
    desk_reminders.router,
    # bookings
    desk_bookings.router,
    desk_rooms.router,
    desk_rooms.upload_router,
    # common
    health.router,
    # community
    chat.router,
    directory.router,
    desk_reports.router,
    # dashboards
    desk_money.router,
    desk_hub.router,
    # guests
    guests.router,
    desk_guests.router,
    # help
    announcements.router,
    tickets.router,
    tickets.upload_router,
    desk_announcements.router,
    desk_tickets.router,
    # inbox
    mail_instructions.router,
    mail_notices.router,
    desk_mail_notices.router,
    desk_mail_notices.upload_router,
    phone_messages.router,
    desk_phone_messages.router,
    # notifications
    push_tokens.router,
    # usage
    usage.router,
    desk_charges.router,
    desk_charges.billing_router,
    desk_plans.router,
    desk_plans.billing_router,
    desk_usage.router,
    desk_usage.billing_router,
)


def register_routes(app: FastAPI) -> None:
    for router in ROUTERS:
        app.include_router(router)

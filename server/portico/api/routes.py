from fastapi import Depends, FastAPI

from portico.api import (
    auth,
    bookings,
    center,
    chat,
    directory,
    guests,
    health,
    home,
    invoices,
    mail_notices,
    payments,
    phone_messages,
    profile,
    push_tokens,
    rooms,
    usage,
)
from portico.api.dependencies import require_staff
from portico.api.desk.routes import DESK_ROUTERS

MEMBER_ROUTERS = (
    home.router,
    profile.router,
    auth.router,
    center.router,
    health.router,
    invoices.router,
    payments.router,
    usage.router,
    rooms.router,
    bookings.router,
    phone_messages.router,
    mail_notices.router,
    directory.router,
    chat.router,
    guests.router,
    push_tokens.router,
)


def register_routes(app: FastAPI) -> None:
    for router in MEMBER_ROUTERS:
        app.include_router(router)
    for router in DESK_ROUTERS:
        app.include_router(router, prefix="/desk", tags=["Desk"], dependencies=[Depends(require_staff)])

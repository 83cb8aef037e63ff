from portico.api.desk import invoicing, mail_notices, members, phone_messages, plans, summary

DESK_ROUTERS = (
    summary.router,
    phone_messages.router,
    mail_notices.router,
    members.router,
    plans.router,
    invoicing.router,
)

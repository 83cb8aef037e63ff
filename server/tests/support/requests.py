"""Builders of request bodies."""

import re

from dev.fake_gateway import APPROVED_TOKEN
from tests.support.times import TOMORROW, build_instant


def build_range(*, day=TOMORROW, start="10:00", end="11:00"):
    return {"start": build_instant(day, start).isoformat(), "end": build_instant(day, end).isoformat()}


def build_booking_request(room, **time_range):
    return {"roomId": str(room.id), "title": "Planning", **build_range(**time_range)}


def build_lines(lines):
    return [
        {"description": "Desk rent", "quantity": quantity, "unitPrice": price} for quantity, price in lines
    ]


def build_invoice_request(member, lines=(("2", "50.00"), ("1", "30.00")), **overrides):
    """The default lines total 150.80 with tax."""
    return {
        "memberId": str(member.id),
        "periodStart": "2027-01-01",
        "periodEnd": "2027-01-31",
        "lines": build_lines(lines),
        **overrides,
    }


def build_payment_request(invoice, card_token=APPROVED_TOKEN):
    return {"amount": str(invoice.balance), "cardToken": card_token}


def build_phone_message_request(member, **overrides):
    return {"memberId": str(member.id), "callerName": "Marcus Webb", "text": "Please call back.", **overrides}


def build_mail_request(member, **overrides):
    return {"memberId": str(member.id), "type": "package", "sender": "Fenwick Print", **overrides}


async def request_code(client, email_sender, email="ana@example.com"):
    (await client.post("/auth/code", json={"email": email})).raise_for_status()
    return re.search(r"\d{6}", email_sender.emails[-1].body)[0]


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"

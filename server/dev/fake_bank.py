"""The 3-D Secure page of the fake gateway's challenge card."""

import html
from pathlib import Path
from string import Template
from typing import Literal
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.responses import HTMLResponse
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.fake_gateway import CHALLENGE_PATH, FakePaymentGateway, request_origin
from portico.core.errors import NotFoundError

CHALLENGE_PAGE = Template((Path(__file__).parent / "challenge_page.html").read_text(encoding="utf-8"))


class RequestOriginMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") == "POST":
            request_origin.set(str(Request(scope).base_url).rstrip("/"))
        await self.app(scope, receive, send)


def register_challenge_routes(app: FastAPI, gateway: FakePaymentGateway) -> None:
    app.add_middleware(RequestOriginMiddleware)

    def check_charge_exists(payment_id: UUID) -> None:
        if payment_id not in gateway.records:
            raise NotFoundError(f"payment_id={payment_id} has no charge")

    @app.get(CHALLENGE_PATH, include_in_schema=False)
    async def get_challenge_page(payment_id: UUID) -> HTMLResponse:
        check_charge_exists(payment_id)
        record = gateway.records[payment_id]
        return HTMLResponse(
            CHALLENGE_PAGE.substitute(
                amount=html.escape(record.formatted_amount), return_url=html.escape(record.return_url)
            )
        )

    @app.post(CHALLENGE_PATH, include_in_schema=False, status_code=204)
    async def answer_challenge(payment_id: UUID, answer: Literal["approve", "fail"]) -> None:
        check_charge_exists(payment_id)
        if answer == "approve":
            gateway.approve_challenge(payment_id)
        else:
            gateway.fail_challenge(payment_id)

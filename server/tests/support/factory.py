from decimal import Decimal
from uuid import uuid4

import httpx
from sqlalchemy import select, update

from dev.demo.center import build_allowances
from portico.models.booking import Booking
from portico.models.company import Company
from portico.models.invoice import Invoice
from portico.models.member import Role
from portico.models.plan import Plan, ServiceCode
from portico.models.room import Room
from portico.schemas.billing.issuing import InvoiceRequest
from portico.schemas.bookings.bookings import BookingRequest
from portico.schemas.usage.plans import PlanRequest
from portico.services.auth import sessions
from portico.services.billing.invoices import issuing
from portico.services.bookings import booking_changes
from portico.services.common import members
from portico.services.common.actor import Actor
from portico.services.usage import plans, subscriptions, usage_entries
from tests.support.requests import build_booking_request, build_invoice_request


class Factory:
    """Creates committed records, through the services where a rule applies."""

    def __init__(self, app, center):
        self.app = app
        self.runtime = app.state.runtime
        self.center = center

    @property
    def now(self):
        return self.runtime.adapters.clock()

    def build_actor(self, member):
        return Actor(member=member, session_id=uuid4(), center=self.center, now=self.now)

    async def insert_record(self, record):
        async with self.runtime.begin_transaction() as db:
            db.add(record)
        return record

    async def update_record(self, record, **values):
        model = type(record)
        async with self.runtime.begin_transaction() as db:
            await db.execute(update(model).where(model.id == record.id).values(**values))

    async def list_records(self, model):
        async with self.runtime.begin_transaction() as db:
            return (await db.scalars(select(model))).all()

    async def create_plan(self, *, name="Private Office", monthly_fee="470.00", room_hours=10):
        request = PlanRequest(
            name=name, monthly_fee=monthly_fee, allowances=build_allowances((room_hours, 200, 20, 4))
        )
        async with self.runtime.begin_transaction() as db:
            plan = Plan(
                name=name,
                monthly_fee=request.monthly_fee,
                allowance_set_id=plans.add_allowance_set(db, request.allowances),
            )
            db.add(plan)
        return plan

    async def create_member(
        self,
        *,
        plan=None,
        start_date=None,
        colleague=None,
        company="Fieldnote",
        role=Role.MEMBER,
        permissions=None,
        **overrides,
    ):
        """Create the billing contact of a new company, or a plain member in the company of `colleague`."""
        member = members.build_member(
            email=f"{uuid4().hex}@example.com",
            name="Maya Okafor",
            role=role,
            permissions=permissions,
            now=self.now,
        )
        for field_name, value in overrides.items():
            setattr(member, field_name, value)
        async with self.runtime.begin_transaction() as db:
            if colleague:
                members.join_company(member, await db.get_one(Company, colleague.company_id))
            else:
                db.add(members.start_company(member, name=company))
                await db.flush()
            member.plan_id = plan and plan.id
            db.add(member)
            await db.flush()
            if plan:
                subscriptions.start_plan(
                    db, member=member, plan=plan, start_date=start_date or self.center.get_month(self.now)
                )
        return member

    async def create_token(self, member):
        secret_key = self.runtime.settings.secret_key
        async with self.runtime.begin_transaction() as db:
            session = await sessions.create_session(
                db, email=member.email, secret_key=secret_key, now=self.now
            )
        return session.token

    async def create_client(self, member=None):
        """Create a client whose requests return once their after-commit tasks have finished."""
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(self.app),
            base_url="http://portico.test",
            headers={"Authorization": f"Bearer {await self.create_token(member)}"} if member else {},
            event_hooks={"response": [lambda _response: self.runtime.tasks.wait_until_idle()]},
        )

    async def create_room(self, **overrides):
        return await self.insert_record(
            Room(**{"name": "Studio", "capacity": 6, "amenities": ["Screen"]} | overrides)
        )

    async def create_booking(self, *, room=None, member=None, **time_range):
        request = BookingRequest(**build_booking_request(room or await self.create_room(), **time_range))
        actor = self.build_actor(member or await self.create_member())
        async with self.runtime.begin_transaction() as db:
            response = await booking_changes.create_booking(
                db, actor=actor, member_id=actor.member.id, request=request
            )
            return await db.get_one(Booking, response.id)

    async def create_invoice(self, member, **overrides):
        request = InvoiceRequest(**build_invoice_request(member, **overrides))
        async with self.runtime.begin_transaction() as db:
            response = await issuing.issue_invoice(db, actor=self.build_actor(member), request=request)
            return await db.get_one(Invoice, response.id)

    async def create_usage_entry(self, member, service_code, quantity):
        async with self.runtime.begin_transaction() as db:
            return await usage_entries.add_entry(
                db,
                actor=self.build_actor(member),
                member_id=member.id,
                service_code=ServiceCode(service_code),
                quantity=Decimal(quantity),
                occurred_at=self.now,
                source_id=None,
                description=None,
            )

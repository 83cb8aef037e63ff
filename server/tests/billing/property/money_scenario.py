"""Adds the operations on money after the invoice, and the equation that holds after each operation."""

from decimal import Decimal

from sqlalchemy import text

from tests.billing.property.scenario import Scenario

CASH_SIGNS_BY_KIND = {"payment": 1, "deposit": 1, "deposit_release": 0, "refund": -1}
SELECT_COMPANY_TOTALS = text("""
    SELECT CAST(id AS text),
        (SELECT coalesce(sum(total), 0) FROM invoices WHERE company_id = companies.id AND status <> 'void')
            - (SELECT coalesce(sum(total), 0) FROM credit_notes WHERE company_id = companies.id) AS billed,
        (SELECT coalesce(sum(total - paid_amount), 0) FROM invoices
            WHERE company_id = companies.id AND status IN ('unpaid', 'overdue')) AS balance,
        (SELECT coalesce(sum(amount), 0) FROM credit_entries WHERE company_id = companies.id) AS credit,
        (SELECT coalesce(sum(CASE kind WHEN 'deposit' THEN amount WHEN 'deposit_release' THEN -amount END), 0)
            FROM money_movements WHERE company_id = companies.id AND reversed_at IS NULL) AS deposit
    FROM companies
""")


class MoneyScenario(Scenario):
    def __init__(self, factory, staff, seed):
        super().__init__(factory, staff, seed)
        # Those that are not reversed, with the amounts that were sent.
        self.movements = []

    def draw_amount(self, limit):
        """Draw all of `limit`, a part of it, or a cent too much."""
        cent_count = max(1, int(Decimal(limit) * 100))
        return (
            Decimal(
                self.random.choice(
                    [cent_count, cent_count + 1, *self.random.choices(range(1, cent_count + 1), k=3)]
                )
            )
            / 100
        )

    async def draw_invoice(self, status):
        if invoices := (await self.send_request("GET", f"/desk/invoices?status={status}"))["items"]:
            return await self.send_request("GET", f"/desk/invoices/{self.random.choice(invoices)['id']}")
        return None

    async def fetch_company_totals(self):
        async with self.factory.runtime.begin_transaction() as db:
            totals = {row.id: row for row in await db.execute(SELECT_COMPANY_TOTALS)}
        return [totals[company_id] for company_id in self.model.last_days_by_company]

    async def check_ledger(self):
        for company in await self.fetch_company_totals():
            net_received = sum(
                CASH_SIGNS_BY_KIND[movement["kind"]] * movement["amount"]
                for movement in self.movements
                if movement["companyId"] == company.id
            )
            assert company.billed - net_received == company.balance - company.credit - company.deposit
            assert min(company.balance, company.credit, company.deposit) >= 0
            assert not (company.balance and company.credit), "credit pays open invoices at once"

    async def check_reported_totals(self):
        for company in await self.fetch_company_totals():
            response = await self.send_request("GET", f"/desk/companies/{company.id}")
            for name in ("balance", "credit", "deposit"):
                assert Decimal(response[name]) == getattr(company, name)

    async def record_movement(self, company_id, path, amount, *, is_allowed=True, **fields):
        response = await self.client.post(
            f"/desk/companies/{company_id}/{path}", json={"amount": str(amount), **fields}
        )
        assert response.status_code == (201 if is_allowed else 422), response.text
        if is_allowed:
            self.movements.append(response.json() | {"amount": amount})

    async def receive_payment(self):
        await self.record_movement(
            self.draw_company_id(), "payments", self.draw_amount(900), method="transfer"
        )

    async def hold_deposit(self):
        await self.record_movement(self.draw_company_id(), "deposits", self.draw_amount(900), method="check")

    async def release_deposit(self):
        company = max(await self.fetch_company_totals(), key=lambda company: company.deposit)
        amount = self.draw_amount(company.deposit)
        await self.record_movement(
            company.id, "deposit-releases", amount, is_allowed=amount <= company.deposit
        )

    async def refund_credit(self):
        company = max(await self.fetch_company_totals(), key=lambda company: company.credit)
        amount = self.draw_amount(company.credit)
        await self.record_movement(
            company.id, "refunds", amount, is_allowed=amount <= company.credit, method="card"
        )

    async def pay_invoice(self):
        if invoice := await self.draw_invoice("open"):
            amount = min(self.draw_amount(invoice["balance"]), Decimal(invoice["balance"]))
            payment = await self.send_request(
                "POST", f"/desk/invoices/{invoice['id']}/payments", amount=amount, method="cash"
            )
            self.movements.append(
                {
                    "id": payment["movementId"],
                    "companyId": invoice["companyId"],
                    "kind": "payment",
                    "amount": amount,
                }
            )

    async def reverse_movement(self):
        if self.movements:
            movement = self.random.choice(self.movements)
            response = await self.client.post(f"/desk/money-movements/{movement['id']}/reverse")
            if response.is_success:
                self.movements.remove(movement)
            else:
                assert response.json()["code"] in ("credit_already_refunded", "deposit_already_released")

    async def issue_credit_note(self):
        if invoice := await self.draw_invoice(self.random.choice(["open", "paid"])):
            line = self.random.choice([None, *invoice["lines"]])
            subtotal = self.draw_amount(line["amount"] if line else invoice["subtotal"])
            body = {"subtotal": str(subtotal), "reason": "Goodwill", "lineId": line and line["id"]}
            response = await self.client.post(f"/desk/invoices/{invoice['id']}/credit-notes", json=body)
            assert response.is_success or response.json()["code"] == "credit_note_too_large"

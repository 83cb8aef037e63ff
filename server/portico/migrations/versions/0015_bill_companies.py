"""Bill companies

Each member becomes a company of their own, with the member's id.
"""

from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

import sqlalchemy as sa
from alembic import op
from anyascii import anyascii

revision = "0015"
down_revision = "0014"

CREATE_TABLES = """
CREATE TABLE companies (
    id uuid CONSTRAINT pk_companies PRIMARY KEY,
    name text NOT NULL,
    sort_name text NOT NULL,
    billing_address text,
    tax_id text,
    purchase_order text,
    billing_email text,
    office_number text,
    greeting text,
    note text,
    end_date date,
    first_member_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    version integer NOT NULL DEFAULT 1
);
CREATE INDEX ix_companies_sort_name_id ON companies (sort_name, id);

CREATE TABLE company_moves (
    id uuid CONSTRAINT pk_company_moves PRIMARY KEY,
    member_id uuid NOT NULL CONSTRAINT fk_company_moves_member_id REFERENCES members,
    company_id uuid NOT NULL CONSTRAINT fk_company_moves_company_id REFERENCES companies,
    moved_at timestamptz NOT NULL
);
CREATE INDEX ix_company_moves_member_id ON company_moves (member_id);

CREATE TABLE company_todos (
    id uuid CONSTRAINT pk_company_todos PRIMARY KEY,
    company_id uuid NOT NULL CONSTRAINT fk_company_todos_company_id REFERENCES companies,
    member_id uuid CONSTRAINT fk_company_todos_member_id REFERENCES members,
    reason varchar(32) NOT NULL,
    due_date date NOT NULL
);
CREATE INDEX ix_company_todos_company_id ON company_todos (company_id);

CREATE TABLE allowances (
    set_id uuid,
    service_code varchar(32),
    included numeric(18, 2) NOT NULL,
    unit_price numeric(18, 2) NOT NULL,
    CONSTRAINT pk_allowances PRIMARY KEY (set_id, service_code)
);

CREATE TABLE subscriptions (
    id uuid CONSTRAINT pk_subscriptions PRIMARY KEY,
    company_id uuid NOT NULL CONSTRAINT fk_subscriptions_company_id REFERENCES companies,
    member_id uuid CONSTRAINT fk_subscriptions_member_id REFERENCES members,
    plan_id uuid CONSTRAINT fk_subscriptions_plan_id REFERENCES plans,
    allowance_set_id uuid,
    description text NOT NULL,
    quantity numeric(18, 2) NOT NULL,
    unit_price numeric(18, 2) NOT NULL,
    start_date date NOT NULL,
    end_date date,
    cutoff_date date,
    version integer NOT NULL DEFAULT 1
);
CREATE INDEX ix_subscriptions_company_id ON subscriptions (company_id);
CREATE INDEX ix_subscriptions_member_id ON subscriptions (member_id);

CREATE TABLE pending_items (
    id uuid CONSTRAINT pk_pending_items PRIMARY KEY,
    company_id uuid NOT NULL CONSTRAINT fk_pending_items_company_id REFERENCES companies,
    description text NOT NULL,
    quantity numeric(18, 2) NOT NULL,
    unit_price numeric(18, 2) NOT NULL,
    created_at timestamptz NOT NULL,
    suggestion_key text CONSTRAINT uq_pending_items_suggestion_key UNIQUE,
    version integer NOT NULL DEFAULT 1
);
CREATE INDEX ix_pending_items_company_id ON pending_items (company_id);

CREATE TABLE suggestion_dismissals (key text CONSTRAINT pk_suggestion_dismissals PRIMARY KEY);

CREATE TABLE credit_notes (
    id uuid CONSTRAINT pk_credit_notes PRIMARY KEY,
    sequence integer NOT NULL CONSTRAINT uq_credit_notes_sequence UNIQUE,
    number text NOT NULL,
    company_id uuid NOT NULL CONSTRAINT fk_credit_notes_company_id REFERENCES companies,
    member_id uuid NOT NULL CONSTRAINT fk_credit_notes_member_id REFERENCES members,
    issued_at date NOT NULL,
    currency text NOT NULL,
    tax_percent numeric(6, 3) NOT NULL,
    subtotal numeric(18, 2) NOT NULL,
    tax numeric(18, 2) NOT NULL,
    total numeric(18, 2) NOT NULL,
    issuer_name text NOT NULL,
    issuer_address text,
    issuer_tax_id text,
    issuer_email text,
    issuer_phone text,
    bill_to_name text NOT NULL,
    bill_to_company text NOT NULL,
    bill_to_address text,
    bill_to_tax_id text,
    purchase_order text,
    CONSTRAINT ck_credit_notes_valid_total CHECK (total > 0 AND total = subtotal + tax)
);
CREATE INDEX ix_credit_notes_company_id_sequence ON credit_notes (company_id, sequence);

CREATE TABLE credit_entries (
    id uuid CONSTRAINT pk_credit_entries PRIMARY KEY,
    company_id uuid NOT NULL CONSTRAINT fk_credit_entries_company_id REFERENCES companies,
    amount numeric(18, 2) NOT NULL,
    credit_note_id uuid CONSTRAINT fk_credit_entries_credit_note_id REFERENCES credit_notes,
    payment_id uuid CONSTRAINT fk_credit_entries_payment_id REFERENCES payments,
    created_at timestamptz NOT NULL
);
CREATE INDEX ix_credit_entries_company_id ON credit_entries (company_id)
"""

# TYPE ... USING fills a column by rewriting the table, which is faster than an UPDATE of every row and index.
ASSIGN_COMPANIES = """
ALTER TABLE members
    ADD company_id uuid, ADD is_billing_contact boolean, ADD phone text, ADD end_date date;
UPDATE members SET company_id = id, is_billing_contact = deleted_at IS NULL;
ALTER TABLE members
    ALTER company_id SET NOT NULL,
    ALTER is_billing_contact SET NOT NULL,
    ADD CONSTRAINT fk_members_company_id FOREIGN KEY (company_id) REFERENCES companies;
CREATE INDEX ix_members_company_id ON members (company_id);

DROP INDEX ix_usage_entries_member_id_month_service_code;
ALTER TABLE usage_entries ADD company_id uuid;
ALTER TABLE usage_entries
    ALTER company_id TYPE uuid USING member_id,
    ALTER company_id SET NOT NULL,
    ADD CONSTRAINT fk_usage_entries_company_id FOREIGN KEY (company_id) REFERENCES companies;
CREATE INDEX ix_usage_entries_member_id ON usage_entries (member_id);
CREATE INDEX ix_usage_entries_company_id_month_service_code
    ON usage_entries (company_id, month, service_code) INCLUDE (quantity);

ALTER TABLE invoices
    ADD company_id uuid, ADD bill_to_address text, ADD bill_to_tax_id text, ADD purchase_order text;
ALTER TABLE invoices
    ALTER company_id TYPE uuid USING member_id,
    ALTER company_id SET NOT NULL,
    ADD CONSTRAINT fk_invoices_company_id FOREIGN KEY (company_id) REFERENCES companies;
CREATE INDEX ix_invoices_company_id_sequence ON invoices (company_id, sequence);

ALTER TABLE billing_runs RENAME excluded_member_ids TO excluded_company_ids;
ALTER TABLE billing_runs RENAME last_member_id TO last_company_id;
ALTER TABLE billing_runs ADD due_date date, ADD credit_note_count integer NOT NULL DEFAULT 0;
UPDATE billing_runs SET due_date = CAST(started_at AT TIME ZONE time_zone AS date) + payment_terms_days
    FROM center;
ALTER TABLE billing_runs ALTER due_date SET NOT NULL;
-- A resumed run must not issue the credits of former members, which its preview did not list.
UPDATE billing_runs
    SET excluded_company_ids = excluded_company_ids || ARRAY(SELECT id FROM members WHERE NOT active)
    WHERE finished_at IS NULL;

ALTER TABLE center
    ADD last_credit_note_sequence integer NOT NULL DEFAULT 0,
    ADD photo_id uuid CONSTRAINT fk_center_photo_id REFERENCES photos ON DELETE SET NULL,
    ADD first_run_month date,
    ADD last_run_month date;

ALTER TABLE notifications
    ALTER member_id DROP NOT NULL, DROP CONSTRAINT fk_notifications_attached_invoice_id;
ALTER TABLE notifications RENAME attached_invoice_id TO attached_document_id
"""

# Equal lists of allowances have the same hash, and so share one set.
EXPAND_ALLOWANCES = """
ALTER TABLE plans ADD allowance_set_id uuid, ADD archived boolean NOT NULL DEFAULT false;
ALTER TABLE plan_terms ADD allowance_set_id uuid;
UPDATE plans SET allowance_set_id = CAST(md5(CAST(allowances AS text)) AS uuid);
UPDATE plan_terms SET allowance_set_id = CAST(md5(CAST(allowances AS text)) AS uuid);
INSERT INTO allowances
    SELECT allowance_set_id, code, coalesce(included, 0), coalesce(unit_price, 0)
    FROM (
        SELECT allowance_set_id, allowances FROM plans
        UNION SELECT allowance_set_id, allowances FROM plan_terms
    ) AS sets
    CROSS JOIN unnest(ARRAY['room_hours', 'copies', 'mail_items', 'guest_passes']) AS code
    LEFT JOIN LATERAL jsonb_to_recordset(sets.allowances)
        AS item(service_code text, included numeric, unit_price numeric) ON service_code = code;
ALTER TABLE plans ALTER allowance_set_id SET NOT NULL, DROP allowances
"""

ASSIGN_LINE_SOURCES = """
ALTER TABLE invoice_lines
    DROP member_id,
    ALTER invoice_id DROP NOT NULL,
    ADD credit_note_id uuid CONSTRAINT fk_invoice_lines_credit_note_id REFERENCES credit_notes,
    ADD company_id uuid,
    ADD kind varchar(32),
    ADD source_id uuid,
    ADD detail text;
UPDATE invoice_lines AS line SET
    company_id = invoices.company_id,
    kind = CASE
        WHEN service_code IS NOT NULL THEN 'overage'
        WHEN month IS NOT NULL THEN 'fee'
        WHEN description = 'Opening balance' AND tax_percent = 0 THEN 'opening_balance'
        ELSE 'typed'
    END,
    source_id = (
        SELECT id FROM subscriptions
        WHERE company_id = invoices.company_id AND line.service_code IS NULL
            AND line.month BETWEEN start_date AND coalesce(end_date, 'infinity')
    )
    FROM invoices WHERE invoices.id = line.invoice_id;
ALTER TABLE invoice_lines
    ALTER company_id SET NOT NULL,
    ALTER kind SET NOT NULL,
    ADD CONSTRAINT fk_invoice_lines_company_id FOREIGN KEY (company_id) REFERENCES companies,
    ADD CONSTRAINT ck_invoice_lines_one_document CHECK (num_nonnulls(invoice_id, credit_note_id) = 1);
CREATE INDEX ix_invoice_lines_company_id_month ON invoice_lines (company_id, month)
    INCLUDE (kind, source_id, service_code, amount, quantity, invoice_id);
CREATE INDEX ix_invoice_lines_credit_note_id ON invoice_lines (credit_note_id);
DROP TABLE plan_terms
"""

# A deleted account has lost its company's name, which its invoices still have.
SELECT_COMPANY_NAMES = """
SELECT id, created_at, coalesce(
    nullif(company, ''),
    (SELECT nullif(bill_to_company, '') FROM invoices WHERE member_id = members.id
        ORDER BY sequence DESC LIMIT 1),
    name
) AS name
FROM members
"""

INSERT_COMPANY = """
INSERT INTO companies (id, name, sort_name, first_member_id, created_at)
VALUES (:id, :name, :sort_name, :id, :created_at)
"""

# Terms name their plan only by the name that it had. The member's last terms are of their current plan.
SELECT_TERMS = """
SELECT plan_terms.*, members.active, CASE
    WHEN start_month = max(start_month) OVER (PARTITION BY member_id) THEN members.plan_id
    ELSE coalesce((SELECT id FROM plans WHERE name = plan_name LIMIT 1), members.plan_id)
END AS plan_id
FROM plan_terms JOIN members ON members.id = member_id
ORDER BY start_month
"""

SELECT_INVOICED_FEES = """
SELECT invoices.member_id, month, sum(amount) AS amount
FROM invoice_lines JOIN invoices ON invoices.id = invoice_id
WHERE month IS NOT NULL AND service_code IS NULL AND status <> 'void'
GROUP BY invoices.member_id, month
"""

SELECT_CURRENT_MONTH = "SELECT CAST(date_trunc('month', now() AT TIME ZONE time_zone) AS date) FROM center"

INSERT_SUBSCRIPTION = """
INSERT INTO subscriptions (
    id, company_id, member_id, plan_id, allowance_set_id, description,
    quantity, unit_price, start_date, end_date, cutoff_date
) VALUES (
    :id, :member_id, :member_id, :plan_id, :allowance_set_id, :description,
    1, :unit_price, :start_date, :end_date, :cutoff_date
)
"""

ONE_DAY = timedelta(days=1)


def upgrade() -> None:
    execute_script(CREATE_TABLES)
    create_companies()
    execute_script(ASSIGN_COMPANIES)
    execute_script(EXPAND_ALLOWANCES)
    create_subscriptions()
    execute_script(ASSIGN_LINE_SOURCES)


def execute_script(script: str) -> None:
    for statement in script.split(";"):
        op.execute(statement)


def fetch_rows(query: str) -> list[Any]:
    return list(op.get_bind().execute(sa.text(query)))


def insert_rows(statement: str, rows: list[dict[str, Any]]) -> None:
    if rows:
        op.get_bind().execute(sa.text(statement), rows)


def create_companies() -> None:
    rows = [
        row._asdict() | {"sort_name": anyascii(row.name.casefold()).lower()[:200]}
        for row in fetch_rows(SELECT_COMPANY_NAMES)
    ]
    insert_rows(INSERT_COMPANY, rows)


def create_subscriptions() -> None:
    terms_by_member = defaultdict(list)
    for terms in fetch_rows(SELECT_TERMS):
        terms_by_member[terms.member_id].append(terms)
    fees_by_member: dict[UUID, dict[date, Decimal]] = defaultdict(dict)
    for fee in fetch_rows(SELECT_INVOICED_FEES):
        fees_by_member[fee.member_id][fee.month] = fee.amount
    current_month = op.get_bind().scalar(sa.text(SELECT_CURRENT_MONTH))
    subscriptions = []
    for member_id, all_terms in terms_by_member.items():
        subscriptions += build_subscriptions(all_terms, fees_by_member[member_id], current_month)
    insert_rows(INSERT_SUBSCRIPTION, subscriptions)


def build_subscriptions(
    all_terms: list[Any], invoiced_fees: dict[date, Decimal], current_month: date
) -> list[dict[str, Any]]:
    """Return one member's subscriptions: one for each run of months with the same terms and price.

    A month costs what it was invoiced at. An inactive member's other months are free through
    `last_month`, after which the plan is cut off until they are reactivated.
    """
    is_active = all_terms[0].active
    last_month = max(current_month, all_terms[-1].start_month, *invoiced_fees)
    cutoff_date = None if is_active else get_next_month(last_month) - ONE_DAY
    subscriptions: list[dict[str, Any]] = []
    previous_values = None
    month = all_terms[0].start_month
    while month <= get_next_month(last_month):
        terms = [terms for terms in all_terms if terms.start_month <= month][-1]
        is_charged = is_active or month > last_month
        values = {
            "member_id": terms.member_id,
            # Without a plan, a free month is not repriced by a plan edit.
            "plan_id": terms.plan_id if is_charged else None,
            "allowance_set_id": terms.allowance_set_id,
            "description": terms.plan_name,
            "unit_price": invoiced_fees.get(month, terms.monthly_fee if is_charged else Decimal(0)),
        }
        if values != previous_values:
            if subscriptions:
                subscriptions[-1]["end_date"] = month - ONE_DAY
            subscriptions.append(
                values | {"id": uuid4(), "start_date": month, "end_date": None, "cutoff_date": cutoff_date}
            )
        previous_values = values
        month = get_next_month(month)
    return subscriptions


def get_next_month(month: date) -> date:
    return (month + timedelta(days=31)).replace(day=1)

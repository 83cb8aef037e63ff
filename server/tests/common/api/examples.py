"""Builds a valid request for any operation, from real records and one example value per field name."""

from dataclasses import dataclass

from dev.fake_gateway import APPROVED_TOKEN
from tests.common.api.operations import Operation
from tests.common.api.records import RECORD_BUILDERS, REPLY_TEXT, RecordContext
from tests.support.images import build_photo_upload
from tests.support.inbox import FORWARD
from tests.support.invoicing import build_plan_request
from tests.support.member_import import build_csv, build_upload
from tests.support.requests import build_lines, build_range
from tests.support.times import TOMORROW

TODAY = "2027-01-20"
# A required field needs an entry. An optional field without one is omitted.
EXAMPLE_VALUES = {
    **build_range(start="14:00", end="15:00"),
    **build_plan_request(name="Lakeside"),
    **dict.fromkeys(["bio", "callerName", "company", "description", "reason", "sender", "title"], "Faro"),
    **dict.fromkeys(["date", "endDate", "startDate", "untilDate"], TOMORROW),
    **dict.fromkeys(["occurredOn", "periodStart", "receivedOn"], TODAY),
    **dict.fromkeys(["capacity", "paymentTermsDays", "quantity"], 4),
    "action": "scan",
    "amenities": ["Screen"],
    "amount": "150.80",
    "cardToken": APPROVED_TOKEN,
    "code": "123456",
    "currency": "USD",
    "email": "maya@example.com",
    "endTime": "17:00",
    "expectedAt": f"{TOMORROW}T14:30:00-05:00",
    "idToken": "ana@example.com",
    "key": "suggestion",
    "lastDate": "2027-02-04",
    "lastSequence": 1,
    "lines": build_lines([("2.00", "50.00")]),
    "method": "cash",
    "month": "2027-01",
    "periodEnd": "2027-01-31",
    "postage": "4.20",
    "query": "Faro",
    "serviceCode": "copies",
    "skills": ["Packaging"],
    "skippedDates": ["2027-01-28"],
    "startTime": "16:00",
    "subtotal": "40.00",
    "taxPercent": "16.5",
    "text": REPLY_TEXT,
    "timeZone": "America/New_York",
    "token": "ExponentPushToken[example]",
    "type": "letter",
    "unitPrice": "30.00",
}
# A field that lists records gets one, from the builder with this name.
BUILDER_NAMES_BY_LIST_FIELD = {"noticeIds": "mailNoticeId"}
OVERRIDES_BY_SCHEMA = {
    "ParcelRequest": {"forwardAddress": FORWARD["forwardAddress"]},
    "PaymentResultRequest": {"status": "succeeded"},
    "ReportRequest": {"reason": "spam"},
    "TicketRequest": {"lineId": None},
    "MemberUpdate": {"companyId": None},
}


@dataclass(frozen=True)
class ExampleRequest:
    operation: Operation
    path_parameters: dict
    query: dict
    body: dict | None
    files: dict | None

    @property
    def url(self):
        return self.operation.path.format(**self.path_parameters)

    async def send(self, client):
        return await client.request(
            self.operation.method, self.url, params=self.query, json=self.body, files=self.files
        )


class ExampleFactory:
    """Creates valid requests whose records belong to `owner`."""

    def __init__(self, factory, owner, owner_client, staff_client):
        self._arguments = (factory, owner, owner_client, staff_client)

    async def create_request(self, operation):
        context = RecordContext(operation, *self._arguments)
        return ExampleRequest(
            operation,
            path_parameters=await create_values(context, operation.path_parameter_names),
            query=await create_values(context, operation.query_parameter_names),
            body=await create_body(context),
            files=build_files(operation),
        )


async def create_values(context, names):
    ids = {name: await context.get_or_create_record_id(name) for name in names if name in RECORD_BUILDERS}
    for name, builder_name in BUILDER_NAMES_BY_LIST_FIELD.items():
        if name in names:
            ids[name] = [await context.get_or_create_record_id(builder_name)]
    return ids | {name: EXAMPLE_VALUES[name] for name in names if name in EXAMPLE_VALUES}


async def create_body(context):
    schema_name = context.operation.get_body_schema_name("application/json")
    if schema_name is None:
        return None
    return await create_values(context, context.operation.body_field_names) | OVERRIDES_BY_SCHEMA.get(
        schema_name, {}
    )


def build_files(operation):
    if operation.get_body_schema_name("multipart/form-data") is None:
        return None
    if operation.path.startswith("/desk/members/import"):
        return build_upload(build_csv("maya@example.com,Maya Okafor,Fieldnote,Private Office,25.00"))
    return build_photo_upload()

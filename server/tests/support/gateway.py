from dev.fake_gateway import FakePaymentGateway


class FakeUnreliableGateway(FakePaymentGateway):
    """Records charge requests, and can lose a request or its response, or refuse look-ups."""

    def __init__(self):
        super().__init__()
        self.charge_requests = []
        self.drops_requests = False
        self.drops_responses = False
        self.is_reachable = True

    async def render_card_form(self, request):
        if not self.is_reachable:
            raise ConnectionError
        return await super().render_card_form(request)

    async def create_charge(self, request):
        self.charge_requests.append(request)
        if self.drops_requests:
            raise TimeoutError
        charge = await super().create_charge(request)
        if self.drops_responses:
            raise TimeoutError
        return charge

    async def get_charge(self, payment_id, **lookup_fields):
        if not self.is_reachable:
            raise ConnectionError
        return await super().get_charge(payment_id, **lookup_fields)

    async def cancel_charge(self, payment_id, **lookup_fields):
        if not self.is_reachable:
            raise ConnectionError
        return await super().cancel_charge(payment_id, **lookup_fields)

    async def process_dropped_request(self):
        await super().create_charge(self.charge_requests[0])


def list_charge_statuses(gateway):
    return [record.charge.status for record in gateway.records.values()]

"""FUZZ_EXAMPLES turns the short seeded run into a random one with that many examples per test."""

import os

from hypothesis import HealthCheck, Phase, settings

# The request did not get past the session check, the validation or the record look-up.
EARLY_ERROR_CODES = {"unauthenticated", "forbidden", "validation_failed", "not_found"}


def build_fuzz_settings(*, seeded_example_count):
    example_count = os.environ.get("FUZZ_EXAMPLES")
    return settings(
        max_examples=int(example_count or seeded_example_count),
        derandomize=not example_count,
        deadline=None,
        database=None,
        # Examples change the database, so a shrunk example would run against another state.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )

import gc

import pytest

pytest.register_assert_rewrite("tests.support")

pytest_plugins = [
    "tests.support.database_fixtures",
    "tests.support.app_fixtures",
    "tests.support.participant_fixtures",
    "tests.support.server_fixtures",
    "tests.billing.fixtures",
    "tests.notifications.fixtures",
]


def pytest_collection_finish() -> None:
    # Otherwise each full garbage collection traverses every imported module and collected test.
    gc.freeze()
    # The threshold of app/main.py.
    gc.set_threshold(10_000)

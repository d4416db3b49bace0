from functools import partial

import pytest
from fastapi import FastAPI
from sqlalchemy.ext.asyncio import AsyncEngine

from app.auth.tokens import encode_token
from app.core.config import Settings
from app.storage.file_storage import FileStorage
from tests.api.policies import Caller, Clients
from tests.api.scenario import USER_ID_BY_CALLER, ScenarioReset, build_session_token, store_scenario
from tests.support.app_fixtures import build_client


@pytest.fixture
def reset_scenario(
    engine: AsyncEngine, settings: Settings, file_storage: FileStorage
) -> ScenarioReset:
    return partial(store_scenario, engine, settings, file_storage)


@pytest.fixture
async def clients(app: FastAPI, settings: Settings, reset_scenario: ScenarioReset) -> Clients:
    """Store the scenario, and return a client for each caller."""
    await reset_scenario()
    signed_in_clients = {
        caller: build_client(app, encode_token(settings, build_session_token(caller)))
        for caller in USER_ID_BY_CALLER
    }
    return signed_in_clients | {Caller.ANONYMOUS: build_client(app)}

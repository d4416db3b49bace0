import asyncio

from httpx import AsyncClient
from sqlmodel import text
from sqlmodel.ext.asyncio.session import AsyncSession

from tests.support.database import POOL_SIZE, is_blocking_another_transaction
from tests.support.polling import wait_until


async def test_exports_of_one_user_leave_connections_for_other_users(
    provider_client: AsyncClient, non_member_client: AsyncClient, session: AsyncSession
) -> None:
    # The table lock keeps the exports running, as a large table would.
    await session.exec(text("LOCK TABLE invoice"))
    exports = asyncio.gather(*(provider_client.get("/invoices/export") for _ in range(POOL_SIZE)))
    await wait_until(lambda: is_blocking_another_transaction(session))

    response = await non_member_client.get("/me")
    await session.rollback()

    assert response.status_code == 200
    # Had the call waited for a connection, an export would have reached its lock timeout.
    assert [export.status_code for export in await exports] == [200] * POOL_SIZE

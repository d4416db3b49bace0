import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.project import Project
from tests.jobs.factories import create_job
from tests.jobs.inspection import list_job_titles


@pytest.mark.parametrize("field", ["title", "description"])
@pytest.mark.parametrize(
    ("stored_text", "search_text"),
    [
        ("Videocitofono", "citof"),
        ("Videocitofono", "VIDEO"),
        ("Unità esterna", "unita"),
        ("Unita esterna", "UNITÀ"),
        ("Quadro dell’unità", "dell'unita"),
        ("Quadro dell'unità", "dell’unità"),
        ("Quadro dell'unità", "dell\N{ACUTE ACCENT}unita"),
        ("Quadro dell'unità", "dell\N{GRAVE ACCENT}unita"),
        ("Cavo 50\N{NO-BREAK SPACE}m", "50 m"),
        ("Acconto 50%", "50%"),
        ("Linea L_1", "l_1"),
        ("Schema A\\B", "a\\b"),
    ],
)
async def test_search_matches_part_of_text(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    stored_text: str,
    search_text: str,
    field: str,
) -> None:
    job = await create_job(session, project, **{field: stored_text})
    await create_job(session, project, title="Prese cucina")

    assert await list_job_titles(provider_client, query=search_text) == [job.title]


@pytest.mark.parametrize("search_text", ["%", "_", "P%a", "Pr_se", "' OR '1'='1"])
async def test_search_treats_sql_syntax_as_plain_text(
    session: AsyncSession, provider_client: AsyncClient, project: Project, search_text: str
) -> None:
    await create_job(session, project, title="Prese cucina")

    assert await list_job_titles(provider_client, query=search_text) == []


async def test_blank_search_matches_every_job(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project, title="Videocitofono")

    assert await list_job_titles(provider_client, query="  ") == [job.title]

import pytest
from httpx import AsyncClient
from sqlmodel import select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.search import build_search_conditions
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.jobs.factories import create_job
from tests.jobs.inspection import list_job_titles
from tests.support.factories import create_project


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
        ("Macchina del caffè", "macchina caffè"),
        ("Macchina del caffè", "caffe' macchina"),
        ("Macchina del caffè", "macchina  del caffè"),
        ("Macchina del caffè", "“caffè”, macchina?"),
        ("Macchina del caffe'", "caffè"),
        ("Macchina del caffe\N{COMBINING GRAVE ACCENT}", "caffè"),
        ("Citofono D’Angelo", "dangelo"),
        ("Rete Wi–Fi", "wi-fi"),
        ("Rete Wi–Fi", "wifi"),
        ("Rete WiFi", "wi-fi"),
        ("Rossi S.r.l.", "rossi srl"),
        ("Rossi Srl", "rossi s.r.l."),
        ("Via Roma 12/A", "12a"),
        ("Macchina del caffè", "macchina,caffè ☕"),
        ("Macchina del caffè", "macchina - „caffè“"),
        ("Pausa ☕", "☕"),
        ("2º piano", "2° piano"),
        ("2° piano", "2º piano"),
        ("Cavo 2,5 mm", "2.5"),
        ("Cavo da 6 mm²", "mm2"),
        ("Cavo 3×2,5", "3x2,5"),
        ("Videocitofono", "cito\N{SOFT HYPHEN}fono\N{ZERO WIDTH SPACE}"),
        ("Casa di Łukasz", "lukasz"),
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


@pytest.mark.parametrize(
    "search_text", ["%", "\N{FULLWIDTH PERCENT SIGN}", "\\", "_", "P%a", "Pr_se", "' OR '1'='1"]
)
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


async def test_words_may_be_spread_over_title_and_description(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project, title="Macchina", description="Presa per il caffè")

    assert await list_job_titles(provider_client, query="caffe macchina") == [job.title]


async def test_every_word_must_match(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    await create_job(session, project, title="Macchina del caffè")

    assert await list_job_titles(provider_client, query="macchina ghiaccio") == []


@pytest.mark.parametrize(
    ("params", "expected_flags"), [({}, [True]), ({"includeArchived": False}, [])]
)
async def test_search_finds_and_marks_job_of_archived_project_by_default(
    session: AsyncSession,
    provider_client: AsyncClient,
    provider: User,
    params: dict[str, bool],
    expected_flags: list[bool],
) -> None:
    job = await create_job(session, await create_project(session, provider, archived=True))

    response = await provider_client.get("/jobs", params={"query": job.title} | params)

    assert [item["projectArchived"] for item in response.json()["items"]] == expected_flags


async def test_search_omits_jobs_of_other_providers(
    non_member_client: AsyncClient, job: Job
) -> None:
    assert await list_job_titles(non_member_client, query=job.title) == []


async def test_search_conditions_can_use_the_trigram_index(session: AsyncSession) -> None:
    statement = select(Job.id).where(*build_search_conditions("macchina"))
    sql = statement.compile(compile_kwargs={"literal_binds": True})
    await session.exec(text("SET LOCAL enable_seqscan = off"))

    plan_lines = (await session.exec(text(f"EXPLAIN {sql}"))).scalars()

    assert "ix_job_search" in " ".join(plan_lines)

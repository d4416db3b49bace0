from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUser
from app.comments import service
from app.comments.schemas import CommentCreate, CommentRead
from app.core.database import SessionDep
from app.core.pagination import Page, PageQuery

router = APIRouter(tags=["comments"])


@router.get("/jobs/{job_id}/comments")
async def list_comments(
    session: SessionDep, user: CurrentUser, job_id: UUID, page_query: Annotated[PageQuery, Query()]
) -> Page[CommentRead]:
    return await service.list_comments(session, user, job_id, page_query)


@router.post("/jobs/{job_id}/comments", status_code=201)
async def create_comment(
    session: SessionDep, user: CurrentUser, job_id: UUID, body: CommentCreate
) -> CommentRead:
    """A retry of a deleted comment's `id` returns it with an empty `body`; it stays deleted."""
    return await service.create_comment(session, user, job_id, body)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(session: SessionDep, user: CurrentUser, comment_id: UUID) -> None:
    await service.delete_comment(session, user, comment_id)

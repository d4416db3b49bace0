from app.models.job import Answer, JobAcceptance


def is_flagged(acceptance: JobAcceptance, last_answer: Answer | None) -> bool:
    """Return whether a line's job was rejected, or has changed since it was accepted."""
    return last_answer is not None and acceptance is not JobAcceptance.ACCEPTED

from httpx import Response


def assert_error(response: Response, status_code: int, code: str) -> None:
    assert response.status_code == status_code, response.text
    assert response.json()["code"] == code


def assert_invalid_field(response: Response, name: str) -> None:
    assert_error(response, 422, "validation_failed")
    assert [field["name"] for field in response.json()["fields"]] == [name]

"""Prints the OpenAPI document: `python -m dev.export_openapi`."""

import json

from app.api import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))

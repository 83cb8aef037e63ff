"""Prints the OpenAPI document."""

import json

from portico.app import create_http_app

if __name__ == "__main__":
    print(json.dumps(create_http_app().openapi(), indent=2))

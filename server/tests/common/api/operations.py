"""The operations of the OpenAPI document, from which the access and bad-input tests are generated."""

import json
import re
from dataclasses import dataclass
from fnmatch import fnmatchcase
from pathlib import Path
from uuid import uuid4

# Generating it would take seconds in each worker. test_conventions.py checks that the file is current.
OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[3] / "openapi.json").read_bytes())
PUBLIC_LABELS = {
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/google",
    "POST /auth/sign-out-reason",
    "GET /health",
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return self.label

    @property
    def label(self):
        return f"{self.method} {self.path}"

    @property
    def is_desk(self):
        return self.path.startswith("/desk/")

    @property
    def is_write(self):
        return self.method != "GET" and not self.path.endswith("/preview")

    def matches_any(self, label_patterns):
        return any(fnmatchcase(self.label, pattern) for pattern in label_patterns)

    @property
    def definition(self):
        return OPENAPI_DOCUMENT["paths"][self.path][self.method.lower()]

    @property
    def success_status(self):
        return int(min(self.definition["responses"]))

    @property
    def path_parameter_names(self):
        return re.findall(r"{(\w+)}", self.path)

    @property
    def query_parameter_names(self):
        parameters = self.definition.get("parameters", [])
        return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]

    @property
    def body_field_names(self):
        schema_name = self.get_body_schema_name("application/json")
        return (
            list(OPENAPI_DOCUMENT["components"]["schemas"][schema_name]["properties"]) if schema_name else []
        )

    def build_random_url(self):
        return self.path.format(**dict.fromkeys(self.path_parameter_names, uuid4()))

    def get_body_schema_name(self, media_type):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content[media_type]["schema"]["$ref"].rpartition("/")[2] if media_type in content else None


OPERATIONS = [
    Operation(method.upper(), path)
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method in path_item
]
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if operation.label not in PUBLIC_LABELS]


async def list_accessible_labels(client, operations, *, refusal_status):
    labels = set()
    for operation in operations:
        if (
            await client.request(operation.method, operation.build_random_url())
        ).status_code != refusal_status:
            labels.add(operation.label)
    return labels

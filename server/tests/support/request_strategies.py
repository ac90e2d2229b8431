"""Hypothesis strategies for the requests of an OpenAPI operation.

A request starts out valid, so that it reaches the service and the database, and then has one value replaced.
"""

import json
import uuid
from urllib.parse import quote

from hypothesis import strategies as st

from tests.support.clock import START_TIME

# Becomes a new id in each request, because a repeated id makes a route return before it stores anything.
NEW_UUID = object()
VALID_TIME = START_TIME.isoformat()

HOSTILE_TEXTS = ["", " ", "a\x00b", "a\ud800b", "x" * 5000, "\r\nBcc: a@example.com", "%s{0}'\\", "ß" * 12]
HOSTILE_TIMES = [
    "0001-01-01T00:00:00+14:00",
    "0001-01-01T00:00:00Z",
    "9999-12-31T23:59:59-12:00",
    "9999-12-31T23:59:59",
    "1970-01-01",
]
HOSTILE_NUMBERS = [0, -1, 2**31, 2**63, 10**400, 1e308, 5e-324, float("nan"), float("inf"), float("-inf")]
# Every value that is tried in each position of each request.
HOSTILE_VALUES = [
    None,
    True,
    [],
    [None],
    {"a\ud800": {}},
    json.loads("[" * 12 + "]" * 12),
    json.loads("[" * 200 + "]" * 200),
]
HOSTILE_VALUES += HOSTILE_TEXTS + HOSTILE_TIMES + HOSTILE_NUMBERS

ANY_TEXT = st.text(st.characters(exclude_categories=()), max_size=20)
ANY_JSON = st.recursive(
    st.sampled_from(HOSTILE_VALUES) | ANY_TEXT | st.integers() | st.floats(),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(ANY_TEXT, children, max_size=3),
    max_leaves=4,
)


def build_valid_values(schema, schemas, known_values, name=""):
    """Return a strategy for values of the JSON Schema `schema`. `known_values` has strategies by name."""
    if name in known_values:
        return known_values[name]
    if "$ref" in schema:
        return build_valid_values(schemas[schema["$ref"].rpartition("/")[2]], schemas, known_values)
    if "anyOf" in schema:
        return st.one_of([build_valid_values(option, schemas, known_values) for option in schema["anyOf"]])
    if "enum" in schema or "const" in schema:
        return st.sampled_from(schema.get("enum") or [schema["const"]])
    match schema["type"]:
        case "object":
            properties = schema.get("properties", {}).items()
            return st.fixed_dictionaries(
                {key: build_valid_values(value, schemas, known_values, key) for key, value in properties}
            )
        case "array":
            return st.lists(
                build_valid_values(schema["items"], schemas, known_values), min_size=1, max_size=2
            )
        case "string":
            return build_valid_strings(schema)
        case "integer":
            return st.integers(
                int(schema.get("minimum", 1)), schema.get("maximum") and int(schema["maximum"])
            )
        case "number":
            return st.floats(schema.get("minimum", 1), schema.get("maximum"))
        case "boolean":
            return st.booleans()
    return st.none()


def build_valid_strings(schema):
    if schema.get("format") == "date-time":
        return st.sampled_from([VALID_TIME, *HOSTILE_TIMES])
    if schema.get("format") == "uuid":
        return st.just(NEW_UUID)
    if "pattern" in schema:
        return st.from_regex(schema["pattern"], fullmatch=True)
    return st.text("abc", min_size=max(1, schema.get("minLength", 1)), max_size=schema.get("maxLength", 20))


def build_valid_inputs(operation, schemas, known_values):
    """Return a strategy for `{path, query, <media type>}`: every input of `operation`, by its location."""
    locations = {"path": {}, "query": {}}
    for parameter in operation.get("parameters", []):
        name = parameter["name"]
        locations[parameter["in"]][name] = build_valid_values(
            parameter["schema"], schemas, known_values, name
        )
    inputs = {location: st.fixed_dictionaries(values) for location, values in locations.items()}
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        inputs[media_type] = build_valid_values(content["schema"], schemas, known_values)
    return st.fixed_dictionaries(inputs)


def list_key_paths(value, prefix=()):
    """Return the key path of every value inside `value`."""
    children = (
        value.items() if isinstance(value, dict) else enumerate(value) if isinstance(value, list) else ()
    )
    return [
        path for key, child in children for path in [(*prefix, key), *list_key_paths(child, (*prefix, key))]
    ]


def list_replaceable_key_paths(inputs):
    """Return the key paths of all parameters and fields, and of a JSON body as a whole."""
    return [path for path in list_key_paths(inputs) if len(path) > 1 or path == ("application/json",)]


def replace_value(container, key_path, value):
    if not key_path:
        return value
    copy = container.copy()
    copy[key_path[0]] = replace_value(container[key_path[0]], key_path[1:], value)
    return copy


def encode_text(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def encode_json(value):
    return json.dumps(value, default=lambda new_uuid: str(uuid.uuid4()))


def encode_form(fields):
    return "&".join(
        f"{name}={quote(encode_text(value))}" for name, value in fields.items() if value is not None
    )


def encode_request(path_template, inputs, headers):
    """Return the URL and the further arguments of an HTTP client call."""
    path_values = {name: quote(encode_text(value), safe="") for name, value in inputs["path"].items()}
    url = f"{path_template.format(**path_values)}?{encode_form(inputs['query'])}"
    if "multipart/form-data" in inputs:
        files = {name: ("file", encode_text(value)) for name, value in inputs["multipart/form-data"].items()}
        return url, {"files": files, "headers": headers}
    for media_type, encode in [
        ("application/json", encode_json),
        ("application/x-www-form-urlencoded", encode_form),
    ]:
        if media_type in inputs:
            return url, {
                "content": encode(inputs[media_type]),
                "headers": headers | {"Content-Type": media_type},
            }
    return url, {"headers": headers}

"""The server's counterpart of the app's `import/no-restricted-paths` rules."""

import ast
from pathlib import Path

import pytest

import walkie

PACKAGE_DIRECTORY = Path(walkie.__file__).parent
# Highest first. A package imports from itself and from lower layers.
LAYERS = (
    ("application", "main", "server"),
    ("routes", "realtime", "jobs"),
    ("services",),
    ("adapters", "cluster"),
    ("schemas",),
    ("models",),
)
LAYER_INDEXES = {name: index for index, layer in enumerate(LAYERS) for name in layer}
PACKAGE_NAMES = sorted(path.parent.name for path in PACKAGE_DIRECTORY.glob("*/__init__.py"))


def list_imported_names(path):
    """Return the dotted name of everything that the module at `path` imports."""
    names = []
    for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
        if isinstance(node, ast.Import):
            names += [alias.name for alias in node.names]
        elif isinstance(node, ast.ImportFrom):
            names += [f"{node.module}.{alias.name}" for alias in node.names]
    return names


def find_imports(package_name, forbidden_names):
    prefixes = tuple(f"{name}." for name in forbidden_names)
    return [
        (path.name, name)
        for path in (PACKAGE_DIRECTORY / package_name).rglob("*.py")
        for name in list_imported_names(path)
        if f"{name}.".startswith(prefixes)
    ]


@pytest.mark.parametrize("package_name", PACKAGE_NAMES)
def test_package_imports_only_from_lower_layers(package_name):
    forbidden_names = [
        f"walkie.{name}"
        for name, index in LAYER_INDEXES.items()
        if index <= LAYER_INDEXES[package_name] and name != package_name
    ]

    assert find_imports(package_name, forbidden_names) == []


@pytest.mark.parametrize("package_name", ["services", "schemas", "models"])
def test_domain_package_does_not_import_the_web_framework(package_name):
    assert find_imports(package_name, ["fastapi", "starlette"]) == []

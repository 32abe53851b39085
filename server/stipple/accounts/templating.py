"""Templates of the sign-in e-mail and the web pages."""

import html
from pathlib import Path
from string import Template

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


def load_template(file_name: str) -> Template:
    return Template((TEMPLATE_DIRECTORY / file_name).read_text(encoding="utf-8"))


def render_html(file_name: str, **values: str) -> str:
    escaped_values = {name: html.escape(value) for name, value in values.items()}
    return load_template(file_name).substitute(escaped_values)

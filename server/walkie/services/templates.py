from functools import partial

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from walkie.services.translations import get_text_direction, select_language, translate_text

ENVIRONMENT = Environment(
    loader=PackageLoader("walkie"), autoescape=select_autoescape(["html.jinja"]), undefined=StrictUndefined
)


def render_template(file_name: str, language_tag: str, **values: object) -> str:
    return ENVIRONMENT.get_template(file_name).render(
        t=partial(translate_text, language_tag),
        language=select_language(language_tag),
        direction=get_text_direction(language_tag),
        **values,
    )

import re

import pytest

from dev.settings import REPOSITORY_DIRECTORY
from stipple.settings import Settings, load_settings


@pytest.mark.parametrize("name", ["DATABASE_URL", "SESSION_SECRET"])
def test_server_names_a_missing_setting_and_exits(name, monkeypatch, capsys):
    monkeypatch.setitem(Settings.model_config, "env_file", None)
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit):
        load_settings()

    assert name in capsys.readouterr().err


@pytest.mark.parametrize("path", [".env.example", "docs/configuration.md"])
def test_every_setting_is_documented(path):
    documented_names = set(re.findall(r"\w+", (REPOSITORY_DIRECTORY / path).read_text()))

    assert {name.upper() for name in Settings.model_fields} - documented_names == set()

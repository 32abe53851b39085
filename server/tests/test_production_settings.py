import pytest

from stipple.main import Settings, load_settings


@pytest.mark.parametrize("name", ["DATABASE_URL", "SESSION_SECRET"])
def test_server_names_a_missing_setting_and_exits(name, monkeypatch):
    monkeypatch.setitem(Settings.model_config, "env_file", None)
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit, match=name):
        load_settings()

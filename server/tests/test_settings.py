import pytest

from stipple.settings import Settings, load_settings


@pytest.mark.parametrize("name", ["DATABASE_URL", "SESSION_SECRET"])
def test_server_names_a_missing_setting_and_exits(name, monkeypatch, capsys):
    monkeypatch.setitem(Settings.model_config, "env_file", None)
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit):
        load_settings()

    assert name in capsys.readouterr().err

import subprocess
import sys
from pathlib import Path

import pytest

import stipple

SERVER_DIRECTORY = Path(stipple.__file__).parents[1]
FAKE_RUNTIME = "import os; print(os.environ.get('ORT_DISABLE_TELEMETRY')); raise SystemExit"


@pytest.mark.parametrize("module_name", ["stipple.analysis.analyzer", "stipple.labels.reader"])
def test_telemetry_is_disabled_before_onnx_runtime_loads(tmp_path, module_name):
    (tmp_path / "onnxruntime.py").write_text(FAKE_RUNTIME)

    output = subprocess.check_output(
        [sys.executable, "-c", f"import {module_name}"],
        env={"PYTHONPATH": str(tmp_path)},
        cwd=SERVER_DIRECTORY,
        text=True,
    )

    assert output == "1\n"

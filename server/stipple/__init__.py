"""HTTP API of the Stipple app."""

import os

# ONNX Runtime sends usage events to Microsoft unless this is set before it is imported.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"

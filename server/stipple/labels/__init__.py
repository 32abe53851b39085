"""Reads the ingredient list, product name and brand from a photo of a label."""

import os

# ONNX Runtime sends usage events to Microsoft unless this is set before it is imported.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"

"""The push and pull protocol between a patient's devices and the server."""

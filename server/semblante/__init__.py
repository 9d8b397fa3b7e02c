"""The Semblante server. `semblante.factory.create_app` builds it."""

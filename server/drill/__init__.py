"""The drills: the production processes, on a PostgreSQL, Redis and SMTP server that they start and stop."""

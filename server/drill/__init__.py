"""The fault drill: the production processes, on a PostgreSQL, Redis and SMTP server that it starts and stops."""

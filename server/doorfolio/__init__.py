"""Doorfolio server: the HTTP API, the public mini-sites and the operator CLI."""

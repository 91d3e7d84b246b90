"""Pure ASGI middleware, which adds no task or stream to a request as BaseHTTPMiddleware does."""

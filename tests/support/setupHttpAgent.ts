import http from 'node:http';

// The server can close an idle socket while a slow test blocks the event loop, and the next request
// on it would fail. A pooled socket would also collect a listener from each test file's axios.
http.globalAgent = new http.Agent({ keepAlive: false });

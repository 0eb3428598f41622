// A service worker with no handlers. The browser sends requests from its scope straight to the network.
export {};

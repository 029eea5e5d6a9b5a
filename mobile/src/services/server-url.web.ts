/** In a browser, the API is the server that sent the page. */
export const serverUrl = window.location.origin;

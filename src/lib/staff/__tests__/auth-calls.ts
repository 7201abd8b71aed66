/** Calls a sign-in route as the dashboard's own page would. */
export function postToAuth(server, path, body, cookie = "") {
  return fetch(`${server.url}/api/auth/${path}`, {
    method: "POST",
    headers: { "content-type": "application/json", origin: server.url, cookie },
    body: JSON.stringify(body),
  });
}

export async function canSignIn(server, { email, password }) {
  return (await postToAuth(server, "sign-in/email", { email, password })).ok;
}

import { sendRequest } from "@/lib/api/send-request";

const REQUEST = { url: "https://api.example.com/me", method: "GET", headers: {} };

test.each([
  [200, "<!doctype html><title>Hotel Wi-Fi</title>", "text/plain"],
  [200, "Accept the terms to continue", "text/html; charset=utf-8"],
  [401, "<html>Log in</html>", "text/html"],
  [511, "<html>Log in</html>", "text/html"],
])("a login page with status %i is a network error: %s", async (status, body, contentType) => {
  const page = new Response(body, { status, headers: { "content-type": contentType } });

  await expect(sendRequest(async () => page, REQUEST)).rejects.toMatchObject({
    name: "NetworkError",
    reason: "intercepted",
  });
});

test("JSON that quotes markup is the server's response", async () => {
  const response = await sendRequest(async () => new Response('{"title":"<html>"}'), REQUEST);

  expect(await response.json()).toEqual({ title: "<html>" });
});

import { onlineManager } from "@tanstack/react-query";

import { sendRequest } from "@/lib/api/send-request";

const REQUEST = { url: "https://api.example.com/me", method: "GET", headers: {} };

test("a response to a request sent while offline restores the online state", async () => {
  onlineManager.setOnline(false);

  await sendRequest(async () => new Response("{}"), REQUEST);

  expect(onlineManager.isOnline()).toBe(true);
});

test("a response to a request sent before a failure leaves the offline state", async () => {
  const response = sendRequest(async () => new Response("{}"), REQUEST);
  onlineManager.setOnline(false);

  await response;

  expect(onlineManager.isOnline()).toBe(false);
});

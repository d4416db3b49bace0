import { buildNotification } from "@test/factories";

import { markAsPresented, MAX_STORED_ID_COUNT } from "./presentedNotifications";

it("keeps the newest id when older pages exceed MAX_STORED_ID_COUNT", async () => {
  const newestNotification = buildNotification();
  const olderNotifications = Array.from({ length: MAX_STORED_ID_COUNT }, () => buildNotification());
  await markAsPresented([newestNotification]);

  await markAsPresented([newestNotification, ...olderNotifications]);

  expect(await markAsPresented([newestNotification])).toEqual([]);
});

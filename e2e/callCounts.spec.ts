import { countFeedCalls, countJobCalls } from "./support/callCounts";
import { expect, test } from "./support/fixtures";

const MAX_CALLS_AFTER_LIKE_OR_COMMENT = 3;
const MAX_CALLS_AFTER_OTHER_CHANGE = 6;
const LOADED_ITEM_COUNT = 110;

for (const [screenName, countCalls] of Object.entries({
  feed: countFeedCalls,
  job: countJobCalls,
})) {
  test(`a ${screenName} with several pages loaded stays within the call limits`, async ({
    provider,
    customer,
    project,
    openApp,
  }) => {
    test.slow();

    const counts = await countCalls({ provider, customer, project, openApp }, LOADED_ITEM_COUNT);

    for (const { change, isLikeOrComment, calls } of counts) {
      const limit = isLikeOrComment
        ? MAX_CALLS_AFTER_LIKE_OR_COMMENT
        : MAX_CALLS_AFTER_OTHER_CHANGE;
      expect.soft(calls.length, `${change}: ${calls.join(", ")}`).toBeLessThanOrEqual(limit);
    }
  });
}

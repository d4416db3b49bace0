import { buildProject } from "@test/factories";

import { countWaitingItems } from "./projectCounts";

it.each([
  { role: "customer", expectedCount: 3 },
  { role: "provider", expectedCount: 4 },
] as const)(
  "countWaitingItems returns $expectedCount for role=$role",
  ({ role, expectedCount }) => {
    const project = buildProject({
      role,
      pendingJobCount: 2,
      pendingRequestCount: 1,
      approvedRequestCount: 4,
    });

    expect(countWaitingItems([project])).toBe(expectedCount);
  },
);

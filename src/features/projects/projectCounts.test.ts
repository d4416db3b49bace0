import { buildProject } from "@test/factories";

import { countWaitingItems } from "./projectCounts";

it.each([
  { role: "customer", archived: false, expectedCount: 3 },
  { role: "customer", archived: true, expectedCount: 1 },
  { role: "provider", archived: false, expectedCount: 4 },
] as const)(
  "countWaitingItems returns $expectedCount for role=$role and archived=$archived",
  ({ role, archived, expectedCount }) => {
    const project = buildProject({
      role,
      archived,
      pendingJobCount: 2,
      pendingRequestCount: 1,
      approvedRequestCount: 4,
    });

    expect(countWaitingItems([project])).toBe(expectedCount);
  },
);

import type { ReactElement } from "react";

import { radii, sizes } from "@/shared/theme";
import { CardList, ContentCard, Skeleton, SkeletonBlock, SkeletonRow } from "@/shared/ui";

export function MembersSkeleton(): ReactElement {
  return (
    <Skeleton>
      <ContentCard>
        <SkeletonBlock width="40%" />
        <SkeletonBlock height={sizes.input} borderRadius={radii.input} />
        <SkeletonBlock width="85%" />
        <SkeletonBlock height={sizes.touchTarget} borderRadius={radii.input} />
      </ContentCard>
      <CardList>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </CardList>
    </Skeleton>
  );
}
